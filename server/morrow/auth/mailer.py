from typing import Protocol


class MailDeliveryError(Exception):
    """The mail server did not accept the message."""


class Mailer(Protocol):
    def send_sign_in_code(self, email: str, code: str) -> None: ...
