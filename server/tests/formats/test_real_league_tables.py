"""Real group tables.

The scores come from openfootball (CC0). The ranks of Euro 2024 and World Cup 1994 come from the
published tables; the others are model-labelled from the published results.
"""

import pytest

from roundcall.formats.standings import rank_league
from tests.formats.support import create_played_matches

TABLES = {
    "Euro 1996 Group A": (
        [
            ("England", "Switzerland", 1, 1),
            ("Netherlands", "Scotland", 0, 0),
            ("Switzerland", "Netherlands", 0, 2),
            ("Scotland", "England", 0, 2),
            ("Scotland", "Switzerland", 1, 0),
            ("Netherlands", "England", 1, 4),
        ],
        {"England": 1, "Netherlands": 2, "Scotland": 3, "Switzerland": 4},
    ),
    "Euro 2004 Group C": (
        [
            ("Denmark", "Italy", 0, 0),
            ("Sweden", "Bulgaria", 5, 0),
            ("Bulgaria", "Denmark", 0, 2),
            ("Italy", "Sweden", 1, 1),
            ("Italy", "Bulgaria", 2, 1),
            ("Denmark", "Sweden", 2, 2),
        ],
        {"Sweden": 1, "Denmark": 2, "Italy": 3, "Bulgaria": 4},
    ),
    "Euro 2012 Group A": (
        [
            ("Poland", "Greece", 1, 1),
            ("Russia", "Czech Republic", 4, 1),
            ("Greece", "Czech Republic", 1, 2),
            ("Poland", "Russia", 1, 1),
            ("Czech Republic", "Poland", 1, 0),
            ("Greece", "Russia", 1, 0),
        ],
        {"Czech Republic": 1, "Greece": 2, "Russia": 3, "Poland": 4},
    ),
    "Euro 2024 Group C": (
        [
            ("Slovenia", "Denmark", 1, 1),
            ("Serbia", "England", 0, 1),
            ("Slovenia", "Serbia", 1, 1),
            ("Denmark", "England", 1, 1),
            ("England", "Slovenia", 0, 0),
            ("Denmark", "Serbia", 0, 0),
        ],
        {"England": 1, "Denmark": 2, "Slovenia": 2, "Serbia": 4},
    ),
    "World Cup 1994 Group E": (
        [
            ("Italy", "Ireland", 0, 1),
            ("Norway", "Mexico", 1, 0),
            ("Italy", "Norway", 1, 0),
            ("Mexico", "Ireland", 2, 1),
            ("Ireland", "Norway", 0, 0),
            ("Italy", "Mexico", 1, 1),
        ],
        {"Mexico": 1, "Ireland": 2, "Italy": 3, "Norway": 4},
    ),
}


@pytest.mark.parametrize(("results", "expected_ranks"), TABLES.values(), ids=TABLES)
def test_real_group_gets_its_expected_ranks(results, expected_ranks):
    names = dict(enumerate(sorted(expected_ranks), start=1))
    ids = {name: competitor_id for competitor_id, name in names.items()}
    matches = create_played_matches(
        [(ids[name_a], ids[name_b], *scores) for name_a, name_b, *scores in results]
    )

    standings = rank_league(list(names), matches)

    assert {names[row.competitor_id]: row.rank for row in standings} == expected_ranks
