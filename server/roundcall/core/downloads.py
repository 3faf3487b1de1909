"""File download responses."""

import csv
from collections.abc import Iterable, Sequence
from datetime import datetime
from io import BytesIO, StringIO
from zoneinfo import ZoneInfo

from flask import Response, send_file

FORMULA_PREFIXES = tuple("=+-@\t\r\n＝＋－＠")


def escape_formula(value: object) -> object:
    """Prefix an apostrophe to text that a spreadsheet would evaluate as a formula."""
    return f"'{value}" if isinstance(value, str) and value.startswith(FORMULA_PREFIXES) else value


def send_download(content: bytes, filename: str, mimetype: str) -> Response:
    # A slash in an event title must not read as a directory.
    download_name = filename.replace("/", "-").replace("\\", "-")
    return send_file(BytesIO(content), mimetype, as_attachment=True, download_name=download_name)


def send_csv(rows: Iterable[Sequence[object]], filename: str) -> Response:
    buffer = StringIO()
    csv.writer(buffer).writerows([escape_formula(value) for value in row] for row in rows)
    # Excel reads UTF-8 only after a byte order mark.
    return send_download(buffer.getvalue().encode("utf-8-sig"), filename, "text/csv")


def format_local_time(timestamp: datetime | None, time_zone: str) -> str:
    """Format `timestamp` so that a spreadsheet reads it as a date and time."""
    return f"{timestamp.astimezone(ZoneInfo(time_zone)):%Y-%m-%d %H:%M}" if timestamp else ""
