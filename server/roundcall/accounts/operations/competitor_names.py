from uuid import UUID

from sqlalchemy import select

from roundcall.core.database import db
from roundcall.entries.models import Entry
from roundcall.events.locking import lock_events
from roundcall.matches.operations.roster import touch_competitor_names


def list_entered_event_ids(user_id: UUID) -> set[UUID]:
    return set(db.session.scalars(select(Entry.event_id).where(Entry.user_id == user_id)))


def refresh_competitor_names(user_id: UUID) -> None:
    """Raise the revision of every bracket that shows the user's name or avatar.

    Call it before changing the user's row, so that events are always locked before users.
    """
    for event in lock_events(list_entered_event_ids(user_id)):
        touch_competitor_names(event)
