import io

import numpy as np
import pytest
from PIL import Image

from dev.demo_portrait import load_demo_photo
from dev.face_landmarks import locate_eyes
from dev.retoucher import RetouchingImageModel
from tests.factories import build_jpeg, build_week_summary

FACE_BOUNDS = (350, 300, 674, 720)
BACKGROUND_BOUNDS = (0, 0, 1024, 100)
MIN_VISIBLE_SHARE = 0.01
VISIBLE_LEVEL_DIFFERENCE = 16


def render_portrait(score=0, horizon_years=1):
    summary = build_week_summary(score=score, horizon_years=horizon_years)
    return RetouchingImageModel().render_portrait(load_demo_photo(), summary)


def open_demo_photo():
    return Image.open(io.BytesIO(load_demo_photo()))


def get_face_luminance(image):
    return np.asarray(image.crop(FACE_BOUNDS).reduce(8).convert("L"), float)


def measure_changed_share(first_image, second_image):
    difference = get_face_luminance(first_image) - get_face_luminance(second_image)
    return np.mean(np.abs(difference) > VISIBLE_LEVEL_DIFFERENCE)


@pytest.mark.parametrize("score", [-1, 1])
def test_worst_and_best_differ_from_a_neutral_prediction(score):
    assert measure_changed_share(render_portrait(score), render_portrait()) > MIN_VISIBLE_SHARE


def test_ten_years_differs_from_one_year():
    aged = render_portrait(horizon_years=10)

    assert measure_changed_share(aged, render_portrait()) > MIN_VISIBLE_SHARE


def test_best_is_not_lighter_than_the_photo():
    best_luminance = np.median(get_face_luminance(render_portrait(score=1)))

    assert best_luminance <= np.median(get_face_luminance(open_demo_photo()))


def test_background_is_unchanged():
    portrait = render_portrait(score=-1, horizon_years=10)

    expected = open_demo_photo().crop(BACKGROUND_BOUNDS)
    assert portrait.crop(BACKGROUND_BOUNDS).tobytes() == expected.tobytes()


def test_photo_without_a_detectable_face_still_renders():
    portrait = RetouchingImageModel().render_portrait(build_jpeg(), build_week_summary())

    assert (portrait.mode, portrait.size) == ("RGB", (640, 640))


@pytest.mark.parametrize("rotation_degrees", [0, 30, -30])
def test_eyes_follow_the_tilt_of_the_face(rotation_degrees):
    left_eye, right_eye = locate_eyes(open_demo_photo().rotate(rotation_degrees))

    offset_x, offset_y = right_eye - left_eye
    assert np.degrees(np.arctan2(-offset_y, offset_x)) == pytest.approx(rotation_degrees, abs=6)
