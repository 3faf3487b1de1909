from datetime import timedelta

import pytest
from sqlalchemy import delete

from roundcall.core.clock import get_current_time
from roundcall.core.database import db
from roundcall.entries.models import EntryStatus
from roundcall.events.models import Event, EventStatus, EventVisibility
from roundcall.events.operations import listing
from tests.support.events import list_titles
from tests.support.factories import create_entry, create_event


def add_hours(hour_count):
    return get_current_time() + timedelta(hours=hour_count)


@pytest.mark.parametrize(
    "columns",
    [
        {"visibility": EventVisibility.PRIVATE},
        {"visibility": EventVisibility.INVITE},
        {"status": EventStatus.CANCELLED},
        {"status": EventStatus.COMPLETED},
        {"is_deleted": True},
    ],
)
def test_only_public_unfinished_events_are_listed(organizer, columns):
    create_event(organizer, **columns)

    assert list_titles(organizer) == []


def test_event_past_its_end_is_not_listed(organizer):
    create_event(organizer, start_at=add_hours(-5), end_at=add_hours(-1))

    assert list_titles(organizer) == []


def test_status_filter_follows_the_clock(organizer):
    create_event(organizer, title="Started", start_at=add_hours(-1))
    create_event(organizer, title="Later", start_at=add_hours(1))

    assert list_titles(organizer, status="ongoing") == ["Started"]
    assert list_titles(organizer, status="published") == ["Later"]


def test_counts_match_the_tabs(organizer):
    for hour_count in (-1, 1, 2):
        create_event(organizer, start_at=add_hours(hour_count))

    assert organizer.get("/event-counts").json == {"ongoing": 1, "upcoming": 2}


def test_pages_continue_in_start_order(organizer):
    for hour_count in (3, 1, 2):
        create_event(organizer, title=f"In {hour_count} h", start_at=add_hours(hour_count))

    cursor = organizer.get("/events?limit=2").json["nextCursor"]

    assert list_titles(organizer, limit=2) == ["In 1 h", "In 2 h"]
    assert list_titles(organizer, limit=2, cursor=cursor) == ["In 3 h"]


@pytest.mark.parametrize(
    "search_text",
    [
        "POKEMON",
        "kémo",
        "ＴＣＧ",
        "杯",
        "将棋",
        "スマブラ",
        "すまぶら",
        "ｽﾏﾌﾞﾗ",
        " tcg  新春 ",
        "100%",
    ],
)
def test_search_matches_part_of_the_title_or_game(organizer, search_text):
    create_event(organizer, title="新春スマブラ将棋杯 100%", game_title="Pokémon TCG")
    create_event(organizer, title="Season 1000")

    assert list_titles(organizer, searchText=search_text) == ["新春スマブラ将棋杯 100%"]


@pytest.mark.parametrize("search_text", ["%", "_", "\\", "fightse", "frig"])
def test_search_matches_only_literal_text(organizer, search_text):
    create_event(organizer)

    assert list_titles(organizer, searchText=search_text) == []


def test_date_range_includes_its_bounds(organizer):
    event = create_event(organizer, title="Inside", start_at=add_hours(2))
    create_event(organizer, start_at=add_hours(1))
    create_event(organizer, start_at=add_hours(3))
    bound = event.start_at.isoformat()

    assert list_titles(organizer, minStartAt=bound, maxStartAt=bound) == ["Inside"]


@pytest.mark.parametrize(
    ("query", "expected_title"),
    [
        ({"region": "eu"}, "Restricted"),
        ({"platform": "PC"}, "Restricted"),
        ({"minRank": "Gold"}, "Restricted"),
        ({"requiresRank": "true"}, "Restricted"),
        ({"requiresRank": "false"}, "Open"),
        ({"isTeam": "true"}, "Restricted"),
        ({"isTeam": "false"}, "Open"),
    ],
)
def test_condition_filters(organizer, query, expected_title):
    create_event(organizer, title="Open")
    create_event(
        organizer, title="Restricted", region="EU", platform="PC", min_rank="Gold", team_size=2
    )

    assert list_titles(organizer, **query) == [expected_title]


def test_list_item_has_only_the_viewers_entry(organizer, player, outsider):
    create_entry(create_event(organizer), player, status=EntryStatus.WAITLISTED)

    assert player.get("/events").json["items"][0]["myEntry"]["status"] == "waitlisted"
    assert outsider.get("/events").json["items"][0]["myEntry"] is None


def test_only_organizers_see_the_pending_count(organizer, player):
    create_entry(create_event(organizer), player, status=EntryStatus.PENDING)

    assert organizer.get("/events").json["items"][0]["pendingCount"] == 1
    assert player.get("/events").json["items"][0]["pendingCount"] is None


def test_joined_lists_events_with_an_open_entry(organizer, player):
    for status in (EntryStatus.PENDING, EntryStatus.WITHDRAWN, EntryStatus.REJECTED):
        create_entry(create_event(organizer, title=status.value), player, status=status)

    assert list_titles(player, "/account/events", relation="joined") == ["pending"]


def test_hosting_includes_co_organized_events(organizer, player):
    create_event(organizer, title="Shared", co_organizers=[player])
    create_event(organizer)

    assert list_titles(player, "/account/events", relation="hosting") == ["Shared"]


@pytest.mark.parametrize("scanned_event_count", [1, 5, 1000])
def test_search_pages_do_not_depend_on_the_scanned_event_count(
    organizer, monkeypatch, scanned_event_count
):
    monkeypatch.setattr(listing, "SCANNED_EVENT_COUNT", scanned_event_count)
    titles = ["Cup 1", "Open", "Cup 2", "Cup 3", "Open", "Open", "Open", "Cup 4", "Cup 5"]
    for index, title in enumerate(titles):
        create_event(organizer, title=title, start_at=add_hours(index + 1))

    pages = [organizer.get("/events?searchText=cup&limit=2").json]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(organizer.get(f"/events?searchText=cup&limit=2&cursor={cursor}").json)

    page_titles = [[event["title"] for event in page["items"]] for page in pages]
    assert page_titles == [["Cup 1", "Cup 2"], ["Cup 3", "Cup 4"], ["Cup 5"]]


def test_draft_that_is_deleted_during_the_request_is_omitted(organizer, monkeypatch):
    create_event(organizer, status=EventStatus.DRAFT)
    build_event_views = listing.build_event_views

    def delete_draft_and_build_views(events, user_id):
        with db.engine.begin() as connection:
            connection.execute(delete(Event))
        return build_event_views(events, user_id)

    monkeypatch.setattr(listing, "build_event_views", delete_draft_and_build_views)

    assert organizer.get("/account/events?relation=drafts").json["items"] == []
