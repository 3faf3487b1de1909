"""Whom a user can report in an event, and who would review that report."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, case, exists, select, union_all

from roundcall.accounts.models import User
from roundcall.accounts.summaries import UserSummary, UserSummaryBundle
from roundcall.core.database import db, is_in_array
from roundcall.core.errors import InvalidInputError
from roundcall.entries.models import Entry, EntryStatus
from roundcall.events.models import Event, EventOrganizer
from roundcall.events.permissions import EventAccess, get_event_access

# Former entrants are included, so that leaving an event does not prevent a report.
REPORTABLE_STATUSES_BY_ACCESS: dict[EventAccess, list[EntryStatus]] = {
    EventAccess.NONE: [],
    EventAccess.PREVIEW: [],
    EventAccess.VIEWER: [EntryStatus.APPROVED, EntryStatus.WITHDRAWN, EntryStatus.REMOVED],
    EventAccess.ORGANIZER: list(EntryStatus),
    EventAccess.OWNER: list(EntryStatus),
}
LISTED_STATUSES_BY_ACCESS = REPORTABLE_STATUSES_BY_ACCESS | {
    EventAccess.VIEWER: [EntryStatus.APPROVED]
}

ORGANIZER_IDS_QUERY = select(EventOrganizer.user_id).where(
    EventOrganizer.event_id == bindparam("event_id")
)
ENTRANT_IDS = select(Entry.user_id).where(
    Entry.event_id == bindparam("event_id"), is_in_array(Entry.status, "statuses")
)
IS_ORGANIZER = is_in_array(User.id, "organizer_ids")
TARGETS_QUERY = (
    select(UserSummaryBundle("user"), case((IS_ORGANIZER, User.id)).label("organizer_id"))
    .where(
        User.id.in_(union_all(ORGANIZER_IDS_QUERY, ENTRANT_IDS)),
        User.id != bindparam("reporter_id"),
        ~User.is_deleted,
    )
    .order_by(IS_ORGANIZER.desc(), User.display_name, User.id)
)


@dataclass
class ReportTarget:
    user: UserSummary
    is_organizer: bool
    is_for_operator: bool


def needs_operator(
    organizer_ids: Collection[UUID], reporter_id: UUID, target_user_id: UUID | None
) -> bool:
    """Return True without a reviewer. A report about an organizer needs a third organizer."""
    if target_user_id not in organizer_ids:
        return not organizer_ids
    return set(organizer_ids) <= {reporter_id, target_user_id}


def list_report_targets(
    event_id: UUID, reporter_id: UUID, access: EventAccess
) -> list[ReportTarget]:
    """List the organizers, then the entrants that a reporter with `access` may see."""
    organizer_ids = db.session.scalars(ORGANIZER_IDS_QUERY, {"event_id": event_id}).all()
    rows = db.session.execute(
        TARGETS_QUERY,
        {
            "event_id": event_id,
            "reporter_id": reporter_id,
            "organizer_ids": organizer_ids,
            "statuses": LISTED_STATUSES_BY_ACCESS[access],
        },
    )
    return [
        ReportTarget(
            user=user,
            is_organizer=organizer_id is not None,
            # Every target who is not an organizer has the reviewers of a report without a target.
            is_for_operator=needs_operator(organizer_ids, reporter_id, organizer_id),
        )
        for user, organizer_id in rows.all()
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
