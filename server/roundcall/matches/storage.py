"""Converts between match rows and the values of `formats`, without ORM objects per match."""

import json
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Result as QueryResult
from sqlalchemy import Text, bindparam, cast, select, text

from roundcall.core.database import Model, db
from roundcall.events.models import Event
from roundcall.formats import types
from roundcall.formats.bracket import BracketState, Summary, summarize_bracket
from roundcall.formats.types import BYE, ELIMINATION_FORMATS, Result, Source
from roundcall.matches.models import Bracket, Competitor, Group, Match, RevisionFloor

FINAL_LABELS = ("final", "grand_final", "grand_final_reset")

# IDs are read as text, because payloads need them as text and UUID objects are slow to create.
STRUCTURE_QUERY = (
    select(
        cast(Match.id, Text),
        *(Match.number, Match.section, Match.round, Match.slot, Match.label, Match.loser_placing),
        *(Match.source_a_kind, Match.source_a_reference, Match.source_a_rank),
        *(Match.source_b_kind, Match.source_b_reference, Match.source_b_rank),
        *(Match.score_a, Match.score_b, Match.forfeit_side, Match.is_automatic_forfeit),
        *(Match.competitor_a_id, Match.competitor_b_id, Match.bye_side, Match.status),
    )
    .where(Match.bracket_id == bindparam("bracket_id"))
    .order_by(Match.number)
)
COMPETITOR_QUERY = select(
    Competitor.id, cast(Competitor.entry_id, Text), Competitor.status, Competitor.can_qualify
).order_by(Competitor.seed, Competitor.id)
GROUP_COMPETITOR_QUERY = COMPETITOR_QUERY.where(Competitor.bracket_id == bindparam("bracket_id"))
EVENT_COMPETITOR_QUERY = COMPETITOR_QUERY.where(Competitor.event_id == bindparam("event_id"))
BRACKETS_QUERY = (
    select(Bracket).where(Bracket.event_id == bindparam("event_id")).order_by(Bracket.index)
)


@dataclass
class LoadedBracket:
    """`match_ids` is keyed by match number, and `entry_ids` by competitor ID."""

    row: Bracket
    state: BracketState
    match_ids: dict[int, str]
    entry_ids: dict[int, str]

    def summarize_state(self, state: BracketState) -> Summary:
        """Summarize `state`. A playoff has only the competitors that have reached it."""
        if self.row.kind == "playoff":
            arrived_ids = {side for match in state.matches for side in match.competitor_ids}
            state = state._replace(
                competitor_ids=[side for side in state.competitor_ids if side in arrived_ids]
            )
        return summarize_bracket(state)


def list_brackets(event_id: UUID) -> Sequence[Bracket]:
    return db.session.scalars(BRACKETS_QUERY, {"event_id": event_id}).all()


def list_groups(event_id: UUID) -> Sequence[Group]:
    return db.session.scalars(
        select(Group).where(Group.event_id == event_id).order_by(Group.index)
    ).all()


def get_revision_floor(event_id: UUID) -> int:
    floor = db.session.get(RevisionFloor, event_id)
    return floor.revision if floor else 0


def load_bracket(bracket: Bracket) -> LoadedBracket:
    connection = db.session.connection()
    competitors = connection.execute(
        EVENT_COMPETITOR_QUERY if bracket.kind == "playoff" else GROUP_COMPETITOR_QUERY,
        {"bracket_id": bracket.id, "event_id": bracket.event_id},
    ).all()
    rows = connection.execute(STRUCTURE_QUERY, {"bracket_id": bracket.id}).all()
    entry_ids = {competitor_id: entry_id for competitor_id, entry_id, _, _ in competitors}
    state = BracketState(
        format=bracket.format,
        competitor_ids=list(entry_ids),
        matches=[convert_row(*row) for row in rows],
        inactive_ids={key for key, _, status, _ in competitors if status != "active"},
        ineligible_ids={key for key, _, _, can_qualify in competitors if not can_qualify},
        advance_count=bracket.advance_count,
        round_count=bracket.round_count,
        tie_order=bracket.tie_order,
    )
    return LoadedBracket(bracket, state, {row[1]: row[0] for row in rows}, entry_ids)


def convert_row(*row: Any) -> types.Match:
    """Convert a row of STRUCTURE_QUERY."""
    score_a, _, forfeit_side, _, competitor_a_id, competitor_b_id, bye_side, status = row[13:]
    return types.Match._make(
        (
            *row[1:7],
            Source._make(row[7:10]),
            Source._make(row[10:13]),
            BYE if bye_side in ("A", "both") else competitor_a_id,
            BYE if bye_side in ("B", "both") else competitor_b_id,
            None if score_a is None and forfeit_side is None else Result._make(row[13:17]),
            status,
        )
    )


def get_derived_columns(match: types.Match) -> dict[str, Any]:
    """Return the values of the columns that derivation can change."""
    result = match.result or Result()
    return {
        "competitor_a_id": None if match.side_a == BYE else match.side_a,
        "competitor_b_id": None if match.side_b == BYE else match.side_b,
        "bye_side": match.bye_side,
        "score_a": result.score_a,
        "score_b": result.score_b,
        "forfeit_side": result.forfeit_side,
        "is_automatic_forfeit": result.is_automatic,
        "winner": match.winner,
        "status": match.status,
    }


def build_match_rows(
    event: Event, bracket: Bracket, matches: Sequence[types.Match]
) -> list[dict[str, Any]]:
    """Return the rows to insert for new `matches`, which have no result."""
    final_best_of = event.best_of if bracket.advance_count else event.final_best_of or event.best_of
    shared_columns = {
        "event_id": str(event.id),
        "bracket_id": str(bracket.id),
        "allows_draw": bracket.format not in ELIMINATION_FORMATS,
    }
    best_of = event.best_of
    return [
        {
            **shared_columns,
            **get_derived_columns(match),
            "id": str(uuid4()),
            "number": match.number,
            "section": match.section,
            "round": match.round,
            "slot": match.slot,
            "label": match.label,
            "loser_placing": match.loser_placing,
            "best_of": final_best_of if match.label in FINAL_LABELS else best_of,
            "source_a_kind": match.source_a.kind,
            "source_a_reference": match.source_a.reference,
            "source_a_rank": match.source_a.rank,
            "source_b_kind": match.source_b.kind,
            "source_b_reference": match.source_b.reference,
            "source_b_rank": match.source_b.rank,
        }
        for match in matches
    ]


def insert_rows(
    model: type[Model], rows: Sequence[dict[str, Any]], returning: Collection[str] = ()
) -> QueryResult[Any]:
    """Insert `rows` (at least one, all with the same keys) in one statement.

    Sending them as one JSON parameter is several times faster than binding each value.
    """
    columns = ", ".join(f'"{name}"' for name in rows[0])
    table_name = model.__tablename__
    statement = (
        f"INSERT INTO {table_name} ({columns}) SELECT {columns} "
        f"FROM json_populate_recordset(NULL::{table_name}, CAST(:rows AS json))"
    )
    if returning:
        statement += f" RETURNING {', '.join(returning)}"
    db.session.flush()
    return db.session.execute(text(statement), {"rows": json.dumps(rows, default=str)})
