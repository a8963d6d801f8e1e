from morrow.api.schemas import ApiSchema
from morrow.users.schemas import TimezoneName


class CodeRequest(ApiSchema):
    email: str


class CodeVerification(ApiSchema):
    email: str
    code: str
    timezone: TimezoneName


class SessionToken(ApiSchema):
    token: str
