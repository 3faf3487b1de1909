import pytest

from roundcall.core.clock import get_current_time
from roundcall.core.database import db
from roundcall.events.models import EventStatus
from tests.support.entries import get_error
from tests.support.matches import Tournament


def get_seeded_entry_ids(tournament):
    return [competitor["entryId"] for competitor in tournament.get_bracket()["competitors"]]


def test_five_players_get_eight_slots_with_three_byes_advanced(organizer):
    tournament = Tournament(organizer, 5).generate()

    matches = tournament.get_bracket()["matches"]

    assert [(*tournament.get_seeds(match), match["isBye"]) for match in matches] == [
        *[(1, None, True), (4, 5, False), (2, None, True), (3, None, True)],
        *[(1, None, False), (2, 3, False), (None, None, False)],
    ]


def test_request_without_a_body_uses_the_defaults(organizer):
    tournament = Tournament(organizer, 2)

    assert len(organizer.post(f"{tournament.path}/bracket").json["matches"]) == 1


def test_manual_seeds_precede_the_registration_order(organizer):
    tournament = Tournament(organizer, 4)
    first, second, third, fourth = tournament.entry_ids

    tournament.generate(seedOrder="manual", seedEntryIds=[fourth, second])

    assert get_seeded_entry_ids(tournament) == [fourth, second, first, third]


def test_generation_can_take_checked_in_entries_only(organizer):
    tournament = Tournament(organizer, 4)
    for entry in tournament.entries[2:]:
        entry.checked_in_at = get_current_time()
    db.session.commit()

    tournament.generate(isCheckedInOnly=True)

    assert get_seeded_entry_ids(tournament) == tournament.entry_ids[2:]


def test_second_generation_has_a_higher_revision(organizer):
    tournament = Tournament(organizer, 4).generate()
    revision = tournament.get_bracket()["revision"]

    assert tournament.generate().get_bracket()["revision"] > revision


def test_generation_after_a_result_is_refused(organizer):
    tournament = Tournament(organizer, 4).generate()
    tournament.save_score(1, 2, 0)

    assert get_error(tournament.request_generation()) == (409, "results_exist")


def test_refused_generation_keeps_the_previous_bracket(organizer):
    tournament = Tournament(organizer, 4, "league").generate()
    bracket = tournament.get_bracket()

    tournament.request_generation(advanceCount=5)

    assert tournament.get_bracket() == bracket


def test_discarding_reopens_applications(organizer, player):
    tournament = Tournament(organizer, 4).generate()

    organizer.delete(f"{tournament.path}/bracket")

    assert player.post(f"{tournament.path}/entries", {}).status_code == 201


@pytest.mark.parametrize(
    ("entrant_count", "event_format", "options", "expected_error"),
    [
        (1, "single_elim", {}, (409, "not_enough_competitors")),
        (4, "meetup", {}, (409, "format_has_no_matches")),
        (65, "league", {}, (409, "invalid_group_size")),
        (3, "swiss", {}, (409, "invalid_group_size")),
        (4, "swiss", {"roundCount": 4}, (422, "out_of_range")),
        (4, "league", {"advanceCount": 1}, (422, "out_of_range")),
    ],
)
def test_impossible_generation_names_its_cause(
    organizer, entrant_count, event_format, options, expected_error
):
    tournament = Tournament(organizer, entrant_count, event_format)

    assert get_error(tournament.request_generation(**options)) == expected_error


def test_draft_cannot_be_generated(organizer):
    tournament = Tournament(organizer, 4, status=EventStatus.DRAFT)

    assert get_error(tournament.request_generation()) == (409, "event_not_open")


def test_only_the_last_final_takes_the_final_best_of(organizer):
    tournament = Tournament(organizer, 8, best_of=3, final_best_of=5)
    tournament.split_groups(2)
    tournament.generate()

    assert [match["bestOf"] for match in tournament.get_bracket(0)["matches"]] == [3, 3, 3]
    assert tournament.get_match(1, group_index=-1)["bestOf"] == 5
