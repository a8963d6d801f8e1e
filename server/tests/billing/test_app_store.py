from datetime import timedelta

import jwt
import pytest

from dev.harness.credentials import APPLE_KEY
from morrow.billing.app_store_payloads import SignedPayload
from morrow.billing.app_store_signatures import verify_signed_payload
from morrow.billing.verifier import InvalidReceiptError
from morrow.clock import get_now
from tests.billing.certificates import VALIDITY, CertificateChain, convert_to_milliseconds
from tests.billing.helpers import is_pro, submit_purchase
from tests.billing.stores import PERIOD


def test_transaction_under_another_root_is_rejected(client, user, app_store):
    sale = app_store.sell_plan(user)
    receipt = CertificateChain().sign_payload(sale.record["transaction"])

    assert submit_purchase(client, user, sale, receipt=receipt).json["code"] == "invalid_receipt"


def test_signature_of_another_key_is_rejected(chain):
    signed_data = CertificateChain().sign_payload({}, x5c=chain.x5c)

    with pytest.raises(InvalidReceiptError):
        verify_signed_payload(signed_data, SignedPayload, chain.root)


def test_chain_of_two_certificates_is_rejected(chain):
    signed_data = chain.sign_payload({}, x5c=chain.x5c[:2])

    with pytest.raises(InvalidReceiptError):
        verify_signed_payload(signed_data, SignedPayload, chain.root)


def test_unsigned_data_is_rejected(chain):
    claims = {"signedDate": convert_to_milliseconds(get_now())}
    unsigned_data = jwt.encode(claims, None, "none", headers={"x5c": chain.x5c})

    with pytest.raises(InvalidReceiptError):
        verify_signed_payload(unsigned_data, SignedPayload, chain.root)


@pytest.mark.parametrize("missing_marker", ["leaf_oid", "intermediate_oid"])
def test_certificate_without_its_marker_is_rejected(missing_marker):
    chain = CertificateChain(**{missing_marker: None})

    with pytest.raises(InvalidReceiptError):
        verify_signed_payload(chain.sign_payload({}), SignedPayload, chain.root)


def test_certificate_that_expired_before_signing_is_rejected(chain):
    signed_data = chain.sign_payload(
        {"signedDate": convert_to_milliseconds(get_now() + 2 * VALIDITY)}
    )

    with pytest.raises(InvalidReceiptError):
        verify_signed_payload(signed_data, SignedPayload, chain.root)


def test_certificate_that_expired_after_signing_is_accepted(chain, clock):
    signed_at = get_now()
    signed_data = chain.sign_payload({})
    clock.shift(2 * VALIDITY)

    assert verify_signed_payload(signed_data, SignedPayload, chain.root).signed_date == signed_at


@pytest.mark.parametrize(
    "fields",
    [{"bundleId": "com.example.other"}, {"environment": "Xcode"}, {"environment": "LocalTesting"}],
)
def test_transaction_of_another_app_or_environment_is_rejected(client, user, app_store, fields):
    response = submit_purchase(client, user, app_store.sell_plan(user, **fields))

    assert response.json["code"] == "invalid_receipt"


def test_sandbox_purchase_of_app_review_is_accepted(client, user, app_store):
    assert submit_purchase(client, user, app_store.sell_plan(user, environment="Sandbox")).json[
        "isPro"
    ]


@pytest.mark.parametrize("plan", ["monthly", "lifetime"])
def test_transaction_signed_before_its_refund_grants_nothing(client, user, app_store, plan):
    sale = app_store.sell_plan(user, plan)
    app_store.refund_sale(sale)

    assert submit_purchase(client, user, sale).json["isPro"] is False


@pytest.mark.parametrize("status", [2, 3], ids=["expired", "billing retry"])
def test_ended_subscription_is_stored_as_lapsed(client, user, app_store, clock, status):
    sale = app_store.sell_plan(user)
    sale.record["status"] = status
    clock.shift(PERIOD)

    entitlement = submit_purchase(client, user, sale).json

    assert (entitlement["isPro"], entitlement["plan"]) == (False, "monthly")


def test_grace_period_extends_pro(client, user, app_store, clock):
    sale = app_store.sell_plan(user)
    clock.shift(PERIOD)
    sale.record["status"] = 4
    grace_period_end = get_now() + timedelta(days=16)
    sale.record["renewal"]["gracePeriodExpiresDate"] = convert_to_milliseconds(grace_period_end)

    submit_purchase(client, user, sale)

    assert (is_pro(user), user.entitlement.expires_at) == (True, grace_period_end)


def test_state_of_another_subscription_in_the_answer_is_ignored(client, user, app_store):
    app_store.refund_sale(app_store.sell_plan(user, "annual"))

    assert submit_purchase(client, user, app_store.sell_plan(user)).json["isPro"]


def test_api_token_names_the_key_and_the_app(client, user, app_store):
    submit_purchase(client, user, app_store.sell_plan(user))

    token = jwt.decode_complete(
        app_store.requests[0].authorization.token,
        jwt.Key.load(APPLE_KEY.public_key(), "ES256"),
        audience="appstoreconnect-v1",
        issuer="issuer-id",
    )
    assert (token["header"]["kid"], token["payload"]["bid"]) == ("KEYID", "app.morrow.mobile")
