from datetime import datetime, timedelta
from enum import StrEnum
from typing import Any, cast
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, and_, text
from sqlalchemy.event import listens_for
from sqlalchemy.orm import Mapped, mapped_column, relationship

from roundcall.accounts.models import User
from roundcall.core.clock import get_current_time
from roundcall.core.database import Entity, Model
from roundcall.events.search_index import build_search_columns
from roundcall.formats.bracket import GROUP_SIZE_LIMITS
from roundcall.formats.types import Format

DEFAULT_CHECK_IN_OFFSET = timedelta(minutes=60)

# Queries use these literal predicates too, so that PostgreSQL can match the partial indexes.
LISTED_PREDICATE = text(
    "visibility = 'public' AND status IN ('published', 'ongoing') AND NOT is_deleted"
)
SERIES_TAIL_PREDICATE = text(
    "recurrence <> 'none' AND NOT has_next_occurrence AND status <> 'draft'"
)


class EventStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    ONGOING = "ongoing"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


ACTIVE_STATUSES = (EventStatus.PUBLISHED, EventStatus.ONGOING)


class EventFormat(StrEnum):
    SINGLE_ELIMINATION = "single_elim"
    DOUBLE_ELIMINATION = "double_elim"
    LEAGUE = "league"
    SWISS = "swiss"
    MEETUP = "meetup"


class EventVisibility(StrEnum):
    PUBLIC = "public"
    PRIVATE = "private"
    INVITE = "invite"


class Recurrence(StrEnum):
    NONE = "none"
    WEEKLY = "weekly"
    MONTHLY = "monthly"


class EventOrganizer(Model):
    """The owner has a row too, until the owner's account is deleted."""

    __tablename__ = "event_organizers"

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True, index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    user: Mapped[User] = relationship()


