from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from morrow.columns import UserForeignKey, UuidPrimaryKey
from morrow.database import Base


class BaselinePhoto(Base):
    """A row exists only while its file is stored; a replacement gets a new `id`."""

    __tablename__ = "baseline_photos"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey] = mapped_column(unique=True)
    storage_key: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
    uploaded_at: Mapped[datetime]
