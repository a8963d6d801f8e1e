"""Turns an upload into an upright, square sRGB image without metadata."""

import io
import re
from contextlib import suppress

from PIL import ExifTags, Image, ImageCms, ImageOps
from PIL.JpegImagePlugin import JpegImageFile

from morrow.photos.errors import CorruptPhotoError, PhotoTooLargeError, UnsupportedFormatError

MAX_UPLOAD_MB = 5
MAX_UPLOAD_BYTES = MAX_UPLOAD_MB * 1024 * 1024
MAX_UPLOAD_MEGAPIXELS = 25
MAX_PHOTO_SIDE_PX = 1024
JPEG_QUALITY = 92
# The face in a tall photo is usually above the centre.
CROP_CENTERING = (0.5, 0.35)

# Matching signatures keeps uploads away from every parser except JPEG's. MPO has JPEG's.
FORMAT_SIGNATURES = {
    "JPEG": rb"\xff\xd8\xff",
    "HEIC": rb".{4}ftyp(hei[cxms]|hev[cx]|mif1|msf1)",
    "AVIF": rb".{4}ftypavi[fs]",
    "PNG": rb"\x89PNG",
    "WebP": rb"RIFF.{4}WEBP",
    "GIF": rb"GIF8",
    "TIFF": rb"II\*\x00|MM\x00\*",
}


def identify_format(upload_bytes: bytes) -> str:
    for format_name, signature in FORMAT_SIGNATURES.items():
        if re.match(signature, upload_bytes, re.DOTALL):
            return format_name
    return "unknown"


def apply_orientation(image: Image.Image) -> Image.Image:
    # `exif_transpose` re-encodes the other tags and fails on a malformed one, so they go first.
    exif = image.getexif()
    for tag in set(exif) - {ExifTags.Base.Orientation}:
        del exif[tag]
    image.info["exif"] = exif.tobytes()
    return ImageOps.exif_transpose(image)


def decode_upright_jpeg(upload_bytes: bytes) -> Image.Image:
    try:
        image = JpegImageFile(io.BytesIO(upload_bytes))
        if image.width * image.height > MAX_UPLOAD_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError
        # Decodes at the smallest scale that still covers the stored size.
        image.draft(None, (MAX_PHOTO_SIDE_PX, MAX_PHOTO_SIDE_PX))
        return apply_orientation(image)
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError(f"{MAX_UPLOAD_MEGAPIXELS} megapixels") from error
    except Exception as error:
        # Pillow reports malformed segments as OSError, SyntaxError, IndexError and other types.
        raise CorruptPhotoError from error


def convert_to_srgb(image: Image.Image) -> Image.Image:
    if icc_profile := image.info.get("icc_profile"):
        # Like photo viewers, ignore a profile that is invalid or is for another colour mode.
        with suppress(ImageCms.PyCMSError):
            srgb_profile = ImageCms.createProfile("sRGB")
            transform = ImageCms.buildTransform(
                io.BytesIO(icc_profile), srgb_profile, image.mode, "RGB"
            )
            return transform.apply(image)
    return image.convert("RGB")


def normalize_photo(upload_bytes: bytes) -> Image.Image:
    if len(upload_bytes) > MAX_UPLOAD_BYTES:
        raise PhotoTooLargeError(f"{MAX_UPLOAD_MB} MB")
    format_name = identify_format(upload_bytes)
    if format_name != "JPEG":
        raise UnsupportedFormatError(format_name)

    image = decode_upright_jpeg(upload_bytes)
    side_px = min(*image.size, MAX_PHOTO_SIDE_PX)
    square = ImageOps.fit(image, (side_px, side_px), centering=CROP_CENTERING)
    photo = convert_to_srgb(square)
    # Pillow's encoder copies some entries of `info`, such as the comment, into the file.
    photo.info.clear()
    return photo


def encode_photo(photo: Image.Image) -> bytes:
    buffer = io.BytesIO()
    photo.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
