from contextlib import ExitStack
from email import message_from_bytes, policy

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from dev.harness.loopback import LOOPBACK_ADDRESS, get_port, open_listener
from morrow.auth.mailer import MailDeliveryError
from morrow.auth.smtp_mailer import SmtpMailer, SmtpSettings
from tests.tls import create_tls_context, create_trusted_authority

EMAIL = "ada@example.com"
CODE = "012345"


class Inbox:
    def __init__(self):
        self.envelopes = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802  # aiosmtpd's hook name.
        self.envelopes.append(envelope)
        return self.reply

    def parse_message(self):
        [envelope] = self.envelopes
        return message_from_bytes(envelope.content, policy=policy.default)


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
def authority(tmp_path, monkeypatch):
    return create_trusted_authority(tmp_path, monkeypatch)


@pytest.fixture
def start_server(inbox):
    with ExitStack() as stack:

        def start_controller(**options):
            with open_listener() as listener:
                port = get_port(listener)
            controller = Controller(inbox, hostname=LOOPBACK_ADDRESS, port=port, **options)
            controller.start()
            stack.callback(controller.stop)
            return port

        yield start_controller


def send_code(app, port, **options):
    settings = SmtpSettings(
        smtp_host=LOOPBACK_ADDRESS, smtp_port=port, smtp_sender_email="code@example.com", **options
    )
    mailer = SmtpMailer(settings)
    mailer.init_app(app)
    mailer.send_sign_in_code(EMAIL, CODE)


def check_credentials(server, session, envelope, mechanism, credentials):
    is_valid = (credentials.login, credentials.password) == (b"morrow", b"secret")
    return AuthResult(success=is_valid, handled=False)


def test_code_is_delivered_over_starttls(app, inbox, start_server, authority):
    port = start_server(tls_context=create_tls_context(authority), require_starttls=True)

    send_code(app, port)

    assert [envelope.rcpt_tos for envelope in inbox.envelopes] == [[EMAIL]]


def test_code_is_delivered_over_implicit_tls(app, inbox, start_server, authority):
    port = start_server(ssl_context=create_tls_context(authority))

    send_code(app, port, smtp_security="tls")

    assert len(inbox.envelopes) == 1


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_each_part_contains_code_and_operator(app, inbox, start_server, subtype):
    send_code(app, start_server(), smtp_security="none")

    content = inbox.parse_message().get_body([subtype]).get_content()

    assert CODE in content
    assert "Example Operator" in content


def test_headers_name_sender_and_code(app, inbox, start_server):
    send_code(app, start_server(), smtp_security="none")

    message = inbox.parse_message()

    assert message["From"] == "Morrow <code@example.com>"
    assert message["Subject"] == "012345 is your Morrow code"


def test_configured_credentials_are_sent(app, inbox, start_server, authority):
    port = start_server(
        tls_context=create_tls_context(authority),
        auth_required=True,
        authenticator=check_credentials,
    )

    send_code(app, port, smtp_username="morrow", smtp_password="secret")

    assert len(inbox.envelopes) == 1


def test_wrong_password_fails_delivery(app, start_server, authority):
    port = start_server(tls_context=create_tls_context(authority), authenticator=check_credentials)

    with pytest.raises(MailDeliveryError, match="smtp_code=535"):
        send_code(app, port, smtp_username="morrow", smtp_password="wrong")


@pytest.mark.parametrize(
    ("security", "server_option"), [("starttls", "tls_context"), ("tls", "ssl_context")]
)
def test_untrusted_certificate_is_refused(app, start_server, security, server_option):
    port = start_server(**{server_option: create_tls_context(trustme.CA())})

    with pytest.raises(MailDeliveryError, match="CERTIFICATE_VERIFY_FAILED"):
        send_code(app, port, smtp_security=security)


def test_certificate_of_another_host_is_refused(app, start_server, authority):
    port = start_server(tls_context=create_tls_context(authority, "other.example.com"))

    with pytest.raises(MailDeliveryError, match="mismatch"):
        send_code(app, port)


def test_server_without_starttls_is_refused(app, start_server):
    with pytest.raises(MailDeliveryError, match="SMTPNotSupportedError"):
        send_code(app, start_server())


def test_silent_server_times_out(app):
    with open_listener() as listener, pytest.raises(MailDeliveryError, match="timed out"):
        send_code(app, get_port(listener), smtp_timeout_seconds=0.05)


def test_error_omits_the_reply_text(app, inbox, start_server):
    inbox.reply = f"550 Mailbox {EMAIL} is unavailable"

    with pytest.raises(MailDeliveryError, match=r"^SMTPDataError with smtp_code=550$"):
        send_code(app, start_server(), smtp_security="none")
