"""Base schemas: snake_case in Python, camelCase in JSON."""

from typing import Any

import marshmallow
from marshmallow import fields


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class RequestSchema(marshmallow.Schema):
    """Ignores unknown fields, so a client can send back an object that it has read."""

    class Meta:
        unknown = marshmallow.EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)


class ResponseSchema(RequestSchema):
    """Documents every field as always present. A nullable field needs `allow_none=True`."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True


class FieldErrorSchema(ResponseSchema):
    code = fields.String()
    message = fields.String()
    parameters = fields.Dict()


class ErrorSchema(marshmallow.Schema):
    """Some errors add keys of their own, which their routes document."""

    class Meta:
        unknown = marshmallow.INCLUDE

    code = fields.String(required=True)
    message = fields.String(required=True)
    field_errors = fields.Dict(
        keys=fields.String(), values=fields.Nested(FieldErrorSchema), data_key="fields"
    )
