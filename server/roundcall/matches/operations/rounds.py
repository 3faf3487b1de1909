"""The organizer's steps between rounds: Swiss pairing and qualification ties."""

from collections.abc import Collection, Sequence
from uuid import UUID

from roundcall.core.errors import ConflictError, InvalidInputError
from roundcall.core.transactions import open_transaction
from roundcall.events.guards import require_active_event, require_uncancelled_event
from roundcall.events.locking import lock_event
from roundcall.formats.advancement import derive_matches
from roundcall.formats.bracket import build_next_round
from roundcall.matches.loading import load_bracket, summarize_state
from roundcall.matches.models import Match
from roundcall.matches.operations.event_edit import EventEdit
from roundcall.matches.operations.guards import select_bracket
from roundcall.matches.realtime import publish_bracket_reset, publish_schedule_update
from roundcall.matches.storage import build_match_rows, insert_rows, list_brackets


@open_transaction()
def pair_next_round(event_id: UUID, group_id: UUID | None) -> None:
    event = lock_event(event_id)
    require_active_event(event)
    bracket = select_bracket(list_brackets(event_id), group_id)
    if bracket.format != "swiss" or bracket.is_finished:
        raise ConflictError("no_rounds_left", "The group has no Swiss round left to pair.")
    loaded = load_bracket(bracket)
    if not loaded.summary.can_pair_next_round:
        raise ConflictError("round_in_progress", "A match of the current round has no result.")

    matches = derive_matches(build_next_round(loaded.state))
    insert_rows(Match, build_match_rows(event, bracket, matches))
    bracket.revision += 1
    publish_bracket_reset(event_id, bracket.id)
    publish_schedule_update(event_id, loaded.entry_ids)


@open_transaction()
def resolve_qualification_tie(
    event_id: UUID,
    author_id: UUID,
    group_id: UUID | None,
    entry_ids: Sequence[UUID],
    confirmed_ids: Collection[UUID] | None,
) -> None:
    """Rank the tied competitors as in `entry_ids`, replacing any earlier order."""
    event = lock_event(event_id)
    require_uncancelled_event(event)
    event_edit = EventEdit(event, author_id)
    edit = event_edit.open_bracket(group_id)
    tie = summarize_state(edit.row, edit.state._replace(tie_order=())).qualification_tie
    if tie is None:
        raise ConflictError("no_qualification_tie", "No tie in the group decides qualification.")
    tied_ids = {UUID(edit.stored.entry_ids[tied_id]): tied_id for tied_id in tie.competitor_ids}
    if sorted(entry_ids) != sorted(tied_ids):
        raise InvalidInputError.from_field(
            "entryIds", "invalid", f"Must list each of the {len(tied_ids)} tied competitors once."
        )

    tie_order = [tied_ids[entry_id] for entry_id in entry_ids]
    edit.row.tie_order = tie_order
    edit.state = edit.state._replace(tie_order=tie_order)
    event_edit.derive_changes()
    event_edit.require_confirmation(confirmed_ids)
    event_edit.save_changes()
