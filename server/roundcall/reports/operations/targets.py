"""Whom a user can report in an event, and who would review that report."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import exists, select

from roundcall.accounts.models import User
from roundcall.core.database import db
from roundcall.core.errors import InvalidInputError
from roundcall.entries.models import Entry, EntryStatus
from roundcall.events.models import Event
from roundcall.events.permissions import EventAccess, get_event_access

# Former entrants are included, so that leaving an event does not prevent a report.
REPORTABLE_STATUSES_BY_ACCESS: dict[EventAccess, list[EntryStatus]] = {
    EventAccess.NONE: [],
    EventAccess.PREVIEW: [],
    EventAccess.VIEWER: [EntryStatus.APPROVED, EntryStatus.WITHDRAWN, EntryStatus.REMOVED],
    EventAccess.ORGANIZER: list(EntryStatus),
    EventAccess.OWNER: list(EntryStatus),
}


@dataclass
class ReportTarget:
    user: User
    is_organizer: bool
    is_for_operator: bool


def needs_operator(
    organizer_ids: Collection[UUID], reporter_id: UUID, target_user_id: UUID | None
) -> bool:
    """Return True without a reviewer. A report about an organizer needs a third organizer."""
    excluded_ids = {reporter_id, target_user_id} if target_user_id in organizer_ids else set()
    return set(organizer_ids) <= excluded_ids


def list_report_targets(event_id: UUID, reporter_id: UUID) -> list[ReportTarget]:
    """List the organizers, then the entrants that the reporter may see."""
    organizer_ids = db.session.get_one(Event, event_id).organizer_ids
    access = get_event_access(event_id, reporter_id)
    entrant_ids = select(Entry.user_id).where(Entry.event_id == event_id)
    if access < EventAccess.ORGANIZER:
        entrant_ids = entrant_ids.where(Entry.status == EntryStatus.APPROVED)
    user_ids = list(organizer_ids)
    if access >= EventAccess.VIEWER:
        user_ids += [user_id for user_id in db.session.scalars(entrant_ids) if user_id]
    users = db.session.scalars(
        select(User)
        .where(User.id.in_(user_ids), User.id != reporter_id, ~User.is_deleted)
        .order_by(User.id.not_in(organizer_ids), User.display_name, User.id)
    )
    return [
        ReportTarget(
            user=user,
            is_organizer=user.id in organizer_ids,
            is_for_operator=needs_operator(organizer_ids, reporter_id, user.id),
        )
        for user in users
    ]


def validate_target(event: Event, reporter_id: UUID, target_user_id: UUID) -> None:
    """An unknown user and an applicant who is hidden from the reporter get the same error."""
    statuses = REPORTABLE_STATUSES_BY_ACCESS[get_event_access(event.id, reporter_id)]
    has_entry = exists().where(
        Entry.event_id == event.id, Entry.user_id == target_user_id, Entry.status.in_(statuses)
    )
    is_involved = target_user_id in event.organizer_ids or db.session.scalar(select(has_entry))
    if target_user_id == reporter_id or not is_involved:
        raise InvalidInputError.from_field(
            "targetUserId",
            "invalid_report_target",
            "Must be another user who organizes or has entered the event.",
        )
