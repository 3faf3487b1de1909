from contextlib import suppress

from sqlalchemy import text

from roundcall.accounts.models import User
from roundcall.core.database import db
from roundcall.core.transactions import open_transaction, start_autocommit


def get_transaction_id():
    return db.session.scalar(text("SELECT CAST(pg_current_xact_id() AS text)"))


def test_autocommit_runs_each_query_in_its_own_transaction(app):
    start_autocommit()

    assert get_transaction_id() != get_transaction_id()


def test_transaction_after_autocommit_is_rolled_back(app):
    start_autocommit()

    with suppress(ZeroDivisionError), open_transaction():
        db.session.add(User(email="mika@example.com"))
        db.session.flush()
        raise ZeroDivisionError

    assert db.session.query(User).count() == 0
