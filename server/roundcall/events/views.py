"""An event as one user sees it."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, bindparam, case, func, select
from sqlalchemy.orm import Bundle, aliased, joinedload

from roundcall.accounts.models import User
from roundcall.accounts.summaries import UserSummary, UserSummaryBundle
from roundcall.core.database import db, inline_enum, is_in_array
from roundcall.core.errors import NotFoundError
from roundcall.core.schemas import convert_to_camel_case
from roundcall.entries.models import OPEN_ENTRY_STATUSES, Entry, EntryStatus
from roundcall.events.catalog import Genre, get_game
from roundcall.events.links import build_event_url
from roundcall.events.models import Event, EventOrganizer, EventStatus, EventVisibility
from roundcall.events.permissions import (
    EventAccess,
    build_organizer_condition,
    resolve_event_access,
)
from roundcall.events.settings import CONDITION_NAMES
from roundcall.events.validation import get_lock_codes

OWN_ENTRY = aliased(Entry)
IS_ORGANIZER = build_organizer_condition(Event.id, bindparam("user_id"))
PENDING_COUNT = (
    select(func.count())
    .where(Entry.event_id == Event.id, Entry.status == inline_enum(EntryStatus.PENDING))
    .scalar_subquery()
)
# Each event's owner and the user's part in it. Without a current entry, its columns are null.
RELATION_QUERY: Select[*tuple[Any, ...]] = (
    select(
        Event.id,
        case((IS_ORGANIZER, PENDING_COUNT)),
        UserSummaryBundle("owner"),
        Bundle(
            "own_entry",
            *(OWN_ENTRY.id, OWN_ENTRY.status, OWN_ENTRY.team_id),
            OWN_ENTRY.checked_in_at.is_not(None).label("checked_in"),
        ),
    )
    .join_from(Event, User, Event.owner)
    .outerjoin(
        OWN_ENTRY,
        (OWN_ENTRY.event_id == Event.id)
        & (OWN_ENTRY.user_id == bindparam("user_id"))
        & (OWN_ENTRY.status != inline_enum(EntryStatus.WITHDRAWN)),
    )
    .where(is_in_array(Event.id, "event_ids"))
)
DETAIL_QUERY = (
    select(Event)
    .options(joinedload(Event.organizers).joinedload(EventOrganizer.user))
    .where(Event.id == bindparam("event_id"))
)


@dataclass
class EventView:
    """Attributes that are not defined here are read from `event`."""

    event: Event
    user_id: UUID
    owner: UserSummary
    my_entry: Row[*tuple[Any, ...]] | None
    # Null unless the user is an organizer.
    pending_count: int | None

    def __getattr__(self, name: str) -> Any:
        return getattr(self.event, name)

    @property
    def access(self) -> EventAccess:
        has_open_entry = self.my_entry is not None and self.my_entry.status in OPEN_ENTRY_STATUSES
        return resolve_event_access(
            self.event,
            self.user_id,
            is_organizer=self.pending_count is not None,
            has_open_entry=has_open_entry,
        )

    @property
    def role(self) -> str:
        return self.access.name.lower()

    @property
    def genre(self) -> Genre:
        return get_game(self.event.game_title).genre

    @property
    def conditions(self) -> dict[str, Any]:
        return {name: getattr(self.event, name) for name in CONDITION_NAMES}

    @property
    def share_url(self) -> str:
        return build_event_url(self.event.id)

    @property
    def is_generated(self) -> bool:
        return self.event.generated_at is not None

    @property
    def has_password(self) -> bool:
        return self.event.password_hash is not None

    @property
    def organizer_users(self) -> list[User]:
        """An event without organizers shows its deleted owner."""
        return [organizer.user for organizer in self.event.organizers] or [self.event.owner]

    @property
    def next_occurrence(self) -> Event | None:
        """The series' next upcoming event. An unlisted one is revealed only to insiders."""
        if not self.event.has_next_occurrence:
            return None
        is_visible = Event.visibility == EventVisibility.PUBLIC
        is_approved = self.my_entry is not None and self.my_entry.status == EntryStatus.APPROVED
        if is_approved or self.access >= EventAccess.ORGANIZER:
            is_visible |= Event.visibility == self.event.visibility
        return db.session.scalar(
            select(Event)
            .where(
                Event.series_id == self.event.series_id,
                Event.start_at > self.event.start_at,
                Event.status == EventStatus.PUBLISHED,
                is_visible,
            )
            .order_by(Event.start_at)
            .limit(1)
        )

    @property
    def locked_fields(self) -> list[str]:
        if self.access < EventAccess.ORGANIZER:
            return []
        return [convert_to_camel_case(name) for name in get_lock_codes(self.event)]


def build_event_views(events: Sequence[Event], user_id: UUID) -> list[EventView]:
    """Run one query for any number of `events`."""
    parameters = {"event_ids": [event.id for event in events], "user_id": user_id}
    rows_by_event_id = {row[0]: row for row in db.session.execute(RELATION_QUERY, parameters).all()}
    views = []
    for event in events:
        # A draft may have been deleted since `events` were read.
        if row := rows_by_event_id.get(event.id):
            _, pending_count, owner, entry = row
            views.append(
                EventView(event, user_id, owner, entry if entry.id else None, pending_count)
            )
    return views


def load_event_view(event_id: UUID, user_id: UUID) -> EventView:
    events = db.session.scalars(DETAIL_QUERY, {"event_id": event_id}).unique().all()
    if views := build_event_views(events, user_id):
        return views[0]
    raise NotFoundError("Event")
