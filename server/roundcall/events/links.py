"""The URLs of an event's share page and of its downloads."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from flask import current_app
from itsdangerous import BadData, URLSafeTimedSerializer
from marshmallow import fields

from roundcall.accounts.models import User
from roundcall.core.database import db
from roundcall.core.errors import NotFoundError
from roundcall.core.schemas import ResponseSchema
from roundcall.events.models import Event
from roundcall.events.permissions import EventAccess, get_event_access

LINK_LIFETIME = timedelta(minutes=10)


def build_event_url(event_id: UUID) -> str:
    """Return the address of the event's page on this server, which opens the app."""
    return f"{current_app.config['PUBLIC_URL']}/e/{event_id}"


class SignedLinkSchema(ResponseSchema):
    url = fields.String()


@dataclass(frozen=True)
class EventDownload:
    """A file that opens in the browser, which has no bearer token, through a signed link."""

    path: str
    minimum_access: EventAccess

    def create_serializer(self) -> URLSafeTimedSerializer:
        return URLSafeTimedSerializer(current_app.config["SECRET_KEY"], salt=self.path)

    def create_link(self, event_id: UUID, user_id: UUID) -> dict[str, str]:
        """Return `{url}`, where the URL is `<PUBLIC_URL><path>/<token>`."""
        token = self.create_serializer().dumps([str(event_id), str(user_id)])
        return {"url": f"{current_app.config['PUBLIC_URL']}{self.path}/{token}"}

    def resolve_token(self, token: str) -> tuple[Event, User]:
        """Return the link's event and creator, who must still have `minimum_access`."""
        try:
            ids = self.create_serializer().loads(token, max_age=int(LINK_LIFETIME.total_seconds()))
        except BadData as error:
            raise NotFoundError("Link") from error
        event_id, user_id = map(UUID, ids)
        if get_event_access(event_id, user_id) < self.minimum_access:
            raise NotFoundError("Link")
        return db.session.get_one(Event, event_id), db.session.get_one(User, user_id)