class Event(Entity):
    """A nullable field that publishing requires is null only in a draft."""

    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint("approved_count BETWEEN 0 AND max_participants", name="capacity"),
        UniqueConstraint("owner_id", "idempotency_key"),
        Index("ix_events_listed", "start_at", "id", "end_at", postgresql_where=LISTED_PREDICATE),
        Index(
            "ix_events_search_ngrams",
            "search_ngrams",
            postgresql_using="gin",
            postgresql_where=LISTED_PREDICATE,
        ),
        # Without these, a filter that few events match would read every listed event.
        *(
            Index(
                f"ix_events_listed_{name}",
                text(f"lower({name})"),
                "start_at",
                "id",
                postgresql_where=and_(LISTED_PREDICATE, text(f"{name} IS NOT NULL")),
            )
            for name in ("min_rank", "region", "platform")
        ),
        Index(
            "ix_events_listed_teams",
            "start_at",
            "id",
            postgresql_where=and_(LISTED_PREDICATE, text("team_size > 1")),
        ),
        Index("ix_events_status_start_at", "status", "start_at"),
        Index("ix_events_series_tail", "start_at", postgresql_where=SERIES_TAIL_PREDICATE),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    idempotency_key: Mapped[str | None]
    template_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("event_templates.id", ondelete="SET NULL"), index=True
    )
    # Read `current_status`, which also follows the clock.
    status: Mapped[EventStatus] = mapped_column(default=EventStatus.DRAFT)
    # Rises with every edit by an organizer.
    version: Mapped[int] = mapped_column(default=1)
    # A deleted event is hidden from everyone. Its results stay in the players' histories.
    is_deleted: Mapped[bool] = mapped_column(default=False)

    title: Mapped[str] = mapped_column(default="")
    game_title: Mapped[str] = mapped_column(default="")
    custom_game: Mapped[bool] = mapped_column(default=False)
    description: Mapped[str] = mapped_column(default="")
    rules: Mapped[str] = mapped_column(default="")
    # Derived from `title` and `game_title`. A bulk insert passes `build_search_columns` itself.
    search_text: Mapped[str] = mapped_column(default="", deferred=True)
    search_ngrams: Mapped[list[str]] = mapped_column(default=list, deferred=True)

    start_at: Mapped[datetime | None]
    end_at: Mapped[datetime | None]
    check_in_opens_at: Mapped[datetime | None]
    time_zone: Mapped[str] = mapped_column(default="UTC")
    is_onsite: Mapped[bool] = mapped_column(default=False)
    venue: Mapped[str | None]
    recurrence: Mapped[Recurrence] = mapped_column(default=Recurrence.NONE)
    series_id: Mapped[UUID] = mapped_column(default=uuid4, index=True)
    # The start that later occurrences are counted from. Null means `start_at`.
    series_anchor_at: Mapped[datetime | None]
    has_next_occurrence: Mapped[bool] = mapped_column(default=False)

    # The game's ranks from lowest to highest. `min_rank` is one of them.
    ranks: Mapped[list[str]] = mapped_column(default=list)
    min_rank: Mapped[str | None]
    region: Mapped[str | None]
    platform: Mapped[str | None]
    max_participants: Mapped[int | None]
    team_size: Mapped[int] = mapped_column(default=1)
    auto_approve: Mapped[bool] = mapped_column(default=False)
    rewards: Mapped[list[str]] = mapped_column(default=list)

    format: Mapped[EventFormat] = mapped_column(default=EventFormat.SINGLE_ELIMINATION)
    # Null allows any score. A null `final_best_of` means that the final uses `best_of`.
    best_of: Mapped[int | None]
    final_best_of: Mapped[int | None]
    allows_player_reports: Mapped[bool] = mapped_column(default=False)

    visibility: Mapped[EventVisibility] = mapped_column(default=EventVisibility.PUBLIC)
    password_hash: Mapped[str | None]
    has_public_results: Mapped[bool] = mapped_column(default=False)
    stream_urls: Mapped[list[str]] = mapped_column(default=list)
    chat_server_url: Mapped[str | None]

    # The number of approved entries, guests included. It changes only under the event lock.
    approved_count: Mapped[int] = mapped_column(default=0)
    # Set when matches are generated, which closes applications.
    generated_at: Mapped[datetime | None]

    owner: Mapped[User] = relationship()
    organizers: Mapped[list[EventOrganizer]] = relationship(
        order_by=EventOrganizer.created_at, cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def organizer_ids(self) -> list[UUID]:
        return [organizer.user_id for organizer in self.organizers]

    @property
    def current_status(self) -> EventStatus:
        """The status by the server's clock, even when the worker has not stored it yet."""
        if self.status not in ACTIVE_STATUSES:
            return self.status
        current_time = get_current_time()
        if self.format == EventFormat.MEETUP and self.end_at and self.end_at <= current_time:
            return EventStatus.COMPLETED
        if self.start_at and self.start_at <= current_time:
            return EventStatus.ONGOING
        return self.status

    @property
    def is_active(self) -> bool:
        return self.current_status in ACTIVE_STATUSES

    @property
    def min_participants(self) -> int:
        """The number of people that the format needs."""
        if self.format == EventFormat.MEETUP:
            return self.team_size
        min_competitor_count, _ = GROUP_SIZE_LIMITS[cast(Format, self.format.value)]
        return min_competitor_count * self.team_size

    @property
    def effective_check_in_opens_at(self) -> datetime | None:
        if self.check_in_opens_at or self.start_at is None:
            return self.check_in_opens_at
        return self.start_at - DEFAULT_CHECK_IN_OFFSET


@listens_for(Event.title, "set")
def index_title(event: Event, title: str, *listener_arguments: object) -> None:
    set_search_columns(event, title, event.game_title or "")


@listens_for(Event.game_title, "set")
def index_game_title(event: Event, game_title: str, *listener_arguments: object) -> None:
    set_search_columns(event, event.title or "", game_title)


def set_search_columns(event: Event, title: str, game_title: str) -> None:
    for column_name, value in build_search_columns(title, game_title).items():
        setattr(event, column_name, value)


class OrganizerInvitation(Model):
    """A single-use code that makes the user who enters it a co-organizer."""

    __tablename__ = "organizer_invitations"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    event_id: Mapped[UUID] = mapped_column(ForeignKey(Event.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class EventTemplate(Entity):
    __tablename__ = "event_templates"
    __table_args__ = (UniqueConstraint("owner_id", "name"),)

    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    name: Mapped[str]
    # Event settings by column name, without dates or password.
    settings: Mapped[dict[str, Any]]
    # Both offsets are relative to the start, so check-in's is zero or negative.
    end_offset_minutes: Mapped[int | None]
    check_in_offset_minutes: Mapped[int | None]
