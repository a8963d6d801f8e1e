import json
from uuid import uuid4

import pytest
from limits import parse

from morrow.crash_reports.routes import TOTAL_RATE_LIMIT
from tests.factories import create_auth_headers, insert_user

STACK = "at HomeScreen (address at main.jsbundle:1:482913)\nat renderRoot (main.jsbundle:1:77)"


def post_report(client, stack=STACK, **options):
    report = {"errorType": "TypeError", "stack": stack, "appVersion": "1.0.0"}
    return client.post("/crash-reports", json=report, **options)


def test_record_holds_only_the_report_even_with_a_token(client, caplog):
    post_report(client, headers=create_auth_headers(insert_user()))

    [message] = caplog.messages
    assert json.loads(message.removeprefix("App crash: ")) == {
        "error_type": "TypeError",
        "stack": STACK,
        "app_version": "1.0.0",
    }


@pytest.mark.parametrize("identifier", ["ada@example.com", str(uuid4()), str(uuid4()).upper()])
def test_identifier_in_the_stack_is_not_logged(client, caplog, identifier):
    post_report(client, f"Error: no profile for {identifier}")

    assert "Error: no profile for [redacted]" in caplog.text


def test_report_cannot_forge_a_log_line(client, caplog):
    post_report(client, "\r\nINFO forged\u2028\x1b[2K")

    [message] = caplog.messages
    assert message.isprintable()


def test_oversized_stack_is_refused(client):
    response = post_report(client, "x" * 8001)

    assert (response.status_code, list(response.json["fields"])) == (422, ["stack"])


def test_eleventh_report_in_an_hour_is_refused(client):
    statuses = [post_report(client).status_code for _ in range(11)]

    assert statuses == [204] * 10 + [429]


def test_rejected_reports_of_one_client_do_not_block_other_clients(client):
    for _ in range(parse(TOTAL_RATE_LIMIT).amount):
        post_report(client)

    assert post_report(client, environ_base={"REMOTE_ADDR": "198.51.100.7"}).status_code == 204


def test_total_limit_spans_clients(client, monkeypatch):
    monkeypatch.setattr("morrow.crash_reports.routes.TOTAL_RATE_LIMIT", "1/hour")
    post_report(client)

    assert post_report(client, environ_base={"REMOTE_ADDR": "198.51.100.7"}).status_code == 429
