"""The declarative base and the session.

Routes and tasks commit. Service functions never do, so they compose into one transaction.
"""

import logging
from collections.abc import Callable
from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, MetaData, Text, event
from sqlalchemy.orm import DeclarativeBase, Session

logger = logging.getLogger(__name__)

AFTER_COMMIT_KEY = "after_commit_callbacks"


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, values_callable=list_enum_values),
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def enable_autocommit() -> None:
    """Run the session's statements without a transaction. Call it before the first statement.

    Under READ COMMITTED, each read takes its own snapshot either way. This saves the round trips
    of BEGIN and ROLLBACK, and psycopg discards its prepared statements at every ROLLBACK.
    """
    db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` once the current transaction commits; a rollback discards it.

    `callback` must not use the session. It is best-effort: its exception is logged, so work
    that must happen also needs a row that a periodic task finds.
    """
    db.session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


@event.listens_for(Session, "after_commit")
def run_commit_callbacks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for callback in session.info.pop(AFTER_COMMIT_KEY, []):
        try:
            callback()
        except Exception:
            logger.exception("After-commit callback failed")


@event.listens_for(Session, "after_rollback")
def discard_commit_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info.pop(AFTER_COMMIT_KEY, None)
