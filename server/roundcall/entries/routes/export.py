from uuid import UUID

from flask import Response

from roundcall.accounts.permissions import get_current_user_id
from roundcall.core.api import Blueprint, allow_anonymous, authorize
from roundcall.core.downloads import send_csv
from roundcall.core.translations import translate_text
from roundcall.entries.operations.export import build_entrant_rows
from roundcall.events.links import EventDownload, SignedLinkSchema
from roundcall.events.permissions import EventAccess, require_event_organizer

ENTRANTS_DOWNLOAD = EventDownload("/downloads/entrants", EventAccess.ORGANIZER)

blueprint = Blueprint("entry_export", __name__)


@blueprint.post("/events/<uuid:event_id>/entries/export")
@authorize(require_event_organizer)
@blueprint.response(200, SignedLinkSchema)
def create_entries_export(event_id: UUID) -> dict[str, str]:
    """Create a short-lived link to the entrants as a CSV file."""
    return ENTRANTS_DOWNLOAD.create_link(event_id, get_current_user_id())


@blueprint.get(f"{ENTRANTS_DOWNLOAD.path}/<token>")
@authorize(allow_anonymous)
@blueprint.response(200, {"type": "string"}, content_type="text/csv")
def download_entries_export(token: str) -> Response:
    """The link works only while the user who created it is an organizer."""
    event, user = ENTRANTS_DOWNLOAD.resolve_token(token)
    filename = translate_text(user.language, "entries.filename", title=event.title)
    return send_csv(build_entrant_rows(event, user.language), filename)
