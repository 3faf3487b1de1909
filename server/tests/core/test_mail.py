import socket
import ssl

import pytest
import trustme
from aiosmtpd.controller import Controller

from roundcall.core import mail
from tests.support.mail import RecordingHandler
from tests.support.network import find_free_port


@pytest.fixture
def untrusted_smtp_server():
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    trustme.CA().issue_cert("127.0.0.1").configure_cert(tls_context)
    controller = Controller(
        RecordingHandler(), "127.0.0.1", find_free_port(), ready_timeout=30, tls_context=tls_context
    )
    controller.start()
    yield controller
    controller.stop()


def test_unresponsive_smtp_server_times_out(app, monkeypatch):
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SECONDS", 0.1)
    with socket.create_server(("127.0.0.1", 0)) as unresponsive_server:
        monkeypatch.setattr(app.extensions["mail"], "port", unresponsive_server.getsockname()[1])

        with pytest.raises(mail.MailUnavailableError):
            mail.send_email("mika@example.com", "Subject", "Body")


def test_untrusted_certificate_is_refused(app, monkeypatch, untrusted_smtp_server):
    monkeypatch.setattr(app.extensions["mail"], "port", untrusted_smtp_server.port)
    monkeypatch.setattr(app.extensions["mail"], "use_tls", True)

    with pytest.raises(mail.MailUnavailableError) as error:
        mail.send_email("mika@example.com", "Subject", "Body")

    assert isinstance(error.value.__cause__, ssl.SSLCertVerificationError)


def test_line_break_in_the_subject_adds_no_header(app, sent_emails):
    mail.send_email("mika@example.com", "Cup\r\nBcc: other@example.com", "Body")

    assert sent_emails[0]["Subject"] == "Cup Bcc: other@example.com"
