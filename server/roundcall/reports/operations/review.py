"""Lists reports and records the organizers' decisions."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from flask import Response
from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from roundcall.accounts.models import User
from roundcall.core.database import db
from roundcall.core.errors import ForbiddenError, NotFoundError
from roundcall.core.pagination import Page, fetch_page
from roundcall.core.realtime import publish_message
from roundcall.core.transactions import open_transaction
from roundcall.core.uploads import send_image
from roundcall.events.models import Event
from roundcall.notifications.models import NOTIFICATION_EVENT_COLUMNS, NotificationKind
from roundcall.notifications.operations.creation import create_notifications
from roundcall.reports.models import EVIDENCE_CATEGORY, Report
from roundcall.reports.permissions import build_reviewer_condition, list_reviewer_ids

# What ReportSchema and a report's notifications read of its event.
EVENT_COLUMNS = (Event.title, *NOTIFICATION_EVENT_COLUMNS)
USER_SUMMARY_COLUMNS = (User.display_name, User.avatar_filename, User.is_deleted)
REPORTS = select(Report).options(
    joinedload(Report.event, innerjoin=True).load_only(*EVENT_COLUMNS),
    joinedload(Report.reporter, innerjoin=True).load_only(*USER_SUMMARY_COLUMNS),
    joinedload(Report.target_user).load_only(*USER_SUMMARY_COLUMNS),
)
REVIEWABLE_REPORTS = REPORTS.where(build_reviewer_condition(bindparam("reviewer_id")))
REPORT_LOCK_QUERY = REPORTS.where(Report.id == bindparam("report_id")).with_for_update(of=Report)
REPORT_SORT_COLUMNS = [Report.created_at, Report.id]


def list_own_reports(reporter_id: UUID, query: dict[str, Any]) -> Page:
    statement = REPORTS.where(Report.reporter_id == reporter_id)
    return fetch_page(statement, REPORT_SORT_COLUMNS, query, is_descending=True)


def list_event_reports(event_id: UUID, reviewer_id: UUID, query: dict[str, Any]) -> Page:
    statement = REVIEWABLE_REPORTS.where(Report.event_id == event_id).params(
        reviewer_id=reviewer_id
    )
    if "status" in query:
        statement = statement.where(Report.status == query["status"])
    return fetch_page(statement, REPORT_SORT_COLUMNS, query, is_descending=True)


def publish_report_change(report: Report, user_ids: Iterable[UUID]) -> None:
    """Address users one by one: the report's target may be in the event's room."""
    rooms = (f"user:{user_id}" for user_id in user_ids)
    publish_message(rooms, "report:updated", {"eventId": str(report.event_id)})


@open_transaction()
def update_report(report_id: UUID, reviewer_id: UUID, changes: dict[str, Any]) -> Report:
    report = db.session.scalars(REPORT_LOCK_QUERY, {"report_id": report_id}).one()
    recipient_ids = list_reviewer_ids(report_id)
    if "organizer_note" in changes:
        if reviewer_id == report.reporter_id:
            raise ForbiddenError("forbidden", "The reporter cannot change organizerNote.")
        report.organizer_note = changes["organizer_note"] or None
    if changes.get("status", report.status) != report.status:
        report.status = changes["status"]
        recipient_ids.add(report.reporter_id)
        create_notifications(
            {report.reporter_id} - {reviewer_id}, NotificationKind.REPORT_UPDATED, report.event
        )
    publish_report_change(report, recipient_ids)
    return report


def send_evidence(report_id: UUID, image_index: int) -> Response:
    filenames = db.session.get_one(Report, report_id).image_filenames
    if image_index >= len(filenames):
        raise NotFoundError("Image")
    return send_image(EVIDENCE_CATEGORY, filenames[image_index])
