"""Celery's configuration and periodic schedule."""

from datetime import timedelta

from celery import Celery, Task
from flask import Flask
from kombu import Queue

from morrow.settings import Settings

DEFAULT_QUEUE_NAME = "celery"
# Holds render jobs only, so that its length can be compared with the number of queued jobs.
RENDER_QUEUE_NAME = "renders"

TASK_MODULES = [
    "morrow.billing.tasks",
    "morrow.auth.tasks",
    "morrow.media.tasks",
    "morrow.push.tasks",
    "morrow.rendering.tasks",
    "morrow.users.tasks",
    "morrow.weeks.tasks",
]

PERIODIC_TASK_INTERVALS = {
    "morrow.billing.tasks.queue_due_purchase_checks": timedelta(minutes=5),
    "morrow.billing.tasks.retry_unverified_receipts": timedelta(minutes=5),
    "morrow.billing.tasks.revoke_voided_purchases": timedelta(hours=6),
    "morrow.auth.tasks.purge_expired_credentials": timedelta(hours=1),
    "morrow.media.tasks.delete_pending_files": timedelta(minutes=1),
    "morrow.push.tasks.send_due_pushes": timedelta(minutes=1),
    "morrow.rendering.tasks.requeue_lost_jobs": timedelta(minutes=1),
    "morrow.users.tasks.purge_expired_face_data": timedelta(hours=1),
    "morrow.weeks.tasks.close_all_due_weeks": timedelta(minutes=1),
}


def create_celery_app(app: Flask, settings: Settings) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic in its stubs only.
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app: Celery = Celery("morrow", task_cls=AppContextTask, include=TASK_MODULES)
    celery_app.conf.update(
        broker_url=settings.redis_url,
        task_queues=[
            Queue(name, routing_key=name) for name in (DEFAULT_QUEUE_NAME, RENDER_QUEUE_NAME)
        ],
        task_ignore_result=True,
        # Strict priorities need both: a worker must not reserve a task before it can run it.
        task_acks_late=True,
        worker_prefetch_multiplier=1,
        beat_schedule={
            name: {"task": name, "schedule": interval}
            for name, interval in PERIODIC_TASK_INTERVALS.items()
        },
    )
    celery_app.set_default()
    celery_app.loader.import_default_modules()
    return celery_app
