from typing import Any
from urllib.parse import urlencode

from flask import Response, current_app, redirect
from werkzeug.wrappers import Response as RedirectResponse

from roundcall.accounts import schemas
from roundcall.accounts.operations import email_sign_in, provider_sign_in, sessions
from roundcall.accounts.operations.sessions import Tokens
from roundcall.accounts.permissions import (
    get_current_user_id,
    get_session_id,
    require_refresh_token,
    require_user,
)
from roundcall.core.api import Blueprint, allow_anonymous, authorize
from roundcall.core.rate_limits import limiter

APP_CALLBACK_URL = "roundcall://auth/idp"
CODES_PER_EMAIL_LIMIT = "5 per 10 minutes; 30 per day"
# High enough for everyone at a venue, who share one IP address, to sign in at once.
SIGN_INS_PER_IP_ADDRESS_LIMIT = "5000 per 10 minutes"

blueprint = Blueprint("authentication", __name__)


@blueprint.get("/auth/options")
@authorize(allow_anonymous)
@blueprint.response(200, schemas.SignInOptionsSchema)
def get_sign_in_options() -> dict[str, str | None]:
    return {"provider_name": current_app.config.get("OIDC_PROVIDER_NAME")}


@blueprint.post("/auth/email")
@authorize(allow_anonymous)
@blueprint.arguments(schemas.EmailSignInSchema)
@blueprint.response(200, schemas.TokensSchema)
@blueprint.alt_response(202, description="The code has been sent.", success=True)
def sign_in_with_email(body: dict[str, Any]) -> Tokens | Response:
    """Send a code to `email`, or sign in when the request has `code`."""
    if "code" in body:
        return email_sign_in.sign_in_with_code(body["email"], body["code"], body["language"])
    email_key = sessions.hash_secret(body["email"])
    with (
        limiter.limit(CODES_PER_EMAIL_LIMIT, key_func=lambda: email_key),
        limiter.limit(SIGN_INS_PER_IP_ADDRESS_LIMIT),
    ):
        email_sign_in.send_sign_in_code(body["email"], body["language"])
    return Response(status=202)


@blueprint.post("/auth/idp/attempts")
@authorize(allow_anonymous)
@limiter.limit(SIGN_INS_PER_IP_ADDRESS_LIMIT)
@blueprint.arguments(schemas.ProviderAttemptRequestSchema)
@blueprint.response(201, schemas.ProviderAttemptSchema)
def start_provider_sign_in(body: dict[str, Any]) -> dict[str, str]:
    """Return the URL to open in the browser, and the verifier for `POST /auth/idp`."""
    return provider_sign_in.start_attempt(body["language"])


@blueprint.get(provider_sign_in.CALLBACK_PATH)
@authorize(allow_anonymous)
@blueprint.arguments(schemas.ProviderCallbackSchema, location="query")
@blueprint.response(302)
def handle_provider_callback(query: dict[str, Any]) -> RedirectResponse:
    """Redirect the browser to `roundcall://auth/idp` with `code` or `error`."""
    link_query = provider_sign_in.complete_attempt(query["state"], query.get("code"))
    return redirect(f"{APP_CALLBACK_URL}?{urlencode(link_query)}")


@blueprint.post("/auth/idp")
@authorize(allow_anonymous)
@blueprint.arguments(schemas.ProviderSignInSchema)
@blueprint.response(200, schemas.TokensSchema)
def sign_in_with_provider(body: dict[str, Any]) -> Tokens:
    return provider_sign_in.sign_in_with_provider(body["code"], body["verifier"])


@blueprint.post("/auth/refresh")
@authorize(require_refresh_token)
@blueprint.response(200, schemas.TokensSchema)
def refresh_tokens() -> Tokens:
    """The bearer token is the refresh token."""
    return sessions.refresh_session(get_session_id("refresh"))


@blueprint.post("/auth/sign-out")
@authorize(require_user)
@blueprint.response(204)
def sign_out() -> None:
    """Revoke this device's tokens and close its sockets."""
    sessions.revoke_session(get_session_id(), get_current_user_id())
