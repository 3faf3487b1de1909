"""The errors that operations raise. Each becomes a `{code, message, fields?}` response."""

from collections.abc import Mapping
from typing import Any, Self


class FieldError(str):
    """A Marshmallow error message with a `code` and `parameters` for the app to translate."""

    code: str
    parameters: dict[str, Any]

    def __new__(cls, code: str, message: str, **parameters: Any) -> Self:
        instance = super().__new__(cls, message)
        instance.code = code
        instance.parameters = parameters
        return instance


class ApiError(Exception):
    """`details` are added to the response body under their own camelCase keys."""

    status_code = 500

    def __init__(self, code: str, message: str, **details: Any) -> None:
        super().__init__(message)
        self.body = {"code": code, "message": message, **details}


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(self, message: str) -> None:
        super().__init__("unauthorized", message)


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    """The resource is missing or hidden. The response does not say which."""

    status_code = 404

    def __init__(self, resource_name: str) -> None:
        super().__init__("not_found", f"{resource_name} not found.")


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    """`fields` maps each dotted camelCase field path to its error."""

    status_code = 422

    def __init__(self, fields: Mapping[str, FieldError], code: str = "invalid_input") -> None:
        super().__init__(
            code,
            " ".join(f"{path}: {error}" for path, error in fields.items()),
            fields={
                path: {"code": error.code, "message": str(error), "parameters": error.parameters}
                for path, error in fields.items()
            },
        )

    @classmethod
    def from_field(cls, path: str, code: str, message: str, **parameters: Any) -> Self:
        """Create an error for one field. Its `code` is the response's code too."""
        return cls({path: FieldError(code, message, **parameters)}, code)


class TooManyRequestsError(ApiError):
    status_code = 429

    def __init__(self, message: str) -> None:
        super().__init__("too_many_requests", message)


class ServiceUnavailableError(ApiError):
    status_code = 503
