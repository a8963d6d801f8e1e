from pydantic import Field

from morrow.api.schemas import ApiSchema
from morrow.push.models import DevicePlatform


class DeviceInput(ApiSchema):
    token: str = Field(pattern=r"^[A-Za-z0-9_:-]+$", max_length=1024)
    platform: DevicePlatform
    is_sandbox: bool
