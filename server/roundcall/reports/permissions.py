"""Who may see a report. Its target never may, not even through a count."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, select

from roundcall.accounts.permissions import get_current_user_id
from roundcall.core.database import db
from roundcall.core.errors import NotFoundError
from roundcall.events.models import Event, EventOrganizer
from roundcall.reports.models import UNDECIDED_STATUSES, Report

# Holds for the rows of EventOrganizer that may review a row of Report.
IS_REVIEWER = and_(
    EventOrganizer.event_id == Report.event_id,
    EventOrganizer.user_id.is_distinct_from(Report.target_user_id),
    ~Report.is_for_operator,
    Report.event.has(~Event.is_deleted),
)


def build_reviewer_condition(user_id: UUID) -> ColumnElement[bool]:
    return exists().where(IS_REVIEWER, EventOrganizer.user_id == user_id)


def list_reviewer_ids(report_id: UUID) -> set[UUID]:
    return set(
        db.session.scalars(
            select(EventOrganizer.user_id).where(IS_REVIEWER, Report.id == report_id)
        )
    )


def count_open_reports(event_id: UUID, user_id: UUID) -> int:
    """Count the undecided reports that `user_id` may review. It differs between organizers."""
    return db.session.scalars(
        select(func.count(Report.id)).where(
            Report.event_id == event_id,
            Report.status.in_(UNDECIDED_STATUSES),
            build_reviewer_condition(user_id),
        )
    ).one()


def require_report(report_id: UUID, condition: ColumnElement[bool]) -> None:
    if db.session.scalar(select(Report.id).where(Report.id == report_id, condition)) is None:
        raise NotFoundError("Report")


def require_report_reviewer(report_id: UUID) -> None:
    require_report(report_id, build_reviewer_condition(get_current_user_id()))


def require_evidence_viewer(report_id: UUID, **path_parameters: object) -> None:
    user_id = get_current_user_id()
    require_report(report_id, (Report.reporter_id == user_id) | build_reviewer_condition(user_id))
