from marshmallow import fields

from roundcall.accounts.schemas import UserSummarySchema
from roundcall.core.fields import MAX_INTEGER, StrictInteger, Text
from roundcall.core.pagination import create_page_schema
from roundcall.core.schemas import RequestSchema, ResponseSchema
from roundcall.messages.models import ThreadKind

MAX_MESSAGE_LENGTH = 2000


class EventReferenceSchema(ResponseSchema):
    id = fields.UUID()
    title = fields.String()


class MessageSchema(ResponseSchema):
    id = fields.UUID()
    thread_id = fields.UUID()
    sequence = fields.Integer(metadata={"description": "Counts from 1 within the thread."})
    sender_id = fields.UUID()
    sender = fields.Nested(UserSummarySchema)
    body = fields.String()
    sent_at = fields.AwareDateTime(attribute="created_at")
    idempotency_key = fields.UUID(allow_none=True)


class NewMessageSchema(RequestSchema):
    body = Text(min_length=1, max_length=MAX_MESSAGE_LENGTH, is_multiline=True, required=True)
    idempotency_key = fields.UUID(load_default=None)


class ThreadSchema(ResponseSchema):
    id = fields.UUID()
    kind = fields.Enum(ThreadKind, by_value=True)
    name = fields.String(allow_none=True, metadata={"description": "The team's or group's name."})
    event = fields.Nested(EventReferenceSchema)
    other_user = fields.Nested(UserSummarySchema, allow_none=True)
    is_closed = fields.Boolean(
        metadata={"description": "The other user of a direct thread has left the event."}
    )
    last_message = fields.Nested(MessageSchema, allow_none=True)
    unread_count = fields.Integer()


class RoomMemberSchema(ResponseSchema):
    entry_id = fields.UUID(attribute="id")
    display_name = fields.String()
    user = fields.Nested(UserSummarySchema, allow_none=True)
    team_name = fields.String(allow_none=True)
    is_captain = fields.Boolean()


class RoomSchema(ResponseSchema):
    thread = fields.Nested(ThreadSchema)
    members = fields.List(fields.Nested(RoomMemberSchema))
    group_id = fields.UUID(allow_none=True)


class ReadMarkSchema(RequestSchema):
    sequence = StrictInteger(minimum=0, maximum=MAX_INTEGER, required=True)


class UnreadMessagesSchema(ResponseSchema):
    unread_count = fields.Integer()


class MutedUserSchema(UserSummarySchema):
    """A user whose messages the caller has muted."""


MessagePageSchema = create_page_schema(MessageSchema)
ThreadPageSchema = create_page_schema(ThreadSchema)
RoomPageSchema = create_page_schema(RoomSchema)
MutedUserPageSchema = create_page_schema(MutedUserSchema)
