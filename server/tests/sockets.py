"""A minimal Socket.IO client over a raw WebSocket."""

import json

SOCKET_PATH = "/socket.io/?EIO=4&transport=websocket"
# Engine.IO's heartbeat.
PING = "2"
PONG = "3"
# Prefixes of Socket.IO packets inside Engine.IO messages.
CONNECT = "40"
DISCONNECT = "41"
EVENT = "42"
CONNECT_ERROR = "44"


def build_socket_url(origin):
    return f"ws{origin.removeprefix('http')}{SOCKET_PATH}"


def send_auth(connection, auth):
    """Complete the handshake, and return the server's answer."""
    connection.recv()
    connection.send(CONNECT + json.dumps(auth))
    return connection.recv()


def receive_event(connection):
    """Answer one ping at most, so that a missing event fails instead of blocking forever."""
    packet = connection.recv()
    if packet == PING:
        connection.send(PONG)
        packet = connection.recv()
    return json.loads(packet.removeprefix(EVENT))
