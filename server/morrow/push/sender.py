from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from morrow.push.models import Device, DevicePlatform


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

    @property
    def collapse_id(self) -> str:
        """On the device, a notification replaces an earlier one with the same ID."""
        return f"week-{self.week_id}"


class PushSender(Protocol):
    def send_push(self, device: Device, message: PushMessage) -> None:
        """Deliver `message`, or raise one of this module's errors."""


class PlatformPushSender:
    """Delegates to the sender of the device's platform."""

    def __init__(self, *, ios: PushSender, android: PushSender) -> None:
        self._senders = {DevicePlatform.IOS: ios, DevicePlatform.ANDROID: android}

    def send_push(self, device: Device, message: PushMessage) -> None:
        self._senders[device.platform].send_push(device, message)
