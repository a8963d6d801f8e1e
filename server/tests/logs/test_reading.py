from tests.factories import insert_log, insert_user
from tests.logs.helpers import delete_log, list_logs, post_log

CSV_HEADER_LINE = "date,habit,value,unit,updated_at_utc,synced_after_close\r\n"


def test_range_includes_both_bounds(user, device):
    for day_index in range(4):
        insert_log(user, day_index=day_index)

    logs = list_logs(device, **{"from": "2027-01-12", "to": "2027-01-13"})

    assert [log["date"] for log in logs] == ["2027-01-12", "2027-01-13"]


def test_list_omits_logs_of_other_users(device):
    insert_log(insert_user())

    assert list_logs(device) == []


def test_tombstones_are_listed_on_request(device):
    delete_log(device, post_log(device))

    assert [log["isDeleted"] for log in list_logs(device, includeDeleted="true")] == [True]


def test_export_lists_logs_by_date_with_units(device):
    post_log(device, type="water", value=1500)
    post_log(device, type="sleep", value=7.5, date="2027-01-12")

    response = device.get("/logs/export")

    assert response.mimetype == "text/csv"
    assert response.text == (
        CSV_HEADER_LINE
        + "2027-01-12,sleep,7.5,h,2027-01-13 12:00:00,no\r\n"
        + "2027-01-13,water,1500,ml,2027-01-13 12:00:00,no\r\n"
    )


def test_export_omits_deleted_logs_and_other_users(device):
    delete_log(device, post_log(device))
    insert_log(insert_user())

    assert device.get("/logs/export").text == CSV_HEADER_LINE
