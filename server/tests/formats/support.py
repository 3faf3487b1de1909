"""Builders for brackets whose competitor IDs equal their seeds."""

from roundcall.formats.advancement import derive_matches
from roundcall.formats.bracket import BracketState, build_matches, summarize_bracket
from roundcall.formats.types import Match, Result, Source

A_WINS = Result(2, 0)
B_WINS = Result(0, 2)


def create_matches(bracket_format, competitor_count, **options):
    seeds = [Source("seed", seed) for seed in range(1, competitor_count + 1)]
    return derive_matches(build_matches(bracket_format, seeds, **options))


def create_played_matches(results):
    """Create one finished match for each (side_a, side_b, score_a, score_b) of `results`."""
    return [
        Match(
            *(number, "main", 1, number, "round", None),
            *(Source("seed", side_a), Source("seed", side_b), side_a, side_b),
            result=Result(score_a, score_b),
            status="done",
        )
        for number, (side_a, side_b, score_a, score_b) in enumerate(results, start=1)
    ]


def enter_results(matches, results_by_number, inactive_ids=frozenset()):
    return derive_matches(
        [
            match._replace(result=results_by_number[match.number])
            if match.number in results_by_number
            else match
            for match in matches
        ],
        inactive_ids,
    )


def get_ready_matches(matches):
    return [
        match for match in matches if match.status == "scheduled" and len(match.competitor_ids) == 2
    ]


def favour_top_seed(match):
    return A_WINS if match.side_a < match.side_b else B_WINS


def play_all(matches, choose_result=favour_top_seed, inactive_ids=frozenset()):
    while ready_matches := get_ready_matches(matches):
        results = {match.number: choose_result(match) for match in ready_matches}
        matches = enter_results(matches, results, inactive_ids)
    return matches


def get_sides(matches, round_number):
    return [(match.side_a, match.side_b) for match in matches if match.round == round_number]


def get_summary(bracket_format, competitor_count, matches, **fields):
    competitor_ids = list(range(1, competitor_count + 1))
    return summarize_bracket(BracketState(bracket_format, competitor_ids, matches, **fields))


def get_ranks(summary):
    """Return the ranks in seed order."""
    return [row.rank for row in sorted(summary.standings, key=lambda row: row.competitor_id)]
