from dev.demo_portrait import load_demo_photo


def test_demo_photo_path_replaces_the_illustration(tmp_path, monkeypatch):
    photo_path = tmp_path / "photo.jpg"
    photo_path.write_bytes(b"photo")
    monkeypatch.setenv("DEMO_PHOTO_PATH", str(photo_path))

    assert load_demo_photo() == b"photo"
