from typing import Any
from uuid import UUID

from roundcall.accounts.permissions import get_current_user_id, require_user
from roundcall.core.api import Blueprint, authorize
from roundcall.core.pagination import Page
from roundcall.entries import permissions, schemas
from roundcall.entries.models import Entry
from roundcall.entries.operations import check_in
from roundcall.events.permissions import require_event_organizer

blueprint = Blueprint("check_in", __name__)


@blueprint.post("/events/<uuid:event_id>/check-ins")
@authorize(require_event_organizer)
@blueprint.arguments(schemas.CheckInSchema)
@blueprint.response(200, schemas.EntrySchema)
def check_in_entrant(body: dict[str, Any], event_id: UUID) -> Entry:
    """Check in by ticket or by name.

    409, with `entry`: `not_approved`, `already_checked_in`, `check_in_too_early` (`opensAt`),
    `check_in_too_late` (`closedAt`). 422: `unknown_ticket`, `other_event_ticket`.
    """
    return check_in.check_in_entrant(event_id, **body)


@blueprint.post("/entries/<uuid:entry_id>/check-in")
@authorize(permissions.require_entry_owner)
@blueprint.response(200, schemas.EntrySchema)
def check_in_online(entry_id: UUID) -> Entry:
    """Check oneself in to an online event. 403 `onsite_check_in_only` for any other."""
    return check_in.check_in_online(entry_id)


@blueprint.delete("/entries/<uuid:entry_id>/check-in")
@authorize(permissions.require_entry_organizer)
@blueprint.response(200, schemas.EntrySchema)
def undo_check_in(entry_id: UUID) -> Entry:
    return check_in.undo_check_in(entry_id)


@blueprint.get("/account/tickets")
@authorize(require_user)
@blueprint.response(200, schemas.TicketPageSchema)
def list_tickets() -> Page:
    """The tickets of current and future events, which the app stores for offline use."""
    return Page(check_in.list_tickets(get_current_user_id()))
