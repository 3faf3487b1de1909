from datetime import timedelta

import pytest

from roundcall.core.clock import get_current_time
from tests.support.concurrency import run_concurrently
from tests.support.events import (
    build_event_body,
    create_draft,
    get_field_codes,
    list_titles,
    publish_draft,
)
from tests.support.factories import create_event


def test_draft_may_be_empty(organizer):
    response = organizer.post("/events", {})

    assert response.status_code == 201
    assert (response.json["status"], response.json["role"]) == ("draft", "owner")


def test_draft_is_listed_only_under_drafts(organizer):
    create_draft(organizer, title="Secret Cup")

    assert list_titles(organizer, "/account/events", relation="drafts") == ["Secret Cup"]
    assert list_titles(organizer, "/account/events", relation="hosting") == []
    assert list_titles(organizer, searchText="Secret") == []


def test_draft_is_hidden_from_other_users(organizer, outsider):
    draft = create_draft(organizer)

    assert outsider.get(f"/events/{draft['id']}").status_code == 404


def test_concurrent_retries_create_one_draft(organizer):
    body = build_event_body(idempotencyKey="first")

    responses = run_concurrently([lambda: organizer.post("/events", body)] * 4)

    assert len({response.json["id"] for response in responses}) == 1


def test_retry_keeps_text_that_was_typed_after_the_first_request(organizer):
    first_draft = create_draft(organizer, idempotencyKey="first")

    second_draft = create_draft(organizer, idempotencyKey="first", rules="No items")

    assert (second_draft["id"], second_draft["rules"]) == (first_draft["id"], "No items")


def test_idempotency_key_is_scoped_to_the_user(organizer, outsider):
    draft = create_draft(organizer, idempotencyKey="first")

    assert create_draft(outsider, idempotencyKey="first")["id"] != draft["id"]


def test_blank_rows_and_spaces_are_removed(organizer):
    draft = create_draft(
        organizer,
        title="  Friday   Cup ",
        rewards=["", " Trophy "],
        streamUrls=[" https://example.com/live ", "", "https://example.com/live"],
        chatServerUrl=" ",
    )

    assert (draft["title"], draft["rewards"]) == ("Friday Cup", ["Trophy"])
    assert (draft["streamUrls"], draft["chatServerUrl"]) == (["https://example.com/live"], None)


@pytest.mark.parametrize(
    "url", ["http://example.com", "javascript:alert(1)", "https://", "https://a:b@example.com"]
)
def test_links_must_be_https(organizer, url):
    response = organizer.post("/events", {"streamUrls": [url], "chatServerUrl": url})

    assert get_field_codes(response) == {
        "streamUrls.0": "not_https_url",
        "chatServerUrl": "not_https_url",
    }


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("title", "x" * 61, "too_long"),
        ("maxParticipants", 513, "out_of_range"),
        ("maxParticipants", 2.5, "invalid"),
        ("timeZone", "Mars/Olympus", "invalid"),
        ("password", "abc", "too_short"),
        ("streamUrls", [f"https://example.com/{index}" for index in range(6)], "too_many_items"),
    ],
)
def test_invalid_value_is_refused_with_its_cause(organizer, field, value, expected_code):
    assert get_field_codes(organizer.post("/events", {field: value})) == {field: expected_code}


def test_minimum_rank_takes_the_ranks_of_a_well_known_game(organizer):
    draft = create_draft(organizer, gameTitle="splatoon 3", conditions={"minRank": "A"})

    assert draft["conditions"]["ranks"] == ["C", "B", "A", "S", "S+"]


def test_repeat_keeps_password_and_co_organizers(organizer, player):
    source = create_event(organizer, co_organizers=[player], password_hash="hash")

    draft = create_draft(player, sourceEventId=str(source.id))

    assert draft["hasPassword"]
    assert draft["organizerIds"] == [str(player.id), str(organizer.id)]


def test_only_an_organizer_repeats_an_event(organizer, outsider):
    source = create_event(organizer)

    assert outsider.post("/events", {"sourceEventId": str(source.id)}).status_code == 403


def test_published_event_is_listed(organizer, outsider):
    response = publish_draft(organizer)

    assert response.json["status"] == "published"
    assert list_titles(outsider) == ["Friday Night Fights"]


def test_publishing_twice_succeeds(organizer):
    event = publish_draft(organizer).json

    assert organizer.post(f"/events/{event['id']}/publish").status_code == 200


def test_publishing_reports_every_missing_field(organizer):
    draft = organizer.post("/events", {"visibility": "invite"}).json

    response = organizer.post(f"/events/{draft['id']}/publish")

    assert get_field_codes(response) == dict.fromkeys(
        ["title", "gameTitle", "startAt", "endAt", "maxParticipants", "password"], "required"
    )


def test_publishing_reports_every_schedule_error(organizer):
    start_at = get_current_time() - timedelta(minutes=1)

    response = publish_draft(
        organizer,
        startAt=start_at.isoformat(),
        endAt=start_at.isoformat(),
        checkInOpensAt=(start_at + timedelta(minutes=1)).isoformat(),
    )

    assert get_field_codes(response) == {
        "startAt": "start_in_past",
        "endAt": "end_before_start",
        "checkInOpensAt": "check_in_after_start",
    }


@pytest.mark.parametrize(
    ("fields", "expected_codes"),
    [
        ({"title": "Go"}, {"title": "too_short"}),
        ({"teamSize": 5}, {"maxParticipants": "not_team_size_multiple"}),
        ({"teamSize": 5, "maxParticipants": 5}, {"maxParticipants": "below_format_minimum"}),
        ({"format": "swiss", "maxParticipants": 3}, {"maxParticipants": "below_format_minimum"}),
        ({"conditions": {"minRank": "Wood"}}, {"conditions.minRank": "rank_not_listed"}),
        ({"bestOf": 2}, {"bestOf": "even_best_of"}),
        ({"format": "league", "bestOf": 2, "finalBestOf": 4}, {"finalBestOf": "even_best_of"}),
    ],
)
def test_publishing_refuses_inconsistent_settings(organizer, fields, expected_codes):
    assert get_field_codes(publish_draft(organizer, **fields)) == expected_codes
