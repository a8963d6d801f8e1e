from dev.state import get_stand_in_state
from morrow.push.models import Device
from morrow.push.sender import PushMessage
from morrow.realtime import emit_to_user

PUSH_EVENT = "dev:push"


class SocketPushSender:
    """Emits a push as a socket event, from which the app's FakePush fires a notification."""

    def send_push(self, device: Device, message: PushMessage) -> None:
        get_stand_in_state().record_push(device.user_id)
        emit_to_user(
            device.user_id,
            PUSH_EVENT,
            {"weekId": str(message.week_id), "title": message.title, "body": message.body},
        )
