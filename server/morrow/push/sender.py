from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from morrow.push.models import Device


class UnregisteredTokenError(Exception):
    """The push service no longer knows the device token."""


class RetryablePushError(Exception):
    """The push service is unreachable, overloaded or rate-limiting."""


class PermanentPushError(Exception):
    """The push service rejected the request; repeating it cannot succeed."""


@dataclass(frozen=True)
class PushMessage:
    week_id: UUID
    title: str
    body: str


class PushSender(Protocol):
    def send_push(self, device: Device, message: PushMessage) -> None:
        """Deliver `message`, or raise one of this module's errors."""
