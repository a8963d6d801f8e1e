from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column, relationship

from morrow.columns import UserForeignKey, UuidPrimaryKey
from morrow.database import Base
from morrow.users.models import User


class AuthSession(Base):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
