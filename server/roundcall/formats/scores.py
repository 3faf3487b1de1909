"""Which scores a match accepts."""

MAX_SCORE = 999


def is_possible_score(score_a: int, score_b: int, best_of: int | None) -> bool:
    """Tell whether a series of `best_of` games can end with these scores. None accepts any."""
    if best_of is None:
        return True
    if score_a == score_b:
        return score_a + score_b == best_of
    return max(score_a, score_b) == best_of // 2 + 1 and score_a + score_b <= best_of
