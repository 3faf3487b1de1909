from uuid import UUID

from flask import Response

from roundcall.accounts.models import User
from roundcall.accounts.permissions import get_current_user_id
from roundcall.core.api import Blueprint, allow_anonymous, authorize
from roundcall.core.database import db
from roundcall.core.downloads import send_csv
from roundcall.core.errors import NotFoundError
from roundcall.core.signed_links import SignedLinkSchema, create_signed_link, read_link_claims
from roundcall.core.translations import translate_text
from roundcall.entries.operations.export import build_entrant_rows
from roundcall.events.models import Event
from roundcall.events.permissions import EventAccess, get_event_access, require_event_organizer

EXPORT_PATH = "/exports/entrants"

blueprint = Blueprint("entry_export", __name__)


@blueprint.post("/events/<uuid:event_id>/entries/export")
@authorize(require_event_organizer)
@blueprint.response(200, SignedLinkSchema)
def create_entries_export(event_id: UUID) -> dict[str, str]:
    """Return a short-lived link to the entrants as CSV."""
    claims = {"event_id": str(event_id), "user_id": str(get_current_user_id())}
    return create_signed_link(EXPORT_PATH, claims)


@blueprint.get(f"{EXPORT_PATH}/<token>")
@authorize(allow_anonymous)
@blueprint.response(200, {"type": "string"}, content_type="text/csv")
def download_entries_export(token: str) -> Response:
    """The link works only while the user who created it is an organizer."""
    claims = read_link_claims(EXPORT_PATH, token)
    event_id, user_id = UUID(claims["event_id"]), UUID(claims["user_id"])
    if get_event_access(event_id, user_id) < EventAccess.ORGANIZER:
        raise NotFoundError("Link")
    event = db.session.get_one(Event, event_id)
    language = db.session.get_one(User, user_id).language
    filename = translate_text(language, "entries.filename", title=event.title)
    return send_csv(build_entrant_rows(event, language), filename)
