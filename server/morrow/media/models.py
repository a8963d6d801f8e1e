from sqlalchemy.orm import Mapped, mapped_column

from morrow.database import Base


class PendingFileDeletion(Base):
    """A file or key prefix that no row references and that storage may still hold."""

    __tablename__ = "pending_file_deletions"

    id: Mapped[int] = mapped_column(primary_key=True)
    storage_key: Mapped[str]
