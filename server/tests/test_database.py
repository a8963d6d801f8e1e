from unittest.mock import Mock

from sqlalchemy import text

from morrow.database import db, run_after_commit


def test_callback_runs_after_commit(app):
    callback = Mock()
    run_after_commit(callback)

    db.session.commit()

    callback.assert_called_once_with()


def test_rollback_discards_callback(app):
    callback = Mock()
    db.session.execute(text("SELECT 1"))
    run_after_commit(callback)

    db.session.rollback()
    db.session.commit()

    callback.assert_not_called()


def test_released_savepoint_does_not_run_callback(app):
    callback = Mock()

    with db.session.begin_nested():
        run_after_commit(callback)

    callback.assert_not_called()


def test_failing_callback_does_not_stop_the_next(app):
    callback = Mock()
    run_after_commit(Mock(side_effect=ConnectionError))
    run_after_commit(callback)

    db.session.commit()

    callback.assert_called_once_with()
