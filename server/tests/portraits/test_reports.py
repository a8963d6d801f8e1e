from sqlalchemy import select

from morrow.database import db
from morrow.portraits.models import PortraitReport
from tests.rendering.helpers import (
    list_portraits,
    reveal_open_week,
)


def report_prediction(api, reason):
    path = f"/portraits/{list_portraits()[0].id}/reports"
    return api.client.post(path, json={"reason": reason})


def list_reasons():
    return db.session.scalars(select(PortraitReport.reason)).all()


def test_second_report_replaces_the_reason(user, api):
    reveal_open_week(user)

    report_prediction(api, "other")
    report_prediction(api, "offensive")

    assert list_reasons() == ["offensive"]


def test_report_outlives_the_portrait(user, api):
    week = reveal_open_week(user)
    report_prediction(api, "not_me")

    api.delete_portraits(week)

    assert list_reasons() == ["not_me"]


def test_portrait_of_another_user_cannot_be_reported(user, pro_api):
    reveal_open_week(user)

    assert (report_prediction(pro_api, "other").status_code, list_reasons()) == (404, [])
