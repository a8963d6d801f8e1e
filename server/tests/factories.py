"""Builders of committed rows. A test passes only the values that it is about."""

import io
from datetime import timedelta
from uuid import uuid4

from PIL import Image

from morrow.auth.tokens import issue_token
from morrow.billing.models import Plan
from morrow.clock import get_now
from morrow.database import db
from morrow.logs.habits import HabitType
from morrow.logs.models import HabitLog
from morrow.media.storage import build_user_prefix, get_media_storage
from morrow.photos.models import BaselinePhoto
from morrow.portraits.rules import Variant
from morrow.rendering.image_model import WeekSummary
from morrow.users.registration import create_user


def build_jpeg(size=(640, 640)):
    buffer = io.BytesIO()
    Image.new("RGB", size, "tan").save(buffer, "JPEG")
    return buffer.getvalue()


def build_week_summary(**overrides):
    defaults = {
        "week_id": uuid4(),
        "avg_sleep_h": 7.0,
        "exercise_min_total": 105,
        "avg_water_ml": 2500,
        "days_logged": 3,
        "completeness": 1.0,
        "score": -0.125,
        "sleep_ratio": -0.125,
        "exercise_ratio": -0.5,
        "water_ratio": 0.25,
        "horizon_years": 1,
        "variant": Variant.PREDICTION,
    }
    return WeekSummary(**(defaults | overrides))


def insert_user(*, email=None, timezone="UTC", now=None, is_pro=False, free_reveals_used=0):
    user = create_user(email or f"{uuid4().hex}@example.com", timezone, now or get_now())
    user.entitlement.plan = Plan.LIFETIME if is_pro else None
    user.entitlement.free_reveals_used = free_reveals_used
    db.session.commit()
    return user


def insert_user_with_photo(**user_options):
    """Insert a user who has granted consent and has a baseline photo."""
    user = insert_user(**user_options)
    user.consent.ai_portrait_granted = True
    user.consent.granted_at = user.created_at
    storage_key = f"{build_user_prefix(user.id)}/photos/{uuid4()}.jpg"
    get_media_storage().write_file(storage_key, build_jpeg())
    db.session.add(
        BaselinePhoto(
            user_id=user.id,
            storage_key=storage_key,
            width=640,
            height=640,
            uploaded_at=user.created_at,
        )
    )
    db.session.commit()
    return user


def insert_log(user, *, habit=HabitType.WATER, value=250, day_index=0):
    """Insert an entry for the day at `day_index` of the user's open week."""
    log = HabitLog(
        user_id=user.id,
        date=user.current_week.start_date + timedelta(days=day_index),
        type=habit,
        value=value,
        created_at=user.created_at,
        updated_at=user.created_at,
    )
    db.session.add(log)
    db.session.commit()
    return log


def create_auth_headers(user):
    token = issue_token(user, get_now())
    db.session.commit()
    return {"Authorization": f"Bearer {token}"}
