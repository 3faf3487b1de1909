"""Sends plain-text email over SMTP."""

import smtplib
import ssl

import flask_mail
from flask import current_app

from roundcall.core.errors import ServiceUnavailableError

SMTP_TIMEOUT_SECONDS = 10

mail = flask_mail.Mail()


class VerifiedConnection(flask_mail.Connection):
    """Adds a timeout and certificate verification. Flask-Mail's connection has neither."""

    def configure_host(self) -> smtplib.SMTP:
        address = (self.mail.server, self.mail.port)
        host: smtplib.SMTP
        if self.mail.use_ssl:
            host = smtplib.SMTP_SSL(
                *address, timeout=SMTP_TIMEOUT_SECONDS, context=ssl.create_default_context()
            )
        else:
            host = smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username:
            host.login(self.mail.username, self.mail.password)
        return host


class MailUnavailableError(ServiceUnavailableError):
    """The SMTP server did not accept the message. A later attempt may succeed."""


class RecipientRefusedError(Exception):
    """The address cannot receive mail. A later attempt would fail too."""


def send_email(
    recipient: str, subject: str, body: str, attachments: list[flask_mail.Attachment] | None = None
) -> None:
    message = flask_mail.Message(
        # A line break in `subject` would start another header.
        subject=" ".join(subject.split()),
        recipients=[recipient],
        body=body,
        attachments=attachments,
    )
    unavailable_error = MailUnavailableError("mail_unavailable", "The SMTP server is unavailable.")
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except smtplib.SMTPRecipientsRefused as error:
        if all(status >= 500 for status, _ in error.recipients.values()):
            raise RecipientRefusedError("The SMTP server refused the recipient.") from error
        raise unavailable_error from error
    except UnicodeError as error:
        raise RecipientRefusedError("The recipient has no ASCII encoding.") from error
    except OSError as error:
        current_app.logger.error("SMTP delivery failed: %s", error)
        raise unavailable_error from error
