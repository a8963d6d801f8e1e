"""A certificate chain in the shape of the one with which Apple signs App Store data."""

from base64 import b64encode
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

from morrow.clock import get_now

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
VALIDITY = timedelta(days=1000)
ASN1_NULL = b"\x05\x00"


def convert_to_milliseconds(moment):
    return None if moment is None else int(moment.timestamp() * 1000)


def issue_certificate(name, key, issuer_name, issuer_key, *, is_ca, marker_oid=None):
    builder = (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={name}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer_name}"))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(get_now() - VALIDITY)
        .not_valid_after(get_now() + VALIDITY)
        .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
    )
    if marker_oid is not None:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), ASN1_NULL)
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, hashes.SHA384())


class CertificateChain:
    def __init__(self, *, leaf_oid=LEAF_OID, intermediate_oid=INTERMEDIATE_OID):
        root_key = ec.generate_private_key(ec.SECP384R1())
        ca_key = ec.generate_private_key(ec.SECP384R1())
        self.leaf_key = ec.generate_private_key(ec.SECP256R1())
        self.root = issue_certificate("Root", root_key, "Root", root_key, is_ca=True)
        intermediate = issue_certificate(
            "Intermediate", ca_key, "Root", root_key, is_ca=True, marker_oid=intermediate_oid
        )
        leaf = issue_certificate(
            "Leaf", self.leaf_key, "Intermediate", ca_key, is_ca=False, marker_oid=leaf_oid
        )
        self.x5c = [
            b64encode(certificate.public_bytes(Encoding.DER)).decode()
            for certificate in (leaf, intermediate, self.root)
        ]

    def sign_payload(self, payload, *, x5c=None):
        claims = {"signedDate": convert_to_milliseconds(get_now())} | payload
        return jwt.encode(
            {name: value for name, value in claims.items() if value is not None},
            jwt.Key.load(self.leaf_key, "ES256"),
            headers={"x5c": x5c or self.x5c},
        )
