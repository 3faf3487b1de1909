"""Short-lived links for downloads that open in the browser, which has no bearer token."""

from datetime import timedelta
from typing import Any

from flask import current_app
from itsdangerous import BadData, URLSafeTimedSerializer
from marshmallow import fields

from roundcall.core.errors import NotFoundError
from roundcall.core.schemas import ResponseSchema

LINK_LIFETIME = timedelta(minutes=10)


class SignedLinkSchema(ResponseSchema):
    url = fields.String()


def create_link_serializer(path_prefix: str) -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(current_app.config["SECRET_KEY"], salt=path_prefix)


def create_signed_link(path_prefix: str, claims: dict[str, str]) -> dict[str, str]:
    """Return `{url}`, where the URL is `<PUBLIC_URL><path_prefix>/<token>`."""
    token = create_link_serializer(path_prefix).dumps(claims)
    return {"url": f"{current_app.config['PUBLIC_URL']}{path_prefix}/{token}"}


def read_link_claims(path_prefix: str, token: str) -> Any:
    try:
        return create_link_serializer(path_prefix).loads(
            token, max_age=int(LINK_LIFETIME.total_seconds())
        )
    except BadData as error:
        raise NotFoundError("Link") from error
