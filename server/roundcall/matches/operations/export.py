"""An event's results as spreadsheet rows."""

from sqlalchemy import select

from roundcall.core.database import db
from roundcall.core.downloads import format_local_time
from roundcall.core.translations import translate_text
from roundcall.events.models import Event
from roundcall.matches.competitors import get_competitor_payloads
from roundcall.matches.models import Bracket, Competitor, Match

COLUMN_NAMES = (
    *("group", "section", "round", "match", "side_a", "score_a", "score_b", "side_b"),
    *("winner", "forfeit", "status", "finished_at", "placing_a", "placing_b"),
)


def build_result_rows(event: Event, language: str) -> list[tuple[object, ...]]:
    """Return the header and one row for each match with two competitors, in playing order."""

    def get_label(name: str) -> str:
        return translate_text(language, f"results.{name}", time_zone=event.time_zone)

    is_in_event = Competitor.event_id == event.id
    names = {
        competitor_id: get_label("deleted_user")
        if competitor["isDeleted"]
        else competitor["displayName"]
        for competitor_id, competitor in get_competitor_payloads(is_in_event).items()
    }
    placings = {
        row.id: row.placing
        for row in db.session.execute(select(Competitor.id, Competitor.placing).where(is_in_event))
    }
    rows: list[tuple[object, ...]] = [tuple(map(get_label, COLUMN_NAMES))]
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
        outcomes = {"A": name_a, "B": name_b, "draw": get_label("draw"), "both": get_label("both")}
        rows.append(
            (
                get_label("playoff") if match.kind == "playoff" else match.name,
                get_label(f"section_{match.section}"),
                *(match.round, match.number, name_a, match.score_a, match.score_b, name_b),
                outcomes.get(match.winner),
                outcomes.get(match.forfeit_side),
                get_label(f"status_{match.status}"),
                format_local_time(match.finished_at, event.time_zone),
                placings[match.competitor_a_id],
                placings[match.competitor_b_id],
            )
        )
    return rows
