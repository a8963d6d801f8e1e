import unicodedata
from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field

from morrow.api.schemas import ApiSchema
from morrow.users.schemas import TimezoneName

MAX_EMAIL_LENGTH = 320
MAX_CODE_INPUT_LENGTH = 200


def normalize_email(text: str) -> str:
    """Return the address in lowercase ASCII, without the invisible marks that pasting adds."""
    visible_text = "".join(char for char in text if unicodedata.category(char) != "Cf")
    address = validate_email(visible_text.strip(), allow_smtputf8=False, check_deliverability=False)
    return f"{address.local_part}@{address.ascii_domain}".lower()


def normalize_code(text: str) -> str:
    """Return the digits of `text`, of any script, in ASCII."""
    return "".join(str(unicodedata.decimal(char)) for char in text if char.isdecimal())


EmailAddress = Annotated[str, Field(max_length=MAX_EMAIL_LENGTH), AfterValidator(normalize_email)]
CodeInput = Annotated[str, Field(max_length=MAX_CODE_INPUT_LENGTH), AfterValidator(normalize_code)]


class CodeRequest(ApiSchema):
    email: EmailAddress


class CodeVerification(ApiSchema):
    email: EmailAddress
    code: CodeInput
    timezone: TimezoneName


class SessionToken(ApiSchema):
    token: str
