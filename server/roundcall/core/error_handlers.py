"""Converts the exceptions of Flask, webargs, JWT and SQLAlchemy to the API's error shape."""

from collections.abc import Iterator
from typing import Any

from flask import Flask, Response, current_app, json, request
from flask.typing import ResponseReturnValue
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from marshmallow.fields import Field
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from roundcall.core.errors import (
    ApiError,
    FieldError,
    InvalidInputError,
    PayloadTooLargeError,
    ServiceUnavailableError,
    TooManyRequestsError,
    UnauthorizedError,
)

REQUIRED_MESSAGES = (Field.default_error_messages["required"], Field.default_error_messages["null"])


def flatten_field_errors(messages: Any, path: tuple[str, ...]) -> Iterator[tuple[str, FieldError]]:
    """Yield the dotted path and first error of each field in Marshmallow's nested `messages`."""
    if isinstance(messages, dict):
        for key, nested_messages in messages.items():
            nested_path = path if key == "_schema" else (*path, str(key))
            yield from flatten_field_errors(nested_messages, nested_path)
        return
    message = messages[0]
    if not isinstance(message, FieldError):
        message = FieldError("required" if message in REQUIRED_MESSAGES else "invalid", message)
    yield ".".join(path) or "body", message


def handle_api_error(error: ApiError) -> ResponseReturnValue:
    # An error can quote invalid input, such as a lone surrogate, which orjson refuses to encode.
    return Response(json.dumps(error.body), error.status_code, mimetype="application/json")


def handle_http_exception(error: HTTPException) -> ResponseReturnValue:
    # webargs attaches the messages of the one request location that failed validation.
    messages_by_location = getattr(error, "data", {}).get("messages")
    if messages_by_location and error.code == 400:
        return handle_api_error(InvalidInputError.from_field("body", "invalid", "Not valid JSON."))
    if messages_by_location:
        (messages,) = messages_by_location.values()
        return handle_api_error(InvalidInputError(dict(flatten_field_errors(messages, ()))))
    if error.code == 413:
        message = f"The request body exceeds {request.max_content_length} bytes."
        return handle_api_error(PayloadTooLargeError("payload_too_large", message))
    if error.code == 429:
        return handle_api_error(TooManyRequestsError(f"Rate limit exceeded: {error.description}."))
    body = {"code": error.name.lower().replace(" ", "_"), "message": error.description}
    headers = [header for header in error.get_headers() if header[0] != "Content-Type"]
    return body, error.code or 500, headers


def handle_token_error(error: Exception) -> ResponseReturnValue:
    return handle_api_error(UnauthorizedError(f"Invalid bearer token: {error}"))


def handle_database_outage(error: Exception) -> ResponseReturnValue:
    current_app.logger.error("Database unavailable: %s", error)
    return handle_api_error(
        ServiceUnavailableError("service_unavailable", "The database is unavailable. Retry.")
    )


def list_subclasses(base_class: type[Exception]) -> list[type[Exception]]:
    """Return `base_class` and all of its direct and indirect subclasses."""
    return [
        base_class,
        *(nested for direct in base_class.__subclasses__() for nested in list_subclasses(direct)),
    ]


def register_error_handlers(app: Flask) -> None:
    """Call after the extensions' `init_app`: these handlers replace theirs."""
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(PoolTimeoutError, handle_database_outage)
    # Flask-JWT-Extended registers one handler per subclass, and several of them answer 422.
    for error_class in [*list_subclasses(JWTExtendedException), *list_subclasses(PyJWTError)]:
        app.register_error_handler(error_class, handle_token_error)
