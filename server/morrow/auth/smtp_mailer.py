"""The production `Mailer`: Flask-Mail over SMTP."""

import smtplib
import ssl
from enum import StrEnum

from flask import Flask, render_template
from flask_mail import Connection, Mail, Message
from pydantic import Field, SecretStr

from morrow.auth.codes import CODE_LIFETIME_MINUTES
from morrow.auth.mailer import MailDeliveryError
from morrow.context import get_settings
from morrow.settings import EnvironmentSettings

SENDER_NAME = "Morrow"


class SmtpSecurity(StrEnum):
    STARTTLS = "starttls"
    TLS = "tls"
    # For a relay on the same host only.
    NONE = "none"


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_sender_email: str
    smtp_port: int = 587
    smtp_security: SmtpSecurity = SmtpSecurity.STARTTLS
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    # Below the app's 15 s timeout, so that the app receives `mail_unavailable`.
    smtp_timeout_seconds: float = Field(default=10, gt=0)


class VerifiedConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail's connection lacks."""

    def __init__(self, mail: Mail, settings: SmtpSettings) -> None:
        super().__init__(mail)
        self._settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings = self._settings
        address = (settings.smtp_host, settings.smtp_port)
        timeout = settings.smtp_timeout_seconds
        context = ssl.create_default_context()

        host: smtplib.SMTP
        if settings.smtp_security is SmtpSecurity.TLS:
            host = smtplib.SMTP_SSL(*address, timeout=timeout, context=context)
        else:
            host = smtplib.SMTP(*address, timeout=timeout)
        try:
            if settings.smtp_security is SmtpSecurity.STARTTLS:
                host.starttls(context=context)
            if settings.smtp_username is not None:
                host.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        except OSError:
            host.close()
            raise
        return host


def describe_smtp_error(error: OSError) -> str:
    """Describe `error` without the server's reply text, which can quote the recipient."""
    if isinstance(error, smtplib.SMTPResponseException):
        return f"{type(error).__name__} with smtp_code={error.smtp_code}"
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        return type(error).__name__
    return f"{type(error).__name__}: {error}"


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._mail = Mail()

    def init_app(self, app: Flask) -> None:
        self._mail.state = self._mail.init_app(app)

    def send_sign_in_code(self, email: str, code: str) -> None:
        message = self._build_message(email, code)
        try:
            with VerifiedConnection(self._mail, self._settings) as connection:
                connection.send(message)
        except OSError as error:
            raise MailDeliveryError(describe_smtp_error(error)) from None

    def _build_message(self, email: str, code: str) -> Message:
        context = {
            "code": code,
            "lifetime_minutes": CODE_LIFETIME_MINUTES,
            "settings": get_settings(),
        }
        return Message(
            subject=f"{code} is your Morrow code",
            sender=(SENDER_NAME, self._settings.smtp_sender_email),
            recipients=[email],
            body=render_template("mail/sign_in_code.txt", **context),
            html=render_template("mail/sign_in_code.html", **context),
            extra_headers={"Auto-Submitted": "auto-generated"},
        )
