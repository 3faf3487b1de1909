"""Serves each bracket from bytes that are serialized and compressed once per revision."""

import gzip
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Lock
from typing import NamedTuple
from uuid import UUID

import orjson
from sqlalchemy import bindparam, select

from roundcall.core.database import db
from roundcall.core.versioned_cache import VersionedCache
from roundcall.matches.competitors import Payload
from roundcall.matches.loading import cache_bracket, get_state_version, load_bracket
from roundcall.matches.models import Bracket
from roundcall.matches.operations.guards import select_bracket
from roundcall.matches.payloads import build_empty_bracket, fetch_bracket
from roundcall.matches.storage import get_revision_floor, list_brackets

MAX_CACHE_BYTES = 8_000_000
GZIP_LEVEL = 4

REVISIONS_QUERY = (
    select(Bracket.id, Bracket.revision)
    .where(Bracket.event_id == bindparam("event_id"))
    .order_by(Bracket.index)
)


class SerializedBracket(NamedTuple):
    etag: str
    gzipped_body: bytes


serialized_brackets = VersionedCache[SerializedBracket](
    MAX_CACHE_BYTES, lambda serialized: len(serialized.gzipped_body)
)
# After a change, one request serializes the bracket while the others wait for its result.
serialization_lock = Lock()


def fetch_revisions(event_id: UUID) -> dict[UUID, int]:
    """Map the ID of each of the event's brackets to its revision, in the brackets' order."""
    return dict(db.session.execute(REVISIONS_QUERY, {"event_id": event_id}).all())


def get_serialized_bracket(
    event_id: UUID, bracket_id: UUID | None, revisions: dict[UUID, int]
) -> SerializedBracket:
    """Return bracket `bracket_id`, or the event's first. Call it outside `open_transaction`.

    `revisions` is what `fetch_revisions` returns, read during this request.
    """
    key = bracket_id or next(iter(revisions), None)
    if key not in revisions:
        return serialize_bracket(event_id, bracket_id)
    if cached := serialized_brackets.find_value(key, revisions[key]):
        return cached
    # A waiting request must not hold a pooled connection that the lock's holder may need.
    db.session.rollback()
    with serialization_lock:
        cached = serialized_brackets.find_value(key, revisions[key])
        return cached or serialize_bracket(event_id, bracket_id)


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


def serialize_bracket(event_id: UUID, bracket_id: UUID | None) -> SerializedBracket:
    with open_snapshot():
        brackets = list_brackets(event_id)
        if not brackets and bracket_id is None:
            return encode_bracket(build_empty_bracket(str(event_id), get_revision_floor(event_id)))
        row = select_bracket(brackets, bracket_id)
        # The revision may have risen while this request waited for the lock.
        if cached := serialized_brackets.find_value(row.id, row.revision):
            return cached
        loaded = load_bracket(row)
        cache_bracket(row, get_state_version(row), loaded)
        serialized = encode_bracket(fetch_bracket(row, loaded, brackets))
        serialized_brackets.store_value(row.id, row.revision, serialized)
    return serialized


def encode_bracket(payload: Payload) -> SerializedBracket:
    body = orjson.dumps(payload)
    etag = f"{payload['groupId']}.{payload['revision']}"
    return SerializedBracket(etag, gzip.compress(body, GZIP_LEVEL))
