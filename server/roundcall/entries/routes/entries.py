from typing import Any
from uuid import UUID

from flask import request

from roundcall.accounts.permissions import get_current_user_id, get_user_rate_limit_key
from roundcall.core.api import Blueprint, authorize
from roundcall.core.database import db
from roundcall.core.pagination import Page
from roundcall.core.rate_limits import limiter
from roundcall.entries import permissions, schemas
from roundcall.entries.models import Entry, EntryStatus
from roundcall.entries.operations import application, guests, listing, status
from roundcall.events.permissions import (
    require_event_organizer,
    require_event_preview,
    require_event_viewer,
)

blueprint = Blueprint("entries", __name__)


def has_no_secret() -> bool:
    try:
        body = request.get_json(silent=True)
    except RecursionError:
        return False
    return not (isinstance(body, dict) and (body.get("password") or body.get("joinCode")))


# Counts the requests that could be guesses of an event password or a join code.
limit_secret_attempts = limiter.limit(
    "10 per 5 minutes", key_func=get_user_rate_limit_key, exempt_when=has_no_secret
)


@blueprint.post("/events/<uuid:event_id>/entries")
@authorize(require_event_preview)
@limit_secret_attempts
@blueprint.arguments(schemas.ApplicationSchema, required=False)
@blueprint.response(201, schemas.EntrySchema)
def apply_to_event(body: dict[str, Any], event_id: UUID) -> Entry:
    """Apply as the current user. A repeated request returns the same entry.

    403: `not_eligible`. 409: `event_not_open`, `applications_closed`, `team_full`,
    `organizer_decision_required`. 422: `password_required`, `wrong_password`, `wrong_join_code`,
    `team_name_taken`, and `profile_values_required` with the fields `rank`, `region`, `platform`.
    """
    return application.apply_to_event(event_id, get_current_user_id(), body)


@blueprint.get("/events/<uuid:event_id>/entries")
@authorize(require_event_viewer)
@blueprint.arguments(schemas.EntryQuerySchema, location="query")
@blueprint.response(200, schemas.EntryPageSchema)
def list_entries(query: dict[str, Any], event_id: UUID) -> Page:
    """Organizers get every entry. Other viewers get the approved entries and their own."""
    return listing.list_entries(
        event_id,
        query,
        viewer_id=get_current_user_id(),
        is_organizer=permissions.is_event_organizer(event_id),
    )


@blueprint.patch("/events/<uuid:event_id>/entries")
@authorize(require_event_organizer)
@blueprint.arguments(schemas.EntryDecisionSchema)
@blueprint.response(200, schemas.EntryPageSchema)
def decide_entries(body: dict[str, Any], event_id: UUID) -> Page:
    """Approve or reject pending entries in bulk, and return those that changed."""
    return Page(status.decide_entries(event_id, EntryStatus(body["status"]), body.get("entry_ids")))


@blueprint.post("/events/<uuid:event_id>/guests")
@authorize(require_event_organizer)
@blueprint.arguments(schemas.GuestListSchema)
@blueprint.response(201, schemas.EntryPageSchema)
def add_guests(body: dict[str, Any], event_id: UUID) -> Page:
    """Add all the names or none.

    422, with the parameter `line`: `duplicate_guest`, `guest_already_entered`, `guest_overflow`,
    `guest_name_too_long`.
    """
    return Page(guests.add_guests(event_id, body["display_names"]))


@blueprint.get("/events/<uuid:event_id>/participation")
@authorize(require_event_preview)
@blueprint.response(200, schemas.ParticipationSchema)
def get_participation(event_id: UUID) -> dict[str, Any]:
    return listing.get_participation(event_id, get_current_user_id())


@blueprint.get("/entries/<uuid:entry_id>")
@authorize(permissions.require_entry_owner_or_organizer)
@blueprint.response(200, schemas.EntrySchema)
def get_entry(entry_id: UUID) -> Entry:
    return db.session.get_one(Entry, entry_id)


@blueprint.patch("/entries/<uuid:entry_id>")
@authorize(permissions.require_entry_owner_or_organizer)
@blueprint.arguments(schemas.EntryChangesSchema)
@blueprint.response(200, schemas.EntrySchema)
def update_entry(body: dict[str, Any], entry_id: UUID) -> Entry:
    """The owner withdraws. An organizer approves, rejects, removes, or reopens as `pending`.

    409: `event_not_open`, `invalid_status_change`, `team_incomplete`.
    """
    if body["status"] == EntryStatus.WITHDRAWN:
        permissions.require_entry_owner(entry_id)
    else:
        permissions.require_entry_organizer(entry_id)
    return status.change_entry_status(entry_id, body["status"])
