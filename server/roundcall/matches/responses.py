"""Responses whose bytes are prepared once and served many times."""

import gzip

from flask import Response, request


def send_revalidated(etag: str, content_type: str, gzipped_body: bytes) -> Response:
    """Answer 304 to a GET that names `etag`, and otherwise send the encoding that it accepts."""
    headers = {
        "ETag": f'W/"{etag}"',
        "Cache-Control": "private, no-cache",
        "Vary": "Accept-Encoding",
    }
    if request.method == "GET" and request.if_none_match.contains_weak(etag):
        return Response(status=304, headers=headers)
    if request.accept_encodings["gzip"]:
        headers["Content-Encoding"] = "gzip"
        return Response(gzipped_body, headers=headers, content_type=content_type)
    return Response(gzip.decompress(gzipped_body), headers=headers, content_type=content_type)
