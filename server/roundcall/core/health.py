from marshmallow import fields
from sqlalchemy import text

from roundcall.core.api import Blueprint, allow_anonymous, authorize
from roundcall.core.database import db
from roundcall.core.schemas import ResponseSchema

blueprint = Blueprint("health", __name__)


class HealthSchema(ResponseSchema):
    status = fields.String()


@blueprint.get("/health")
@authorize(allow_anonymous)
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Answer 200 when the database does."""
    db.session.execute(text("SELECT 1"))
    return {"status": "ok"}
