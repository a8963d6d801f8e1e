"""Account deletion by mailed code, for people without the app.

The forms need no CSRF token: no cookie is involved, and the mailed code is the only authority.
"""

from apiflask import APIBlueprint
from flask import Response, make_response, render_template, request
from flask_limiter import RateLimitExceeded
from pydantic import TypeAdapter, ValidationError

from morrow.api.errors import ApiError, InvalidFieldsError
from morrow.api.rate_limits import convert_limiter_error
from morrow.auth.codes import limit_code_requests_per_client, mail_code, redeem_code
from morrow.auth.schemas import EmailAddress, normalize_code
from morrow.clock import get_now
from morrow.database import db
from morrow.users.deletion import delete_account
from morrow.users.registration import find_user_by_email

EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(EmailAddress)

# Keyed by `ApiError.code`.
ERROR_TEXTS = {
    "invalid_fields": "That doesn't look like an email address. Check it and try again.",
    "invalid_code": "That code isn't right. Check the newest email from Morrow.",
    "expired_code": "That code has expired. Send yourself a new one.",
    "too_many_attempts": "Too many tries with that code. Send yourself a new one.",
    "too_many_requests": "That's a lot of tries. Please wait a while, then try again.",
    "mail_unavailable": "We couldn't send the email. Please try again in a few minutes.",
}

blueprint = APIBlueprint("account_deletion", __name__, enable_openapi=False)


def parse_form_email() -> str:
    try:
        return EMAIL_ADAPTER.validate_python(request.form.get("email", ""))
    except ValidationError as error:
        raise InvalidFieldsError({"email": "email must be an email address"}) from error


@blueprint.errorhandler(ApiError)
def show_error(error: ApiError) -> Response:
    """Show the code form again after a wrong code, and the email form after any other error."""
    template_name = "enter_code" if error.code == "invalid_code" else "enter_email"
    page = render_template(
        f"pages/delete_account/{template_name}.html",
        email=request.form.get("email", ""),
        error_text=ERROR_TEXTS[error.code],
    )
    return make_response(page, error.status_code, error.headers)


@blueprint.errorhandler(RateLimitExceeded)
def show_limiter_error(error: RateLimitExceeded) -> Response:
    return show_error(convert_limiter_error(error))


@blueprint.get("/delete-account")
def show_email_form() -> str:
    return render_template("pages/delete_account/enter_email.html")


@blueprint.post("/delete-account")
@limit_code_requests_per_client
def request_deletion_code() -> str:
    email = parse_form_email()
    mail_code(email, get_now())
    db.session.commit()
    return render_template("pages/delete_account/enter_code.html", email=email)


@blueprint.post("/delete-account/confirm")
def confirm_deletion() -> str:
    email = parse_form_email()
    rejection = redeem_code(email, normalize_code(request.form.get("code", "")), get_now())
    if rejection is not None:
        db.session.commit()
        raise rejection

    user = find_user_by_email(email)
    if user is not None:
        delete_account(user)
    db.session.commit()
    return render_template(
        "pages/delete_account/done.html", email=email, account_existed=user is not None
    )
