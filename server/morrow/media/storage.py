"""Photos and portraits, in whichever fsspec file system `MEDIA_URL` names."""

from contextlib import suppress
from posixpath import dirname
from uuid import UUID

import fsspec
from flask import current_app


def build_user_prefix(user_id: UUID) -> str:
    """Return the key prefix of every file of a user, so that one deletion removes them all."""
    return f"users/{user_id}"


class MediaStorage:
    def __init__(self, media_url: str) -> None:
        self._file_system, self._root = fsspec.url_to_fs(media_url)

    def read_file(self, key: str) -> bytes:
        content: bytes = self._file_system.cat_file(f"{self._root}/{key}")
        return content

    def write_file(self, key: str, content: bytes) -> None:
        path = f"{self._root}/{key}"
        self._file_system.makedirs(dirname(path), exist_ok=True)
        self._file_system.pipe_file(path, content)

    def delete_tree(self, key: str) -> None:
        """Delete the file at `key`, or every file under that prefix."""
        with suppress(FileNotFoundError):
            self._file_system.rm(f"{self._root}/{key}", recursive=True)


def get_media_storage() -> MediaStorage:
    storage: MediaStorage = current_app.extensions["media_storage"]
    return storage
