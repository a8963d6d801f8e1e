"""Certificates for the local TLS servers in tests of network adapters."""

import ssl

import trustme

from dev.harness.loopback import LOOPBACK_ADDRESS


def create_tls_context(authority, host=LOOPBACK_ADDRESS):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(host).configure_cert(context)
    return context


def create_trusted_authority(directory, monkeypatch):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(directory / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(directory / "authority.pem"))
    return authority
