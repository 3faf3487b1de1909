from flask import Response, send_from_directory

from roundcall.core.api import Blueprint, allow_anonymous, authorize

MAX_AGE_SECONDS = 3600

blueprint = Blueprint("page_assets", __name__)


@blueprint.get("/static/<path:filename>")
@authorize(allow_anonymous)
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="*/*")
def get_page_asset(filename: str) -> Response:
    """Get a stylesheet, script or font of the public results page."""
    return send_from_directory("static", filename, max_age=MAX_AGE_SECONDS)
