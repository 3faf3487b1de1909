"""Creates and edits events."""

from typing import Any
from uuid import UUID

from sqlalchemy import select
from werkzeug.security import generate_password_hash

from roundcall.accounts.models import User
from roundcall.core.database import db
from roundcall.core.errors import ConflictError, InvalidInputError
from roundcall.core.realtime import recheck_room_access
from roundcall.core.transactions import open_transaction
from roundcall.entries.operations.waitlist import promote_waitlisted_entries
from roundcall.events.announcements import notify_entrants, publish_event_update
from roundcall.events.catalog import get_game
from roundcall.events.guards import require_active_event
from roundcall.events.locking import lock_event
from roundcall.events.models import Event, EventOrganizer, EventStatus, EventVisibility
from roundcall.events.operations.templates import get_template
from roundcall.events.permissions import EventAccess, require_event_access
from roundcall.events.recurrence import move_anchor
from roundcall.events.settings import SCHEDULE_NAMES
from roundcall.events.validation import find_lock_errors, find_publication_errors
from roundcall.notifications.models import NotificationKind

RESCHEDULING_NAMES = {*SCHEDULE_NAMES, "is_onsite", "venue"}


def hash_password(values: dict[str, Any]) -> dict[str, Any]:
    """Replace `password` with `password_hash`. Hashing is slow, so it precedes any lock."""
    columns = dict(values)
    if password := columns.pop("password", None):
        columns["password_hash"] = generate_password_hash(password)
    return columns


def apply_changes(event: Event, changes: dict[str, Any]) -> None:
    for name, value in changes.items():
        setattr(event, name, value)
    if event.min_rank and not event.ranks:
        event.ranks = list(get_game(event.game_title).ranks)
    if event.visibility != EventVisibility.PUBLIC:
        if changes.get("has_public_results"):
            raise InvalidInputError.from_field(
                "hasPublicResults", "requires_public_event", "Requires visibility public."
            )
        event.has_public_results = False


def create_draft(owner_id: UUID, idempotency_key: str | None, source: Event | None) -> Event:
    """A repeat of `source` keeps its password and co-organizers."""
    organizer_ids = dict.fromkeys([owner_id, *(source.organizer_ids if source else [])])
    event = Event(
        owner_id=owner_id,
        idempotency_key=idempotency_key,
        password_hash=source.password_hash if source else None,
        organizers=[EventOrganizer(user_id=user_id) for user_id in organizer_ids],
    )
    db.session.add(event)
    db.session.flush()
    return event


def find_created_event(owner_id: UUID, idempotency_key: str | None) -> Event | None:
    if idempotency_key is None:
        return None
    # The lock makes a concurrent retry wait, and then find the event.
    db.session.get_one(User, owner_id, with_for_update={"key_share": True})
    return db.session.scalar(
        select(Event).where(Event.owner_id == owner_id, Event.idempotency_key == idempotency_key)
    )


@open_transaction()
def create_event(owner_id: UUID, values: dict[str, Any]) -> Event:
    """Create a draft. A retry updates the same draft, since the user may have typed more."""
    columns = hash_password(values)
    idempotency_key = columns.pop("idempotency_key", None)
    source = None
    if source_event_id := columns.pop("source_event_id", None):
        require_event_access(source_event_id, EventAccess.ORGANIZER)
        source = db.session.get_one(Event, source_event_id)
    if template_id := columns.get("template_id"):
        get_template(template_id, owner_id)
    event = find_created_event(owner_id, idempotency_key) or create_draft(
        owner_id, idempotency_key, source
    )
    if event.status == EventStatus.DRAFT and event.version == 1:
        apply_changes(event, columns)
    return event


def edit_published_event(event: Event, changes: dict[str, Any]) -> None:
    # Public results can be turned off at any time, also after the event has ended.
    if changes in ({}, {"has_public_results": False}):
        apply_changes(event, changes)
        return
    require_active_event(event)
    old_start_at = event.start_at
    has_started = event.current_status == EventStatus.ONGOING
    errors = find_lock_errors(event, changes)
    # A flush of an invalid value would violate a constraint before the error is reported.
    with db.session.no_autoflush:
        apply_changes(event, changes)
        errors |= find_publication_errors(
            event, requires_future_start="start_at" in changes and not has_started
        )
    if errors:
        raise InvalidInputError(errors)
    if "start_at" in changes:
        # `current_status` makes it ongoing again if the new start has passed.
        event.status = EventStatus.PUBLISHED
    if changes.keys() & {"time_zone", "recurrence"}:
        event.series_anchor_at = None
    elif "start_at" in changes and event.series_anchor_at and old_start_at:
        event.series_anchor_at = move_anchor(
            event.series_anchor_at, event.time_zone, old_start_at, changes["start_at"]
        )
    if changes.keys() & RESCHEDULING_NAMES:
        notify_entrants(event, NotificationKind.EVENT_RESCHEDULED)
    if "max_participants" in changes:
        promote_waitlisted_entries(event)
    if "visibility" in changes:
        recheck_room_access([f"event:{event.id}"])


@open_transaction()
def update_event(event_id: UUID, values: dict[str, Any]) -> None:
    """A field that `values` omits keeps its value."""
    columns = hash_password(values)
    version = columns.pop("version")
    event = lock_event(event_id)
    if version != event.version:
        raise ConflictError(
            "version_conflict", f"version is {version}, but the event is at {event.version}."
        )
    changes = {name: value for name, value in columns.items() if getattr(event, name) != value}
    if event.status == EventStatus.DRAFT:
        apply_changes(event, changes)
    else:
        edit_published_event(event, changes)
    event.version += 1
    publish_event_update(event)
