import re
from unittest.mock import Mock

import pytest

from morrow.auth.mailer import MailDeliveryError
from morrow.users.registration import find_user_by_email
from tests.factories import insert_user

EMAIL = "ada@example.com"
PAGE_PATHS = ["/terms", "/privacy", "/delete-account"]


def request_code(client, email=EMAIL):
    return client.post("/delete-account", data={"email": email})


def confirm_deletion(client, code):
    return client.post("/delete-account/confirm", data={"email": EMAIL, "code": code})


@pytest.mark.parametrize("path", PAGE_PATHS)
def test_page_names_the_operator_and_contact(client, path):
    page = client.get(path).text

    assert "Example Operator" in page
    assert "mailto:privacy@example.com" in page


@pytest.mark.parametrize("path", PAGE_PATHS)
def test_local_links_and_assets_resolve(client, path):
    urls = set(re.findall(r'(?:href|src)="(/[^"]*)"', client.get(path).text))

    assert {client.get(url).status_code for url in urls} == {200}


@pytest.mark.parametrize("path", PAGE_PATHS)
def test_page_allows_no_script_or_third_party(client, path):
    assert "default-src 'none'" in client.get(path).headers["Content-Security-Policy"]


def test_openapi_document_omits_the_pages(app):
    assert [path for path in app.spec["paths"] if path.startswith(tuple(PAGE_PATHS))] == []


@pytest.mark.parametrize("expected_text", ["Example Model Host", "730 days"])
def test_privacy_policy_names_recipient_and_retention(client, expected_text):
    assert expected_text in client.get("/privacy").text


def test_mailed_code_deletes_the_account(client, services):
    insert_user(email=EMAIL)
    request_code(client, " Ada@Example.com ")

    response = confirm_deletion(client, f" {services.mailer.codes_by_email[EMAIL]} ")

    assert "Your account is deleted" in response.text
    assert find_user_by_email(EMAIL) is None


def test_wrong_code_keeps_the_account_and_the_form(client):
    insert_user(email=EMAIL)
    request_code(client)

    response = confirm_deletion(client, "wrong")

    assert (response.status_code, 'name="code"' in response.text) == (400, True)
    assert find_user_by_email(EMAIL) is not None


def test_form_allows_five_attempts(client, services):
    request_code(client)
    for _ in range(5):
        confirm_deletion(client, "wrong")

    response = confirm_deletion(client, services.mailer.codes_by_email[EMAIL])

    assert "Too many tries" in response.text


def test_code_form_does_not_show_whether_an_account_exists(client):
    page_without_account = request_code(client).text
    insert_user(email=EMAIL)

    assert request_code(client).text == page_without_account


def test_valid_code_without_an_account_reports_nothing_to_delete(client, services):
    request_code(client)

    response = confirm_deletion(client, services.mailer.codes_by_email[EMAIL])

    assert "Nothing to delete" in response.text


def test_invalid_email_is_shown_again_as_text(client):
    response = request_code(client, '"><script>')

    assert (response.status_code, "&#34;&gt;&lt;script&gt;" in response.text) == (422, True)


def test_mail_failure_is_explained(client, services):
    services.mailer.send_sign_in_code = Mock(side_effect=MailDeliveryError)

    response = request_code(client)

    assert (response.status_code, "send the email" in response.text) == (503, True)


def test_form_shares_the_address_limit_of_sign_in(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "sign_in_address_rate_limit", "1/hour")
    client.post("/auth/code", json={"email": EMAIL})

    response = request_code(client)

    assert (response.status_code, response.mimetype) == (429, "text/html")


def test_form_with_an_email_address_is_not_cached(client):
    assert request_code(client).cache_control.no_store
