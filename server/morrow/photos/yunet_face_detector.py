import cv2
import numpy as np
from PIL import Image, ImageOps
from pydantic import FilePath

from morrow.photos.face_detector import DETECTION_SIDE_PX
from morrow.settings import EnvironmentSettings

MIN_FACE_SCORE = 0.75


class FaceModelSettings(EnvironmentSettings):
    face_model_path: FilePath


class YuNetFaceDetector:
    def __init__(self, settings: FaceModelSettings) -> None:
        self._model_path = str(settings.face_model_path)
        # A file that is not a YuNet model fails at startup instead of at the first upload.
        self.contains_face(Image.new("RGB", (DETECTION_SIDE_PX, DETECTION_SIDE_PX)))

    def contains_face(self, image: Image.Image) -> bool:
        thumbnail = ImageOps.contain(image, (DETECTION_SIDE_PX, DETECTION_SIDE_PX))
        # An OpenCV detector is not thread-safe and loads in milliseconds, so each call has its own.
        detector = cv2.FaceDetectorYN.create(self._model_path, "", thumbnail.size, MIN_FACE_SCORE)
        _, faces = detector.detect(cv2.cvtColor(np.asarray(thumbnail), cv2.COLOR_RGB2BGR))
        return faces is not None
