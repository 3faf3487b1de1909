import pytest

from roundcall.entries.models import EntryStatus
from roundcall.events.models import EventVisibility
from tests.support.factories import create_entry, create_event
from tests.support.stats import play_duel


def list_history(viewer, user, query=""):
    return viewer.get(f"/users/{user.id}/matches{query}").json


@pytest.mark.parametrize("field_name", ["games", "stats"])
@pytest.mark.parametrize(
    ("visibility", "expected_viewers"),
    [
        ("public", ["self", "organizer", "entrant", "applicant", "outsider"]),
        ("participants", ["self", "organizer", "entrant"]),
        ("hidden", ["self"]),
    ],
)
def test_profile_field_obeys_its_visibility(
    create_user, organizer, player, opponent, outsider, field_name, visibility, expected_viewers
):
    applicant = create_user()
    event = create_event(organizer)
    create_entry(event, player)
    create_entry(event, opponent)
    create_entry(event, applicant, status=EntryStatus.PENDING)
    player.patch("/account", {"visibility": {field_name: visibility}})
    viewers = {
        "self": player,
        "organizer": organizer,
        "entrant": opponent,
        "applicant": applicant,
        "outsider": outsider,
    }

    assert expected_viewers == [
        name
        for name, viewer in viewers.items()
        if viewer.get(f"/users/{player.id}").json[field_name] is not None
    ]


def test_organizer_sees_the_profile_of_a_rejected_applicant(organizer, player):
    create_entry(create_event(organizer), player, status=EntryStatus.REJECTED)

    assert organizer.get(f"/users/{player.id}").json["games"] == []


def test_history_shows_a_match_from_the_users_side(organizer, player, opponent):
    play_duel(organizer, opponent, player)

    (match,) = list_history(player, player)["items"]

    assert match["opponent"]["displayName"] == "Opponent"
    assert (match["outcome"], match["score"], match["opponentScore"]) == ("loss", 1, 2)
    assert match["placing"] == 2


def test_history_pages_from_newest_to_oldest(organizer, player, opponent):
    play_duel(organizer, player, opponent, title="Older")
    play_duel(organizer, opponent, player, title="Newer")

    first_page = list_history(player, player, "?limit=1")
    second_page = list_history(player, player, f"?limit=1&cursor={first_page['nextCursor']}")

    titles = [match["eventTitle"] for match in first_page["items"] + second_page["items"]]
    assert titles == ["Newer", "Older"]


def test_history_obeys_the_visibility_of_statistics(player, outsider):
    assert outsider.get(f"/users/{player.id}/matches").status_code == 403


def test_history_shows_a_private_event_only_to_those_in_it(organizer, player, opponent, outsider):
    play_duel(organizer, player, opponent, visibility=EventVisibility.PRIVATE)
    player.patch("/account", {"visibility": {"stats": "public"}})

    assert list_history(outsider, player)["items"] == []
    assert len(list_history(opponent, player)["items"]) == 1
