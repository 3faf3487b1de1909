from typing import Any
from uuid import UUID

from roundcall.core.api import Blueprint, authorize
from roundcall.events.permissions import require_event_organizer, require_event_viewer
from roundcall.matches.operations import groups
from roundcall.matches.schemas.requests import GroupMoveSchema, GroupSplitSchema
from roundcall.matches.schemas.responses import GroupListSchema

blueprint = Blueprint("groups", __name__)


@blueprint.get("/events/<uuid:event_id>/groups")
@authorize(require_event_viewer)
@blueprint.response(200, GroupListSchema)
def list_groups(event_id: UUID) -> dict[str, Any]:
    """List the groups with their members, and the approved entrants that are in none."""
    return groups.get_group_list(event_id)


@blueprint.post("/events/<uuid:event_id>/groups")
@authorize(require_event_organizer)
@blueprint.arguments(GroupSplitSchema)
@blueprint.response(200, GroupListSchema)
def split_groups(body: dict[str, Any], event_id: UUID) -> dict[str, Any]:
    """Spread the approved entrants evenly. Like every change of groups, it discards matches."""
    groups.split_groups(event_id, **body)
    return groups.get_group_list(event_id)


@blueprint.delete("/events/<uuid:event_id>/groups")
@authorize(require_event_organizer)
@blueprint.response(200, GroupListSchema)
def delete_groups(event_id: UUID) -> dict[str, Any]:
    groups.delete_groups(event_id)
    return groups.get_group_list(event_id)


@blueprint.put("/events/<uuid:event_id>/groups/members/<uuid:entry_id>")
@authorize(require_event_organizer)
@blueprint.arguments(GroupMoveSchema)
@blueprint.response(200, GroupListSchema)
def move_group_member(body: dict[str, Any], event_id: UUID, entry_id: UUID) -> dict[str, Any]:
    """Move a player or a team to another group, to another seed, or out of its group."""
    return groups.move_group_member(event_id, entry_id, **body)
