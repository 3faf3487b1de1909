"""Transaction boundaries, and side effects that depend on their outcome."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field

from roundcall.core.database import db

Callback = Callable[[], object]


@dataclass
class TransactionCallbacks:
    after_commit: list[Callback] = field(default_factory=list)
    after_rollback: list[Callback] = field(default_factory=list)


def start_autocommit() -> None:
    """Run the session's queries without BEGIN and ROLLBACK, until `open_transaction` is called.

    Under READ COMMITTED, queries see the same rows either way. This saves two round trips, and
    keeps the connection's prepared statements, which psycopg discards at each ROLLBACK.
    """
    if not db.session().in_transaction():
        db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        db.session.info["is_autocommit"] = True


@contextmanager
def open_transaction() -> Iterator[None]:
    """Commit when the outermost block ends, and roll back when it raises.

    Works as a decorator too. A nested block joins the outer transaction, so one operation can
    call another.
    """
    if "callbacks" in db.session.info:
        yield
        return
    if db.session.info.pop("is_autocommit", False):
        # Returns the connection to the pool, which restores its isolation level.
        db.session.commit()
    callbacks = db.session.info["callbacks"] = TransactionCallbacks()
    try:
        try:
            yield
            db.session.flush()
        except BaseException:
            db.session.rollback()
            for callback in callbacks.after_rollback:
                callback()
            raise
        # A commit that raises may still have been applied, so it runs neither list of callbacks.
        db.session.commit()
    finally:
        del db.session.info["callbacks"]
    for callback in callbacks.after_commit:
        callback()


def run_after_commit(callback: Callback) -> None:
    """Call `callback` after the current `open_transaction` block commits."""
    db.session.info["callbacks"].after_commit.append(callback)


def run_after_rollback(callback: Callback) -> None:
    """Call `callback` after the current `open_transaction` block rolls back."""
    db.session.info["callbacks"].after_rollback.append(callback)
