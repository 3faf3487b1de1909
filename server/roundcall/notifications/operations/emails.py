"""Emails the notifications that must reach a closed app."""

from datetime import timedelta
from zoneinfo import ZoneInfo

from flask import current_app
from sqlalchemy import select

from roundcall.accounts.models import User
from roundcall.core.clock import get_current_time
from roundcall.core.database import db
from roundcall.core.mail import MailUnavailableError, RecipientRefusedError, send_email
from roundcall.core.transactions import open_transaction
from roundcall.core.translations import translate_text
from roundcall.events.links import build_event_url
from roundcall.events.models import Event
from roundcall.notifications.models import Notification, NotificationKind
from roundcall.notifications.policies import build_recipient_condition

RETRY_DELAY = timedelta(minutes=1)
# An older email would describe an event that has probably changed or ended.
MAX_EMAIL_AGE = timedelta(days=3)


def format_event_details(event: Event, language: str) -> str:
    lines = []
    if event.start_at:
        start_at = event.start_at.astimezone(ZoneInfo(event.time_zone))
        lines.append(
            translate_text(
                language, "notifications.startLine", start_at=start_at, time_zone=event.time_zone
            )
        )
    if event.is_onsite and event.venue:
        lines.append(translate_text(language, "notifications.venueLine", venue=event.venue))
    lines.append(build_event_url(event.id))
    return "\n".join(lines)


def format_email(kind: NotificationKind, event: Event, language: str) -> tuple[str, str]:
    """Return the subject and the body."""
    paragraphs = [translate_text(language, f"notifications.{kind}.body", title=event.title)]
    if kind != NotificationKind.EVENT_CANCELLED:
        paragraphs.append(format_event_details(event, language))
    paragraphs.append(translate_text(language, "notifications.footer"))
    subject = translate_text(language, f"notifications.{kind}.subject", title=event.title)
    return subject, "\n\n".join(paragraphs)


def deliver_email(notification: Notification) -> None:
    # The user may have turned the category off since the notification was created.
    user = db.session.scalar(
        select(User).where(
            User.id == notification.user_id, build_recipient_condition(notification.kind)
        )
    )
    is_expired = get_current_time() - notification.created_at > MAX_EMAIL_AGE
    if user and user.email and notification.event and not is_expired:
        send_email(user.email, *format_email(notification.kind, notification.event, user.language))


@open_transaction()
def send_next_email() -> bool:
    """Return False when no email is due or the SMTP server is unavailable.

    The row stays locked during delivery, so a second worker takes another one.
    """
    db.session.expire_all()
    notification = db.session.scalar(
        select(Notification)
        .where(Notification.email_due_at <= get_current_time())
        .order_by(Notification.email_due_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if notification is None:
        return False
    try:
        deliver_email(notification)
    except MailUnavailableError:
        # The delay moves it behind the others, so one failing address cannot block the queue.
        notification.email_due_at = get_current_time() + RETRY_DELAY
        return False
    except RecipientRefusedError:
        current_app.logger.warning("The recipient of notification %s was refused", notification.id)
    notification.email_due_at = None
    return True


def send_due_emails() -> None:
    while send_next_email():
        pass
