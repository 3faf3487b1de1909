"""Emails the server's operator the reports that no organizer can review."""

from flask import current_app
from flask_mail import Attachment
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from roundcall.accounts.models import User
from roundcall.core.clock import get_current_time
from roundcall.core.database import db
from roundcall.core.mail import send_email
from roundcall.core.transactions import open_transaction
from roundcall.core.uploads import get_category_directory
from roundcall.events.models import Event
from roundcall.reports.models import EVIDENCE_CATEGORY, UNDECIDED_STATUSES, Report
from roundcall.reports.operations.targets import needs_operator


@open_transaction()
def escalate_unreviewable_reports() -> None:
    """Reassign undecided reports whose event was deleted or whose last reviewer has left."""
    reports = db.session.scalars(
        select(Report)
        .where(
            Report.status.in_(UNDECIDED_STATUSES),
            Report.operator_emailed_at.is_(None),
            ~Report.is_for_operator,
        )
        .options(joinedload(Report.event).selectinload(Event.organizers))
    )
    for report in reports:
        if report.event.is_deleted or needs_operator(
            report.event.organizer_ids, report.reporter_id, report.target_user_id
        ):
            report.is_for_operator = True


def describe_user(user: User | None) -> str:
    return f"{user.display_name} (user {user.id})" if user else "none"


def build_email_body(report: Report) -> str:
    lines = [
        "No organizer of the event can review this report.",
        "",
        f"Report: {report.id}",
        f"Created: {report.created_at.isoformat(timespec='seconds')}",
        f"Event: {report.event.title} (event {report.event_id})",
        f"Reporter: {describe_user(report.reporter)}",
        f"Target: {describe_user(report.target_user)}",
        f"Category: {report.category}",
        "",
        "Description:",
        report.text,
    ]
    if report.message_body:
        lines += ["", "Reported message:", report.message_body]
    return "\n".join(lines)


def build_attachments(report: Report) -> list[Attachment]:
    """A missing file is omitted, so that it cannot block the reports behind this one."""
    paths = [get_category_directory(EVIDENCE_CATEGORY) / name for name in report.image_filenames]
    return [
        Attachment(path.name, "image/jpeg", path.read_bytes()) for path in paths if path.exists()
    ]


@open_transaction()
def email_next_report() -> bool:
    """Return False when no report is waiting. After an SMTP failure the report keeps waiting."""
    report = db.session.scalar(
        select(Report)
        .where(Report.is_for_operator, Report.operator_emailed_at.is_(None))
        .order_by(Report.created_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if report is None:
        return False
    send_email(
        current_app.config["OPERATOR_EMAIL"],
        f"Roundcall report ({report.category}): {report.event.title}",
        build_email_body(report),
        build_attachments(report),
    )
    report.operator_emailed_at = get_current_time()
    return True


def email_operator_reports() -> None:
    while email_next_report():
        pass
