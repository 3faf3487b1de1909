from uuid import UUID

from flask import Response

from roundcall.accounts.permissions import get_current_user_id
from roundcall.core.api import Blueprint, allow_anonymous, authorize
from roundcall.core.database import db
from roundcall.core.downloads import send_csv
from roundcall.core.errors import NotFoundError
from roundcall.core.signed_links import SignedLinkSchema, create_signed_link, read_link_claims
from roundcall.events.models import Event
from roundcall.events.permissions import EventAccess, get_event_access, require_event_organizer
from roundcall.matches.operations.export import build_result_rows

DOWNLOAD_PATH = "/downloads/results"

blueprint = Blueprint("result_exports", __name__)


@blueprint.post("/events/<uuid:event_id>/results/export")
@authorize(require_event_organizer)
@blueprint.response(200, SignedLinkSchema)
def create_results_export(event_id: UUID) -> dict[str, str]:
    """Create a short-lived link to the results as a CSV file."""
    claims = {"eventId": str(event_id), "userId": str(get_current_user_id())}
    return create_signed_link(DOWNLOAD_PATH, claims)


@blueprint.get(f"{DOWNLOAD_PATH}/<token>")
@authorize(allow_anonymous)
@blueprint.response(200, {"type": "string"}, content_type="text/csv")
def download_results(token: str) -> Response:
    """Download the CSV file, while the link's creator still organizes the event."""
    claims = read_link_claims(DOWNLOAD_PATH, token)
    event_id = UUID(claims["eventId"])
    if get_event_access(event_id, UUID(claims["userId"])) < EventAccess.ORGANIZER:
        raise NotFoundError("Link")
    event = db.session.get_one(Event, event_id)
    return send_csv(build_result_rows(event), f"{event.title} results.csv")
