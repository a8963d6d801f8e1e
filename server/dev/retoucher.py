"""A stand-in for the image model that warps and shades the photo around the face's landmarks.

Lengths are fractions of the Haar box's side. Every effect is a sum of Gaussian masks.
"""

import io
from dataclasses import dataclass
from functools import lru_cache

import cv2
import numpy as np
from numpy.typing import NDArray
from PIL import Image

from dev.haar_face_detector import find_largest_face
from morrow.rendering.image_model import PermanentModelError, WeekSummary

Mask = NDArray[np.float32]

EYE_X, EYE_Y = 0.19, 0.39
MOUTH_CORNER_X, MOUTH_Y = 0.15, 0.78


@dataclass(frozen=True)
class FaceMasks:
    eyelid_drop_px: Mask
    mouth_drop_px: Mask
    eye_shadow: Mask
    lines: Mask


@lru_cache(maxsize=2)
def build_face_masks(photo_jpeg: bytes) -> FaceMasks:
    photo = Image.open(io.BytesIO(photo_jpeg))
    box = find_largest_face(photo)
    if box is None:
        raise PermanentModelError("The retoucher found no face in the photo.")
    rows, columns = np.indices((photo.height, photo.width), dtype=np.float32)
    x = np.abs((columns - box.left) / box.side - 0.5)
    y = (rows - box.top) / box.side

    def build_mask(center_x: float, center_y: float, width: float, height: float) -> Mask:
        distance = ((x - center_x) / width) ** 2 + ((y - center_y) / height) ** 2
        return np.exp(-distance).astype(np.float32)

    return FaceMasks(
        eyelid_drop_px=build_mask(EYE_X, EYE_Y - 0.04, 0.1, 0.05) * float(0.015 * box.side),
        mouth_drop_px=build_mask(MOUTH_CORNER_X, MOUTH_Y, 0.08, 0.08) * float(0.03 * box.side),
        eye_shadow=build_mask(EYE_X, EYE_Y + 0.08, 0.09, 0.04),
        lines=build_mask(0, 0.15, 0.2, 0.008) + build_mask(0, 0.2, 0.2, 0.008),
    )


class RetouchingImageModel:
    def render_portrait(self, photo_jpeg: bytes, summary: WeekSummary) -> Image.Image:
        masks = build_face_masks(photo_jpeg)
        pixels = np.asarray(Image.open(io.BytesIO(photo_jpeg)).convert("RGB"))
        rows, columns = np.indices(pixels.shape[:2], dtype=np.float32)
        rows += summary.score * (masks.eyelid_drop_px + masks.mouth_drop_px)
        warped = cv2.remap(pixels, columns, rows, cv2.INTER_LINEAR)
        shadow = 0.25 * max(-summary.score, 0) * masks.eye_shadow
        shadow += 0.015 * summary.horizon_years * masks.lines
        return Image.fromarray((warped * (1 - shadow)[..., None]).astype(np.uint8))
