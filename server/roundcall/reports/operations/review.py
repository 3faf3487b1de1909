"""Lists reports and records the organizers' decisions."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from flask import Response
from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import joinedload

from roundcall.core.database import db
from roundcall.core.errors import ForbiddenError, NotFoundError
from roundcall.core.pagination import Page, fetch_page
from roundcall.core.realtime import publish_message
from roundcall.core.transactions import open_transaction
from roundcall.core.uploads import send_image
from roundcall.notifications.models import NotificationKind
from roundcall.notifications.operations.creation import create_notifications
from roundcall.reports.models import EVIDENCE_CATEGORY, Report
from roundcall.reports.permissions import build_reviewer_condition, list_reviewer_ids


def fetch_report_page(query: dict[str, Any], *conditions: ColumnElement[bool]) -> Page:
    statement = (
        select(Report)
        .where(*conditions)
        .options(
            joinedload(Report.event), joinedload(Report.reporter), joinedload(Report.target_user)
        )
    )
    return fetch_page(statement, [Report.created_at, Report.id], query, is_descending=True)


def list_own_reports(reporter_id: UUID, query: dict[str, Any]) -> Page:
    return fetch_report_page(query, Report.reporter_id == reporter_id)


def list_event_reports(event_id: UUID, reviewer_id: UUID, query: dict[str, Any]) -> Page:
    conditions = [Report.event_id == event_id, build_reviewer_condition(reviewer_id)]
    if "status" in query:
        conditions.append(Report.status == query["status"])
    return fetch_report_page(query, *conditions)


def publish_report_change(report: Report, user_ids: Iterable[UUID]) -> None:
    """Address users one by one: the report's target may be in the event's room."""
    rooms = (f"user:{user_id}" for user_id in user_ids)
    publish_message(rooms, "report:updated", {"eventId": str(report.event_id)})


@open_transaction()
def update_report(report_id: UUID, reviewer_id: UUID, changes: dict[str, Any]) -> Report:
    report = db.session.get_one(Report, report_id, with_for_update=True)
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
