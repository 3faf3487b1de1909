"""Entry changes after the matches were generated."""

import pytest

from roundcall.entries.models import EntryStatus
from tests.support.entries import (
    apply_as_team,
    apply_to_event,
    get_error,
    get_participation,
    list_notification_kinds,
    set_status,
)
from tests.support.factories import create_entry, create_event, create_guest_entries
from tests.support.matches import save_result


def generate_bracket(organizer, event):
    return organizer.post(f"/events/{event.id}/bracket", {}).json


def get_bracket(organizer, event):
    return organizer.get(f"/events/{event.id}/bracket").json


def list_competitor_names(organizer, event):
    competitors = get_bracket(organizer, event)["competitors"]
    return {competitor["displayName"] for competitor in competitors}


def play_first_match(organizer, event):
    """Side A wins."""
    match = next(match for match in get_bracket(organizer, event)["matches"] if match["sideB"])
    return save_result(organizer, match, scoreA=2, scoreB=0).json


@pytest.fixture
def event(organizer, player):
    """Its bracket holds 4 guests, and `player` is waitlisted."""
    event = create_event(organizer, max_participants=4)
    create_guest_entries(event, 4)
    create_entry(event, player, status=EntryStatus.WAITLISTED)
    generate_bracket(organizer, event)
    return event


def test_promoted_entry_replaces_an_unplayed_competitor(event, organizer, player):
    played_match = play_first_match(organizer, event)
    unplayed_entry_id = get_bracket(organizer, event)["matches"][1]["sideA"]

    set_status(organizer, unplayed_entry_id, "removed")

    assert "Player" in list_competitor_names(organizer, event)
    assert list_notification_kinds(player) == ["entry_promoted"]
    assert get_bracket(organizer, event)["matches"][0]["winner"] == played_match["winner"]


def test_promoted_entry_is_a_reserve_when_the_competitor_has_played(event, organizer, player):
    set_status(organizer, play_first_match(organizer, event)["sideA"], "removed")

    assert "Player" not in list_competitor_names(organizer, event)
    assert get_participation(player, event)["isReserve"]
    assert list_notification_kinds(player) == ["entry_reserve"]


def test_reopened_entry_does_not_become_a_second_competitor(event, organizer):
    loser_entry_id = play_first_match(organizer, event)["sideB"]
    set_status(organizer, loser_entry_id, "removed")
    set_status(organizer, loser_entry_id, "approved")

    response = set_status(
        organizer, get_bracket(organizer, event)["matches"][1]["sideA"], "removed"
    )

    assert response.status_code == 200
    assert get_bracket(organizer, event)["matches"][1]["forfeitSide"] == "A"


def test_withdrawal_without_a_waitlist_forfeits_the_match(organizer, player):
    event = create_event(organizer)
    entry = create_entry(event, player)
    create_guest_entries(event, 3)
    generate_bracket(organizer, event)

    set_status(player, entry.id, "withdrawn")

    first_match = get_bracket(organizer, event)["matches"][0]
    assert (first_match["forfeitSide"], first_match["winner"]) == ("A", "B")


@pytest.fixture
def team_event(organizer, player, outsider):
    """Its bracket holds the Owls (`player` and `outsider`) and a team of guests."""
    event = create_event(organizer, team_size=2, max_participants=4, auto_approve=True)
    apply_as_team(event, "Owls", [player, outsider])
    organizer.post(f"/events/{event.id}/teams", {"name": "Foxes", "guestNames": ["Ada", "Bo"]})
    return event


def get_entry_id(user, event):
    return get_participation(user, event)["entry"]["id"]


def test_team_keeps_its_match_after_the_captain_withdraws(team_event, organizer, player):
    generate_bracket(organizer, team_event)

    set_status(player, get_entry_id(player, team_event), "withdrawn")

    assert get_bracket(organizer, team_event)["matches"][0]["status"] == "scheduled"


def test_waitlisted_team_replaces_a_team_that_left(team_event, organizer, player, outsider):
    organizer.post(f"/events/{team_event.id}/teams", {"name": "Bears", "guestNames": ["Cy", "Di"]})
    generate_bracket(organizer, team_event)

    for user in (player, outsider):
        set_status(user, get_entry_id(user, team_event), "withdrawn")

    assert list_competitor_names(organizer, team_event) == {"Bears", "Foxes"}


def test_assigned_substitute_joins_the_competitor(team_event, organizer, player, create_user):
    substitute = create_user()
    substitute_entry = apply_to_event(substitute, team_event).json
    team_id = get_participation(player, team_event)["team"]["id"]
    generate_bracket(organizer, team_event)
    set_status(player, get_entry_id(player, team_event), "withdrawn")

    organizer.put(f"/entries/{substitute_entry['id']}/team", {"teamId": team_id})

    assert str(substitute.id) in get_bracket(organizer, team_event)["competitors"][0]["userIds"]


def test_competing_member_cannot_leave_the_team(team_event, organizer, player):
    generate_bracket(organizer, team_event)

    response = player.delete(f"/entries/{get_entry_id(player, team_event)}/team")

    assert get_error(response) == (409, "applications_closed")
