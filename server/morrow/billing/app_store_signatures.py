"""Verification of Apple's signed data: a JWS that carries its certificate chain."""

from base64 import b64decode
from datetime import datetime
from typing import Literal, TypeVar

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509.verification import (
    Criticality,
    ExtensionPolicy,
    PolicyBuilder,
    Store,
    VerificationError,
)
from pydantic import BaseModel

from morrow.billing.app_store_payloads import SignedPayload
from morrow.billing.verifier import InvalidReceiptError

# Apple's root also certifies developers' own keys; only App Store signers carry these markers.
LEAF_MARKER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_MARKER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

VERIFICATION_ERRORS = (
    ValueError,
    VerificationError,
    jwt.PyJWTError,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
)

Payload = TypeVar("Payload", bound=SignedPayload)


class SignatureHeader(BaseModel):
    alg: Literal["ES256"]
    x5c: tuple[str, str, str]


def verify_signing_key(
    header: SignatureHeader, root: x509.Certificate, signed_at: datetime
) -> jwt.Key:
    """Return the leaf's key if it chains to `root`. The root in `header` is ignored."""
    leaf, intermediate = (
        x509.load_der_x509_certificate(b64decode(encoded)) for encoded in header.x5c[:2]
    )
    ca_policy = ExtensionPolicy.permit_all().require_present(
        x509.BasicConstraints, Criticality.AGNOSTIC, None
    )
    chain_verifier = (
        PolicyBuilder()
        .store(Store([root]))
        .time(signed_at)
        .extension_policies(ca_policy=ca_policy, ee_policy=ExtensionPolicy.permit_all())
        .build_client_verifier()
    )
    if chain_verifier.verify(leaf, [intermediate]).chain != [leaf, intermediate, root]:
        raise ValueError("The intermediate certificate did not issue the leaf certificate.")
    leaf.extensions.get_extension_for_oid(LEAF_MARKER_OID)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_MARKER_OID)

    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise ValueError("The leaf certificate has no elliptic-curve key.")
    return jwt.Key.load(public_key, header.alg)


def verify_signed_payload(
    signed_data: str, payload_class: type[Payload], root: x509.Certificate
) -> Payload:
    try:
        unverified = jwt.decode_complete(signed_data, options={"verify_signature": False})
        header = SignatureHeader.model_validate(unverified["header"])
        signed_at = SignedPayload.model_validate(unverified["payload"]).signed_date
        claims = jwt.decode(signed_data, verify_signing_key(header, root, signed_at))
        return payload_class.model_validate(claims)
    except VERIFICATION_ERRORS as error:
        message = f"The data is not a valid {payload_class.__name__} signed by Apple."
        raise InvalidReceiptError(message) from error
