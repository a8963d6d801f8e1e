import struct

import pytest
from PIL import Image, ImageDraw

from morrow.photos.errors import CorruptPhotoError, PhotoTooLargeError, UnsupportedFormatError
from morrow.photos.normalization import encode_photo, normalize_photo
from tests.factories import build_jpeg
from tests.photos.images import (
    build_display_p3_profile,
    build_exif,
    build_jpeg_with_metadata,
    encode_image,
    list_jpeg_segments,
)

COLOR = (200, 120, 80)


def build_image(size=(64, 64)):
    return Image.new("RGB", size, COLOR)


def build_image_with_white_corner():
    image = Image.new("RGB", (64, 64))
    image.paste("white", (0, 0, 32, 32))
    return image


@pytest.mark.parametrize(
    ("orientation", "transposition"),
    [
        (2, Image.Transpose.FLIP_LEFT_RIGHT),
        (3, Image.Transpose.ROTATE_180),
        (6, Image.Transpose.ROTATE_90),
        (8, Image.Transpose.ROTATE_270),
    ],
)
def test_exif_orientation_is_applied(orientation, transposition):
    sensor_image = build_image_with_white_corner().transpose(transposition)

    photo = normalize_photo(encode_image(sensor_image, exif=build_exif(orientation)))

    assert photo.getpixel((8, 8)) == (255, 255, 255)


def test_orientation_is_applied_when_another_exif_tag_has_the_wrong_type():
    sensor_image = build_image_with_white_corner().transpose(Image.Transpose.ROTATE_90)
    orientation_entry = struct.pack("<HHII", 0x0112, 3, 1, 6)
    text_resolution_entry = struct.pack("<HHI4s", 0x011A, 2, 3, b"hi")
    exif = b"Exif\0\0II*\0\x08\0\0\0\x02\0" + orientation_entry + text_resolution_entry + bytes(4)

    photo = normalize_photo(encode_image(sensor_image, exif=exif))

    assert photo.getpixel((8, 8)) == (255, 255, 255)


def test_metadata_is_removed():
    photo_jpeg = encode_photo(normalize_photo(build_jpeg_with_metadata()))

    assert list_jpeg_segments(photo_jpeg) == ["APP0"]


def test_comment_is_removed_from_a_photo_without_a_color_profile():
    photo_jpeg = encode_photo(normalize_photo(encode_image(build_image(), comment="private")))

    assert b"private" not in photo_jpeg


def test_display_p3_is_converted_to_srgb():
    photo = normalize_photo(encode_image(build_image(), icc_profile=build_display_p3_profile()))

    assert photo.getpixel((0, 0)) == pytest.approx((213, 115, 70), abs=2)


@pytest.mark.parametrize(
    "upload_bytes",
    [
        pytest.param(encode_image(build_image(), progressive=True), id="progressive"),
        pytest.param(encode_image(build_image().convert("CMYK")), id="cmyk"),
        pytest.param(encode_image(build_image(), icc_profile=b"invalid"), id="invalid-profile"),
        pytest.param(
            encode_image(build_image(), "MPO", save_all=True, append_images=[build_image()]),
            id="mpo",
        ),
    ],
)
def test_jpeg_variant_keeps_its_color(upload_bytes):
    assert normalize_photo(upload_bytes).getpixel((0, 0)) == pytest.approx(COLOR, abs=2)


def test_greyscale_becomes_rgb():
    assert normalize_photo(encode_image(build_image().convert("L"))).mode == "RGB"


@pytest.mark.parametrize(
    ("size", "expected_size"), [((6000, 4000), (1024, 1024)), ((300, 400), (300, 300))]
)
def test_photo_is_square_bounded_and_never_enlarged(size, expected_size):
    assert normalize_photo(build_jpeg(size)).size == expected_size


def test_square_crop_does_not_distort():
    image = Image.new("L", (400, 800))
    ImageDraw.Draw(image).circle((200, 400), 100, fill=255)

    photo = normalize_photo(encode_image(image))

    left, top, right, bottom = photo.point(lambda value: value > 128).getbbox()
    assert right - left == bottom - top


@pytest.mark.parametrize("side_px", [5001, 60_000])
def test_pixel_limit_is_checked_from_the_header(side_px):
    jpeg = bytearray(build_jpeg())
    struct.pack_into(">HH", jpeg, jpeg.index(b"\xff\xc0") + 5, side_px, side_px)

    with pytest.raises(PhotoTooLargeError) as error:
        normalize_photo(bytes(jpeg))

    assert "25 megapixels" in error.value.message


@pytest.mark.parametrize("format_name", ["PNG", "WebP", "GIF", "TIFF", "AVIF"])
def test_unsupported_format_is_named(format_name):
    with pytest.raises(UnsupportedFormatError) as error:
        normalize_photo(encode_image(build_image(), format_name))

    assert format_name in error.value.message


@pytest.mark.parametrize("byte_count", [3, 20, 200, 2000])
def test_truncated_jpeg_is_corrupt(byte_count):
    with pytest.raises(CorruptPhotoError):
        normalize_photo(build_jpeg()[:byte_count])
