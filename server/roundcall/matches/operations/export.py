"""An event's results as spreadsheet rows."""

from zoneinfo import ZoneInfo

from sqlalchemy import select

from roundcall.core.database import db
from roundcall.events.models import Event
from roundcall.matches.competitors import get_competitor_payloads
from roundcall.matches.models import Bracket, Competitor, Match

HEADER = (
    *("Group", "Section", "Round", "Match", "Side A", "Score A", "Score B", "Side B"),
    *("Winner", "Forfeit", "Status", "Finished at", "Placing A", "Placing B"),
)


def build_result_rows(event: Event) -> list[tuple[object, ...]]:
    """Return the header and one row for each match with two competitors, in playing order."""
    is_in_event = Competitor.event_id == event.id
    names = {
        competitor_id: competitor["displayName"]
        for competitor_id, competitor in get_competitor_payloads(is_in_event).items()
    }
    placings = {
        row.id: row.placing
        for row in db.session.execute(select(Competitor.id, Competitor.placing).where(is_in_event))
    }
    time_zone = ZoneInfo(event.time_zone)
    rows: list[tuple[object, ...]] = [HEADER]
    for match in db.session.execute(
        select(Match.__table__, Bracket.kind, Bracket.name)
        .join(Bracket)
        .where(
            Match.event_id == event.id,
            Match.competitor_a_id.in_(names),
            Match.competitor_b_id.is_not(None),
        )
        .order_by(Bracket.index, Match.number)
    ):
        name_a, name_b = names[match.competitor_a_id], names[match.competitor_b_id]
        outcomes = {"A": name_a, "B": name_b, "draw": "Draw", "both": "Both"}
        finished_at = match.finished_at and match.finished_at.astimezone(time_zone)
        rows.append(
            (
                "Playoff" if match.kind == "playoff" else match.name,
                match.section.replace("_", " ").capitalize(),
                *(match.round, match.number, name_a, match.score_a, match.score_b, name_b),
                outcomes.get(match.winner),
                outcomes.get(match.forfeit_side),
                match.status.capitalize(),
                finished_at and finished_at.strftime("%Y-%m-%d %H:%M"),
                placings[match.competitor_a_id],
                placings[match.competitor_b_id],
            )
        )
    return rows
