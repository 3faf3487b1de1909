from collections.abc import Iterable
from typing import Any
from uuid import UUID

from roundcall.core.database import db
from roundcall.events.models import Event
from roundcall.notifications.models import Notification, NotificationKind


def create_notifications(
    user_ids: Iterable[UUID | None],
    kind: NotificationKind,
    event: Event | None,
    parameters: dict[str, Any] | None = None,
) -> None:
    """Notify each user once, in the caller's transaction. None, the ID of a guest, is skipped."""
    db.session.add_all(
        Notification(user_id=user_id, kind=kind, event=event, parameters=parameters or {})
        for user_id in set(user_ids)
        if user_id
    )
