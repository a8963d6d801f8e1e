"""Column types that several tables share."""

from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import mapped_column

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
UserForeignKey = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
WeekForeignKey = Annotated[UUID, mapped_column(ForeignKey("weeks.id", ondelete="CASCADE"))]
