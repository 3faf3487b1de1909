"""Sign-in with a six-digit code that is sent by email."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from roundcall.accounts.models import SignInCode
from roundcall.accounts.operations.sessions import (
    Tokens,
    create_session,
    find_or_create_user,
    hash_secret,
)
from roundcall.core.clock import get_current_time
from roundcall.core.database import db
from roundcall.core.errors import InvalidInputError
from roundcall.core.mail import RecipientRefusedError, send_email
from roundcall.core.transactions import open_transaction
from roundcall.core.translations import Language, translate_text

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


def send_sign_in_code(email: str, language: Language) -> None:
    """Replace the code of `email`. No step depends on whether the address has an account."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": hash_secret(f"{email}:{code}"),
        "attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    with open_transaction():
        db.session.execute(
            insert(SignInCode)
            .values(email=email, **values)
            .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
        )
    try:
        send_email(
            email,
            translate_text(language, "accounts.signInSubject", code=code),
            translate_text(
                language, "accounts.signInBody", code=code, minutes=CODE_LIFETIME_MINUTES
            ),
        )
    except RecipientRefusedError as error:
        raise InvalidInputError.from_field("email", "undeliverable_email", str(error)) from error


def sign_in_with_code(email: str, code: str, language: Language) -> Tokens:
    with open_transaction():
        stored_code = db.session.get(SignInCode, email, with_for_update=True)
        if (
            stored_code is None
            or stored_code.expires_at <= get_current_time()
            or stored_code.attempt_count >= MAX_ATTEMPT_COUNT
        ):
            raise InvalidInputError.from_field(
                "code", "code_expired", "The code is expired, used or out of attempts."
            )
        if hmac.compare_digest(stored_code.code_hash, hash_secret(f"{email}:{code}")):
            db.session.delete(stored_code)
            return create_session(find_or_create_user(email, language))
        stored_code.attempt_count += 1
    # Raised after the commit, so that the attempt is counted.
    raise InvalidInputError.from_field("code", "wrong_code", "The code does not match.")
