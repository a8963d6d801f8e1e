from uuid import UUID

from sqlalchemy import and_, delete, or_, select
from sqlalchemy.dialects.postgresql import insert

from morrow.database import db, run_after_commit
from morrow.push.models import Device, PendingPush
from morrow.push.schemas import DeviceInput
from morrow.push.tasks import send_due_pushes
from morrow.weeks.models import Week


def store_device(user_id: UUID, auth_session_id: UUID, device: DeviceInput) -> None:
    """Make `device.token` the only token of the session, and the session its only owner."""
    db.session.execute(
        delete(Device).where(
            or_(
                and_(Device.auth_session_id == auth_session_id, Device.token != device.token),
                # Deleting also drops the pushes that are pending for the previous account.
                and_(Device.token == device.token, Device.user_id != user_id),
            )
        )
    )
    values = {
        "user_id": user_id,
        "auth_session_id": auth_session_id,
        "platform": device.platform,
        "is_sandbox": device.is_sandbox,
    }
    db.session.execute(
        insert(Device)
        .values(token=device.token, **values)
        .on_conflict_do_update(index_elements=[Device.token], set_=values)
    )


def schedule_reveal_push(week: Week) -> None:
    """Notify each device of the week's user if, and only if, the current transaction commits."""
    # The lock keeps a concurrent deletion of a device from failing the caller's transaction.
    device_tokens = db.session.scalars(
        select(Device.token)
        .where(Device.user_id == week.user_id)
        .with_for_update(read=True, key_share=True)
    ).all()
    if not device_tokens:
        return
    rows = [{"device_token": token, "week_id": week.id} for token in device_tokens]
    db.session.execute(insert(PendingPush).values(rows).on_conflict_do_nothing())
    run_after_commit(send_due_pushes.delay)
