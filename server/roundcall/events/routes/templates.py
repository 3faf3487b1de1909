from typing import Any
from uuid import UUID

from roundcall.accounts.permissions import get_current_user_id, require_user
from roundcall.core.api import Blueprint, authorize
from roundcall.core.pagination import Page
from roundcall.events.models import EventTemplate
from roundcall.events.operations import templates
from roundcall.events.schemas import requests, responses

blueprint = Blueprint("templates", __name__)


def require_template_owner(template_id: UUID) -> None:
    templates.get_template(template_id, get_current_user_id())


@blueprint.get("/templates")
@authorize(require_user)
@blueprint.response(200, responses.TemplatePageSchema)
def list_templates() -> Page:
    return Page(templates.list_templates(get_current_user_id()))


@blueprint.post("/templates")
@authorize(require_user)
@blueprint.arguments(requests.NewTemplateSchema)
@blueprint.response(201, responses.TemplateSchema)
def create_template(values: dict[str, Any]) -> EventTemplate:
    """Save event fields under `name`. The dates are kept as offsets from the start."""
    return templates.save_template(get_current_user_id(), values)


@blueprint.get("/templates/<uuid:template_id>")
@authorize(require_template_owner)
@blueprint.response(200, responses.TemplateSchema)
def get_template(template_id: UUID) -> EventTemplate:
    return templates.get_template(template_id, get_current_user_id())


@blueprint.delete("/templates/<uuid:template_id>")
@authorize(require_template_owner)
@blueprint.response(204)
def delete_template(template_id: UUID) -> None:
    templates.delete_template(template_id)
