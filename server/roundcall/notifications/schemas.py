from marshmallow import fields

from roundcall.core.pagination import MAX_PAGE_SIZE, create_page_schema
from roundcall.core.schemas import RequestSchema, ResponseSchema
from roundcall.core.validators import Length
from roundcall.notifications.models import NotificationKind


class NotificationEventSchema(ResponseSchema):
    """No more than the preview of an invite-only event, since the user may have left it."""

    id = fields.UUID()
    title = fields.String()
    start_at = fields.AwareDateTime(allow_none=True)
    is_deleted = fields.Boolean()


class NotificationSchema(ResponseSchema):
    id = fields.UUID()
    kind = fields.Enum(NotificationKind, by_value=True)
    parameters = fields.Dict()
    event = fields.Nested(NotificationEventSchema, allow_none=True)
    read_at = fields.AwareDateTime(allow_none=True)
    created_at = fields.AwareDateTime()


NotificationPageSchema = create_page_schema(NotificationSchema)


class UnreadNotificationCountSchema(ResponseSchema):
    unread_count = fields.Integer()


class NotificationSelectionSchema(RequestSchema):
    ids = fields.List(
        fields.UUID(),
        validate=Length(max=MAX_PAGE_SIZE),
        metadata={"description": "Omit it to select all of the user's notifications."},
    )
