"""Base schemas: snake_case in Python, camelCase in JSON."""

from collections.abc import Callable, Mapping
from datetime import datetime
from functools import cached_property, partial
from operator import attrgetter
from typing import Any, NamedTuple

import marshmallow
from marshmallow import fields, missing

# What each of these field classes does with a value other than None, without format options.
SCALAR_CONVERTERS: dict[type, Callable[[Any], Any]] = {
    fields.AwareDateTime: datetime.isoformat,
    fields.Boolean: bool,
    fields.Enum: attrgetter("value"),
    fields.Integer: int,
    fields.String: str,
    fields.UUID: str,
}


class DumpStep(NamedTuple):
    """`convert` is None for a field that has to serialize itself."""

    key: str
    attribute: str
    convert: Callable[[Any], Any] | None
    field: fields.Field[Any]


def find_converter(field: fields.Field[Any]) -> Callable[[Any], Any] | None:
    if type(field) is fields.List and type(field.inner) is fields.Nested:
        return partial(field.inner.schema.dump, many=True)
    has_format_option = (
        getattr(field, "by_value", True) is not True
        or getattr(field, "as_string", False)
        or getattr(field, "format", None) not in (None, "iso")
    )
    return None if has_format_option else SCALAR_CONVERTERS.get(type(field))


def create_dump_step(name: str, field: fields.Field[Any]) -> DumpStep:
    attribute = field.attribute or name
    is_plain_attribute = "." not in attribute and field.dump_default is missing
    convert = find_converter(field) if is_plain_attribute else None
    return DumpStep(field.data_key or name, attribute, convert, field)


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

    @cached_property
    def dump_steps(self) -> list[DumpStep]:
        return [create_dump_step(name, field) for name, field in self.dump_fields.items()]

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        """Marshmallow's default raises and catches an exception for each attribute of a row."""
        if "." in attr:
            return super().get_attribute(obj, attr, default)
        return obj.get(attr, default) if isinstance(obj, Mapping) else getattr(obj, attr, default)

    def _serialize(self, obj: Any, *, many: bool = False) -> Any:
        """Give Marshmallow's output without its six function calls for each scalar value."""
        if many:
            return [self._serialize(item) for item in obj]
        read_value = obj.get if isinstance(obj, Mapping) else partial(getattr, obj)
        data = {}
        for key, attribute, convert, field in self.dump_steps:
            if convert is None:
                value = field.serialize(attribute, obj, self.get_attribute)
                if value is not missing:
                    data[key] = value
            elif (value := read_value(attribute, missing)) is not missing:
                data[key] = None if value is None else convert(value)
        return data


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
