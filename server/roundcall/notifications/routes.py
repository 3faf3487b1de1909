from typing import Any

from roundcall.accounts.permissions import get_current_user_id, require_user
from roundcall.core.api import Blueprint, authorize
from roundcall.core.pagination import Page, PageQuerySchema
from roundcall.notifications import schemas
from roundcall.notifications.operations import inbox

blueprint = Blueprint("notifications", __name__)


@blueprint.get("/notifications")
@authorize(require_user)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.NotificationPageSchema)
def list_notifications(query: dict[str, Any]) -> Page:
    """List the user's notifications, newest first."""
    return inbox.list_notifications(get_current_user_id(), query)


@blueprint.get("/notifications/unread-count")
@authorize(require_user)
@blueprint.response(200, schemas.UnreadNotificationCountSchema)
def get_unread_notification_count() -> dict[str, int]:
    return {"unread_count": inbox.count_unread_notifications(get_current_user_id())}


@blueprint.post("/notifications/read")
@authorize(require_user)
@blueprint.arguments(schemas.NotificationSelectionSchema)
@blueprint.response(204)
def mark_notifications_read(selection: dict[str, Any]) -> None:
    inbox.mark_notifications_read(get_current_user_id(), selection.get("ids"))
