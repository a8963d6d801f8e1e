"""A minimal Socket.IO client over a raw WebSocket."""

import json

from websocket import WebSocket

SOCKET_PATH = "/socket.io/?EIO=4&transport=websocket"
# Engine.IO's heartbeat.
PING = "2"
PONG = "3"
# Prefixes of Socket.IO packets inside Engine.IO messages.
CONNECT = "40"
DISCONNECT = "41"
EVENT = "42"
CONNECT_ERROR = "44"


def build_socket_url(origin: str) -> str:
    return f"ws{origin.removeprefix('http')}{SOCKET_PATH}"


def send_auth(connection: WebSocket, auth: object) -> str:
    """Complete the handshake, and return the server's answer."""
    connection.recv()
    connection.send(CONNECT + json.dumps(auth))
    return str(connection.recv())


def receive_event(connection: WebSocket) -> object:
    """Answer one ping at most, so that a missing event fails instead of blocking forever."""
    packet = connection.recv()
    if packet == PING:
        connection.send(PONG)
        packet = connection.recv()
    return json.loads(str(packet).removeprefix(EVENT))
