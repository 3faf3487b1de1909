"""Stores uploaded images on disk, always re-encoded and under a random name."""

import secrets
from collections.abc import Callable, Collection
from datetime import timedelta
from functools import wraps
from io import BytesIO
from pathlib import Path
from typing import Any

from flask import Response, current_app, request, send_from_directory
from PIL import Image, ImageOps
from werkzeug.datastructures import FileStorage
from werkzeug.utils import secure_filename

from roundcall.core.api import View
from roundcall.core.clock import get_current_time
from roundcall.core.configuration import MAX_JSON_BODY_BYTES
from roundcall.core.errors import InvalidInputError, PayloadTooLargeError, ServiceUnavailableError
from roundcall.core.transactions import run_after_commit, run_after_rollback

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
MAX_UPLOAD_BYTES = 15_000_000
MAX_UPLOAD_PIXELS = 52_000_000
MAX_STORED_BYTES = 1_000_000
JPEG_QUALITIES = (85, 70, 55, 40, 25, 10)
# A younger file may belong to a transaction that has not committed yet.
MIN_ORPHAN_AGE = timedelta(hours=1)


def accept_images(image_count: int) -> Callable[[View], View]:
    """Raise a route's body size limit to fit `image_count` images. Put it above `arguments`."""

    def decorate_view(view: View) -> View:
        @wraps(view)
        def call_view_with_limit(**path_parameters: Any) -> Any:
            request.max_content_length = MAX_JSON_BODY_BYTES + image_count * MAX_UPLOAD_BYTES
            return view(**path_parameters)

        return call_view_with_limit

    return decorate_view


def decode_image(upload: FileStorage, field_path: str, max_side_pixels: int) -> Image.Image:
    """Return `upload` upright, in RGB, within `max_side_pixels` and without metadata."""
    filename = secure_filename(upload.filename or "")
    content = upload.read()
    too_large_error = PayloadTooLargeError(
        "image_too_large",
        f"Image {filename!r} exceeds {MAX_UPLOAD_BYTES} bytes or {MAX_UPLOAD_PIXELS} pixels.",
    )
    if len(content) > MAX_UPLOAD_BYTES:
        raise too_large_error
    try:
        source = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if source.width * source.height > MAX_UPLOAD_PIXELS:
            raise too_large_error
        source.thumbnail((max_side_pixels, max_side_pixels))
        upright_image = ImageOps.exif_transpose(source).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError.from_field(
            field_path, "not_an_image", f"File {filename!r} is not a JPEG, PNG, WebP or GIF image."
        ) from error
    image = Image.new("RGB", upright_image.size, "white")
    image.paste(upright_image, mask=upright_image)
    return image


def encode_jpeg(image: Image.Image) -> bytes:
    """Encode at the highest quality that fits MAX_STORED_BYTES."""
    for quality in JPEG_QUALITIES:
        buffer = BytesIO()
        image.save(buffer, "JPEG", quality=quality)
        if buffer.tell() <= MAX_STORED_BYTES:
            return buffer.getvalue()
    raise PayloadTooLargeError(
        "image_too_large", f"The image does not compress to {MAX_STORED_BYTES} bytes."
    )


def get_category_directory(category: str) -> Path:
    upload_directory: Path = current_app.config["UPLOAD_DIRECTORY"]
    return upload_directory / category


def store_image(
    upload: FileStorage, *, field_path: str, category: str, max_side_pixels: int
) -> str:
    """Write `upload` as a JPEG file and return its filename. A rollback deletes the file."""
    content = encode_jpeg(decode_image(upload, field_path, max_side_pixels))
    path = get_category_directory(category) / f"{secrets.token_hex(16)}.jpg"
    try:
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)
    except OSError as error:
        current_app.logger.error("Could not write %s: %s", path, error)
        raise ServiceUnavailableError(
            "storage_unavailable", "UPLOAD_DIRECTORY is not writable."
        ) from error
    run_after_rollback(lambda: unlink_file(path))
    return path.name


def unlink_file(path: Path) -> None:
    """Log a failure instead of raising: `delete_orphaned_images` retries later."""
    try:
        path.unlink(missing_ok=True)
    except OSError as error:
        current_app.logger.error("Could not delete %s: %s", path, error)


def delete_image(category: str, filename: str) -> None:
    """Delete the file after the current transaction commits."""
    run_after_commit(lambda: unlink_file(get_category_directory(category) / filename))


def delete_orphaned_images(category: str, referenced_filenames: Collection[str]) -> None:
    max_modified_time = (get_current_time() - MIN_ORPHAN_AGE).timestamp()
    for path in get_category_directory(category).glob("*.jpg"):
        if path.name not in referenced_filenames and path.stat().st_mtime < max_modified_time:
            unlink_file(path)


def send_image(category: str, filename: str) -> Response:
    response = send_from_directory(
        get_category_directory(category), secure_filename(filename), mimetype="image/jpeg"
    )
    response.headers["Cache-Control"] = "private, max-age=86400"
    return response
