"""The blueprint class of all routes. A route without an access rule cannot be registered."""

from collections.abc import Callable
from functools import wraps
from typing import Any

import flask_smorest
from flask import Request, request
from marshmallow import Schema
from webargs.flaskparser import FlaskParser

from roundcall.core.errors import InvalidInputError
from roundcall.core.rate_limits import WRITES_PER_USER_LIMIT, limit_writes
from roundcall.core.schemas import ErrorSchema, convert_to_camel_case

View = Callable[..., Any]
AccessRule = Callable[..., object]

READ_METHODS = ("GET", "HEAD")
BEARER_SECURITY_SCHEME = {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ErrorSchema


def allow_anonymous(**path_parameters: object) -> None:
    """The access rule of a route that needs no token."""


def authorize(
    access_rule: AccessRule, *, write_limit: str = WRITES_PER_USER_LIMIT
) -> Callable[[View], View]:
    """Call `access_rule` with the route's path parameters before the request body is parsed.

    The rule raises an ApiError to deny access. Put this directly below the route decorator.
    `write_limit` is each user's rate limit on a route that writes.
    """

    def decorate_view(view: View) -> View:
        limited_view = limit_writes(view, write_limit)

        @wraps(view)
        def call_authorized_view(**path_parameters: Any) -> Any:
            access_rule(**path_parameters)
            if request.method in READ_METHODS:
                return view(**path_parameters)
            return limited_view(**path_parameters)

        call_authorized_view.access_rule = access_rule  # type: ignore[attr-defined]
        return call_authorized_view

    return decorate_view


class RequestParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        try:
            return super().load_json(req, schema)
        except (RecursionError, ValueError) as error:
            raise InvalidInputError.from_field(
                "body", "invalid", "The JSON is nested too deeply or has too long a number."
            ) from error


class Blueprint(flask_smorest.Blueprint):
    """Names each OpenAPI operation after its view function."""

    ARGUMENTS_PARSER = RequestParser()

    def add_url_rule(
        self, rule: str, endpoint: str | None, view_func: View, **options: Any
    ) -> None:
        access_rule = getattr(view_func, "access_rule", None)
        if access_rule is None:
            raise TypeError(f"View {view_func.__name__} of route {rule} has no @authorize rule")
        documented_view = self.doc(
            operationId=convert_to_camel_case(view_func.__name__),
            security=[] if access_rule is allow_anonymous else [{"bearer": []}],
        )(view_func)
        super().add_url_rule(rule, endpoint, documented_view, **options)
