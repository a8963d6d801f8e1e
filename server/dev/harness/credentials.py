"""Generated keys, in the file formats that Apple and Google issue."""

import json
from pathlib import Path

from cryptography import x509
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa

APPLE_KEY = ec.generate_private_key(ec.SECP256R1())
GOOGLE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
GOOGLE_CLIENT_EMAIL = "server@example.com"


def encode_private_key(key: ec.EllipticCurvePrivateKey | rsa.RSAPrivateKey) -> str:
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def write_apple_key(directory: Path) -> Path:
    path = directory / "apple_key.p8"
    path.write_text(encode_private_key(APPLE_KEY))
    return path


def write_root_certificate(directory: Path, root: x509.Certificate) -> Path:
    path = directory / "root.cer"
    path.write_bytes(root.public_bytes(serialization.Encoding.DER))
    return path


def write_service_account(directory: Path, token_uri: str) -> Path:
    account = {
        "type": "service_account",
        "project_id": "example-project",
        "client_email": GOOGLE_CLIENT_EMAIL,
        "private_key": encode_private_key(GOOGLE_KEY),
        "token_uri": token_uri,
    }
    path = directory / "service_account.json"
    path.write_text(json.dumps(account))
    return path
