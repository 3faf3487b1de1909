"""Reads an event's brackets and groups, and writes rows without an ORM object for each."""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

import orjson
from sqlalchemy import Result as QueryResult
from sqlalchemy import bindparam, select, text

from roundcall.core.database import Model, db
from roundcall.events.models import Event
from roundcall.formats import types
from roundcall.formats.types import BYE, ELIMINATION_FORMATS, Result
from roundcall.matches.models import Bracket, Group, RevisionFloor

FINAL_LABELS = ("final", "grand_final", "grand_final_reset")

BRACKETS_QUERY = (
    select(Bracket).where(Bracket.event_id == bindparam("event_id")).order_by(Bracket.index)
)
GROUPS_QUERY = select(Group).where(Group.event_id == bindparam("event_id")).order_by(Group.index)


def list_brackets(event_id: UUID) -> Sequence[Bracket]:
    return db.session.scalars(BRACKETS_QUERY, {"event_id": event_id}).all()


def list_groups(event_id: UUID) -> Sequence[Group]:
    return db.session.scalars(GROUPS_QUERY, {"event_id": event_id}).all()


def get_revision_floor(event_id: UUID) -> int:
    floor = db.session.get(RevisionFloor, event_id)
    return floor.revision if floor else 0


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
        "event_id": event.id,
        "bracket_id": bracket.id,
        "allows_draw": bracket.format not in ELIMINATION_FORMATS,
    }
    best_of = event.best_of
    return [
        {
            **shared_columns,
            **get_derived_columns(match),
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
    return db.session.execute(text(statement), {"rows": orjson.dumps(rows).decode()})
