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


@contextmanager
def open_transaction() -> Iterator[None]:
    """Commit when the outermost block ends, and roll back when it raises.

    Works as a decorator too. A nested block joins the outer transaction, so one operation can
    call another.
    """
    if "callbacks" in db.session.info:
        yield
        return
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
