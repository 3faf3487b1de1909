"""Co-organizers. They are added without an email address, which would reveal accounts."""

import hashlib
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import delete, select

from roundcall.core.clock import get_current_time
from roundcall.core.codes import generate_code, normalize_code
from roundcall.core.database import db
from roundcall.core.errors import ConflictError, InvalidInputError
from roundcall.core.realtime import recheck_room_access
from roundcall.core.transactions import open_transaction
from roundcall.events.announcements import list_entrant_ids, publish_event_update
from roundcall.events.locking import lock_event
from roundcall.events.models import Event, EventOrganizer, OrganizerInvitation
from roundcall.notifications.models import NotificationKind
from roundcall.notifications.operations.creation import create_notifications

MAX_ORGANIZER_COUNT = 20
INVITATION_LIFETIME = timedelta(hours=24)
CODE_GROUP_LENGTH = 5


def hash_invitation_code(code: str) -> str:
    return hashlib.sha256(normalize_code(code).encode()).hexdigest()


def add_organizer(event: Event, user_id: UUID) -> None:
    if len(event.organizers) >= MAX_ORGANIZER_COUNT:
        raise ConflictError(
            "too_many_organizers", f"An event can have {MAX_ORGANIZER_COUNT} organizers."
        )
    event.organizers.append(EventOrganizer(user_id=user_id))
    publish_event_update(event)


@open_transaction()
def add_entrant_as_organizer(event_id: UUID, user_id: UUID) -> None:
    event = lock_event(event_id)
    if user_id in event.organizer_ids:
        return
    if user_id not in list_entrant_ids(event):
        raise InvalidInputError.from_field(
            "userId", "not_an_entrant", "The user has no open entry in this event."
        )
    add_organizer(event, user_id)
    create_notifications([user_id], NotificationKind.ORGANIZER_ADDED, event)


@open_transaction()
def create_invitation(event_id: UUID) -> dict[str, Any]:
    event = lock_event(event_id)
    code = f"{generate_code(CODE_GROUP_LENGTH)}-{generate_code(CODE_GROUP_LENGTH)}"
    expires_at = get_current_time() + INVITATION_LIFETIME
    db.session.add(
        OrganizerInvitation(
            code_hash=hash_invitation_code(code), event_id=event.id, expires_at=expires_at
        )
    )
    return {"code": code, "expires_at": expires_at}


def get_invitation(code: str) -> OrganizerInvitation:
    invitation = db.session.scalar(
        select(OrganizerInvitation).where(
            OrganizerInvitation.code_hash == hash_invitation_code(code),
            OrganizerInvitation.expires_at > get_current_time(),
        )
    )
    if invitation is None:
        raise InvalidInputError.from_field(
            "code", "invalid_invitation", "The code is unknown, used or expired."
        )
    return invitation


@open_transaction()
def accept_invitation(code: str, user_id: UUID) -> Event:
    event = lock_event(get_invitation(code).event_id)
    if user_id not in event.organizer_ids:
        # Read again under the lock, because another user may have used the code meanwhile.
        db.session.delete(get_invitation(code))
        add_organizer(event, user_id)
    return event


def remove_locked_organizer(event: Event, user_id: UUID) -> None:
    event.organizers = [organizer for organizer in event.organizers if organizer.user_id != user_id]
    # The removed organizer may know an unused code.
    db.session.execute(delete(OrganizerInvitation).where(OrganizerInvitation.event_id == event.id))
    recheck_room_access([f"user:{user_id}"])
    publish_event_update(event, [user_id])


@open_transaction()
def remove_organizer(event_id: UUID, user_id: UUID) -> None:
    event = lock_event(event_id)
    if user_id == event.owner_id:
        raise ConflictError("owner_not_removable", "The owner cannot be removed as an organizer.")
    if user_id in event.organizer_ids:
        remove_locked_organizer(event, user_id)


@open_transaction()
def delete_expired_invitations() -> None:
    db.session.execute(
        delete(OrganizerInvitation).where(OrganizerInvitation.expires_at <= get_current_time())
    )
