"""Account deletion. The user's row stays, emptied, so opponents keep their results."""

from typing import Any
from uuid import UUID

from sqlalchemy import delete, select

from roundcall.accounts.models import (
    DELETED_USER_NAME,
    ProviderAttempt,
    ProviderIdentity,
    SignInCode,
    User,
    UserSession,
)
from roundcall.accounts.operations.competitor_names import list_entered_event_ids
from roundcall.accounts.operations.profile import replace_avatar
from roundcall.core.database import db
from roundcall.core.realtime import recheck_room_access
from roundcall.core.transactions import open_transaction
from roundcall.entries.models import OPEN_ENTRY_STATUSES, Entry
from roundcall.entries.operations import erasure as entry_erasure
from roundcall.events.locking import lock_events
from roundcall.events.models import Event
from roundcall.events.operations import erasure as event_erasure
from roundcall.messages.operations import erasure as message_erasure
from roundcall.notifications.operations import erasure as notification_erasure
from roundcall.reports.operations import erasure as report_erasure
from roundcall.stats.operations import erasure as stats_erasure

# A withdrawal can promote an entry or complete an event. So it follows the cancellation of hosted
# events, and precedes the erasure of achievements and notifications.
ERASURE_STEPS = (
    event_erasure.erase_user_data,
    entry_erasure.erase_user_data,
    message_erasure.erase_user_data,
    report_erasure.erase_user_data,
    stats_erasure.erase_user_data,
    notification_erasure.erase_user_data,
)


def preview_deletion(user_id: UUID) -> dict[str, Any]:
    entered_events = db.session.scalars(
        select(Event)
        .join(Entry, Entry.event_id == Event.id)
        .where(Entry.user_id == user_id, Entry.status.in_(OPEN_ENTRY_STATUSES))
        .order_by(Event.start_at, Event.id)
    )
    return {
        **event_erasure.preview_erasure(user_id),
        "withdrawn_events": [event for event in entered_events if event.is_active],
    }


def revoke_credentials(user: User) -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    for model in (UserSession, ProviderIdentity, ProviderAttempt):
        db.session.execute(delete(model).where(model.user_id == user.id))
    recheck_room_access([f"user:{user.id}"])


def clear_profile(user: User) -> None:
    # This also raises the revision of the user's brackets, which then show the new name.
    replace_avatar(user, None)
    user.is_deleted = True
    user.display_name = DELETED_USER_NAME
    user.email = None
    user.title_code = None
    user.region = None
    user.games = []
    user.platforms = []
    user.ranks = {}


@open_transaction()
def delete_account(user: User) -> None:
    organized_event_ids = {event.id for event in event_erasure.list_organized_events(user.id)}
    lock_events(organized_event_ids | list_entered_event_ids(user.id))
    revoke_credentials(user)
    clear_profile(user)
    # An application may have committed since the first lock. The user's row now refuses others.
    # This late lock can deadlock, which rolls one request back with a 503 that it can retry.
    lock_events(list_entered_event_ids(user.id))
    for erase_user_data in ERASURE_STEPS:
        erase_user_data(user.id)
