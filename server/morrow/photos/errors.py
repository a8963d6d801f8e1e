from http import HTTPStatus

from morrow.api.errors import ApiError


class ConsentRequiredError(ApiError):
    def __init__(self) -> None:
        message = "A photo upload requires consent to AI portraits."
        super().__init__(HTTPStatus.FORBIDDEN, "consent_required", message)


class PhotoTooLargeError(ApiError):
    def __init__(self, limit: str) -> None:
        message = f"The photo exceeds the limit of {limit}."
        super().__init__(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "photo_too_large", message)


class UnsupportedFormatError(ApiError):
    def __init__(self, format_name: str) -> None:
        message = f"The photo must be a JPEG; this file's format is {format_name}."
        super().__init__(HTTPStatus.UNSUPPORTED_MEDIA_TYPE, "unsupported_format", message)


class CorruptPhotoError(ApiError):
    def __init__(self) -> None:
        message = "The JPEG is truncated or corrupt."
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, "corrupt_photo", message)


class NoFaceError(ApiError):
    def __init__(self) -> None:
        message = "No face was detected in the photo."
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, "no_face", message)
