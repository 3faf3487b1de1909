"""Builds the JSON of brackets and matches.

Marshmallow is too slow for 2,000 matches a revision, so `schemas.responses` only documents these
shapes, and the tests validate responses against it.
"""

from collections.abc import Collection, Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, bindparam, select

from roundcall.core.database import cast_to_text, db, is_in_array, list_records
from roundcall.events.models import Event
from roundcall.formats.advancement import Destination
from roundcall.formats.bracket import Summary
from roundcall.formats.standings import Standing
from roundcall.formats.types import Source
from roundcall.matches.competitors import Payload, get_competitor_payloads
from roundcall.matches.loading import LoadedBracket
from roundcall.matches.models import Bracket, Competitor, Match

MATCH_QUERY = select(
    *(cast_to_text(Match.id), cast_to_text(Match.event_id), cast_to_text(Match.bracket_id)),
    *(Match.number, Match.section, Match.round, Match.slot, Match.label),
    *(Match.competitor_a_id, Match.competitor_b_id, Match.bye_side),
    *(Match.score_a, Match.score_b, Match.forfeit_side, Match.winner, Match.status, Match.version),
    *(Match.best_of, Match.allows_draw, Match.station, Match.scheduled_at),
    *(Match.reporting_side, Match.reported_score_a, Match.reported_score_b, Match.is_disputed),
)
BRACKET_MATCH_QUERY = MATCH_QUERY.where(Match.bracket_id == bindparam("bracket_id")).order_by(
    Match.number
)
SELECTED_MATCH_QUERY = BRACKET_MATCH_QUERY.where(is_in_array(Match.number, "numbers"))
MATCH_DETAIL_QUERY = (
    MATCH_QUERY.add_columns(Match.finished_at, Bracket.kind, Bracket.name, Event.title)
    .join(Bracket, Bracket.id == Match.bracket_id)
    .join(Event, Event.id == Match.event_id)
)


def build_match(row: Row[*tuple[Any, ...]], entry_ids: Mapping[Any, str]) -> Payload:
    """Convert a row of MATCH_QUERY. Sources and destinations need the bracket and stay null."""
    return {
        "id": row.id,
        "eventId": row.event_id,
        "groupId": row.bracket_id,
        "number": row.number,
        "section": row.section,
        "round": row.round,
        "slot": row.slot,
        "label": row.label,
        "sideA": entry_ids.get(row.competitor_a_id),
        "sideB": entry_ids.get(row.competitor_b_id),
        "isBye": row.bye_side is not None,
        "byeSide": row.bye_side,
        "scoreA": row.score_a,
        "scoreB": row.score_b,
        "forfeitSide": row.forfeit_side,
        "winner": row.winner,
        "status": row.status,
        "version": row.version,
        "bestOf": row.best_of,
        "allowsDraw": row.allows_draw,
        "station": row.station,
        "scheduledAt": row.scheduled_at and row.scheduled_at.isoformat(),
        "report": row.reporting_side
        and {
            "side": row.reporting_side,
            "scoreA": row.reported_score_a,
            "scoreB": row.reported_score_b,
            "isDisputed": row.is_disputed,
        },
        "sourceA": None,
        "sourceB": None,
        "winnerTo": None,
        "loserTo": None,
    }


