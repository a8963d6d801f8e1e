"""The production entry point: `app` for gunicorn and `flask db`, `celery_app` for Celery."""

from apiflask import APIFlask
from celery import Celery
from celery.signals import setup_logging
from pydantic import ValidationError

from morrow.app import create_app
from morrow.auth.smtp_mailer import SmtpMailer, SmtpSettings
from morrow.billing.app_store import AppStoreSettings
from morrow.billing.play_store import PlayStoreSettings
from morrow.billing.store_verifier import StorePurchaseVerifier
from morrow.log_config import configure_logging
from morrow.photos.yunet_face_detector import FaceModelSettings, YuNetFaceDetector
from morrow.push.apns_sender import ApnsSender, ApnsSettings
from morrow.push.fcm_sender import FcmSender, FcmSettings
from morrow.push.sender import PlatformPushSender
from morrow.rendering.http_image_model import HttpImageModel, ImageModelSettings
from morrow.services import Services
from morrow.settings import EnvironmentSettings, Settings

SETTINGS_CLASSES: list[type[EnvironmentSettings]] = [
    Settings,
    SmtpSettings,
    FaceModelSettings,
    ImageModelSettings,
    ApnsSettings,
    FcmSettings,
    AppStoreSettings,
    PlayStoreSettings,
]


class ConfigurationError(Exception):
    """Not a `SystemExit`, after which gunicorn would restart its worker forever."""


def validate_environment() -> None:
    """Raise one error that names every missing or invalid setting."""
    problems: list[str] = []
    for settings_class in SETTINGS_CLASSES:
        try:
            settings_class()
        except ValidationError as error:
            problems += [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
    if problems:
        raise ConfigurationError("\n  ".join(["Missing or invalid settings:", *problems]))


def create_production_app() -> APIFlask:
    validate_environment()
    settings = Settings()
    mailer = SmtpMailer(SmtpSettings())
    services = Services(
        mailer=mailer,
        face_detector=YuNetFaceDetector(FaceModelSettings()),
        image_model=HttpImageModel(ImageModelSettings()),
        push_sender=PlatformPushSender(
            ios=ApnsSender(ApnsSettings(), settings.redis_url), android=FcmSender(FcmSettings())
        ),
        purchase_verifier=StorePurchaseVerifier(AppStoreSettings(), PlayStoreSettings()),
    )
    production_app = create_app(settings, services)
    mailer.init_app(production_app)
    return production_app


configure_logging()
setup_logging.connect(configure_logging)

app = create_production_app()
celery_app: Celery = app.extensions["celery"]
