from PIL.Image import Image
from sqlalchemy import select

from dev.state import get_stand_in_state
from morrow.database import db
from morrow.rendering.image_model import (
    ImageModel,
    PermanentModelError,
    RetryableModelError,
    WeekSummary,
)
from morrow.weeks.models import Week


class InstrumentedImageModel:
    """Counts each user's calls to `model`, and fails those that PUT /dev/image-model asks for."""

    def __init__(self, model: ImageModel) -> None:
        self._model = model

    def render_portrait(self, photo_jpeg: bytes, summary: WeekSummary) -> Image:
        # A separate connection, so that the caller's session holds no transaction during the call.
        with db.engine.connect() as connection:
            user_id = connection.scalar(select(Week.user_id).where(Week.id == summary.week_id))
        if user_id is None:
            raise PermanentModelError(f"week_id={summary.week_id} does not exist")

        state = get_stand_in_state()
        state.record_model_call(user_id)
        if state.consume_failure(user_id):
            raise RetryableModelError("Failure injected by PUT /dev/image-model")
        return self._model.render_portrait(photo_jpeg, summary)
