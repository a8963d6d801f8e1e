import io
from xml.etree import ElementTree

import pytest
from PIL import Image

from morrow.portraits.files import encode_square_jpeg
from tests.factories import insert_user_with_photo
from tests.rendering.helpers import (
    UserClient,
    list_portrait_files,
    reveal_open_week,
)

SOURCE_TYPE_ATTRIBUTE = "{http://iptc.org/std/Iptc4xmpExt/2008-02-29/}DigitalSourceType"


def open_prediction(api, week, **query):
    return Image.open(io.BytesIO(api.get_image(api.list_portrait_ids(week)[0], **query).data))


@pytest.mark.parametrize(
    ("is_pro", "logged_count", "size_px"),
    [
        (False, 0, 256),
        (False, 7, 256),
        (False, 8, 512),
        (False, 14, 512),
        (False, 15, 768),
        (True, 0, 512),
        (True, 14, 512),
        (True, 15, 1024),
    ],
)
def test_image_has_the_size_of_its_tier(app, is_pro, logged_count, size_px):
    user = insert_user_with_photo(is_pro=is_pro)
    values = [8] * logged_count
    week = reveal_open_week(user, sleep=values[:7], exercise=values[7:14], water=values[14:])

    image = open_prediction(UserClient(app, user), week)

    assert (image.format, image.size) == ("JPEG", (size_px, size_px))


def test_thumbnail_is_small(pro_user, pro_api):
    assert open_prediction(pro_api, reveal_open_week(pro_user), size="thumbnail").size == (192, 192)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_image_is_marked_as_ai_generated(user, api, size):
    image = open_prediction(api, reveal_open_week(user), size=size)

    description = ElementTree.fromstring(image.info["xmp"]).find(".//{*}Description")
    assert description.get(SOURCE_TYPE_ATTRIBUTE).endswith("/trainedAlgorithmicMedia")


def test_wide_model_output_is_cropped_not_stretched():
    wide_image = Image.new("RGB", (1536, 512), "black")
    wide_image.paste("white", (500, 0, 1036, 512))

    square = Image.open(io.BytesIO(encode_square_jpeg(wide_image, 256)))

    assert square.convert("L").getextrema() == (255, 255)


def test_image_is_not_stored_in_http_caches(user, api):
    response = api.get_image(api.list_portrait_ids(reveal_open_week(user))[0])

    assert response.cache_control.no_store


def test_image_whose_file_is_missing_is_not_found(user, api, media_directory):
    week = reveal_open_week(user)
    for path in list_portrait_files(media_directory):
        path.unlink()

    assert api.get_image(api.list_portrait_ids(week)[0]).status_code == 404
