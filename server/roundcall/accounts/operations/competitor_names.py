from uuid import UUID

from sqlalchemy import select

from roundcall.core.database import db
from roundcall.entries.models import Entry
from roundcall.events.locking import lock_events
from roundcall.matches.models import Competitor
from roundcall.matches.operations.roster import raise_revisions


def list_entered_event_ids(user_id: UUID) -> set[UUID]:
    return set(db.session.scalars(select(Entry.event_id).where(Entry.user_id == user_id)))


def refresh_competitor_names(user_id: UUID) -> None:
    """Raise the revision of every bracket that shows the user's name or avatar.

    Call it before changing the user's row, so that events are always locked before users.
    """
    lock_events(list_entered_event_ids(user_id))
    entry_ids = select(Entry.id).where(Entry.user_id == user_id)
    raise_revisions(Competitor.entry_id.in_(entry_ids) & Competitor.team_id.is_(None))
