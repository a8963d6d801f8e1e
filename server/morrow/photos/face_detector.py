from typing import Protocol

from PIL.Image import Image


class FaceDetector(Protocol):
    def contains_face(self, image: Image) -> bool:
        """Report whether the upright RGB `image` shows a face."""
