"""The badges, and the counter value that earns each."""

from dataclasses import dataclass
from enum import StrEnum


class Counter(StrEnum):
    JOINED = "joined"
    MATCHES_WON = "matches_won"
    PODIUMS = "podiums"
    CHAMPIONSHIPS = "championships"
    HOSTED = "hosted"
    PARTICIPANTS_HOSTED = "participants_hosted"


@dataclass(frozen=True)
class Badge:
    code: str
    counter: Counter
    target: int
    # A title has the code of its badge.
    grants_title: bool = False


BADGES = (
    Badge("joined_1", Counter.JOINED, 1),
    Badge("joined_10", Counter.JOINED, 10, grants_title=True),
    Badge("joined_50", Counter.JOINED, 50, grants_title=True),
    Badge("matches_won_1", Counter.MATCHES_WON, 1),
    Badge("matches_won_25", Counter.MATCHES_WON, 25, grants_title=True),
    Badge("matches_won_100", Counter.MATCHES_WON, 100, grants_title=True),
    Badge("podiums_1", Counter.PODIUMS, 1),
    Badge("podiums_10", Counter.PODIUMS, 10, grants_title=True),
    Badge("championships_1", Counter.CHAMPIONSHIPS, 1, grants_title=True),
    Badge("championships_5", Counter.CHAMPIONSHIPS, 5, grants_title=True),
    Badge("hosted_1", Counter.HOSTED, 1, grants_title=True),
    Badge("hosted_10", Counter.HOSTED, 10, grants_title=True),
    Badge("hosted_50", Counter.HOSTED, 50, grants_title=True),
    Badge("participants_hosted_100", Counter.PARTICIPANTS_HOSTED, 100),
    Badge("participants_hosted_1000", Counter.PARTICIPANTS_HOSTED, 1000, grants_title=True),
)
