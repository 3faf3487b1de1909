from uuid import UUID

from flask import Response

from roundcall.accounts.permissions import get_current_user_id
from roundcall.core.api import Blueprint, allow_anonymous, authorize
from roundcall.core.downloads import send_csv
from roundcall.core.translations import translate_text
from roundcall.events.links import EventDownload, SignedLinkSchema
from roundcall.events.permissions import EventAccess, require_event_organizer
from roundcall.matches.operations.export import build_result_rows

RESULTS_DOWNLOAD = EventDownload("/downloads/results", EventAccess.ORGANIZER)

blueprint = Blueprint("result_export", __name__)


@blueprint.post("/events/<uuid:event_id>/results/export")
@authorize(require_event_organizer)
@blueprint.response(200, SignedLinkSchema)
def create_results_export(event_id: UUID) -> dict[str, str]:
    """Create a short-lived link to the results as a CSV file."""
    return RESULTS_DOWNLOAD.create_link(event_id, get_current_user_id())


@blueprint.get(f"{RESULTS_DOWNLOAD.path}/<token>")
@authorize(allow_anonymous)
@blueprint.response(200, {"type": "string"}, content_type="text/csv")
def download_results(token: str) -> Response:
    """The link works only while the user who created it is an organizer."""
    event, user = RESULTS_DOWNLOAD.resolve_token(token)
    filename = translate_text(user.language, "results.filename", title=event.title)
    return send_csv(build_result_rows(event, user.language), filename)
