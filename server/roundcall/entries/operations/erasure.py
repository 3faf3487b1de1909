from uuid import UUID

from sqlalchemy import delete, or_, select

from roundcall.core.database import db
from roundcall.entries.models import OPEN_ENTRY_STATUSES, Block, Entry, EntryStatus
from roundcall.entries.operations.departure import release_entries
from roundcall.events.models import EventStatus


def erase_user_data(user_id: UUID) -> None:
    """Withdraw the user's open entries, and delete the blocks by and of the user.

    The caller has locked the user's events. An approved entry stays with a completed event.
    """
    open_entries = db.session.scalars(
        select(Entry).where(Entry.user_id == user_id, Entry.status.in_(OPEN_ENTRY_STATUSES))
    ).all()
    for entry in open_entries:
        is_completed = entry.event.current_status == EventStatus.COMPLETED
        if not (is_completed and entry.status == EntryStatus.APPROVED):
            release_entries(entry.event, [entry], EntryStatus.WITHDRAWN)
    db.session.execute(
        delete(Block).where(or_(Block.organizer_id == user_id, Block.blocked_user_id == user_id))
    )
