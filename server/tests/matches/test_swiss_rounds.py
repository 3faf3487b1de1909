from roundcall.events.models import EventStatus
from tests.support.entries import get_error
from tests.support.matches import Tournament


def pair_next_round(tournament):
    return tournament.organizer.post(f"{tournament.path}/rounds")


def test_next_round_waits_for_every_result(organizer):
    tournament = Tournament(organizer, 4, "swiss").generate()

    assert get_error(pair_next_round(tournament)) == (409, "round_in_progress")


def test_event_completes_only_after_the_last_round(organizer):
    tournament = Tournament(organizer, 4, "swiss").generate().play_all()
    status_after_first_round = tournament.event.status

    pair_next_round(tournament)
    tournament.play_all()

    assert status_after_first_round == EventStatus.PUBLISHED
    assert tournament.event.status == EventStatus.COMPLETED


def test_dropped_player_is_not_paired(organizer):
    tournament = Tournament(organizer, 9, "swiss").generate().play_all()
    tournament.set_competitor_status(3, "withdrawn")

    matches = pair_next_round(tournament).json["matches"]

    seeds = [
        seed for match in matches if match["round"] == 2 for seed in tournament.get_seeds(match)
    ]
    assert sorted(seeds) == [1, 2, 4, 5, 6, 7, 8, 9]


def test_top_cut_feeds_a_playoff(organizer):
    tournament = Tournament(organizer, 8, "swiss").generate(roundCount=1, advanceCount=4)

    assert tournament.play_all().get_placings() == [1, 2, 3, 3, 5, 5, 5, 5]


def test_correction_keeps_the_pairings_of_later_rounds(organizer):
    tournament = Tournament(organizer, 4, "swiss").generate().play_all()
    second_round = pair_next_round(tournament).json["matches"][2:]

    tournament.save_score(1, 0, 2)

    assert tournament.get_bracket()["matches"][2:] == second_round


def test_other_formats_have_no_round_to_pair(organizer):
    tournament = Tournament(organizer, 4).generate()

    assert get_error(pair_next_round(tournament)) == (409, "no_rounds_left")
