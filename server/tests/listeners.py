"""Local TCP listeners for tests of network adapters."""

import socket
import ssl

import trustme

LOOPBACK_ADDRESS = "127.0.0.1"


def open_listener():
    """Return a socket that completes connections and answers only if the caller accepts them."""
    return socket.create_server((LOOPBACK_ADDRESS, 0))


def get_port(listener):
    return listener.getsockname()[1]


def create_tls_context(authority: trustme.CA, host=LOOPBACK_ADDRESS):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(host).configure_cert(context)
    return context


def create_trusted_authority(directory, monkeypatch):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(directory / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(directory / "authority.pem"))
    return authority
