from morrow.billing import tasks
from morrow.clock import get_now
from morrow.database import db
from tests.factories import create_auth_headers


def submit_purchase(client, user, sale, *, is_restore=False, **body_fields):
    body = sale.body | {"isRestore": is_restore} | body_fields
    return client.post("/purchases", json=body, headers=create_auth_headers(user))


def is_pro(user):
    db.session.expire_all()
    return user.entitlement.grants_pro(get_now())


def run_due_checks(task_queue):
    tasks.queue_due_purchase_checks()
    task_queue.run_all_tasks()
