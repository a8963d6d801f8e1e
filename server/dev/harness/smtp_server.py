"""A local SMTP server that keeps every message in memory."""

from collections.abc import Iterator
from contextlib import contextmanager
from email.message import Message

from aiosmtpd import handlers
from aiosmtpd.controller import Controller

from dev.harness.loopback import LOOPBACK_ADDRESS, get_port, open_listener


class SmtpServer(handlers.Message):
    def __init__(self, port: int) -> None:
        super().__init__()
        self.port = port
        self.messages: list[Message] = []

    def handle_message(self, message: Message) -> None:
        self.messages.append(message)


@contextmanager
def run_smtp_server() -> Iterator[SmtpServer]:
    # aiosmtpd's controller cannot pick a free port itself.
    with open_listener() as listener:
        server = SmtpServer(get_port(listener))
    controller = Controller(server, hostname=LOOPBACK_ADDRESS, port=server.port)
    controller.start()
    try:
        yield server
    finally:
        controller.stop()
