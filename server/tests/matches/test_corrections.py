import pytest

from roundcall.events.models import EventStatus
from tests.support.entries import get_error
from tests.support.matches import Tournament


@pytest.fixture
def completed(organizer):
    """A played tree of 8. Match 1 feeds match 5, which feeds the final, match 7."""
    return Tournament(organizer, 8).generate().play_all()


def get_match_ids(tournament, *numbers):
    return [tournament.get_match(number)["id"] for number in numbers]


def test_correction_before_later_rounds_needs_no_confirmation(organizer):
    tournament = Tournament(organizer, 4).generate()
    tournament.save_score(1, 2, 0)

    tournament.save_score(1, 0, 2)

    assert tournament.get_seeds(tournament.get_match(3)) == (4, None)


def test_unconfirmed_correction_lists_the_dependent_matches(completed):
    response = completed.save_score(1, 0, 2)

    assert get_error(response) == (409, "confirmation_required")
    assert response.json["clearMatchIds"] == get_match_ids(completed, 5, 7)
    assert response.json["clearMatches"][0]["competitorA"]["displayName"] == "Guest 1"


def test_unconfirmed_correction_changes_nothing(completed):
    bracket = completed.get_bracket()

    completed.save_score(1, 0, 2)

    assert completed.get_bracket() == bracket


def test_confirmation_of_another_list_is_refused(completed):
    response = completed.save_score(1, 0, 2, clearMatchIds=get_match_ids(completed, 5))

    assert get_error(response) == (409, "confirmation_required")


def test_confirmed_correction_clears_the_dependent_matches(completed):
    completed.save_score(1, 0, 2, clearMatchIds=get_match_ids(completed, 7, 5))

    later_matches = completed.get_bracket()["matches"][4:]

    assert [(match["scoreA"], match["version"]) for match in later_matches] == [
        (None, 2),
        (2, 1),
        (None, 2),
    ]


def test_confirmed_correction_reopens_the_event_without_placings(completed):
    completed.save_score(1, 0, 2, clearMatchIds=get_match_ids(completed, 5, 7))

    assert completed.event.status == EventStatus.PUBLISHED
    assert completed.get_placings() == [None] * 8


def test_same_winner_needs_confirmation_of_an_empty_list(completed):
    assert completed.save_score(1, 2, 1).json["clearMatchIds"] == []


def test_same_winner_clears_nothing(completed):
    completed.save_score(1, 2, 1, clearMatchIds=[])

    assert completed.get_match(1)["scoreB"] == 1
    assert {match["status"] for match in completed.get_bracket()["matches"]} == {"done"}


def test_corrected_final_changes_the_champion(completed):
    completed.save_score(7, 0, 2)

    assert completed.get_placings()[:2] == [2, 1]


def test_live_dependent_match_needs_confirmation(organizer):
    tournament = Tournament(organizer, 4).generate()
    tournament.save_score(1, 2, 0)
    tournament.save_score(2, 2, 0)
    (final_id,) = get_match_ids(tournament, 3)
    organizer.post(f"/matches/{final_id}/start")

    assert tournament.save_score(1, 0, 2).json["clearMatchIds"] == [final_id]


def test_correction_after_manual_completion_restores_the_void_matches(organizer):
    tournament = Tournament(organizer, 4).generate()
    tournament.save_score(1, 2, 0)
    organizer.post(f"{tournament.path}/complete")

    tournament.save_score(1, 0, 2)

    assert tournament.get_match(2)["status"] == "scheduled"
    assert tournament.event.is_active
