from sqlalchemy import update

from morrow.media.storage import build_user_prefix
from morrow.users.models import User
from tests.faults.accounts import DELAYED, REVEALED_ONCE, insert_due_account
from tests.faults.backing_services import execute_statement, start_close


def test_failed_storage_write_delays_the_week_until_retry(stack, account, media_directory):
    # A file at the path of the directory fails every write under it, even for root.
    blocking_file = media_directory / build_user_prefix(account.user.id) / "portraits"
    blocking_file.touch()
    start_close(stack)
    assert account.wait_for_outcome() == DELAYED

    blocking_file.unlink()
    account.request_retry()

    assert account.wait_for_outcome() == REVEALED_ONCE


def test_missing_photo_file_delays_only_its_own_week(app, stack, account, media_directory):
    other_account = insert_due_account(app, stack)
    (media_directory / account.user.photo.storage_key).unlink()

    start_close(stack)

    assert account.wait_for_outcome() == DELAYED
    assert other_account.wait_for_outcome() == REVEALED_ONCE


def test_invalid_timezone_stops_no_other_week_of_its_batch(app, stack):
    accounts = [insert_due_account(app, stack) for _ in range(3)]
    first, invalid, last = sorted(accounts, key=lambda account: account.user.id)
    execute_statement(update(User).filter_by(id=invalid.user.id).values(timezone="Invalid/Zone"))

    start_close(stack)

    assert [first.wait_for_outcome(), last.wait_for_outcome()] == [REVEALED_ONCE] * 2
