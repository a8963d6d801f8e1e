from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from morrow.columns import UserForeignKey, WeekForeignKey
from morrow.database import Base


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Device(Base):
    """A push token. It belongs to a session, so signing out unregisters it."""

    __tablename__ = "devices"

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), unique=True
    )
    platform: Mapped[DevicePlatform]
    # The token was issued by APNs' development environment.
    is_sandbox: Mapped[bool]


class PendingPush(Base):
    """A reveal push that a device has not received yet."""

    __tablename__ = "pending_pushes"

    device_token: Mapped[str] = mapped_column(
        ForeignKey("devices.token", ondelete="CASCADE"), primary_key=True
    )
    week_id: Mapped[WeekForeignKey] = mapped_column(primary_key=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Null until the first attempt.
    retry_at: Mapped[datetime | None]

    device: Mapped[Device] = relationship(lazy="joined", innerjoin=True)
