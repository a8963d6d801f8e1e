import io
from concurrent.futures import ThreadPoolExecutor

import cv2
import pytest
from PIL import Image, ImageEnhance
from pydantic import ValidationError

from dev.demo_portrait import load_demo_photo
from dev.haar_face_detector import HaarFaceDetector
from dev.harness.production_environment import YUNET_MODEL_PATH
from morrow.photos.yunet_face_detector import FaceModelSettings, YuNetFaceDetector
from tests.photos.images import load_portrait


@pytest.fixture(params=["yunet", "haar"])
def detector(request):
    if request.param == "haar":
        return HaarFaceDetector()
    return YuNetFaceDetector(FaceModelSettings(face_model_path=YUNET_MODEL_PATH))


@pytest.mark.parametrize("rotation_degrees", [0, 25, -25])
def test_upright_or_tilted_portrait_contains_a_face(detector, rotation_degrees):
    assert detector.contains_face(load_portrait().rotate(rotation_degrees))


def test_dim_portrait_contains_a_face(detector):
    assert detector.contains_face(ImageEnhance.Brightness(load_portrait()).enhance(0.4))


def test_demo_portrait_contains_a_face(detector):
    assert detector.contains_face(Image.open(io.BytesIO(load_demo_photo())))


def test_clothing_contains_no_face(detector):
    assert not detector.contains_face(load_portrait().crop((0, 380, 512, 600)))


def test_single_pixel_contains_no_face(detector):
    assert not detector.contains_face(Image.new("RGB", (1, 1)))


def test_concurrent_calls_get_their_own_results(detector):
    images = [load_portrait().copy(), Image.new("RGB", (400, 400))] * 4

    with ThreadPoolExecutor(4) as executor:
        results = list(executor.map(detector.contains_face, images))

    assert results == [True, False] * 4


def test_missing_model_file_names_the_setting(tmp_path):
    with pytest.raises(ValidationError, match="face_model_path"):
        FaceModelSettings(face_model_path=tmp_path / "missing.onnx")


def test_invalid_model_file_fails_at_construction(tmp_path):
    model_path = tmp_path / "invalid.onnx"
    model_path.write_text("not a model")

    with pytest.raises(cv2.error):
        YuNetFaceDetector(FaceModelSettings(face_model_path=model_path))
