from functools import partial
from uuid import UUID

from flask import Response, make_response, render_template

from roundcall.core.api import Blueprint, allow_anonymous, authorize
from roundcall.core.errors import NotFoundError
from roundcall.core.translations import translate_text
from roundcall.events.catalog import Genre
from roundcall.events.models import EventFormat
from roundcall.events.sharing import describe_shared_event, find_shared_event, get_page_language
from roundcall.events.social_image import render_social_image
from roundcall.matches.public_page import render_results_page

blueprint = Blueprint("share_page", __name__)

HTML_RESPONSE = {"schema": {"type": "string"}, "content_type": "text/html"}
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self' 'unsafe-inline'; font-src 'self'"
    ),
    # The address of a private event is its secret.
    "Referrer-Policy": "no-referrer",
}
IMAGE_HEADERS = {"Cache-Control": "public, max-age=86400"}


@blueprint.get("/e/<uuid:event_id>")
@authorize(allow_anonymous)
@blueprint.response(200, **HTML_RESPONSE)
@blueprint.alt_response(404, **HTML_RESPONSE)
def get_share_page(event_id: UUID) -> Response:
    event = find_shared_event(event_id)
    if event and event.has_public_results and event.format != EventFormat.MEETUP:
        return render_results_page(event)
    language = get_page_language()
    page = render_template(
        "events/share_page.html",
        share=event and describe_shared_event(event, language),
        language=language,
        translate=partial(translate_text, language),
    )
    return make_response(page, 200 if event else 404, PAGE_HEADERS)


@blueprint.get("/covers/<genre>.png")
@authorize(allow_anonymous)
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="image/png")
def get_cover_image(genre: str) -> Response:
    if genre not in list(Genre):
        raise NotFoundError("Genre")
    return Response(render_social_image(Genre(genre)), mimetype="image/png", headers=IMAGE_HEADERS)
