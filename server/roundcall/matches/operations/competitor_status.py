"""Disqualification, withdrawal and reinstatement of competitors."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from roundcall.core.database import db
from roundcall.core.errors import ConflictError, NotFoundError
from roundcall.core.transactions import open_transaction
from roundcall.entries.models import Entry, EntryStatus
from roundcall.events.guards import require_active_event, require_uncancelled_event
from roundcall.events.locking import lock_event
from roundcall.formats.types import Match
from roundcall.matches.models import (
    Competitor,
    CompetitorMember,
    CompetitorStatus,
    Group,
    GroupMember,
)
from roundcall.matches.operations.bracket_edit import BracketEdit
from roundcall.matches.operations.event_edit import EventEdit
from roundcall.matches.realtime import publish_groups_update


@open_transaction()
def update_competitor_status(
    event_id: UUID,
    entry_id: UUID,
    author_id: UUID,
    status: CompetitorStatus,
    confirmed_ids: Collection[UUID] | None,
) -> None:
    event = lock_event(event_id)
    require_uncancelled_event(event)
    competitor = db.session.scalar(
        select(Competitor).where(Competitor.event_id == event_id, Competitor.entry_id == entry_id)
    )
    if competitor is None:
        raise NotFoundError("Competitor")
    if competitor.status == status:
        return

    event_edit = EventEdit(event, author_id)
    if status == "active":
        restore_members(competitor)
        reinstate_competitor(event_edit, competitor)
    else:
        require_active_event(event)
        deactivate_competitor(event_edit, competitor, status)
    event_edit.derive_changes()
    event_edit.require_confirmation(confirmed_ids)
    event_edit.save_changes()


def deactivate_competitor(
    event_edit: EventEdit, competitor: Competitor, status: CompetitorStatus
) -> None:
    """Make `competitor` forfeit its remaining matches. It keeps a playoff slot that it has won."""
    edits = open_brackets(event_edit, competitor)
    competitor.status = status
    competitor.can_qualify = competitor.id in edits[0].stored.summary.qualifiers
    ineligible_ids = set() if competitor.can_qualify else {competitor.id}
    for edit in edits:
        edit.state = edit.state._replace(
            inactive_ids=edit.state.inactive_ids | {competitor.id},
            ineligible_ids=edit.state.ineligible_ids | ineligible_ids,
        )


def reinstate_competitor(event_edit: EventEdit, competitor: Competitor) -> None:
    """Make `competitor` active and remove its automatic forfeits."""
    edits = open_brackets(event_edit, competitor)
    competitor.status = "active"
    competitor.can_qualify = True
    for edit in edits:
        edit.state = edit.state._replace(
            inactive_ids=edit.state.inactive_ids - {competitor.id},
            ineligible_ids=edit.state.ineligible_ids - {competitor.id},
            matches=[
                match._replace(result=None)
                if is_automatic_forfeit_by(match, competitor.id)
                else match
                for match in edit.state.matches
            ],
        )


def open_brackets(event_edit: EventEdit, competitor: Competitor) -> list[BracketEdit]:
    """Open the competitor's own bracket, then the playoff if there is one."""
    edits = [event_edit.open_bracket(competitor.bracket_id)]
    if event_edit.playoff:
        edits.append(event_edit.open_bracket(event_edit.playoff.id))
    for edit in edits:
        edit.touched_competitor_ids.add(competitor.id)
    return edits


def is_automatic_forfeit_by(match: Match, competitor_id: int) -> bool:
    if not (match.result and match.result.is_automatic and competitor_id in match.competitor_ids):
        return False
    return match.result.forfeit_side in ("both", "A" if match.side_a == competitor_id else "B")


def restore_members(competitor: Competitor) -> None:
    """Take back each member whose entry is approved, and require at least one."""
    restored_ids = db.session.scalars(
        update(CompetitorMember)
        .where(
            CompetitorMember.competitor_id == competitor.id,
            CompetitorMember.entry_id == Entry.id,
            Entry.status == EntryStatus.APPROVED,
            Entry.team_id.is_not_distinct_from(competitor.team_id),
        )
        .values(has_left=False)
        .returning(CompetitorMember.entry_id)
    ).all()
    if not restored_ids:
        raise ConflictError("competitor_left", "Every member of the competitor left the event.")
    restore_group_membership(competitor, restored_ids)


def restore_group_membership(competitor: Competitor, entry_ids: Collection[UUID]) -> None:
    group = db.session.get(Group, competitor.bracket_id)
    if group is None:
        return
    rows = [
        {"entry_id": entry_id, "group_id": group.id, "position": competitor.seed - 1}
        for entry_id in entry_ids
    ]
    db.session.execute(insert(GroupMember).on_conflict_do_nothing(), rows)
    publish_groups_update(competitor.event_id)
