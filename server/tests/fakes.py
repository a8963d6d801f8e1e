"""Recording implementations of the external services."""

from PIL import Image


class FakeMailer:
    def __init__(self):
        self.codes_by_email = {}

    def send_sign_in_code(self, email, code):
        self.codes_by_email[email] = code


class FakeFaceDetector:
    def __init__(self):
        self.is_face_present = True

    def contains_face(self, image):
        return self.is_face_present


class FakeImageModel:
    """Each call first runs the next of `side_effects`: it raises an exception, calls a function."""

    def __init__(self):
        self.summaries = []
        self.side_effects = []

    def render_portrait(self, photo_jpeg, summary):
        self.summaries.append(summary)
        side_effect = self.side_effects.pop(0) if self.side_effects else None
        if isinstance(side_effect, Exception):
            raise side_effect
        if side_effect is not None:
            side_effect()
        return Image.new("RGB", (1024, 1024), "tan")


class FakePushSender:
    def __init__(self):
        self.messages = []
        self.errors = []

    def send_push(self, device, message):
        if self.errors:
            raise self.errors.pop(0)
        self.messages.append(message)
