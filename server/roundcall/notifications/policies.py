"""Which toggle governs each kind of notification, and which kinds also go by email."""

from sqlalchemy import ColumnElement, all_, literal

from roundcall.accounts.models import NotificationCategory, User
from roundcall.notifications.models import NotificationKind

CATEGORIES_BY_KIND = {
    NotificationKind.ENTRY_APPROVED: NotificationCategory.ENTRIES,
    NotificationKind.ENTRY_WAITLISTED: NotificationCategory.ENTRIES,
    NotificationKind.ENTRY_PROMOTED: NotificationCategory.ENTRIES,
    NotificationKind.ENTRY_RESERVE: NotificationCategory.ENTRIES,
    NotificationKind.ENTRY_REJECTED: NotificationCategory.ENTRIES,
    NotificationKind.ENTRY_REMOVED: NotificationCategory.ENTRIES,
    NotificationKind.EVENT_RESCHEDULED: NotificationCategory.EVENTS,
    NotificationKind.EVENT_CANCELLED: NotificationCategory.EVENTS,
    NotificationKind.ORGANIZER_ADDED: NotificationCategory.EVENTS,
    NotificationKind.REPORT_RECEIVED: NotificationCategory.EVENTS,
    NotificationKind.REPORT_UPDATED: NotificationCategory.EVENTS,
    NotificationKind.REMINDER: NotificationCategory.REMINDERS,
    NotificationKind.MATCH_LIVE: NotificationCategory.MATCHES,
    NotificationKind.SCORE_REPORTED: NotificationCategory.MATCHES,
    NotificationKind.SCORE_DISPUTED: NotificationCategory.MATCHES,
    NotificationKind.MESSAGE_RECEIVED: NotificationCategory.MESSAGES,
    NotificationKind.ACHIEVEMENT_EARNED: NotificationCategory.ACHIEVEMENTS,
}

EMAILED_KINDS = {
    NotificationKind.ENTRY_APPROVED,
    NotificationKind.ENTRY_PROMOTED,
    NotificationKind.ENTRY_RESERVE,
    NotificationKind.EVENT_RESCHEDULED,
    NotificationKind.EVENT_CANCELLED,
}


def build_recipient_condition(kind: NotificationKind) -> ColumnElement[bool]:
    """Return the condition that a User row meets when that user accepts `kind`."""
    category = literal(CATEGORIES_BY_KIND[kind].value)
    return ~User.is_deleted & (category != all_(User.muted_notification_categories))
