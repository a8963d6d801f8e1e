from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete

from morrow.auth.models import AuthSession, SignInCode
from morrow.clock import get_now
from morrow.database import db

# While its row exists, a late code is reported as expired and not as incorrect.
EXPIRED_CODE_RETENTION = timedelta(hours=1)


@shared_task
def purge_expired_credentials() -> None:
    now = get_now()
    db.session.execute(
        delete(SignInCode).where(SignInCode.expires_at <= now - EXPIRED_CODE_RETENTION)
    )
    db.session.execute(delete(AuthSession).where(AuthSession.expires_at <= now))
    db.session.commit()
