"""Round-robin pairings."""

from collections.abc import Sequence

from roundcall.formats.types import Match, Source


def build_league(seeds: Sequence[Source]) -> list[Match]:
    """Pair every two of `seeds` once, by the circle method. A rest round creates no match."""
    circle: list[Source | None] = [*seeds, None] if len(seeds) % 2 else [*seeds]
    half = len(circle) // 2
    matches: list[Match] = []
    for round_number in range(1, len(circle)):
        pairs = [
            (first, second)
            for first, second in zip(circle[:half], reversed(circle[half:]), strict=True)
            if first is not None and second is not None
        ]
        for slot, pair in enumerate(pairs):
            matches.append(
                Match(len(matches) + 1, "main", round_number, slot, "round", None, *pair)
            )
        circle.insert(1, circle.pop())
    return matches
