from celery import shared_task

from morrow.clock import get_now
from morrow.database import db
from morrow.push.delivery import claim_due_push, deliver_push


@shared_task
def send_due_pushes() -> None:
    """Send new pushes and due retries. Committing each claim first holds no lock while sending."""
    while push := claim_due_push(get_now()):
        db.session.commit()
        deliver_push(push)
        db.session.commit()
