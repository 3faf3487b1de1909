"""The SQLAlchemy extension and the base classes of all models."""

import enum
from collections import namedtuple
from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID, uuid4

import sqlalchemy as sa
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, QueryableAttribute, mapped_column

from roundcall.core.clock import get_current_time


def get_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


def cast_to_text(column: QueryableAttribute[Any]) -> sa.Label[Any]:
    """Select an ID as text. A UUID object is slow to create, hash, compare and format."""
    return sa.cast(column, sa.Text).label(column.key)


def inline_enum(member: enum.StrEnum) -> sa.ColumnElement[str]:
    """Write `member` into the SQL, so that a prepared statement can match a partial index."""
    return sa.literal_column(f"'{member}'", sa.Text)


def is_in_array(column: QueryableAttribute[Any], parameter_name: str) -> sa.ColumnElement[bool]:
    """Return the condition that `column` is in the list `parameter_name`.

    With `in_`, SQLAlchemy would render the statement again for each execution.
    """
    return column == sa.any_(sa.bindparam(parameter_name, type_=ARRAY(column.type)))


@cache
def create_record_class(names: tuple[str, ...]) -> Any:
    return namedtuple("Record", names, rename=True)


def list_records(result: sa.Result[*tuple[Any, ...]]) -> list[Any]:
    """Return the rows as named tuples, whose attributes are read ten times as fast as a Row's."""
    return list(map(create_record_class(tuple(result.keys()))._make, result.all()))


class Model(DeclarativeBase):
    metadata = sa.MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: sa.Text,
        datetime: sa.DateTime(timezone=True),
        list[str]: ARRAY(sa.Text),
        dict[str, Any]: JSONB,
        enum.StrEnum: sa.Enum(
            enum.StrEnum, native_enum=False, length=32, values_callable=get_enum_values
        ),
    }


class Entity(Model):
    """A row with a random UUID and a creation time. Both are assigned at flush."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, sort_order=-1)


db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})
