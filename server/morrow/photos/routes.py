from apiflask import APIBlueprint, EmptySchema
from flask import Response

from morrow.api.files import FILE_SCHEMA
from morrow.auth.guard import token_auth
from morrow.photos import schemas

blueprint = APIBlueprint("photos", __name__)


@blueprint.put("/photo")
@blueprint.auth_required(token_auth)
@blueprint.input(schemas.PhotoUpload, location="files")
@blueprint.output(schemas.BaselinePhoto)
def upload_photo(files_data: schemas.PhotoUpload) -> schemas.BaselinePhoto:
    raise NotImplementedError


@blueprint.get("/photo")
@blueprint.auth_required(token_auth)
@blueprint.output(FILE_SCHEMA, content_type="image/jpeg")
def get_photo() -> Response:
    raise NotImplementedError


@blueprint.delete("/photo")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_photo() -> str:
    raise NotImplementedError
