import pytest

from roundcall.entries.models import EntryStatus
from roundcall.notifications.models import NotificationKind
from tests.support.entries import get_error, list_notification_kinds, set_status
from tests.support.factories import create_entry
from tests.support.matches import Tournament


@pytest.fixture
def full_tournament(organizer, player):
    """Four guests, and `player` on the waitlist."""
    tournament = Tournament(organizer, 4, max_participants=4)
    create_entry(tournament.event, player, status=EntryStatus.WAITLISTED)
    return tournament


def remove_seed(tournament, seed):
    response = set_status(tournament.organizer, tournament.entry_ids[seed - 1], "removed")
    assert response.status_code == 200, response.json


def get_names(tournament):
    return [competitor["displayName"] for competitor in tournament.get_bracket()["competitors"]]


def test_removed_competitor_keeps_played_matches_and_forfeits_the_rest(organizer):
    tournament = Tournament(organizer, 4).generate()
    tournament.save_score(1, 2, 0)
    remove_seed(tournament, 1)

    tournament.save_score(2, 2, 0)

    first_match, _, final = tournament.get_bracket()["matches"]
    assert (first_match["scoreA"], final["forfeitSide"]) == (2, "A")


def test_disqualified_competitor_forfeits_in_both_brackets(organizer):
    tournament = Tournament(organizer, 4, "double_elim").generate()
    tournament.set_competitor_status(1, "disqualified")

    matches = tournament.play_all().list_matches(f"entryId={tournament.entry_ids[0]}")

    assert [(match["section"], match["forfeitSide"]) for match in matches] == [
        ("winners", "A"),
        ("losers", "A"),
    ]


def test_reinstatement_removes_the_forfeit(organizer):
    tournament = Tournament(organizer, 4).generate()
    tournament.set_competitor_status(1, "disqualified")

    tournament.set_competitor_status(1, "active")

    assert len(tournament.list_matches("state=ready")) == 2


def test_reinstatement_that_clears_a_result_needs_confirmation(organizer):
    tournament = Tournament(organizer, 4).generate()
    tournament.set_competitor_status(1, "disqualified")

    response = tournament.play_all().set_competitor_status(1, "active")

    assert response.json["clearMatchIds"] == [tournament.get_match(3)["id"]]


def test_competitor_that_left_the_event_cannot_be_reinstated(organizer):
    tournament = Tournament(organizer, 4).generate()
    remove_seed(tournament, 1)

    assert get_error(tournament.set_competitor_status(1, "active")) == (409, "competitor_left")


def test_readmitted_entry_can_be_reinstated(organizer):
    tournament = Tournament(organizer, 4).generate()
    remove_seed(tournament, 1)
    set_status(organizer, tournament.entry_ids[0], "approved")

    assert tournament.set_competitor_status(1, "active").status_code == 204


def test_reinstated_competitor_returns_to_its_group(organizer):
    tournament = Tournament(organizer, 6, "league")
    groups = tournament.split_groups(2).json["items"]
    remove_seed(tournament.generate(), 1)
    set_status(organizer, tournament.entry_ids[0], "approved")

    tournament.set_competitor_status(1, "active")

    assert organizer.get(f"{tournament.path}/groups").json["items"] == groups


def test_promoted_entry_replaces_an_unplayed_competitor_and_results_stay(full_tournament):
    full_tournament.generate().save_score(2, 2, 1)

    remove_seed(full_tournament, 1)

    assert get_names(full_tournament) == ["Player", "Guest 2", "Guest 3", "Guest 4"]
    winners = [match["winner"] for match in full_tournament.get_bracket()["matches"]]
    assert winners == [None, "A", None]


def test_promoted_entry_replaces_a_disqualified_competitor_without_its_forfeit(full_tournament):
    full_tournament.generate().set_competitor_status(1, "disqualified")

    remove_seed(full_tournament, 1)

    assert len(full_tournament.list_matches("state=ready")) == 2


def test_promoted_entry_is_a_reserve_after_the_competitor_has_played(full_tournament, player):
    full_tournament.generate().save_score(1, 2, 1)

    remove_seed(full_tournament, 1)

    assert "Player" not in get_names(full_tournament)
    assert list_notification_kinds(player) == [NotificationKind.ENTRY_RESERVE]


def test_promoted_entry_takes_the_group_position_before_generation(full_tournament, organizer):
    full_tournament.split_groups(2)

    remove_seed(full_tournament, 1)

    members = organizer.get(f"{full_tournament.path}/groups").json["items"][0]["members"]
    assert [member["displayName"] for member in members] == ["Player", "Guest 4"]
