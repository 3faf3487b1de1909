"""Marshmallow validators whose errors carry a code and parameters for the app to translate.

They subclass Marshmallow's own, so that their limits appear in the OpenAPI document.
"""

from collections.abc import Sized
from typing import Any

from marshmallow import ValidationError, validate

from roundcall.core.errors import FieldError


def create_validation_error(code: str, message: str, **parameters: Any) -> ValidationError:
    return ValidationError(FieldError(code, message, **parameters))


class Length(validate.Length):
    def __call__(self, value: Any) -> Any:
        try:
            return super().__call__(value)
        except ValidationError as error:
            raise create_validation_error(
                self.get_error_code(value), str(error), min=self.min, max=self.max
            ) from error

    def get_error_code(self, value: Sized) -> str:
        is_too_long = self.max is not None and len(value) > self.max
        if isinstance(value, str):
            return "too_long" if is_too_long else "too_short"
        return "too_many_items" if is_too_long else "too_few_items"


class Range(validate.Range):
    def __call__(self, value: Any) -> Any:
        try:
            return super().__call__(value)
        except ValidationError as error:
            raise create_validation_error(
                "out_of_range", str(error), min=self.min, max=self.max
            ) from error
