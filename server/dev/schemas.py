from pydantic import Field

from morrow.api.schemas import ApiSchema
from morrow.auth.schemas import EmailAddress
from morrow.billing.models import Plan

MAX_FAILURE_COUNT = 1_000_000


class AccountSelector(ApiSchema):
    email: EmailAddress


class PlanInput(AccountSelector):
    plan: Plan | None


class FailureCountInput(AccountSelector):
    failure_count: int = Field(ge=0, le=MAX_FAILURE_COUNT)


class SignInCode(ApiSchema):
    code: str


class CallCounts(ApiSchema):
    model_call_count: int
    push_count: int
