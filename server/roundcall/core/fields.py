"""Marshmallow fields for request data."""

import re
import unicodedata
from datetime import UTC, datetime
from typing import Any

from marshmallow import fields, validate

from roundcall.core.validators import Length, Range, create_validation_error

# PostgreSQL stores no NUL character, and UTF-8 encodes no lone surrogate.
UNSTORABLE_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")
MIN_TIMESTAMP_YEAR = 2000
MAX_TIMESTAMP_YEAR = 2100
MAX_EMAIL_LENGTH = 254
# The largest value of a PostgreSQL `integer` column.
MAX_INTEGER = 2**31 - 1


class Text(fields.String):
    """A length-limited string in NFC, without surrounding whitespace.

    Unless `is_multiline`, each inner run of whitespace becomes one space.
    """

    def __init__(
        self, *, max_length: int, min_length: int = 0, is_multiline: bool = False, **kwargs: Any
    ) -> None:
        super().__init__(**kwargs)
        self.validators.insert(0, Length(min=min_length or None, max=max_length))
        self.is_multiline = is_multiline

    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        if UNSTORABLE_CHARACTER_PATTERN.search(text):
            raise create_validation_error("invalid", "Contains NUL or a lone surrogate.")
        text = unicodedata.normalize("NFC", text)
        return "\n".join(text.strip().splitlines()) if self.is_multiline else " ".join(text.split())


class EmailAddress(Text):
    """An email address in lower case, with full-width characters converted to ASCII."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            max_length=MAX_EMAIL_LENGTH,
            validate=validate.Email(),
            metadata={"format": "email"},
            **kwargs,
        )

    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        return unicodedata.normalize("NFKC", text).lower()


class StrictInteger(fields.Integer):
    """A bounded JSON integer. Marshmallow's default would truncate 1.7 to 1."""

    def __init__(self, *, minimum: int, maximum: int, **kwargs: Any) -> None:
        super().__init__(strict=True, **kwargs)
        self.validators.insert(0, Range(min=minimum, max=maximum))


class StrictBoolean(fields.Boolean):
    """A JSON boolean. Marshmallow's default would accept "yes" and 1."""

    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> bool:
        if not isinstance(value, bool):
            raise self.make_error("invalid")
        return value


class Timestamp(fields.AwareDateTime):
    """An ISO 8601 time with an offset, converted to UTC."""

    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> datetime:
        timestamp = super()._deserialize(value, attr, data, **kwargs)
        Range(min=MIN_TIMESTAMP_YEAR, max=MAX_TIMESTAMP_YEAR)(timestamp.year)
        return timestamp.astimezone(UTC)
