"""Builders of the files that phones and cameras produce."""

import io
import struct

from matplotlib.cbook import get_sample_data
from PIL import ExifTags, Image, ImageCms

# The XYZ coordinates of Display P3's primaries, adapted to D50.
DISPLAY_P3_COLORANTS = {
    b"rXYZ": (0.5151, 0.2412, -0.0011),
    b"gXYZ": (0.2920, 0.6922, 0.0419),
    b"bXYZ": (0.1571, 0.0666, 0.7841),
}


def load_portrait():
    return Image.open(get_sample_data("grace_hopper.jpg", asfileobj=False))


def encode_image(image, image_format="JPEG", **options):
    buffer = io.BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def build_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Artist] = "private-name"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 30.0, 0.0)}
    return exif


def build_jpeg_with_metadata():
    return encode_image(
        load_portrait(),
        exif=build_exif(),
        comment="private-comment",
        xmp=b"<x>private-xmp</x>",
        icc_profile=build_display_p3_profile(),
    )


def build_display_p3_profile():
    """Replace the primaries of the sRGB profile, whose white point and curves P3 shares."""
    profile = bytearray(ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes())
    for tag, xyz in DISPLAY_P3_COLORANTS.items():
        (tag_offset,) = struct.unpack_from(">I", profile, profile.index(tag) + 4)
        struct.pack_into(">3i", profile, tag_offset + 8, *(round(value * 65536) for value in xyz))
    return bytes(profile)


def list_jpeg_segments(jpeg):
    """Return the names of the application and comment segments; APP0 is the JFIF header."""
    return [name for name, _ in Image.open(io.BytesIO(jpeg)).applist]
