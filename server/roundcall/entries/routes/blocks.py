from typing import Any
from uuid import UUID

from roundcall.accounts.permissions import get_current_user_id, require_user
from roundcall.core.api import Blueprint, authorize
from roundcall.core.pagination import Page, PageQuerySchema
from roundcall.entries import schemas
from roundcall.entries.models import Block
from roundcall.entries.operations import blocks

blueprint = Blueprint("blocks", __name__)


@blueprint.get("/blocks")
@authorize(require_user)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.BlockPageSchema)
def list_blocks(query: dict[str, Any]) -> Page:
    return blocks.list_blocks(get_current_user_id(), query)


@blueprint.post("/blocks")
@authorize(require_user)
@blueprint.arguments(schemas.NewBlockSchema)
@blueprint.response(201, schemas.BlockSchema)
def create_block(body: dict[str, Any]) -> Block:
    """Stop a user from applying to the current user's events."""
    return blocks.create_block(get_current_user_id(), body["blocked_user_id"])


@blueprint.delete("/blocks/<uuid:blocked_user_id>")
@authorize(require_user)
@blueprint.response(204)
def delete_block(blocked_user_id: UUID) -> None:
    blocks.delete_block(get_current_user_id(), blocked_user_id)
