import pytest

from roundcall.core.database import db
from roundcall.events.models import EventStatus
from tests.support.factories import create_entry, create_event, create_guest_entries
from tests.support.stats import confirm_result, generate_duel, play_duel, play_league_duel


def get_stats(client, *field_names):
    stats = client.get("/account/stats").json
    return tuple(stats[name] for name in field_names)


def test_ratios_are_null_without_matches(player):
    assert get_stats(player, "winRate", "averagePlacing", "points") == (None, None, 0)


def test_league_win_gives_three_points(organizer, player, opponent):
    play_league_duel(organizer, player, opponent, scoreA=2, scoreB=1)

    assert get_stats(player, "winRate", "points") == (1, 3)


def test_draw_gives_one_point_and_is_not_a_decided_match(organizer, player, opponent):
    play_league_duel(organizer, player, opponent, scoreA=0, scoreB=0)

    assert get_stats(player, "winRate", "points", "draws") == (None, 1, 1)


def test_bracket_round_gives_ten_points(organizer, player, opponent):
    play_duel(organizer, player, opponent)

    assert get_stats(player, "points") == (10,)


def test_forfeit_counts_in_points_and_not_in_the_win_rate(organizer, player, opponent):
    play_league_duel(organizer, player, opponent, forfeitSide="B")

    assert get_stats(player, "winRate", "points") == (None, 3)
    assert get_stats(opponent, "winRate", "losses") == (None, 0)


def test_ratios_cover_all_events(organizer, player, opponent):
    play_duel(organizer, player, opponent)
    play_duel(organizer, player, opponent)
    play_duel(organizer, opponent, player)

    assert get_stats(player, "winRate", "averagePlacing") == pytest.approx((2 / 3, 4 / 3))


def test_bye_counts_for_nothing(organizer, player):
    event = create_event(organizer)
    create_entry(event, player)
    create_guest_entries(event, 2)
    organizer.post(f"/events/{event.id}/bracket", {})

    assert get_stats(player, "winRate", "points") == (None, 0)


def test_corrected_result_counts_once(organizer, player, opponent):
    _, match = play_duel(organizer, player, opponent)

    confirm_result(organizer, match, scoreA=0, scoreB=2)

    assert get_stats(player, "wins", "losses", "points", "averagePlacing") == (0, 1, 0, 2)


def test_unfinished_event_has_no_placing(organizer, player, opponent):
    generate_duel(organizer, player, opponent)

    assert get_stats(player, "averagePlacing") == (None,)


def test_cancelled_event_counts_for_nothing(organizer, player, opponent):
    event, _ = play_duel(organizer, player, opponent)
    event.status = EventStatus.CANCELLED
    db.session.commit()

    assert get_stats(player, "winRate", "averagePlacing", "points") == (None, None, 0)


def test_deleted_completed_event_still_counts(organizer, player, opponent):
    event, _ = play_duel(organizer, player, opponent)

    organizer.delete(f"/events/{event.id}")

    assert get_stats(player, "points") == (10,)