def fetch_matches(
    bracket_id: UUID,
    bracket: LoadedBracket,
    brackets: Sequence[Bracket],
    numbers: Collection[int] | None = None,
) -> list[Payload]:
    """Return the matches of `bracket` with `numbers`, or all. `brackets` are the event's."""
    destinations = bracket.destinations

    def build_source(source: Source) -> Payload | None:
        if source.kind in ("seed", "bye"):
            return None
        is_group_rank = source.kind == "group_rank"
        return {
            "kind": source.kind,
            "matchId": None if is_group_rank else bracket.match_ids[source.reference],
            "groupId": str(brackets[source.reference].id) if is_group_rank else None,
            "rank": source.rank if is_group_rank else None,
        }

    def build_destination(destination: Destination | None) -> Payload | None:
        if destination is None:
            return None
        match_number, side, if_winner = destination
        return {"matchId": bracket.match_ids[match_number], "side": side, "ifWinner": if_winner}

    rows = db.session.connection().execute(
        BRACKET_MATCH_QUERY if numbers is None else SELECTED_MATCH_QUERY,
        {"bracket_id": bracket_id, "numbers": list(numbers or ())},
    )
    payloads = [build_match(row, bracket.entry_ids) for row in list_records(rows)]
    for payload in payloads:
        match = bracket.state.matches[payload["number"] - 1]
        payload["sourceA"] = build_source(match.source_a)
        payload["sourceB"] = build_source(match.source_b)
        payload["winnerTo"] = build_destination(destinations.get(Source("winner", match.number)))
        payload["loserTo"] = build_destination(destinations.get(Source("loser", match.number)))
    return payloads


def build_standing(standing: Standing, entry_ids: Mapping[int, str]) -> Payload:
    return {
        "entryId": entry_ids[standing.competitor_id],
        "rank": standing.rank,
        "played": standing.played,
        "wins": standing.wins,
        "draws": standing.draws,
        "losses": standing.losses,
        "points": standing.points,
        "scoreFor": standing.score_for,
        "scoreAgainst": standing.score_against,
        "opponentPoints": standing.opponent_points,
        "tieBreak": standing.tie_break,
        "isQualified": standing.is_qualified,
    }


def build_progress(summary: Summary, entry_ids: Mapping[int, str]) -> Payload:
    tie = summary.qualification_tie
    return {
        "isFinished": summary.is_finished,
        "canPairNextRound": summary.can_pair_next_round,
        "qualificationTie": tie
        and {
            "entryIds": [entry_ids[competitor_id] for competitor_id in tie.competitor_ids],
            "slotCount": tie.slot_count,
        },
    }


def fetch_bracket(row: Bracket, bracket: LoadedBracket, brackets: Sequence[Bracket]) -> Payload:
    summary = bracket.summary
    condition: ColumnElement[bool] = (
        Competitor.id.in_([standing.competitor_id for standing in summary.standings])
        if row.kind == "playoff"
        else Competitor.bracket_id == row.id
    )
    return {
        "eventId": str(row.event_id),
        "groupId": str(row.id),
        "revision": row.revision,
        "format": row.format,
        "groups": [
            {"id": str(other.id), "kind": other.kind, "name": other.name, "format": other.format}
            for other in brackets
        ],
        "competitors": list(get_competitor_payloads(condition).values()),
        "matches": fetch_matches(row.id, bracket, brackets),
        "standings": [
            build_standing(standing, bracket.entry_ids) for standing in summary.standings
        ],
        "roundCount": row.round_count,
        "advanceCount": row.advance_count,
        "progress": build_progress(summary, bracket.entry_ids),
    }


def build_empty_bracket(event_id: str, revision: int) -> Payload:
    return {
        "eventId": event_id,
        "groupId": None,
        "revision": revision,
        "format": None,
        "groups": [],
        "competitors": [],
        "matches": [],
        "standings": [],
        "roundCount": None,
        "advanceCount": 0,
        "progress": {"isFinished": False, "canPairNextRound": False, "qualificationTie": None},
    }


def build_match_details(rows: Sequence[Row[*tuple[Any, ...]]]) -> list[Payload]:
    """Convert rows of MATCH_DETAIL_QUERY, with one more query for all their competitors."""
    competitor_ids = {side for row in rows for side in (row.competitor_a_id, row.competitor_b_id)}
    competitors = get_competitor_payloads(Competitor.id.in_(competitor_ids - {None}))
    entry_ids = {key: competitor["entryId"] for key, competitor in competitors.items()}
    return [
        {
            "match": build_match(row, entry_ids),
            "competitorA": competitors.get(row.competitor_a_id),
            "competitorB": competitors.get(row.competitor_b_id),
            "groupKind": row.kind,
            "groupName": row.name,
            "eventTitle": row.title,
        }
        for row in rows
    ]
