from datetime import datetime
from uuid import UUID

from apiflask.fields import UploadFile

from morrow.api.schemas import ApiSchema


class BaselinePhoto(ApiSchema):
    id: UUID
    width: int
    height: int
    uploaded_at: datetime


class PhotoUpload(ApiSchema):
    photo: UploadFile
