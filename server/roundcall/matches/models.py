from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Identity,
    Index,
    Text,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from roundcall.accounts.models import User
from roundcall.core.database import Entity, Model
from roundcall.entries.models import Entry, Team
from roundcall.events.models import Event
from roundcall.formats.types import (
    Format,
    Label,
    Section,
    Side,
    SideSelection,
    SourceKind,
    Status,
    Winner,
)

BracketKind = Literal["main", "group", "playoff"]
CompetitorStatus = Literal["active", "withdrawn", "disqualified"]
ScoreAction = Literal["entered", "changed", "cleared"]


class Group(Entity):
    """A set of entrants who play each other, or a table of a meetup."""

    __tablename__ = "groups"
    __table_args__ = (UniqueConstraint("event_id", "index"),)

    event_id: Mapped[UUID] = mapped_column(ForeignKey(Event.id, ondelete="CASCADE"))
    index: Mapped[int]
    name: Mapped[str]


class GroupMember(Model):
    """Every member of a team has a row, with the same `position`: the seed order in the group."""

    __tablename__ = "group_members"

    entry_id: Mapped[UUID] = mapped_column(
        ForeignKey(Entry.id, ondelete="CASCADE"), primary_key=True
    )
    group_id: Mapped[UUID] = mapped_column(ForeignKey(Group.id, ondelete="CASCADE"), index=True)
    position: Mapped[int]


class Bracket(Model):
    """The matches of one group, of the playoff, or of an event without groups (`main`).

    A bracket of kind `group` has the ID of its group. The API calls every bracket's ID `groupId`.
    """

    __tablename__ = "brackets"
    __table_args__ = (UniqueConstraint("event_id", "index"), UniqueConstraint("id", "event_id"))

    id: Mapped[UUID] = mapped_column(primary_key=True)
    event_id: Mapped[UUID] = mapped_column(ForeignKey(Event.id, ondelete="CASCADE"))
    index: Mapped[int]
    kind: Mapped[BracketKind] = mapped_column(Text)
    name: Mapped[str | None]
    format: Mapped[Format] = mapped_column(Text)
    revision: Mapped[int]
    is_finished: Mapped[bool] = mapped_column(default=False)
    advance_count: Mapped[int] = mapped_column(default=0)
    round_count: Mapped[int | None]
    # The organizer's ranking of the competitors in a qualification tie.
    tie_order: Mapped[list[int]] = mapped_column(ARRAY(BigInteger), default=list)


def create_bracket_foreign_key() -> ForeignKeyConstraint:
    """One check for each row proves that its bracket exists and belongs to its event."""
    return ForeignKeyConstraint(
        ["bracket_id", "event_id"], ["brackets.id", "brackets.event_id"], ondelete="CASCADE"
    )


class RevisionFloor(Model):
    """Exceeds the revisions of an event's discarded brackets, so that a revision never falls."""

    __tablename__ = "revision_floors"

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey(Event.id, ondelete="CASCADE"), primary_key=True
    )
    revision: Mapped[int]


class Competitor(Model):
    """A player or a team. The API names it by `entry_id`: for a team, its captain's entry."""

    __tablename__ = "competitors"
    __table_args__ = (create_bracket_foreign_key(),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    event_id: Mapped[UUID] = mapped_column(index=True)
    # The bracket in which the competitor starts, never the playoff.
    bracket_id: Mapped[UUID] = mapped_column(index=True)
    entry_id: Mapped[UUID] = mapped_column(ForeignKey(Entry.id), unique=True)
    team_id: Mapped[UUID | None] = mapped_column(ForeignKey(Team.id, ondelete="SET NULL"))
    seed: Mapped[int]
    status: Mapped[CompetitorStatus] = mapped_column(Text, server_default="active")
    # False after the competitor became inactive without having qualified for the playoff.
    can_qualify: Mapped[bool] = mapped_column(server_default=text("true"))
    # Set only while the event is completed with all of its matches played.
    placing: Mapped[int | None]


class CompetitorMember(Model):
    """An entry that a competitor's results credit, even after it `has_left`."""

    __tablename__ = "competitor_members"

    competitor_id: Mapped[int] = mapped_column(
        ForeignKey(Competitor.id, ondelete="CASCADE"), primary_key=True
    )
    entry_id: Mapped[UUID] = mapped_column(ForeignKey(Entry.id), primary_key=True, index=True)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id), index=True)
    has_left: Mapped[bool] = mapped_column(server_default=text("false"))


