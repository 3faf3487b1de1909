from datetime import UTC, datetime
from decimal import Decimal
from types import SimpleNamespace
from uuid import uuid4

import marshmallow
import pytest
from marshmallow import fields

from roundcall.core.schemas import ResponseSchema
from roundcall.core.translations import Language

FIELDS = {
    "id": fields.UUID(),
    "name": fields.String(attribute="title"),
    "count": fields.Integer(),
    "flag": fields.Boolean(),
    "language": fields.Enum(Language, by_value=True),
    "time": fields.AwareDateTime(),
    "locale": fields.Enum(Language, attribute="language", dump_only=True),
    "total": fields.Integer(attribute="count", as_string=True, dump_only=True),
    "year": fields.AwareDateTime("%Y", attribute="time", dump_only=True),
    "tags": fields.List(fields.String()),
    "members": fields.List(fields.Nested({"name": fields.String()})),
    "team": fields.String(attribute="team.name", dump_default=None),
}
VALUES = {
    "id": uuid4(),
    "title": "Winter Cup",
    "count": Decimal(3),
    "flag": True,
    "language": Language.JAPANESE,
    "time": datetime(2027, 1, 10, 6, 0, 0, 120, UTC),
    "tags": ["a", "b"],
    "members": [{"name": "Mika", "email": "mika@example.com"}],
    "team": {"name": "Redline"},
}


@pytest.mark.parametrize("container", [dict, SimpleNamespace])
@pytest.mark.parametrize(
    "values", [VALUES, dict.fromkeys(VALUES), {}], ids=["values", "nulls", "missing"]
)
def test_response_schema_dumps_like_marshmallow(container, values):
    source = container(**values)

    dumped = ResponseSchema.from_dict(FIELDS)().dump(source)

    assert dumped == marshmallow.Schema.from_dict(FIELDS)().dump(source)
