"""Selects what UserSummarySchema dumps, at a fraction of the cost of loading a User."""

from collections.abc import Callable, Sequence
from typing import Any, NamedTuple

from sqlalchemy import Row
from sqlalchemy.orm import Bundle

from roundcall.accounts.models import User, build_avatar_url
from roundcall.core.database import cast_to_text

RowReader = Callable[[Row[*tuple[Any, ...]]], Any]


class UserSummary(NamedTuple):
    id: str
    display_name: str
    avatar_url: str | None
    is_deleted: bool


class UserSummaryBundle(Bundle[UserSummary]):
    """A result column that holds a UserSummary, or None where an outer join found no user."""

    def __init__(self, name: str, user: type[User] = User) -> None:
        """`user` is User or an alias of it."""
        super().__init__(
            name, cast_to_text(user.id), user.display_name, user.avatar_filename, user.is_deleted
        )

    def create_row_processor(
        self, query: Any, procs: Sequence[RowReader], labels: Sequence[str]
    ) -> RowReader:
        read_id, read_display_name, read_avatar_filename, read_is_deleted = procs

        def read_summary(row: Row[*tuple[Any, ...]]) -> UserSummary | None:
            if read_id(row) is None:
                return None
            avatar_url = build_avatar_url(read_avatar_filename(row))
            return UserSummary(
                read_id(row), read_display_name(row), avatar_url, read_is_deleted(row)
            )

        return read_summary
