"""Serves each bracket from bytes that are serialized and compressed once per revision."""

import gzip
import json
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Lock
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select

from roundcall.core.database import db
from roundcall.matches.competitors import Payload
from roundcall.matches.models import Bracket
from roundcall.matches.operations.guards import select_bracket
from roundcall.matches.payloads import build_empty_bracket, fetch_bracket
from roundcall.matches.storage import get_revision_floor, list_brackets, load_bracket

MAX_CACHE_BYTES = 32_000_000
GZIP_LEVEL = 4

FIRST_REVISION_QUERY = (
    select(Bracket.id, Bracket.revision)
    .where(Bracket.event_id == bindparam("event_id"))
    .order_by(Bracket.index)
    .limit(1)
)
SELECTED_REVISION_QUERY = FIRST_REVISION_QUERY.where(Bracket.id == bindparam("bracket_id"))


class SerializedBracket(NamedTuple):
    revision: int
    etag: str
    body: bytes
    gzipped_body: bytes


# The latest revision that this process served of each bracket, oldest first.
cached_brackets: dict[UUID, SerializedBracket] = {}
# After a change, one request serializes the bracket while the others wait for its result.
serialization_lock = Lock()


def get_serialized_bracket(event_id: UUID, bracket_id: UUID | None) -> SerializedBracket:
    """Return bracket `bracket_id`, or the event's first. Call it outside `open_transaction`."""
    current = (
        db.session.connection()
        .execute(
            SELECTED_REVISION_QUERY if bracket_id else FIRST_REVISION_QUERY,
            {"event_id": event_id, "bracket_id": bracket_id},
        )
        .first()
    )
    if current is None:
        return serialize_bracket(event_id, bracket_id)
    if cached := find_cached_bracket(*current):
        return cached
    # A waiting request must not hold a pooled connection that the lock's holder may need.
    db.session.rollback()
    with serialization_lock:
        return find_cached_bracket(*current) or serialize_bracket(event_id, bracket_id)


@contextmanager
def open_snapshot() -> Iterator[None]:
    """Make the block's queries see one committed state, even while scores are being saved."""
    db.session.rollback()
    db.session.expire_all()
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    try:
        yield
    finally:
        db.session.rollback()


def find_cached_bracket(bracket_id: UUID, revision: int) -> SerializedBracket | None:
    cached = cached_brackets.get(bracket_id)
    return cached if cached and cached.revision == revision else None


def serialize_bracket(event_id: UUID, bracket_id: UUID | None) -> SerializedBracket:
    with open_snapshot():
        brackets = list_brackets(event_id)
        if not brackets and bracket_id is None:
            return encode_bracket(build_empty_bracket(str(event_id), get_revision_floor(event_id)))
        payload = fetch_bracket(load_bracket(select_bracket(brackets, bracket_id)), brackets)
    serialized = encode_bracket(payload)
    cache_bracket(UUID(payload["groupId"]), serialized)
    return serialized


def encode_bracket(payload: Payload) -> SerializedBracket:
    body = json.dumps(payload, separators=(",", ":"), ensure_ascii=False).encode()
    etag = f"{payload['groupId']}.{payload['revision']}"
    return SerializedBracket(payload["revision"], etag, body, gzip.compress(body, GZIP_LEVEL))


def cache_bracket(bracket_id: UUID, serialized: SerializedBracket) -> None:
    cached_brackets.pop(bracket_id, None)
    cached_brackets[bracket_id] = serialized
    byte_count = sum(len(cached.body) for cached in list(cached_brackets.values()))
    while byte_count > MAX_CACHE_BYTES:
        byte_count -= len(cached_brackets.pop(next(iter(cached_brackets))).body)
