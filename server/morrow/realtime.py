"""Socket.IO: one room per user, reachable from any process through Redis."""

from flask import Flask
from flask_socketio import SocketIO

from morrow.settings import Settings

socketio = SocketIO()


def configure_realtime(app: Flask, settings: Settings) -> None:
    socketio.init_app(
        app,
        async_mode="threading",
        message_queue=settings.redis_url,
        channel=settings.socket_channel,
    )
