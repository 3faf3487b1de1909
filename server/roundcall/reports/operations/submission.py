from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from roundcall.core.database import db
from roundcall.core.errors import NotFoundError
from roundcall.core.transactions import open_transaction
from roundcall.core.uploads import store_image
from roundcall.events.models import Event
from roundcall.messages.permissions import get_readable_message
from roundcall.notifications.models import NotificationKind
from roundcall.notifications.operations.creation import create_notifications
from roundcall.reports.models import EVIDENCE_CATEGORY, Report
from roundcall.reports.operations.review import publish_report_change
from roundcall.reports.operations.targets import needs_operator, validate_target
from roundcall.reports.permissions import list_reviewer_ids

EVIDENCE_SIDE_PIXELS = 1600


def resolve_subject(event: Event, reporter_id: UUID, form: dict[str, Any]) -> dict[str, Any]:
    """Return the columns that say whom the report is about. A message's target is its sender."""
    target_user_id, message_body = form["target_user_id"], None
    if form["message_id"]:
        message = get_readable_message(form["message_id"], reporter_id)
        if message.thread.event_id != event.id or message.sender_id == reporter_id:
            raise NotFoundError("Message")
        target_user_id, message_body = message.sender_id, message.body
    elif target_user_id:
        validate_target(event, reporter_id, target_user_id)
    return {
        "target_user_id": target_user_id,
        "message_body": message_body,
        "is_for_operator": needs_operator(event.organizer_ids, reporter_id, target_user_id),
    }


@open_transaction()
def create_report(reporter_id: UUID, form: dict[str, Any]) -> Report:
    """`form` is a loaded NewReportSchema. A repeated idempotency key returns the stored report."""
    event = db.session.get_one(Event, form["event_id"])
    identity = {"reporter_id": reporter_id, "idempotency_key": form["idempotency_key"]}
    report = db.session.scalar(
        insert(Report)
        .values(
            event_id=event.id,
            category=form["category"],
            text=form["text"],
            **identity,
            **resolve_subject(event, reporter_id, form),
        )
        .on_conflict_do_nothing()
        .returning(Report)
    )
    if report is None:
        return db.session.scalars(select(Report).filter_by(**identity)).one()

    report.image_filenames = [
        store_image(
            upload,
            field_path="images",
            category=EVIDENCE_CATEGORY,
            max_side_pixels=EVIDENCE_SIDE_PIXELS,
        )
        for upload in form["images"]
    ]
    reviewer_ids = list_reviewer_ids(report.id)
    create_notifications(reviewer_ids - {reporter_id}, NotificationKind.REPORT_RECEIVED, event)
    publish_report_change(report, reviewer_ids | {reporter_id})
    return report