class Match(Model):
    """The stored form of `formats.types.Match`, with its schedule and a player's report."""

    __tablename__ = "matches"
    __table_args__ = (
        create_bracket_foreign_key(),
        UniqueConstraint("bracket_id", "number"),
        # Analytics reads only the byes, forfeits and void matches of a completed event.
        Index("ix_matches_unscored", "event_id", postgresql_where=text("score_a IS NULL")),
        CheckConstraint("competitor_a_id <> competitor_b_id", name="distinct_sides"),
        CheckConstraint("(score_a IS NULL) = (score_b IS NULL)", name="both_scores"),
        CheckConstraint("score_a BETWEEN 0 AND 999 AND score_b BETWEEN 0 AND 999", name="scores"),
        CheckConstraint("score_a IS NULL OR forfeit_side IS NULL", name="score_or_forfeit"),
        CheckConstraint("allows_draw OR winner <> 'draw'", name="draw"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=text("gen_random_uuid()"))
    event_id: Mapped[UUID] = mapped_column(index=True)
    bracket_id: Mapped[UUID]
    number: Mapped[int]
    section: Mapped[Section] = mapped_column(Text)
    round: Mapped[int]
    slot: Mapped[int]
    label: Mapped[Label] = mapped_column(Text)
    loser_placing: Mapped[int | None]
    best_of: Mapped[int | None]
    allows_draw: Mapped[bool]

    source_a_kind: Mapped[SourceKind] = mapped_column(Text)
    source_a_reference: Mapped[int] = mapped_column(BigInteger)
    source_a_rank: Mapped[int]
    source_b_kind: Mapped[SourceKind] = mapped_column(Text)
    source_b_reference: Mapped[int] = mapped_column(BigInteger)
    source_b_rank: Mapped[int]

    competitor_a_id: Mapped[int | None] = mapped_column(
        ForeignKey(Competitor.id, ondelete="CASCADE"), index=True
    )
    competitor_b_id: Mapped[int | None] = mapped_column(
        ForeignKey(Competitor.id, ondelete="CASCADE"), index=True
    )
    bye_side: Mapped[SideSelection | None] = mapped_column(Text)
    score_a: Mapped[int | None]
    score_b: Mapped[int | None]
    forfeit_side: Mapped[SideSelection | None] = mapped_column(Text)
    is_automatic_forfeit: Mapped[bool]
    winner: Mapped[Winner | None] = mapped_column(Text)
    status: Mapped[Status] = mapped_column(Text)
    # Rises only when the result is entered, changed or cleared.
    version: Mapped[int] = mapped_column(server_default=text("0"))
    finished_at: Mapped[datetime | None]

    station: Mapped[str | None]
    scheduled_at: Mapped[datetime | None]

    reporting_side: Mapped[Side | None] = mapped_column(Text)
    reported_score_a: Mapped[int | None]
    reported_score_b: Mapped[int | None]
    is_disputed: Mapped[bool] = mapped_column(server_default=text("false"))


class ScoreChange(Entity):
    """A match's result after one change. `author_id` is null when a withdrawal caused it."""

    __tablename__ = "score_changes"
    __table_args__ = (Index("ix_score_changes_match", "match_id", "created_at", "id"),)

    match_id: Mapped[UUID] = mapped_column(ForeignKey(Match.id, ondelete="CASCADE"))
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    action: Mapped[ScoreAction] = mapped_column(Text)
    score_a: Mapped[int | None]
    score_b: Mapped[int | None]
    forfeit_side: Mapped[SideSelection | None] = mapped_column(Text)

    author: Mapped[User | None] = relationship(lazy="joined")
