from typing import Any
from uuid import UUID

from roundcall.accounts.permissions import (
    get_current_user_id,
    get_user_rate_limit_key,
    require_user,
)
from roundcall.core.api import Blueprint, authorize
from roundcall.core.pagination import Page, PageQuerySchema
from roundcall.core.rate_limits import limiter
from roundcall.events.permissions import require_event_viewer
from roundcall.messages import schemas
from roundcall.messages.models import Message
from roundcall.messages.operations import messages, mutes, rooms, threads, unread
from roundcall.messages.operations.summaries import ThreadSummary
from roundcall.messages.permissions import get_readable_message, require_thread_member

blueprint = Blueprint("messages", __name__)


@blueprint.get("/threads")
@authorize(require_user)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.ThreadPageSchema)
def list_threads(query: dict[str, Any]) -> Page:
    return threads.list_threads(get_current_user_id(), query)


@blueprint.get("/threads/<uuid:thread_id>")
@authorize(require_thread_member)
@blueprint.response(200, schemas.ThreadSchema)
def get_thread(thread_id: UUID) -> ThreadSummary:
    return threads.get_thread(thread_id, get_current_user_id())


@blueprint.get("/events/<uuid:event_id>/threads/<uuid:user_id>")
@authorize(require_event_viewer)
@blueprint.response(200, schemas.ThreadSchema)
def get_direct_thread(event_id: UUID, user_id: UUID) -> ThreadSummary:
    """The thread between the caller and `user_id`: one organizer and one participant."""
    return threads.get_direct_thread(event_id, get_current_user_id(), user_id)


@blueprint.get("/events/<uuid:event_id>/rooms")
@authorize(require_event_viewer)
@blueprint.response(200, schemas.RoomPageSchema)
def list_rooms(event_id: UUID) -> Page:
    """The caller's team room and group room, in that order. Either may be absent."""
    return Page(rooms.list_rooms(event_id, get_current_user_id()))


@blueprint.get("/threads/<uuid:thread_id>/messages")
@authorize(require_thread_member)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.MessagePageSchema)
def list_messages(query: dict[str, Any], thread_id: UUID) -> Page:
    """Newest first."""
    return messages.list_messages(thread_id, query)


@blueprint.post("/threads/<uuid:thread_id>/messages")
@authorize(require_thread_member)
@limiter.limit("60 per minute", key_func=get_user_rate_limit_key)
@blueprint.arguments(schemas.NewMessageSchema)
@blueprint.response(201, schemas.MessageSchema)
def send_message(new_message: dict[str, Any], thread_id: UUID) -> Message:
    return messages.send_message(thread_id, get_current_user_id(), **new_message)


@blueprint.get("/messages/<uuid:message_id>")
@authorize(require_user)
@blueprint.response(200, schemas.MessageSchema)
def get_message(message_id: UUID) -> Message:
    return get_readable_message(message_id, get_current_user_id())


@blueprint.put("/threads/<uuid:thread_id>/read-mark")
@authorize(require_thread_member)
@blueprint.arguments(schemas.ReadMarkSchema)
@blueprint.response(204)
def mark_thread_read(read_mark: dict[str, Any], thread_id: UUID) -> None:
    unread.advance_read_mark(thread_id, get_current_user_id(), read_mark["sequence"])


@blueprint.get("/threads/unread-count")
@authorize(require_user)
@blueprint.response(200, schemas.UnreadMessagesSchema)
def count_unread_messages() -> dict[str, int]:
    return {"unread_count": unread.count_unread_messages(get_current_user_id())}


@blueprint.get("/mutes")
@authorize(require_user)
@blueprint.response(200, schemas.MutedUserPageSchema)
def list_muted_users() -> Page:
    return Page(mutes.list_muted_users(get_current_user_id()))


@blueprint.put("/mutes/<uuid:user_id>")
@authorize(require_user)
@blueprint.response(204)
def mute_user(user_id: UUID) -> None:
    mutes.mute_user(get_current_user_id(), user_id)


@blueprint.delete("/mutes/<uuid:user_id>")
@authorize(require_user)
@blueprint.response(204)
def unmute_user(user_id: UUID) -> None:
    mutes.unmute_user(get_current_user_id(), user_id)
