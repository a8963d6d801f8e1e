"""The production app, with stand-ins for the external services and with the /dev routes."""

import os

from apiflask import APIFlask
from flask import Response, current_app, request
from flask_cors import CORS

from dev import routes
from dev.billing import FakePurchaseVerifier
from dev.haar_face_detector import HaarFaceDetector
from dev.image_model import InstrumentedImageModel
from dev.mailer import PrintingMailer
from dev.push_sender import SocketPushSender
from dev.retoucher import RetouchingImageModel
from dev.state import StandInState
from morrow.app import create_app
from morrow.rendering.http_image_model import HttpImageModel, ImageModelSettings
from morrow.rendering.image_model import ImageModel
from morrow.services import Services
from morrow.settings import Settings

# Local origins only: any other website could otherwise read the sign-in codes.
PREVIEW_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"
PREFLIGHT_MAX_AGE_SECONDS = 3600


def create_image_model() -> ImageModel:
    if os.environ.get("IMAGE_MODEL_URL"):
        return HttpImageModel(ImageModelSettings())
    return RetouchingImageModel()


def create_dev_services(image_model: ImageModel) -> Services:
    return Services(
        mailer=PrintingMailer(),
        face_detector=HaarFaceDetector(),
        image_model=image_model,
        push_sender=SocketPushSender(),
        purchase_verifier=FakePurchaseVerifier(),
    )


def answer_preflight() -> Response | None:
    """A preflight carries no token, so it must not reach a blueprint's hook that requires one."""
    return current_app.make_default_options_response() if request.method == "OPTIONS" else None


def configure_dev_routes(app: APIFlask, settings: Settings) -> None:
    app.extensions["stand_in_state"] = StandInState(settings.redis_url)
    app.register_blueprint(routes.blueprint)
    app.before_request(answer_preflight)
    CORS(
        app,
        origins=[PREVIEW_ORIGIN_PATTERN],
        expose_headers=["*"],
        max_age=PREFLIGHT_MAX_AGE_SECONDS,
    )


def create_dev_app(settings: Settings) -> APIFlask:
    app = create_app(settings, create_dev_services(InstrumentedImageModel(create_image_model())))
    configure_dev_routes(app, settings)
    return app
