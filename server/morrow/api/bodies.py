"""Bodies are received before authentication, so a slow client holds no database connection."""

from flask import request
from werkzeug.exceptions import RequestEntityTooLarge

# It has its own limit, and spools its body to a temporary file.
UPLOAD_ENDPOINT = "photos.upload_photo"


def receive_body() -> None:
    if request.method == "GET" or request.endpoint == UPLOAD_ENDPOINT:
        return
    body = request.get_data()
    # Werkzeug truncates a chunked body at the limit without an error.
    if request.content_length is None and len(body) == request.max_content_length:
        raise RequestEntityTooLarge
