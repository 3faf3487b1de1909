"""An SMTP server on loopback that records what it receives."""

import email
import email.policy

import pytest
from aiosmtpd.controller import Controller

from tests.support.network import find_free_port

REFUSED_ADDRESS = "refused@example.com"


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address == REFUSED_ADDRESS:
            return "550 No such user"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"


@pytest.fixture(scope="session")
def smtp_server():
    controller = Controller(
        RecordingHandler(), hostname="127.0.0.1", port=find_free_port(), ready_timeout=30
    )
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def sent_emails(smtp_server):
    """The `email.message.EmailMessage` objects that were sent during the test."""
    smtp_server.handler.messages.clear()
    return smtp_server.handler.messages


@pytest.fixture
def unreachable_smtp_server(app, monkeypatch):
    monkeypatch.setattr(app.extensions["mail"], "port", find_free_port())
