"""Public HTML pages. They are not part of the API, so the OpenAPI document omits them."""

from apiflask import APIBlueprint
from flask import Response, render_template

from morrow.auth.codes import CODE_LIFETIME_MINUTES
from morrow.auth.tokens import TOKEN_LIFETIME
from morrow.context import get_settings
from morrow.pages import account_deletion
from morrow.users.retention import FACE_DATA_RETENTION

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; img-src 'self'; form-action 'self'; "
        "base-uri 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}

blueprint = APIBlueprint(
    "pages",
    __name__,
    enable_openapi=False,
    template_folder="templates",
    static_folder="static",
    static_url_path="/pages/static",
)
blueprint.register_blueprint(account_deletion.blueprint)


@blueprint.context_processor
def build_template_context() -> dict[str, object]:
    return {
        "settings": get_settings(),
        "code_lifetime_minutes": CODE_LIFETIME_MINUTES,
        "token_lifetime_days": TOKEN_LIFETIME.days,
        "face_data_retention_days": FACE_DATA_RETENTION.days,
    }


@blueprint.after_request
def add_security_headers(response: Response) -> Response:
    response.headers.update(SECURITY_HEADERS)
    return response


@blueprint.get("/terms")
def show_terms() -> str:
    return render_template("pages/terms.html")


@blueprint.get("/privacy")
def show_privacy_policy() -> str:
    return render_template("pages/privacy.html")
