from datetime import datetime

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from morrow.columns import UserForeignKey, UuidPrimaryKey
from morrow.database import Base
from morrow.users.models import User

MAX_CODE_ATTEMPT_COUNT = 5


class AuthSession(Base):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class SignInCode(Base):
    """The latest code mailed to an address. Address and code are stored as keyed hashes."""

    __tablename__ = "sign_in_codes"
    __table_args__ = (
        CheckConstraint(f"attempt_count BETWEEN 0 AND {MAX_CODE_ATTEMPT_COUNT}", name="attempts"),
    )

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int]
