"""The one path by which every change reaches an event's stored brackets."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import update

from roundcall.core.clock import get_current_time
from roundcall.core.database import db
from roundcall.core.errors import ConflictError
from roundcall.events.announcements import publish_event_update
from roundcall.events.models import Event, EventStatus
from roundcall.formats.placings import get_final_placings
from roundcall.matches.competitors import Payload
from roundcall.matches.models import Competitor, Match
from roundcall.matches.operations.bracket_edit import BracketEdit
from roundcall.matches.operations.guards import select_bracket
from roundcall.matches.payloads import MATCH_DETAIL_QUERY, build_match_details
from roundcall.matches.storage import list_brackets
from roundcall.stats.operations.achievements import update_achievements


class EventEdit:
    """Collects changes to the brackets of a locked event: open, change, derive, confirm, save."""

    def __init__(self, event: Event, author_id: UUID | None = None) -> None:
        self.event = event
        self.author_id = author_id
        self.brackets = list(list_brackets(event.id))
        has_playoff = bool(self.brackets) and self.brackets[-1].kind == "playoff"
        self.playoff = self.brackets[-1] if has_playoff else None
        self.edits: dict[UUID, BracketEdit] = {}

    def open_bracket(self, bracket_id: UUID | None) -> BracketEdit:
        bracket = select_bracket(self.brackets, bracket_id)
        if bracket.id not in self.edits:
            self.edits[bracket.id] = BracketEdit(bracket)
        return self.edits[bracket.id]

    def open_all_brackets(self) -> list[BracketEdit]:
        return [self.open_bracket(bracket.id) for bracket in self.brackets]

    def derive_changes(self, is_stopped: bool = False) -> None:
        """Derive the open groups, then the playoff if it is open or its qualifiers changed."""
        if self.event.status == EventStatus.COMPLETED:
            # Reopening restores the void matches of every bracket, and placings need them all.
            self.open_all_brackets()
        qualifiers = {}
        for edit in self.edits.values():
            if edit.row is not self.playoff:
                edit.derive_state({}, is_stopped)
                if edit.derived.summary.qualifiers != edit.stored.summary.qualifiers:
                    qualifiers[edit.row.index] = edit.derived.summary.qualifiers
        if self.playoff and (qualifiers or self.playoff.id in self.edits):
            self.open_bracket(self.playoff.id).derive_state(qualifiers, is_stopped)

    def list_cleared_match_ids(self) -> list[str]:
        return [
            match_id for edit in self.edits.values() for match_id in edit.list_cleared_match_ids()
        ]

    def require_confirmation(
        self, confirmed_ids: Collection[UUID] | None, is_always_required: bool = False
    ) -> None:
        """Raise unless `confirmed_ids` are exactly the matches that the derived changes clear."""
        cleared_ids = self.list_cleared_match_ids()
        is_confirmed = confirmed_ids is not None and set(map(str, confirmed_ids)) == {*cleared_ids}
        if is_confirmed or not (cleared_ids or is_always_required):
            return
        rows = db.session.execute(
            MATCH_DETAIL_QUERY.where(Match.id.in_(map(UUID, cleared_ids))).order_by(
                Match.bracket_id, Match.number
            )
        ).all()
        raise ConflictError(
            "confirmation_required",
            f"This change clears {len(cleared_ids)} matches. Repeat it with their clearMatchIds.",
            clearMatchIds=cleared_ids,
            clearMatches=build_match_details(rows),
        )

    def save_brackets(self) -> dict[UUID, Payload | None]:
        """Write the derived changes. Return each open bracket's update."""
        return {
            bracket_id: edit.save(self.brackets, self.author_id)
            for bracket_id, edit in self.edits.items()
        }

    def save_changes(self) -> dict[UUID, Payload | None]:
        """Write the derived changes, then complete or reopen the event to match them."""
        updates = self.save_brackets()
        if self.brackets and all(bracket.is_finished for bracket in self.brackets):
            self._set_outcome(EventStatus.COMPLETED, self._compute_placings())
        elif self.event.status == EventStatus.COMPLETED:
            has_started = self.event.start_at and self.event.start_at <= get_current_time()
            self._set_outcome(EventStatus.ONGOING if has_started else EventStatus.PUBLISHED, {})
        return updates

    def _compute_placings(self) -> dict[int, int]:
        standings = [edit.derived.summary.standings for edit in self.open_all_brackets()]
        if self.playoff:
            return get_final_placings(standings[:-1], standings[-1])
        return get_final_placings(standings, None)

    def _set_outcome(self, status: EventStatus, placings: dict[int, int]) -> None:
        self.event.status = status
        db.session.execute(
            update(Competitor)
            .where(Competitor.event_id == self.event.id, Competitor.placing.is_not(None))
            .values(placing=None)
        )
        if placings:
            rows = [{"id": key, "placing": placing} for key, placing in placings.items()]
            db.session.execute(update(Competitor), rows)
        update_achievements(self.event)
        publish_event_update(self.event)
