from apiflask import APIBlueprint, EmptySchema
from flask import Response, request
from werkzeug.exceptions import RequestEntityTooLarge

from morrow.api.errors import NotFoundError, build_error_response
from morrow.api.files import FILE_SCHEMA
from morrow.auth.guard import get_current_user, get_token_claims, lock_current_user, token_auth
from morrow.clock import get_now
from morrow.database import db
from morrow.media.storage import get_media_storage
from morrow.media.transactions import begin_file_transaction
from morrow.photos import schemas
from morrow.photos.errors import PhotoTooLargeError
from morrow.photos.normalization import MAX_UPLOAD_BYTES, MAX_UPLOAD_MB
from morrow.photos.service import prepare_photo, remove_photo, replace_photo
from morrow.rendering.scheduling import cancel_rendering

MULTIPART_OVERHEAD_BYTES = 16 * 1024

blueprint = APIBlueprint("photos", __name__)


@blueprint.before_request
def receive_upload() -> None:
    """Spool the body once the token's signature is valid, which takes no database connection."""
    if request.method == "PUT":
        get_token_claims()
        request.max_content_length = MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES
        request.get_data(parse_form_data=True)


@blueprint.errorhandler(RequestEntityTooLarge)
def handle_oversized_body(_error: RequestEntityTooLarge) -> Response:
    return build_error_response(PhotoTooLargeError(f"{MAX_UPLOAD_MB} MB"))


@blueprint.put("/photo")
@blueprint.auth_required(token_auth)
@blueprint.input(schemas.PhotoUpload, location="files")
@blueprint.output(schemas.BaselinePhoto)
def upload_photo(files_data: schemas.PhotoUpload) -> schemas.BaselinePhoto:
    photo = prepare_photo(get_current_user(), files_data.photo.read(), get_now())
    begin_file_transaction(photo.row.storage_key)
    replace_photo(lock_current_user(), photo)
    db.session.commit()
    return schemas.BaselinePhoto.model_validate(photo.row)


@blueprint.get("/photo")
@blueprint.auth_required(token_auth)
@blueprint.output(FILE_SCHEMA, content_type="image/jpeg")
def get_photo() -> Response:
    photo = get_current_user().photo
    if photo is None:
        raise NotFoundError("Photo")
    try:
        photo_jpeg = get_media_storage().read_file(photo.storage_key)
    except FileNotFoundError as error:
        # The photo was deleted or replaced after its row was read.
        raise NotFoundError("Photo") from error
    # The URL is the same for every account and every replacement.
    return Response(photo_jpeg, mimetype="image/jpeg")


@blueprint.delete("/photo")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_photo() -> str:
    user = lock_current_user()
    remove_photo(user)
    cancel_rendering(user)
    db.session.commit()
    return ""
