"""Account linking and the single-use code. The app's end-to-end tests use a real provider."""

from datetime import timedelta
from urllib.parse import parse_qsl, urlsplit

import pytest

from roundcall.accounts.models import ProviderAttempt
from roundcall.accounts.operations import provider_sign_in
from roundcall.accounts.operations.sessions import hash_secret
from roundcall.core.clock import get_current_time
from tests.support.factories import save_row

VERIFIER = "app-verifier"
VERIFIED_CLAIMS = {"sub": "42", "email": "Mika@example.com", "email_verified": True}


@pytest.fixture
def complete_attempt(app, anonymous, monkeypatch):
    """Return a function that calls the callback for `claims` and returns the deep link's query."""
    monkeypatch.setitem(app.config, "OIDC_ISSUER", "https://id.example")

    def request_callback(claims, state="first"):
        monkeypatch.setattr(provider_sign_in, "fetch_claims", lambda *arguments: claims)
        save_row(
            ProviderAttempt(
                state=state,
                nonce="nonce",
                pkce_verifier="pkce",
                app_verifier_hash=hash_secret(VERIFIER),
                language="en",
                expires_at=get_current_time() + timedelta(minutes=1),
            )
        )
        response = anonymous.get(f"/auth/idp/callback?state={state}&code=authorization")
        return dict(parse_qsl(urlsplit(response.location).query))

    return request_callback


@pytest.fixture
def submit_code(anonymous):
    return lambda link_query, verifier=VERIFIER: anonymous.post(
        "/auth/idp", {"code": link_query["code"], "verifier": verifier}
    )


def test_server_without_a_provider_names_none(anonymous):
    assert anonymous.get("/auth/options").json == {"providerName": None}


def test_verified_address_links_to_the_existing_account(create_user, complete_attempt, submit_code):
    existing_user = create_user(email="mika@example.com")

    response = submit_code(complete_attempt(VERIFIED_CLAIMS))

    assert response.json["user"]["id"] == str(existing_user.id)


def test_unverified_address_is_refused(complete_attempt):
    link_query = complete_attempt({**VERIFIED_CLAIMS, "email_verified": False})

    assert link_query == {"error": "email_not_verified"}


def test_linked_subject_keeps_its_account_when_the_address_changes(complete_attempt, submit_code):
    first_user = submit_code(complete_attempt(VERIFIED_CLAIMS)).json["user"]

    link_query = complete_attempt({**VERIFIED_CLAIMS, "email": "new@example.com"}, "second")

    assert submit_code(link_query).json["user"]["id"] == first_user["id"]


def test_code_needs_the_attempts_verifier(complete_attempt, submit_code):
    assert submit_code(complete_attempt(VERIFIED_CLAIMS), "other").status_code == 422


def test_code_works_once(complete_attempt, submit_code):
    link_query = complete_attempt(VERIFIED_CLAIMS)
    submit_code(link_query)

    assert submit_code(link_query).status_code == 422


def test_unknown_state_returns_to_the_app_with_an_error(anonymous):
    response = anonymous.get("/auth/idp/callback?state=unknown&code=authorization")

    assert response.location == "roundcall://auth/idp?error=provider_sign_in_failed"
