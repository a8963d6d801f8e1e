"""Socket.IO: one room per user, reachable from any process through Redis.

`emit_to_user` and the `disconnect_` functions act at once, so call them after the commit.
"""

from datetime import timedelta
from uuid import UUID

from flask import Flask, current_app, request
from flask_socketio import SocketIO, disconnect, join_room, rooms
from gevent.monkey import is_module_patched
from redis import Redis
from socketio import exceptions

from morrow.api.errors import ApiError
from morrow.auth.tokens import authenticate_token
from morrow.context import get_settings
from morrow.settings import Settings

# Bounds the lifetime of socket IDs that a killed process leaves in Redis.
SOCKET_REGISTRY_TTL = timedelta(days=7)
# A client sends nothing but its token.
MAX_CLIENT_MESSAGE_BYTES = 4096

socketio = SocketIO()


def configure_realtime(app: Flask, settings: Settings) -> None:
    app.extensions["socket_registry"] = Redis.from_url(settings.redis_url, decode_responses=True)
    socketio.init_app(
        app,
        # gunicorn's gevent worker patches the standard library before it loads the app.
        async_mode="gevent" if is_module_patched("socket") else "threading",
        message_queue=settings.redis_url,
        channel=settings.socket_channel,
        max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
        # A socket authenticates with a token and never a cookie, so its origin grants nothing.
        cors_allowed_origins="*",
    )


def get_socket_registry() -> Redis:
    """Return the store of each room's socket IDs, which Socket.IO keeps only per process."""
    registry: Redis = current_app.extensions["socket_registry"]
    return registry


def build_registry_key(room: str) -> str:
    return f"{get_settings().socket_channel}:sockets:{room}"


def build_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def build_auth_session_room(auth_session_id: UUID) -> str:
    return f"auth-session:{auth_session_id}"


def get_socket_id() -> str:
    socket_id: str = vars(request)["sid"]
    return socket_id


@socketio.on("connect")
def accept_socket(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        auth_session = authenticate_token(token if isinstance(token, str) else "")
    except ApiError as error:
        raise exceptions.ConnectionRefusedError(error.code) from error

    with get_socket_registry().pipeline() as pipeline:
        for room in build_user_room(auth_session.user_id), build_auth_session_room(auth_session.id):
            join_room(room)
            pipeline.sadd(build_registry_key(room), get_socket_id())
            pipeline.expire(build_registry_key(room), SOCKET_REGISTRY_TTL)
        pipeline.execute()


@socketio.on("disconnect")
def unregister_socket(reason: str) -> None:
    with get_socket_registry().pipeline() as pipeline:
        for room in rooms():
            pipeline.srem(build_registry_key(room), get_socket_id())
        pipeline.execute()


def emit_to_user(user_id: UUID, event: str, payload: dict[str, object]) -> None:
    socketio.emit(event, payload, to=build_user_room(user_id))


def disconnect_room(room: str) -> None:
    for socket_id in get_socket_registry().sscan_iter(build_registry_key(room)):
        disconnect(socket_id, namespace="/")


def disconnect_user(user_id: UUID) -> None:
    disconnect_room(build_user_room(user_id))


def disconnect_auth_session(auth_session_id: UUID) -> None:
    disconnect_room(build_auth_session_room(auth_session_id))
