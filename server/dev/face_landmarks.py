"""Locates the eyes, from which the retoucher derives every other landmark."""

import cv2
import numpy as np
from numpy.typing import NDArray
from PIL import Image

from dev.haar_face_detector import find_largest_face, load_cascade

Point = NDArray[np.float64]

# Fractions of the face box's side.
AVERAGE_EYE_POSITIONS = ((0.31, 0.39), (0.69, 0.39))
MAX_EYE_OFFSET = 0.08

FACE_CROP_SIDE_PX = 200


def locate_eyes(photo: Image.Image) -> list[Point]:
    """Return the left and right eye in pixels; without a face, those of a centred portrait."""
    box = find_largest_face(photo)
    if box is None:
        return [(0.25 + 0.5 * np.array(eye)) * photo.size for eye in AVERAGE_EYE_POSITIONS]

    upright = photo.convert("L").rotate(box.rotation_degrees)
    bounds = (box.left, box.top, box.left + box.side, box.top + box.side)
    face = upright.crop(bounds).resize((FACE_CROP_SIDE_PX, FACE_CROP_SIDE_PX))
    detections = load_cascade("eye").detectMultiScale(np.asarray(face), 1.05, 3)
    centers = [
        np.array([left + side / 2, top + side / 2]) / FACE_CROP_SIDE_PX
        for left, top, side, _ in detections
    ]
    to_photo = cv2.getRotationMatrix2D(
        (photo.width / 2, photo.height / 2), -box.rotation_degrees, 1
    )

    eyes = []
    for average in AVERAGE_EYE_POSITIONS:
        nearby = [center for center in centers if np.hypot(*(center - average)) < MAX_EYE_OFFSET]
        x, y = np.mean(nearby or [average], axis=0)
        eyes.append(to_photo @ np.array([box.left + x * box.side, box.top + y * box.side, 1]))
    return eyes
