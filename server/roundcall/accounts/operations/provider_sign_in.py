"""Sign-in through an OpenID Connect provider.

The app starts an attempt and keeps its verifier. The browser returns to the server, which hands
the app a single-use code by deep link. Another app that intercepts the link lacks the verifier.
"""

import secrets
from datetime import timedelta
from typing import Any

from authlib.common.errors import AuthlibBaseError
from authlib.integrations.flask_client import OAuth
from flask import Flask, current_app
from joserfc.errors import JoseError
from sqlalchemy import delete, select

from roundcall.accounts.models import ProviderAttempt, ProviderIdentity, User
from roundcall.accounts.operations.sessions import (
    Tokens,
    create_session,
    find_or_create_user,
    hash_secret,
)
from roundcall.core.clock import get_current_time
from roundcall.core.database import db
from roundcall.core.errors import InvalidInputError, NotFoundError, ServiceUnavailableError
from roundcall.core.fields import EmailAddress
from roundcall.core.transactions import open_transaction
from roundcall.core.translations import Language

ATTEMPT_LIFETIME = timedelta(minutes=10)
PROVIDER_TIMEOUT_SECONDS = 10
CALLBACK_PATH = "/auth/idp/callback"


def initialize_provider(app: Flask) -> None:
    if "OIDC_ISSUER" not in app.config:
        return
    app.extensions["identity_provider"] = OAuth(app).register(
        "oidc",  # Authlib reads OIDC_CLIENT_ID and OIDC_CLIENT_SECRET by this name.
        server_metadata_url=(
            f"{app.config['OIDC_ISSUER'].rstrip('/')}/.well-known/openid-configuration"
        ),
        client_kwargs={
            "scope": "openid email",
            "code_challenge_method": "S256",
            "default_timeout": PROVIDER_TIMEOUT_SECONDS,
        },
    )


def get_provider() -> Any:
    if "identity_provider" not in current_app.extensions:
        raise NotFoundError("Identity provider")
    return current_app.extensions["identity_provider"]


def get_callback_url() -> str:
    return f"{current_app.config['PUBLIC_URL']}{CALLBACK_PATH}"


@open_transaction()
def start_attempt(language: Language) -> dict[str, str]:
    try:
        authorization = get_provider().create_authorization_url(get_callback_url())
    except OSError as error:
        raise ServiceUnavailableError(
            "provider_unavailable", "The identity provider's metadata is unavailable."
        ) from error
    app_verifier = secrets.token_urlsafe()
    db.session.add(
        ProviderAttempt(
            state=authorization["state"],
            nonce=authorization["nonce"],
            pkce_verifier=authorization["code_verifier"],
            app_verifier_hash=hash_secret(app_verifier),
            language=language,
            expires_at=get_current_time() + ATTEMPT_LIFETIME,
        )
    )
    return {"authorization_url": authorization["url"], "verifier": app_verifier}


def fetch_claims(attempt: ProviderAttempt, authorization_code: str) -> Any:
    """Return the userinfo claims, because an ID token need not hold the email address."""
    provider = get_provider()
    token = provider.fetch_access_token(
        get_callback_url(), code=authorization_code, code_verifier=attempt.pkce_verifier
    )
    id_token_claims = provider.parse_id_token(token, nonce=attempt.nonce)
    claims = provider.userinfo(token=token)
    if id_token_claims is None or claims["sub"] != id_token_claims["sub"]:
        raise AuthlibBaseError("invalid_subject", "userinfo and the ID token differ in `sub`.")
    return claims


def find_or_link_user(claims: Any, language: Language) -> User | None:
    """Return None for a new subject without a verified email address."""
    issuer = current_app.config["OIDC_ISSUER"]
    identity = db.session.get(ProviderIdentity, (issuer, claims["sub"]))
    if identity:
        return db.session.get_one(User, identity.user_id)
    if claims.get("email_verified") is not True or not claims.get("email"):
        return None
    user = find_or_create_user(EmailAddress().deserialize(claims["email"]), language)
    db.session.add(ProviderIdentity(issuer=issuer, subject=claims["sub"], user_id=user.id))
    return user


@open_transaction()
def complete_attempt(state: str, authorization_code: str | None) -> dict[str, str]:
    """Return the query of the app's deep link: `{code}` or `{error}`."""
    attempt = db.session.scalar(
        select(ProviderAttempt)
        .where(
            ProviderAttempt.state == state,
            ProviderAttempt.code_hash.is_(None),
            ProviderAttempt.expires_at > get_current_time(),
        )
        .with_for_update()
    )
    if attempt is None or authorization_code is None:
        return {"error": "provider_sign_in_failed"}
    try:
        claims = fetch_claims(attempt, authorization_code)
    except (AuthlibBaseError, JoseError, OSError) as error:
        current_app.logger.warning("OpenID Connect code exchange failed: %s", error)
        return {"error": "provider_sign_in_failed"}
    user = find_or_link_user(claims, attempt.language)
    if user is None:
        return {"error": "email_not_verified"}
    code = secrets.token_urlsafe()
    attempt.code_hash = hash_secret(code)
    attempt.user_id = user.id
    return {"code": code}


@open_transaction()
def sign_in_with_provider(code: str, verifier: str) -> Tokens:
    user_id = db.session.scalar(
        delete(ProviderAttempt)
        .where(
            ProviderAttempt.code_hash == hash_secret(code),
            ProviderAttempt.app_verifier_hash == hash_secret(verifier),
            ProviderAttempt.expires_at > get_current_time(),
        )
        .returning(ProviderAttempt.user_id)
    )
    if user_id is None:
        raise InvalidInputError.from_field(
            "code", "provider_sign_in_failed", "The code is expired, used or of another verifier."
        )
    return create_session(db.session.get_one(User, user_id))
