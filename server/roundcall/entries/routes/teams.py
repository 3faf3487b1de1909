from typing import Any
from uuid import UUID

from roundcall.accounts.permissions import get_current_user_id
from roundcall.core.api import Blueprint, authorize
from roundcall.entries import permissions, schemas
from roundcall.entries.models import Entry
from roundcall.entries.operations import listing, teams
from roundcall.entries.routes.entries import limit_secret_attempts
from roundcall.events.permissions import require_event_organizer, require_event_viewer

blueprint = Blueprint("teams", __name__)


@blueprint.get("/events/<uuid:event_id>/teams")
@authorize(require_event_viewer)
@blueprint.response(200, schemas.TeamListSchema)
def list_teams(event_id: UUID) -> dict[str, Any]:
    return listing.list_teams(
        event_id,
        viewer_id=get_current_user_id(),
        is_organizer=permissions.is_event_organizer(event_id),
    )


@blueprint.post("/events/<uuid:event_id>/teams")
@authorize(require_event_organizer)
@blueprint.arguments(schemas.NewTeamSchema)
@blueprint.response(201, schemas.TeamSchema)
def create_team(body: dict[str, Any], event_id: UUID) -> dict[str, Any]:
    """Form a team of unassigned entries and new guests. A complete team is approved."""
    return teams.create_team(event_id, **body)


@blueprint.patch("/teams/<uuid:team_id>")
@authorize(permissions.require_team_captain_or_organizer)
@blueprint.arguments(schemas.TeamChangesSchema)
@blueprint.response(200, schemas.TeamSchema)
def rename_team(body: dict[str, Any], team_id: UUID) -> dict[str, Any]:
    return teams.rename_team(team_id, body["name"])


@blueprint.put("/entries/<uuid:entry_id>/team")
@authorize(permissions.require_entry_owner_or_organizer)
@limit_secret_attempts
@blueprint.arguments(schemas.TeamMembershipSchema)
@blueprint.response(200, schemas.EntrySchema)
def set_entry_team(body: dict[str, Any], entry_id: UUID) -> Entry:
    """Create or join a team. 409: `team_full`. 422: `wrong_join_code`, `team_name_taken`."""
    if "team_id" in body:
        permissions.require_entry_organizer(entry_id)
    return teams.set_entry_team(entry_id, body)


@blueprint.delete("/entries/<uuid:entry_id>/team")
@authorize(permissions.require_entry_owner_or_organizer)
@blueprint.response(200, schemas.EntrySchema)
def clear_entry_team(entry_id: UUID) -> Entry:
    """Leave the team. The entry goes back to pending."""
    return teams.clear_entry_team(entry_id)
