from typing import Protocol

from PIL.Image import Image

# Detectors fit the photo into a square of this side, for which their thresholds are chosen.
DETECTION_SIDE_PX = 320


class FaceDetector(Protocol):
    def contains_face(self, image: Image) -> bool:
        """Report whether the upright RGB `image` shows a face."""
