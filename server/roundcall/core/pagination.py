"""Keyset pagination: a page costs the same at any depth and skips no row after an insert."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from flask import current_app
from itsdangerous import BadData, URLSafeSerializer
from marshmallow import Schema, fields
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute
from sqlalchemy.sql.elements import KeyedColumnElement

from roundcall.core.database import db, list_records
from roundcall.core.errors import InvalidInputError
from roundcall.core.schemas import RequestSchema, ResponseSchema
from roundcall.core.validators import Length, Range

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200
MAX_CURSOR_LENGTH = 2000

SortColumns = Sequence[InstrumentedAttribute[Any] | KeyedColumnElement[Any]]


@dataclass
class Page:
    items: Sequence[Any]
    next_cursor: str | None = None


class PageQuerySchema(RequestSchema):
    limit = fields.Integer(load_default=DEFAULT_PAGE_SIZE, validate=Range(min=1, max=MAX_PAGE_SIZE))
    cursor = fields.String(validate=Length(max=MAX_CURSOR_LENGTH))


def create_page_schema(item_schema: type[Schema]) -> type[Schema]:
    """Return the `{items, nextCursor}` schema of `item_schema`. Call it once per item schema."""
    return ResponseSchema.from_dict(
        {
            "items": fields.List(fields.Nested(item_schema)),
            "next_cursor": fields.String(allow_none=True),
        },
        name=item_schema.__name__.removesuffix("Schema") + "PageSchema",
    )


def create_cursor_serializer(sort_columns: SortColumns) -> URLSafeSerializer:
    """The salt makes a cursor valid only for lists with the same `sort_columns`."""
    salt = ",".join(str(column) for column in sort_columns)
    return URLSafeSerializer(current_app.config["SECRET_KEY"], salt=salt)


def decode_cursor(cursor: str, sort_columns: SortColumns) -> tuple[Any, ...]:
    try:
        texts = create_cursor_serializer(sort_columns).loads(cursor)
    except BadData as error:
        raise InvalidInputError.from_field(
            "cursor", "invalid", "Not a nextCursor value of this list."
        ) from error
    value_types = [column.type.python_type for column in sort_columns]
    return tuple(
        datetime.fromisoformat(text) if value_type is datetime else value_type(text)
        for value_type, text in zip(value_types, texts, strict=True)
    )


def apply_cursor(
    statement: Select[*tuple[Any, ...]],
    sort_columns: SortColumns,
    query: dict[str, Any],
    *,
    is_descending: bool = False,
) -> Select[*tuple[Any, ...]]:
    """Restrict `statement` to the rows after the cursor of `query`, if it has one."""
    if not query.get("cursor"):
        return statement
    sort_key, cursor_key = tuple_(*sort_columns), decode_cursor(query["cursor"], sort_columns)
    return statement.where(sort_key < cursor_key if is_descending else sort_key > cursor_key)


def fetch_page(
    statement: Select[*tuple[Any, ...]],
    sort_columns: SortColumns,
    query: dict[str, Any],
    *,
    is_descending: bool = False,
) -> Page:
    """Return the page of `statement` that `query` (a loaded PageQuerySchema) selects.

    `sort_columns` must be non-null, unique together, and attributes of the selected items.
    Items are entities when `statement` selects one entity, and named tuples otherwise.
    """
    statement = apply_cursor(statement, sort_columns, query, is_descending=is_descending)
    ordering = [column.desc() if is_descending else column.asc() for column in sort_columns]
    limit = query["limit"]
    rows = list_records(db.session.execute(statement.order_by(*ordering).limit(limit + 1)))
    items = [row[0] if len(row) == 1 else row for row in rows[:limit]]
    if len(rows) <= limit:
        return Page(items)
    last_key = [str(getattr(items[-1], column.key)) for column in sort_columns]
    return Page(items, create_cursor_serializer(sort_columns).dumps(last_key))
