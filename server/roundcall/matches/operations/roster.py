"""Keeps groups and competitors in step with entries. The caller has locked the event."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, delete, exists, select, update

from roundcall.core.database import db
from roundcall.entries.models import Entry
from roundcall.events.models import Event
from roundcall.matches.models import Bracket, Competitor, CompetitorMember, GroupMember, Match
from roundcall.matches.operations.competitor_status import (
    deactivate_competitor,
    reinstate_competitor,
)
from roundcall.matches.operations.event_edit import EventEdit
from roundcall.matches.operations.guards import has_entered_results
from roundcall.matches.realtime import (
    publish_bracket_reset,
    publish_groups_update,
    publish_schedule_update,
)


def withdraw_entries(event: Event, entries: Sequence[Entry]) -> None:
    """Remove `entries` from their groups. A competitor with no member left forfeits the rest."""
    if not event.is_active:
        return
    entry_ids = [entry.id for entry in entries]
    removed_ids = db.session.scalars(
        delete(GroupMember)
        .where(GroupMember.entry_id.in_(entry_ids))
        .returning(GroupMember.entry_id)
    ).all()
    if removed_ids:
        publish_groups_update(event.id)
    if event.generated_at is None:
        return

    event_edit = EventEdit(event)
    for competitor in list_competitors(entries):
        members = list_members(competitor)
        leaving_members = [member for member in members if member.entry_id in entry_ids]
        for member in leaving_members:
            member.has_left = True
        if all(member.has_left for member in members):
            if competitor.status == "active":
                deactivate_competitor(event_edit, competitor, "withdrawn")
        elif not has_played(competitor):
            # The team's results must not credit a member who left before its first match.
            for member in leaving_members:
                db.session.delete(member)
            raise_revisions(Competitor.id == competitor.id)
    event_edit.derive_changes()
    event_edit.save_changes()


def replace_entries(
    event: Event, leaving_entries: Sequence[Entry], promoted_entries: Sequence[Entry]
) -> bool:
    """Give one promoted player or team the slot of `leaving_entries`. False means a reserve."""
    if event.generated_at is not None:
        if has_competed(promoted_entries):
            return False
        competitor = find_replaceable_competitor(leaving_entries)
        if competitor is None or not reactivate_competitor(event, competitor):
            return False
        captain = min(promoted_entries, key=lambda entry: not entry.is_captain)
        competitor.entry_id = captain.id
        competitor.team_id = captain.team_id
        db.session.execute(
            delete(CompetitorMember).where(CompetitorMember.competitor_id == competitor.id)
        )
        add_members(event, competitor, promoted_entries)
    copy_group_membership(event, leaving_entries, promoted_entries)
    return True


def add_team_entries(event: Event, entries: Sequence[Entry]) -> None:
    """Give approved `entries`, which joined one team, that team's group and competitor."""
    team_id = entries[0].team_id
    teammates = db.session.scalars(select(Entry).where(Entry.team_id == team_id)).all()
    copy_group_membership(event, teammates, entries)
    competitor = db.session.scalar(
        select(Competitor).where(Competitor.event_id == event.id, Competitor.team_id == team_id)
    )
    if competitor:
        add_members(event, competitor, entries)


def raise_revisions(condition: ColumnElement[bool]) -> None:
    """Raise the revision of each bracket that lists a competitor that meets `condition`."""
    competitor_ids = db.session.scalars(select(Competitor.id).where(condition)).all()
    bracket_ids = select(Match.bracket_id).where(
        Match.competitor_a_id.in_(competitor_ids) | Match.competitor_b_id.in_(competitor_ids)
    )
    brackets = db.session.execute(
        update(Bracket)
        .where(Bracket.id.in_(bracket_ids))
        .values(revision=Bracket.revision + 1)
        .returning(Bracket.event_id, Bracket.id)
    )
    for event_id, bracket_id in brackets:
        publish_bracket_reset(event_id, bracket_id)


def list_competitors(entries: Sequence[Entry]) -> Sequence[Competitor]:
    competitor_ids = select(CompetitorMember.competitor_id).where(
        CompetitorMember.entry_id.in_([entry.id for entry in entries])
    )
    return db.session.scalars(select(Competitor).where(Competitor.id.in_(competitor_ids))).all()


def list_members(competitor: Competitor) -> Sequence[CompetitorMember]:
    return db.session.scalars(
        select(CompetitorMember).where(CompetitorMember.competitor_id == competitor.id)
    ).all()


def has_played(competitor: Competitor) -> bool:
    """A score that awaits confirmation counts, so that it cannot pass to a replacement."""
    is_side = (Match.competitor_a_id == competitor.id) | (Match.competitor_b_id == competitor.id)
    is_reported = exists().where(is_side, Match.reporting_side.is_not(None))
    return has_entered_results(is_side) or bool(db.session.scalar(select(is_reported)))


def has_competed(entries: Sequence[Entry]) -> bool:
    """A removed entry that an organizer reopened cannot become a second competitor."""
    entry_ids = [entry.id for entry in entries]
    is_named = exists().where(Competitor.entry_id.in_(entry_ids))
    is_member = exists().where(CompetitorMember.entry_id.in_(entry_ids))
    return bool(db.session.scalar(select(is_named | is_member)))


def find_replaceable_competitor(leaving_entries: Sequence[Entry]) -> Competitor | None:
    """Return a competitor that has not played and has no member beyond `leaving_entries`."""
    leaving_ids = {entry.id for entry in leaving_entries}
    for competitor in list_competitors(leaving_entries):
        members = list_members(competitor)
        is_vacant = all(member.has_left or member.entry_id in leaving_ids for member in members)
        if is_vacant and not has_played(competitor):
            return competitor
    return None


def reactivate_competitor(event: Event, competitor: Competitor) -> bool:
    """Undo an inactive competitor's forfeits, unless that would clear a played or live match."""
    if competitor.status == "active":
        return True
    previous_values = competitor.status, competitor.can_qualify
    event_edit = EventEdit(event)
    reinstate_competitor(event_edit, competitor)
    event_edit.derive_changes()
    if event_edit.list_cleared_match_ids():
        competitor.status, competitor.can_qualify = previous_values
        return False
    event_edit.save_changes()
    return True


def add_members(event: Event, competitor: Competitor, entries: Sequence[Entry]) -> None:
    for entry in entries:
        db.session.merge(
            CompetitorMember(
                competitor_id=competitor.id,
                entry_id=entry.id,
                user_id=entry.user_id,
                has_left=False,
            )
        )
    raise_revisions(Competitor.id == competitor.id)
    publish_schedule_update(event.id, [competitor.id])


def copy_group_membership(
    event: Event, source_entries: Sequence[Entry], target_entries: Sequence[Entry]
) -> None:
    source = db.session.scalar(
        select(GroupMember).where(GroupMember.entry_id.in_([entry.id for entry in source_entries]))
    )
    if source is None:
        return
    for entry in target_entries:
        db.session.merge(
            GroupMember(entry_id=entry.id, group_id=source.group_id, position=source.position)
        )
    publish_groups_update(event.id)
