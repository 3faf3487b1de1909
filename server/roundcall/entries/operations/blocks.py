from typing import Any
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from roundcall.accounts.models import User
from roundcall.core.database import db
from roundcall.core.errors import InvalidInputError, NotFoundError
from roundcall.core.pagination import Page, fetch_page
from roundcall.core.transactions import open_transaction
from roundcall.entries.models import Block


@open_transaction()
def create_block(organizer_id: UUID, blocked_user_id: UUID) -> Block:
    """Stop future applications. Existing entries stay until an organizer removes them."""
    if organizer_id == blocked_user_id:
        raise InvalidInputError.from_field(
            "blockedUserId", "invalid", "blockedUserId is the current user."
        )
    blocked_user = db.session.get(User, blocked_user_id)
    if blocked_user is None or blocked_user.is_deleted:
        raise NotFoundError("User")
    key = {"organizer_id": organizer_id, "blocked_user_id": blocked_user_id}
    db.session.execute(insert(Block).values(key).on_conflict_do_nothing())
    return db.session.scalars(select(Block).filter_by(**key)).one()


@open_transaction()
def delete_block(organizer_id: UUID, blocked_user_id: UUID) -> None:
    db.session.execute(
        delete(Block).filter_by(organizer_id=organizer_id, blocked_user_id=blocked_user_id)
    )


def list_blocks(organizer_id: UUID, query: dict[str, Any]) -> Page:
    statement = select(Block).where(Block.organizer_id == organizer_id)
    return fetch_page(statement, (Block.created_at, Block.id), query, is_descending=True)
