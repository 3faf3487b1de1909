import pytest

from roundcall.formats.scores import is_possible_score


@pytest.mark.parametrize(
    ("best_of", "expected_scores"),
    [
        (1, {(1, 0)}),
        (2, {(2, 0), (1, 1)}),
        (3, {(2, 0), (2, 1)}),
        (5, {(3, 0), (3, 1), (3, 2)}),
    ],
)
def test_series_accepts_only_possible_scores(best_of, expected_scores):
    scores = {(high, low) for high in range(8) for low in range(high + 1)}

    assert {score for score in scores if is_possible_score(*score, best_of)} == expected_scores
