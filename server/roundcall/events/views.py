"""An event as one user sees it."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, func, select
from sqlalchemy.orm import joinedload, selectinload

from roundcall.accounts.models import User
from roundcall.core.database import db
from roundcall.core.schemas import convert_to_camel_case
from roundcall.entries.models import OPEN_ENTRY_STATUSES, Entry, EntryStatus
from roundcall.events.catalog import Genre, get_game
from roundcall.events.links import build_event_url
from roundcall.events.models import Event, EventOrganizer, EventStatus, EventVisibility
from roundcall.events.permissions import EventAccess, resolve_event_access
from roundcall.events.settings import CONDITION_NAMES
from roundcall.events.validation import get_lock_codes


@dataclass
class EventView:
    """Attributes that are not defined here are read from `event`."""

    event: Event
    user_id: UUID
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
            is_organizer=self.user_id in self.event.organizer_ids,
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


def select_events() -> Select[Event]:
    """Select events with the relationships that an EventView reads."""
    return select(Event).options(
        selectinload(Event.organizers).options(joinedload(EventOrganizer.user))
    )


def count_pending_entries(event_ids: list[UUID]) -> dict[UUID, int]:
    pending_counts = dict.fromkeys(event_ids, 0)
    if event_ids:
        rows = db.session.execute(
            select(Entry.event_id, func.count())
            .where(Entry.event_id.in_(event_ids), Entry.status == EntryStatus.PENDING)
            .group_by(Entry.event_id)
        )
        pending_counts.update(rows.all())
    return pending_counts


def build_event_views(events: Sequence[Event], user_id: UUID) -> list[EventView]:
    """Run the same number of queries for any number of `events`."""
    entries = db.session.execute(
        select(
            Entry.event_id,
            Entry.id,
            Entry.status,
            Entry.team_id,
            Entry.checked_in_at.is_not(None).label("checked_in"),
        ).where(
            Entry.user_id == user_id,
            Entry.event_id.in_([event.id for event in events]),
            Entry.status != EntryStatus.WITHDRAWN,
        )
    )
    entries_by_event_id = {entry.event_id: entry for entry in entries}
    pending_counts = count_pending_entries(
        [event.id for event in events if user_id in event.organizer_ids]
    )
    return [
        EventView(event, user_id, entries_by_event_id.get(event.id), pending_counts.get(event.id))
        for event in events
    ]


def load_event_view(event_id: UUID, user_id: UUID) -> EventView:
    event = db.session.scalars(select_events().where(Event.id == event_id)).one()
    return build_event_views([event], user_id)[0]
