from typing import Any
from uuid import UUID

from roundcall.accounts.permissions import get_current_user_id
from roundcall.core.api import Blueprint, authorize
from roundcall.entries.dashboard_schemas import DashboardSchema
from roundcall.entries.operations import dashboard
from roundcall.events.permissions import require_event_organizer

blueprint = Blueprint("dashboard", __name__)


@blueprint.get("/events/<uuid:event_id>/dashboard")
@authorize(require_event_organizer)
@blueprint.response(200, DashboardSchema)
def get_dashboard(event_id: UUID) -> dict[str, Any]:
    return dashboard.get_dashboard(event_id, get_current_user_id())
