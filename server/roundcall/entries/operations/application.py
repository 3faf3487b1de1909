from typing import Any
from uuid import UUID

from roundcall.core.database import db
from roundcall.core.errors import ConflictError
from roundcall.core.transactions import open_transaction
from roundcall.entries.models import Entry, EntryStatus
from roundcall.entries.operations import teams
from roundcall.entries.operations.approval import approve_entries
from roundcall.entries.operations.eligibility import lock_eligible_user, verify_event_password
from roundcall.entries.operations.guards import require_open_applications
from roundcall.entries.operations.listing import find_current_entry
from roundcall.entries.operations.updates import publish_entry_updates
from roundcall.events.locking import lock_event
from roundcall.events.models import Event
from roundcall.events.permissions import EventAccess, get_request_access


@open_transaction()
def apply_to_event(event_id: UUID, user_id: UUID, application: dict[str, Any]) -> Entry:
    """Create the user's entry. A repeated application returns the open entry unchanged."""
    # Hashing is slow, so it must not run under the lock.
    if get_request_access(event_id) == EventAccess.PREVIEW:
        verify_event_password(db.session.get_one(Event, event_id), application.get("password"))

    event = lock_event(event_id)
    if entry := find_current_entry(event_id, user_id):
        if entry.is_open:
            return entry
        raise ConflictError(
            "organizer_decision_required", f"Only an organizer can reopen a {entry.status} entry."
        )
    require_open_applications(event)
    user = lock_eligible_user(event, user_id)

    entry = Entry(event_id=event_id, user_id=user_id, user=user, status=EntryStatus.PENDING)
    db.session.add(entry)
    changed_entries = [entry]
    if "team_name" in application or "join_code" in application:
        changed_entries += teams.add_team_member(
            event, teams.resolve_team_choice(event, application), entry
        )
    if event.auto_approve:
        changed_entries += approve_entries(event, [entry])
    publish_entry_updates(event, changed_entries)
    return entry
