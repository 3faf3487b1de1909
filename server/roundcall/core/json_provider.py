"""Encodes JSON responses with orjson, which is about ten times as fast as the `json` module."""

from typing import Any

import orjson
from flask import Response
from flask.json.provider import DefaultJSONProvider


class JsonProvider(DefaultJSONProvider):
    def response(self, body: Any) -> Response:
        return Response(orjson.dumps(body, option=orjson.OPT_NON_STR_KEYS), mimetype=self.mimetype)
