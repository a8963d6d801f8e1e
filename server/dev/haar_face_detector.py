"""Face detection with the cascade that OpenCV ships, so that development needs no model file."""

from dataclasses import dataclass
from importlib.resources import files

import cv2
import numpy as np
from PIL import Image, ImageOps

from morrow.photos.face_detector import DETECTION_SIDE_PX

MIN_FACE_SIDE_PX = 64
ROTATIONS_DEGREES = (0, 20, -20)


@dataclass(frozen=True)
class FaceBox:
    """A square, in pixels of the image rotated counter-clockwise by `rotation_degrees`."""

    left: float
    top: float
    side: float
    rotation_degrees: int


def load_cascade(name: str) -> cv2.CascadeClassifier:
    """Load a new classifier; one instance is not safe to share between threads."""
    return cv2.CascadeClassifier(str(files("cv2") / "data" / f"haarcascade_{name}.xml"))


def find_largest_face(image: Image.Image) -> FaceBox | None:
    thumbnail = ImageOps.contain(image.convert("L"), (DETECTION_SIDE_PX, DETECTION_SIDE_PX))
    scale = image.width / thumbnail.width
    classifier = load_cascade("frontalface_alt2")
    for rotation_degrees in ROTATIONS_DEGREES:
        boxes = classifier.detectMultiScale(
            np.asarray(thumbnail.rotate(rotation_degrees, Image.Resampling.BILINEAR)),
            scaleFactor=1.1,
            minNeighbors=3,
            minSize=(MIN_FACE_SIDE_PX, MIN_FACE_SIDE_PX),
        )
        if len(boxes) > 0:
            left, top, side, _ = max(boxes, key=lambda box: box[2])
            return FaceBox(left * scale, top * scale, side * scale, rotation_degrees)
    return None


class HaarFaceDetector:
    def contains_face(self, image: Image.Image) -> bool:
        return find_largest_face(image) is not None
