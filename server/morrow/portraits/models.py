from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, SmallInteger, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from morrow.columns import UserForeignKey, UuidPrimaryKey, WeekForeignKey
from morrow.database import Base
from morrow.portraits.rules import HORIZON_CONDITION, ImageSize, ReportReason, Tier, Variant
from morrow.rendering.models import RenderJob
from morrow.weeks.models import MAX_REVISION_COUNT


class Portrait(Base):
    """A row exists only while its files are stored, and the files never change.

    A portrait is staged while `render_job_id` is set, and published once that job finishes.
    Only published portraits leave the server.
    """

    __tablename__ = "portraits"
    __table_args__ = (
        UniqueConstraint("render_job_id", "variant"),
        Index(
            "uq_portraits_published",
            "week_id",
            "horizon",
            "variant",
            unique=True,
            postgresql_where=text("render_job_id IS NULL"),
        ),
        CheckConstraint(HORIZON_CONDITION, name="horizon"),
        CheckConstraint(f"revision BETWEEN 0 AND {MAX_REVISION_COUNT}", name="revision"),
        CheckConstraint("completeness BETWEEN 0 AND 1", name="completeness"),
    )

    id: Mapped[UuidPrimaryKey]
    week_id: Mapped[WeekForeignKey] = mapped_column(index=True)
    # No cascade: deleting a job must not drop rows whose files are still stored.
    render_job_id: Mapped[UUID | None] = mapped_column(ForeignKey(RenderJob.id))
    horizon: Mapped[int] = mapped_column(SmallInteger)
    variant: Mapped[Variant]
    tier: Mapped[Tier]
    completeness: Mapped[float]
    revision: Mapped[int]
    # No foreign key: a portrait outlives the baseline photo that it was rendered from.
    photo_id: Mapped[UUID]
    # The key prefix of one file per `ImageSize`.
    storage_key: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]

    def build_file_key(self, size: ImageSize) -> str:
        return f"{self.storage_key}/{size}.jpg"


class PortraitReport(Base):
    """A user's complaint about a portrait. It outlives the portrait, but not the account."""

    __tablename__ = "portrait_reports"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    portrait_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Portrait.id, ondelete="SET NULL"), unique=True
    )
    reason: Mapped[ReportReason]
    created_at: Mapped[datetime]
