import socket
import threading

import pytest
import requests

from roundcall.core import realtime
from roundcall.core.transactions import open_transaction
from tests.support.servers import run_gunicorn


@pytest.fixture
def unresponsive_redis_url():
    with socket.create_server(("127.0.0.1", 0)) as server:
        yield f"redis://127.0.0.1:{server.getsockname()[1]}"


def test_rate_limits_apply_while_redis_is_unresponsive(app, environment, unresponsive_redis_url):
    with run_gunicorn({**environment, "REDIS_URL": unresponsive_redis_url}) as url:
        responses = [
            requests.post(f"{url}/auth/email", json={"email": "mika@example.com"}, timeout=30)
            for _ in range(6)
        ]

    assert [response.status_code for response in responses] == [202] * 5 + [429]


def test_commit_does_not_wait_for_a_blocked_emit(app, monkeypatch):
    unblock_signal = threading.Event()
    steps = []

    def emit_after_signal(*arguments):
        unblock_signal.wait(timeout=10)
        steps.append("emitted")

    monkeypatch.setattr(realtime, "emit_message", emit_after_signal)
    with open_transaction():
        realtime.publish_message("event:1", "match:updated", {})
    steps.append("committed")
    unblock_signal.set()
    realtime.message_executor.submit(lambda: None).result()

    assert steps == ["committed", "emitted"]
