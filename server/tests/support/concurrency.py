import threading
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from sqlalchemy import Engine, event

MAX_THREAD_COUNT = 16
TOTAL_COMMIT_DELAY_SECONDS = 0.4


@contextmanager
def delay_commits(delay_seconds):
    """Keep each transaction open longer, so that transactions without a lock overlap."""

    def wait_before_commit(connection):
        time.sleep(delay_seconds)

    event.listen(Engine, "commit", wait_before_commit)
    try:
        yield
    finally:
        event.remove(Engine, "commit", wait_before_commit)


def run_concurrently(functions):
    """Start `functions` together and return their results in order.

    Each request uses its own database connection. The functions run outside the test's
    application context, so they must not read attributes of model objects.
    """
    start_signal = threading.Event()

    def call_after_signal(function):
        start_signal.wait()
        return function()

    with (
        delay_commits(TOTAL_COMMIT_DELAY_SECONDS / len(functions)),
        ThreadPoolExecutor(MAX_THREAD_COUNT) as executor,
    ):
        futures = [executor.submit(call_after_signal, function) for function in functions]
        start_signal.set()
        return [future.result() for future in futures]
