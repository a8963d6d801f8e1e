"""A portrait's JPEG files, which are stored and deleted together with its row."""

import io
from collections.abc import Sequence
from uuid import UUID, uuid4

from PIL import Image, ImageOps

from morrow.database import db
from morrow.media.deletion import schedule_file_deletion
from morrow.media.storage import build_user_prefix, get_media_storage
from morrow.portraits.models import Portrait
from morrow.portraits.rules import TIER_SIZES_PX, ImageSize, Tier

THUMBNAIL_SIZE_PX = 192
JPEG_QUALITY = 88
AI_GENERATED_XMP = (
    b'<x:xmpmeta xmlns:x="adobe:ns:meta/">'
    b'<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">'
    b'<rdf:Description rdf:about=""'
    b' xmlns:Iptc4xmpExt="http://iptc.org/std/Iptc4xmpExt/2008-02-29/"'
    b" Iptc4xmpExt:DigitalSourceType="
    b'"http://cv.iptc.org/newscodes/digitalsourcetype/trainedAlgorithmicMedia"/>'
    b"</rdf:RDF></x:xmpmeta>"
)


def generate_storage_key(user_id: UUID) -> str:
    return f"{build_user_prefix(user_id)}/portraits/{uuid4()}"


def encode_square_jpeg(image: Image.Image, size_px: int) -> bytes:
    # Hamming downscales about as sharply as bicubic at half its cost.
    square = ImageOps.fit(image, (size_px, size_px), Image.Resampling.HAMMING)
    buffer = io.BytesIO()
    square.save(buffer, "JPEG", quality=JPEG_QUALITY, xmp=AI_GENERATED_XMP)
    return buffer.getvalue()


def encode_portrait(image: Image.Image, tier: Tier) -> dict[ImageSize, bytes]:
    return {
        ImageSize.FULL: encode_square_jpeg(image, TIER_SIZES_PX[tier]),
        ImageSize.THUMBNAIL: encode_square_jpeg(image, THUMBNAIL_SIZE_PX),
    }


def store_portrait(portrait: Portrait, jpegs: dict[ImageSize, bytes]) -> None:
    """Write the files and add the row. Call `begin_file_transaction` first."""
    for size, jpeg in jpegs.items():
        get_media_storage().write_file(portrait.build_file_key(size), jpeg)
    db.session.add(portrait)


def discard_portraits(portraits: Sequence[Portrait]) -> None:
    if not portraits:
        return
    schedule_file_deletion(portrait.storage_key for portrait in portraits)
    for portrait in portraits:
        db.session.delete(portrait)
    # The unit of work deletes last, which is too late for a row that replaces one of these.
    db.session.flush()
