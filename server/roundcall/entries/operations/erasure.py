from uuid import UUID

from sqlalchemy import delete, or_, select

from roundcall.core.database import db
from roundcall.entries.models import OPEN_ENTRY_STATUSES, Block, Entry, EntryStatus
from roundcall.entries.operations.departure import release_entries


def erase_user_data(user_id: UUID) -> None:
    """Withdraw the user from unfinished events, and delete the blocks by and of the user.

    The caller has locked the user's events. Entries of finished events stay with the results.
    """
    open_entries = db.session.scalars(
        select(Entry).where(Entry.user_id == user_id, Entry.status.in_(OPEN_ENTRY_STATUSES))
    ).all()
    for entry in open_entries:
        if entry.event.is_active:
            release_entries(entry.event, [entry], EntryStatus.WITHDRAWN)
    db.session.execute(
        delete(Block).where(or_(Block.organizer_id == user_id, Block.blocked_user_id == user_id))
    )
