from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from roundcall.accounts.models import User
from roundcall.core.clock import get_current_time
from roundcall.core.database import Entity, Model

DEFAULT_CHECK_IN_OFFSET = timedelta(minutes=60)


class EventStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    ONGOING = "ongoing"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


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
    """The owner has a row too."""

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
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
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

    start_at: Mapped[datetime | None]
    end_at: Mapped[datetime | None]
    check_in_opens_at: Mapped[datetime | None]
    time_zone: Mapped[str] = mapped_column(default="UTC")
    is_onsite: Mapped[bool] = mapped_column(default=False)
    venue: Mapped[str | None]
    recurrence: Mapped[Recurrence] = mapped_column(default=Recurrence.NONE)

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

    organizers: Mapped[list[EventOrganizer]] = relationship(
        order_by=EventOrganizer.created_at, cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def organizer_ids(self) -> list[UUID]:
        return [organizer.user_id for organizer in self.organizers]

    @property
    def current_status(self) -> EventStatus:
        """The status by the server's clock, even when the worker has not stored it yet."""
        if self.status not in (EventStatus.PUBLISHED, EventStatus.ONGOING):
            return self.status
        current_time = get_current_time()
        if self.format == EventFormat.MEETUP and self.end_at and self.end_at <= current_time:
            return EventStatus.COMPLETED
        if self.start_at and self.start_at <= current_time:
            return EventStatus.ONGOING
        return self.status

    @property
    def is_active(self) -> bool:
        return self.current_status in (EventStatus.PUBLISHED, EventStatus.ONGOING)

    @property
    def effective_check_in_opens_at(self) -> datetime | None:
        if self.check_in_opens_at or self.start_at is None:
            return self.check_in_opens_at
        return self.start_at - DEFAULT_CHECK_IN_OFFSET
