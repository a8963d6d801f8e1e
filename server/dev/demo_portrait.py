"""The baseline photo of the demo accounts.

demo_portrait.jpg is demo_portrait.svg rendered by a browser at 1024 x 1024 px.
"""

from pathlib import Path

from pydantic import FilePath

from morrow.settings import EnvironmentSettings


class DemoPhotoSettings(EnvironmentSettings):
    demo_photo_path: FilePath = Path(__file__).with_suffix(".jpg")


def load_demo_photo() -> bytes:
    return DemoPhotoSettings().demo_photo_path.read_bytes()
