"""A stand-in for the image model that warps and shades the photo around the face's landmarks.

Shading only absorbs light, so no variant has lighter skin than the photo.
"""

import io
from dataclasses import dataclass
from functools import lru_cache

import cv2
import numpy as np
from numpy.typing import NDArray
from PIL import Image
from PIL.ImageFilter import GaussianBlur

from dev.face_landmarks import locate_eyes
from morrow.portraits.rules import Horizon
from morrow.rendering.image_model import WeekSummary

Field = NDArray[np.float32]

# The share of a score's full effect that shows at once; the rest grows with the horizon.
IMMEDIATE_EFFECT_SHARE = 0.85
# The light that a shadow and a blush absorb. Shadows on skin are warm; grey ones look ill.
ABSORPTION_RGB = np.array([[0.85, 1.0, 1.0], [0.0, 1.0, 0.8]], np.float32)
MAX_CREASE_DEPTH = 0.15


@dataclass(frozen=True)
class FaceGrid:
    """Each pixel's position in eye distances: `x` from the face's midline, `y` below the eyes."""

    x: Field
    y: Field
    eye_distance_px: float

    def draw_spot(
        self, x: float, y: float, width: float, height: float, slope: float = 0, bend: float = 0
    ) -> Field:
        """Return a Gaussian on both sides of the face, laid along a parabola through (x, y)."""
        offset_x = self.x - x
        offset_y = self.y - y - offset_x * (slope + bend * offset_x)
        spot: Field = np.exp(-np.square(offset_x / width) - np.square(offset_y / height))
        return spot


@dataclass(frozen=True)
class Retouches:
    """Full-strength effects. A drop moves pixels down; a shadow or blush absorbs light."""

    tired_drop_px: Field
    rested_drop_px: Field
    age_drop_px: Field
    tired_shadow: Field
    age_shadow: Field
    rested_blush: Field


def build_face_grid(photo: Image.Image) -> FaceGrid:
    left_eye, right_eye = locate_eyes(photo)
    center_x, center_y = ((left_eye + right_eye) / 2).tolist()
    eye_distance_px = float(np.hypot(*(right_eye - left_eye)))
    axis_x, axis_y = ((right_eye - left_eye) / eye_distance_px**2).tolist()
    columns = np.arange(photo.width, dtype=np.float32) - center_x
    rows = np.arange(photo.height, dtype=np.float32)[:, None] - center_y
    x = np.abs(columns * axis_x + rows * axis_y)
    return FaceGrid(x, rows * axis_x - columns * axis_y, eye_distance_px)


def measure_creases(photo: Image.Image, radius_px: float) -> Field:
    """Return how much darker than its surroundings each pixel is, as a fraction."""
    luminance = np.asarray(photo.convert("L"), np.float32)
    surroundings = np.asarray(photo.convert("L").filter(GaussianBlur(radius_px)), np.float32)
    return np.clip(1 - (luminance + 1) / (surroundings + 1), 0, MAX_CREASE_DEPTH)


@lru_cache(maxsize=2)
def build_retouches(photo_jpeg: bytes) -> Retouches:
    photo = Image.open(io.BytesIO(photo_jpeg))
    grid = build_face_grid(photo)
    unit_px = grid.eye_distance_px
    draw = grid.draw_spot

    eyelids = draw(0.52, -0.09, 0.24, 0.09)
    brows = draw(0.45, -0.3, 0.4, 0.17)
    outer_brows = draw(0.8, -0.27, 0.3, 0.17)
    cheeks = draw(0.62, 0.55, 0.3, 0.26)
    mouth_corners = draw(0.52, 1.06, 0.29, 0.32)
    jowls = draw(0.75, 1.35, 0.3, 0.35)
    under_eyes = draw(0.47, 0.2, 0.23, 0.085, slope=0.1, bend=-1.2)
    eye_lines = draw(0.47, 0.26, 0.2, 0.026, slope=0.15, bend=-1.5)
    for slope in (-0.3, 0.2, 0.7):
        eye_lines += draw(0.86, 0.03 + slope / 7, 0.07, 0.011, slope=slope)
    forehead_lines = sum(draw(0, y, 0.45, 0.018, bend=0.12) for y in (-0.56, -0.69))
    smile_lines = draw(0.48, 0.82, 0.09, 0.08, slope=1.7, bend=5)
    own_lines = draw(0, 0.4, 0.95, 1.05) * measure_creases(photo, 0.06 * unit_px)

    return Retouches(
        tired_drop_px=unit_px * (0.045 * eyelids + 0.05 * outer_brows + 0.068 * mouth_corners),
        rested_drop_px=-unit_px * (0.035 * brows + 0.03 * cheeks + 0.12 * mouth_corners),
        age_drop_px=unit_px * (0.015 * eyelids + 0.02 * cheeks + 0.035 * jowls),
        tired_shadow=0.26 * under_eyes + 0.1 * eyelids,
        age_shadow=0.17 * eye_lines + 0.13 * forehead_lines + 0.18 * smile_lines + 1.5 * own_lines,
        rested_blush=0.08 * cheeks,
    )


def shade_photo(photo: Image.Image, shadow: Field, blush: Field) -> Image.Image:
    absorption = np.dstack([shadow, blush]) @ ABSORPTION_RGB
    return Image.fromarray((np.asarray(photo) * (1 - absorption)).round().astype(np.uint8))


def warp_photo(photo: Image.Image, drop_px: Field) -> Image.Image:
    columns, rows = np.meshgrid(
        np.arange(photo.width, dtype=np.float32), np.arange(photo.height, dtype=np.float32)
    )
    pixels = cv2.remap(
        np.asarray(photo), columns, rows - drop_px, cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE
    )
    return Image.fromarray(pixels)


class RetouchingImageModel:
    def render_portrait(self, photo_jpeg: bytes, summary: WeekSummary) -> Image.Image:
        retouches = build_retouches(photo_jpeg)
        age = summary.horizon_years / Horizon.TEN_YEARS
        effect = summary.score * (IMMEDIATE_EFFECT_SHARE + (1 - IMMEDIATE_EFFECT_SHARE) * age)
        tiredness = max(-effect, 0)
        restedness = max(effect, 0)

        shaded = shade_photo(
            Image.open(io.BytesIO(photo_jpeg)).convert("RGB"),
            shadow=tiredness * retouches.tired_shadow + age * retouches.age_shadow,
            blush=restedness * retouches.rested_blush,
        )
        drop_px = (
            tiredness * retouches.tired_drop_px
            + restedness * retouches.rested_drop_px
            + age * retouches.age_drop_px
        )
        return warp_photo(shaded, drop_px)
