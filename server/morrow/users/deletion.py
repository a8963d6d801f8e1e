from functools import partial

from sqlalchemy import delete

from morrow.auth.codes import delete_code
from morrow.database import db, run_after_commit
from morrow.media.deletion import schedule_file_deletion
from morrow.media.storage import build_user_prefix
from morrow.realtime import disconnect_user
from morrow.users.models import User


def delete_account(user: User) -> None:
    """Delete the user's rows, files and sign-in code, and close the user's sockets.

    Deleting the row waits for the holder of `lock_user`, and cascades to every other table.
    """
    user_id = user.id
    # Sign-in locks the code before the user; the same order here prevents a deadlock.
    delete_code(user.email)
    db.session.execute(delete(User).where(User.id == user_id))
    schedule_file_deletion([build_user_prefix(user_id)])
    run_after_commit(partial(disconnect_user, user_id))
