import re
from datetime import timedelta

import pytest

from roundcall.accounts.models import SignInCode
from roundcall.accounts.tasks import delete_expired_credentials
from roundcall.core.clock import get_current_time
from roundcall.core.database import db
from tests.support.concurrency import run_concurrently
from tests.support.mail import REFUSED_ADDRESS

EMAIL = "mika@example.com"


@pytest.fixture
def request_code(anonymous, sent_emails):
    def send_code_request(email=EMAIL, **body):
        assert anonymous.post("/auth/email", {"email": email, **body}).status_code == 202
        return re.search(r"\d{6}", sent_emails[-1].get_content())[0]

    return send_code_request


@pytest.fixture
def submit_code(anonymous):
    return lambda code, email=EMAIL: anonymous.post("/auth/email", {"email": email, "code": code})


def create_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_emailed_code_signs_in_a_new_user_without_a_profile(request_code, submit_code):
    user = submit_code(request_code()).json["user"]

    assert (user["email"], user["isProfileComplete"]) == (EMAIL, False)


def test_address_ignores_case_and_surrounding_spaces(create_user, request_code, submit_code):
    existing_user = create_user(email=EMAIL)

    response = submit_code(request_code(" Mika@Example.com "), "MIKA@example.com")

    assert response.json["user"]["id"] == str(existing_user.id)


def test_code_may_contain_a_space(request_code, submit_code):
    code = request_code()

    assert submit_code(f"{code[:3]} {code[3:]}").status_code == 200


def test_known_and_unknown_addresses_get_the_same_response(create_user, anonymous):
    create_user(email=EMAIL)

    known_response = anonymous.post("/auth/email", {"email": EMAIL})
    unknown_response = anonymous.post("/auth/email", {"email": "new@example.com"})

    assert (known_response.status, known_response.data) == (
        unknown_response.status,
        unknown_response.data,
    )


def test_email_uses_the_requested_language(request_code, sent_emails):
    request_code(language="ja")

    assert "確認コード" in sent_emails[0]["Subject"]


def test_wrong_code_is_422(request_code, submit_code):
    response = submit_code(create_wrong_code(request_code()))

    assert (response.status_code, response.json["fields"]["code"]["code"]) == (422, "wrong_code")


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(request_code, submit_code, wrong_attempt_count, expected_status):
    code = request_code()
    for _ in range(wrong_attempt_count):
        submit_code(create_wrong_code(code))

    assert submit_code(code).status_code == expected_status


def test_code_expires_after_ten_minutes(request_code, submit_code, set_time):
    code = request_code()
    set_time(get_current_time() + timedelta(minutes=10))

    assert submit_code(code).json["code"] == "code_expired"


def test_code_used_twice_at_once_signs_in_once(request_code, submit_code):
    code = request_code()

    responses = run_concurrently([lambda: submit_code(code)] * 2)

    assert sorted(response.status_code for response in responses) == [200, 422]


def test_code_is_stored_hashed(request_code):
    code = request_code()

    assert re.fullmatch("[0-9a-f]{64}", db.session.get_one(SignInCode, EMAIL).code_hash), code


def test_sixth_code_for_one_address_is_429(request_code, anonymous):
    for _ in range(5):
        request_code()

    response = anonymous.post("/auth/email", {"email": EMAIL})

    assert (response.status_code, response.json["code"]) == (429, "too_many_requests")


def test_many_addresses_can_share_one_ip_address(request_code, sent_emails):
    for index in range(30):
        request_code(f"player{index}@example.com")

    assert len(sent_emails) == 30


@pytest.mark.parametrize("email", ["mika", REFUSED_ADDRESS, "ミカ@example.com"])
def test_unusable_address_is_422_on_the_email_field(anonymous, email):
    response = anonymous.post("/auth/email", {"email": email})

    assert (response.status_code, list(response.json["fields"])) == (422, ["email"])


@pytest.mark.usefixtures("unreachable_smtp_server")
def test_unreachable_smtp_server_is_503(anonymous):
    response = anonymous.post("/auth/email", {"email": EMAIL})

    assert (response.status_code, response.json["code"]) == (503, "mail_unavailable")


def test_worker_deletes_only_expired_codes(request_code, set_time):
    request_code("expired@example.com")
    set_time(get_current_time() + timedelta(minutes=10))
    request_code()

    delete_expired_credentials.run()

    assert db.session.scalars(db.select(SignInCode.email)).all() == [EMAIL]
