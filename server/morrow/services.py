"""The external services that an entry point passes to `create_app`."""

from dataclasses import dataclass

from morrow.auth.mailer import Mailer
from morrow.billing.verifier import PurchaseVerifier
from morrow.photos.face_detector import FaceDetector
from morrow.push.sender import PushSender
from morrow.rendering.image_model import ImageModel


@dataclass(frozen=True)
class Services:
    mailer: Mailer
    face_detector: FaceDetector
    image_model: ImageModel
    push_sender: PushSender
    purchase_verifier: PurchaseVerifier
