import pytest
from marshmallow import ValidationError

from roundcall.core.api import Blueprint
from roundcall.core.configuration import MAX_JSON_BODY_BYTES
from roundcall.core.fields import StrictBoolean, StrictInteger, Text, Timestamp


@pytest.mark.parametrize("value", [1.7, "1", True])
def test_strict_integer_refuses_other_types(value):
    with pytest.raises(ValidationError):
        StrictInteger(minimum=0, maximum=9).deserialize(value)


@pytest.mark.parametrize("value", ["yes", 1])
def test_strict_boolean_refuses_other_types(value):
    with pytest.raises(ValidationError):
        StrictBoolean().deserialize(value)


@pytest.mark.parametrize("value", ["a\x00b", "\ud83d"])
def test_text_refuses_characters_that_postgresql_cannot_store(value):
    with pytest.raises(ValidationError):
        Text(max_length=9).deserialize(value)


def test_multiline_text_converts_windows_line_ends():
    assert Text(max_length=9, is_multiline=True).deserialize("a\r\n\r\nb\r\n") == "a\n\nb"


@pytest.mark.parametrize("value", ["2027-01-15T19:00:00", "9999-12-31T23:59:59-10:00"])
def test_timestamp_needs_an_offset_and_a_supported_year(value):
    with pytest.raises(ValidationError):
        Timestamp().deserialize(value)


def test_validation_error_has_the_documented_shape(player):
    response = player.patch("/account", {"games": ["Chess", ""]})

    assert response.status_code == 422
    assert response.json == {
        "code": "invalid_input",
        "message": "games.1: Length must be between 1 and 60.",
        "fields": {
            "games.1": {
                "code": "too_short",
                "message": "Length must be between 1 and 60.",
                "parameters": {"min": 1, "max": 60},
            }
        },
    }


@pytest.mark.parametrize("body", ["[]", "{", "null"])
def test_body_that_is_not_a_json_object_is_422(player, body):
    response = player.patch("/account", data=body, content_type="application/json")

    assert response.status_code == 422


@pytest.mark.parametrize(
    "body", ["[" * 100_000, '{"games": ' + "9" * 5000 + "}"], ids=["deep nesting", "long number"]
)
def test_json_past_the_limits_of_the_parser_is_422(player, body):
    response = player.patch("/account", data=body, content_type="application/json")

    assert response.status_code == 422


def test_oversized_json_body_is_413(player):
    response = player.patch("/account", {"displayName": "a" * MAX_JSON_BODY_BYTES})

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")


def test_unknown_path_has_the_error_shape(anonymous):
    assert anonymous.get("/missing").json["code"] == "not_found"


def test_route_without_an_access_rule_cannot_be_registered():
    with pytest.raises(TypeError, match="has no @authorize rule"):
        Blueprint("example", __name__).get("/example")(lambda: "secret")
