from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, SmallInteger, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from morrow.columns import UuidPrimaryKey, WeekForeignKey
from morrow.database import Base
from morrow.portraits.rules import HORIZON_CONDITION, Horizon
from morrow.weeks.figures import WeekFigures
from morrow.weeks.models import MAX_REVISION_COUNT, FiguresColumn, Week

MAX_ATTEMPT_COUNT = 4


class JobStatus(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    # No automatic retry remains.
    FAILED = "failed"


class RenderJob(Base):
    """Unfinished work on one horizon of one week. Finishing or cancelling deletes the row."""

    __tablename__ = "render_jobs"
    __table_args__ = (
        UniqueConstraint("week_id", "horizon"),
        Index(
            "ix_render_jobs_queued", "horizon", "run_at", postgresql_where=text("status = 'queued'")
        ),
        CheckConstraint(HORIZON_CONDITION, name="horizon"),
        CheckConstraint(f"revision BETWEEN 0 AND {MAX_REVISION_COUNT}", name="revision"),
        CheckConstraint(f"attempt_count BETWEEN 0 AND {MAX_ATTEMPT_COUNT}", name="attempt_count"),
        CheckConstraint(
            f"status != 'queued' OR attempt_count < {MAX_ATTEMPT_COUNT}", name="attempt_remains"
        ),
        CheckConstraint("(status = 'running') = (lease_expires_at IS NOT NULL)", name="lease"),
        CheckConstraint(
            "revised_figures IS NULL OR (horizon = 1 AND revision > 0)", name="revised_figures"
        ),
    )

    id: Mapped[UuidPrimaryKey]
    week_id: Mapped[WeekForeignKey]
    horizon: Mapped[int] = mapped_column(SmallInteger)
    revision: Mapped[int]
    # Set on a revision's 1Y job; they replace the week's figures when it finishes.
    revised_figures: Mapped[WeekFigures | None] = mapped_column(FiguresColumn)

    status: Mapped[JobStatus] = mapped_column(default=JobStatus.QUEUED)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # A fencing token, new for each attempt: a message or worker with an older one has no effect.
    attempt_id: Mapped[UUID] = mapped_column(unique=True, default=uuid4)
    run_at: Mapped[datetime]
    lease_expires_at: Mapped[datetime | None]

    week: Mapped[Week] = relationship()

    @property
    def is_active(self) -> bool:
        return self.status is not JobStatus.FAILED

    @property
    def is_revision(self) -> bool:
        return self.revised_figures is not None

    @property
    def is_one_year(self) -> bool:
        return self.horizon == Horizon.ONE_YEAR
