from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from roundcall.accounts.models import User
from roundcall.accounts.summaries import UserSummary, UserSummaryBundle
from roundcall.core.database import db
from roundcall.core.errors import ConflictError, NotFoundError
from roundcall.core.transactions import open_transaction
from roundcall.messages.models import Mute

MAX_MUTE_COUNT = 1000

MUTED_USERS_QUERY = (
    select(UserSummaryBundle("user"))
    .join_from(Mute, User, Mute.muted_user_id == User.id)
    .where(Mute.user_id == bindparam("user_id"))
    .order_by(User.display_name, User.id)
)
MUTE_COUNT_QUERY = select(func.count()).where(Mute.user_id == bindparam("user_id"))


def list_muted_users(user_id: UUID) -> Sequence[UserSummary]:
    return db.session.scalars(MUTED_USERS_QUERY, {"user_id": user_id}).all()


@open_transaction()
def mute_user(user_id: UUID, muted_user_id: UUID) -> None:
    muted_user = db.session.get(User, muted_user_id)
    if muted_user is None or muted_user.is_deleted or muted_user_id == user_id:
        raise NotFoundError("User")
    if db.session.scalars(MUTE_COUNT_QUERY, {"user_id": user_id}).one() >= MAX_MUTE_COUNT:
        raise ConflictError(
            "too_many_mutes", f"A user can mute at most {MAX_MUTE_COUNT} users.", max=MAX_MUTE_COUNT
        )
    db.session.execute(
        insert(Mute).values(user_id=user_id, muted_user_id=muted_user_id).on_conflict_do_nothing()
    )


@open_transaction()
def unmute_user(user_id: UUID, muted_user_id: UUID) -> None:
    db.session.execute(delete(Mute).filter_by(user_id=user_id, muted_user_id=muted_user_id))
