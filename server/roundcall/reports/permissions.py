"""Who may see a report. Its target never may, not even through a count."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, bindparam, exists, func, select

from roundcall.accounts.models import UserSession
from roundcall.accounts.permissions import SESSION_QUERY, SessionQuery, authenticate_request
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


def build_reviewer_condition(user_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return (
        exists()
        .where(IS_REVIEWER, EventOrganizer.user_id == user_id)
        .correlate_except(EventOrganizer)
    )


def build_report_access_query(condition: ColumnElement[bool]) -> SessionQuery:
    """Add to SESSION_QUERY whether the report of the parameter `report_id` meets `condition`."""
    has_access = exists().where(Report.id == bindparam("report_id"), condition)
    return SESSION_QUERY.add_columns(has_access.label("has_access"))


IS_CALLER_REVIEWER = build_reviewer_condition(UserSession.user_id)
REVIEW_ACCESS_QUERY = build_report_access_query(IS_CALLER_REVIEWER)
EVIDENCE_ACCESS_QUERY = build_report_access_query(
    (Report.reporter_id == UserSession.user_id) | IS_CALLER_REVIEWER
)
REVIEWER_IDS_QUERY = select(EventOrganizer.user_id).where(
    IS_REVIEWER, Report.id == bindparam("report_id")
)
OPEN_REPORT_COUNT_QUERY = select(func.count(Report.id)).where(
    Report.event_id == bindparam("event_id"),
    Report.status.in_(UNDECIDED_STATUSES),
    build_reviewer_condition(bindparam("user_id")),
)


def list_reviewer_ids(report_id: UUID) -> set[UUID]:
    return set(db.session.scalars(REVIEWER_IDS_QUERY, {"report_id": report_id}))


def count_open_reports(event_id: UUID, user_id: UUID) -> int:
    """Count the undecided reports that `user_id` may review. It differs between organizers."""
    parameters = {"event_id": event_id, "user_id": user_id}
    return db.session.scalars(OPEN_REPORT_COUNT_QUERY, parameters).one()


def require_report(report_id: UUID, access_query: SessionQuery) -> None:
    if not authenticate_request(access_query, report_id=report_id).has_access:
        raise NotFoundError("Report")


def require_report_reviewer(report_id: UUID) -> None:
    require_report(report_id, REVIEW_ACCESS_QUERY)


def require_evidence_viewer(report_id: UUID, **path_parameters: object) -> None:
    require_report(report_id, EVIDENCE_ACCESS_QUERY)
