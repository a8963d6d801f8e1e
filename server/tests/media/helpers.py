from morrow.media.storage import get_media_storage


def fail_after_each_write(monkeypatch):
    """Make storage keep each file and still report an error, as after a lost response."""
    storage = get_media_storage()
    write_file = storage.write_file

    def write_then_fail(key, content):
        write_file(key, content)
        raise OSError

    monkeypatch.setattr(storage, "write_file", write_then_fail)
