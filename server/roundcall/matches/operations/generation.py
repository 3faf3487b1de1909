"""Generating an event's brackets from its entrants, and discarding them."""

from collections.abc import Mapping, Sequence
from typing import Any, cast
from uuid import UUID, uuid4

from sqlalchemy import delete, select

from roundcall.core.clock import get_current_time
from roundcall.core.database import db
from roundcall.core.errors import ConflictError, InvalidInputError
from roundcall.core.transactions import open_transaction
from roundcall.events.announcements import publish_event_update
from roundcall.events.guards import require_active_event
from roundcall.events.locking import lock_event
from roundcall.events.models import Event, EventFormat
from roundcall.formats.advancement import derive_matches
from roundcall.formats.bracket import GROUP_SIZE_LIMITS, build_matches
from roundcall.formats.seeding import seed_playoff
from roundcall.formats.swiss import get_default_round_count
from roundcall.formats.types import ELIMINATION_FORMATS, Format, Source
from roundcall.matches.models import (
    Bracket,
    Competitor,
    CompetitorMember,
    Group,
    Match,
    RevisionFloor,
)
from roundcall.matches.operations.guards import has_entered_results
from roundcall.matches.realtime import (
    publish_bracket_reset,
    publish_schedule_update,
)
from roundcall.matches.storage import (
    build_match_rows,
    get_revision_floor,
    insert_rows,
    list_brackets,
    list_groups,
)
from roundcall.matches.units import Unit, list_units, order_units, select_group_units

# The units of one first-stage bracket in seed order, and their group, if the event has groups.
Pool = tuple[Group | None, list[Unit]]


@open_transaction()
def generate_brackets(event_id: UUID, options: Mapping[str, Any]) -> None:
    """Replace the event's brackets. `options` is a loaded GenerationOptionsSchema."""
    event = lock_event(event_id)
    require_active_event(event)
    if event.format == EventFormat.MEETUP:
        raise ConflictError("format_has_no_matches", "A meetup has tables and no matches.")
    bracket_format = cast(Format, event.format.value)
    delete_brackets(event)

    pools = get_pools(event, options)
    validate_pool_sizes(pools, bracket_format)
    advance_count = get_advance_count(pools, bracket_format, options["advance_count"])
    revision = get_revision_floor(event_id) + 1
    brackets = [
        Bracket(
            id=group.id if group else uuid4(),
            event_id=event_id,
            index=index,
            kind="group" if group else "main",
            name=group.name if group else None,
            format=bracket_format,
            revision=revision,
            advance_count=advance_count,
            round_count=get_round_count(bracket_format, len(units), options["round_count"]),
        )
        for index, (group, units) in enumerate(pools)
    ]
    db.session.add_all(brackets)
    seeds_by_bracket = insert_competitors(brackets, [units for _, units in pools])

    if advance_count:
        playoff = Bracket(
            id=uuid4(),
            event_id=event_id,
            index=len(brackets),
            kind="playoff",
            format="double_elim" if bracket_format == "double_elim" else "single_elim",
            revision=revision,
            advance_count=0,
        )
        db.session.add(playoff)
        brackets.append(playoff)
        seeds_by_bracket.append(seed_playoff(len(pools), advance_count))

    rows = []
    for bracket, seeds in zip(brackets, seeds_by_bracket, strict=True):
        matches = build_matches(
            bracket.format,
            seeds,
            has_third_place_match=options["has_third_place_match"] and not bracket.advance_count,
            has_reset=options["has_grand_final_reset"],
        )
        rows += build_match_rows(event, bracket, derive_matches(matches))
    insert_rows(Match, rows)

    event.generated_at = get_current_time()
    publish_schedule_update(event_id, list_competitor_ids(event_id))
    publish_bracket_reset(event_id)
    publish_event_update(event)


@open_transaction()
def discard_event_brackets(event_id: UUID) -> None:
    event = lock_event(event_id)
    require_active_event(event)
    discard_brackets(event)


def discard_brackets(event: Event) -> None:
    """Return the locked `event` to its state before generation, which reopens applications."""
    if event.generated_at is not None:
        delete_brackets(event)
        publish_bracket_reset(event.id)
        publish_event_update(event)


def delete_brackets(event: Event) -> None:
    brackets = list_brackets(event.id)
    if not brackets:
        return
    if has_entered_results(Match.event_id == event.id):
        raise ConflictError("results_exist", "A match of the event already has a result.")
    publish_schedule_update(event.id, list_competitor_ids(event.id))
    revision = max(bracket.revision for bracket in brackets) + 1
    db.session.merge(RevisionFloor(event_id=event.id, revision=revision))
    db.session.execute(delete(Bracket).where(Bracket.event_id == event.id))
    event.generated_at = None


def list_competitor_ids(event_id: UUID) -> Sequence[int]:
    return db.session.scalars(select(Competitor.id).where(Competitor.event_id == event_id)).all()


def get_pools(event: Event, options: Mapping[str, Any]) -> list[Pool]:
    units = list_units(event, options["is_checked_in_only"])
    if len(units) < 2:
        raise ConflictError(
            "not_enough_competitors", f"Generation needs 2 competitors and has {len(units)}."
        )
    groups = list_groups(event.id)
    if not groups:
        return [(None, order_units(units, options["seed_order"], options["seed_entry_ids"]))]

    ungrouped_count = len(select_group_units(units, None))
    if ungrouped_count:
        raise ConflictError(
            "ungrouped_competitors",
            f"{ungrouped_count} competitors are in no group.",
            count=ungrouped_count,
        )
    pools: list[Pool] = [(group, select_group_units(units, group.id)) for group in groups]
    return [(group, group_units) for group, group_units in pools if group_units]


def validate_pool_sizes(pools: Sequence[Pool], bracket_format: Format) -> None:
    min_size, max_size = GROUP_SIZE_LIMITS[bracket_format]
    for group, units in pools:
        if not min_size <= len(units) <= max_size:
            raise ConflictError(
                "invalid_group_size",
                f"A {bracket_format} group holds {min_size} to {max_size} competitors, "
                f"not {len(units)}.",
                groupName=group and group.name,
                count=len(units),
                min=min_size,
                max=max_size,
            )


def get_advance_count(pools: Sequence[Pool], bracket_format: Format, requested: int | None) -> int:
    if bracket_format in ELIMINATION_FORMATS:
        return 1 if len(pools) > 1 else 0
    if not requested:
        return 0
    minimum = 1 if len(pools) > 1 else 2
    require_range("advanceCount", requested, minimum, min(len(units) for _, units in pools))
    return requested


def get_round_count(bracket_format: Format, unit_count: int, requested: int | None) -> int | None:
    if bracket_format != "swiss":
        return None
    if requested is None:
        return get_default_round_count(unit_count)
    # More rounds than a round robin has would force rematches.
    require_range("roundCount", requested, 1, unit_count - 1 + unit_count % 2)
    return requested


def require_range(field_path: str, value: int, minimum: int, maximum: int) -> None:
    if not minimum <= value <= maximum:
        message = f"Must be from {minimum} to {maximum} for these groups."
        raise InvalidInputError.from_field(
            field_path, "out_of_range", message, min=minimum, max=maximum
        )


def insert_competitors(
    brackets: Sequence[Bracket], units_by_bracket: Sequence[Sequence[Unit]]
) -> list[list[Source]]:
    """Insert a competitor and its members for each unit. Return each bracket's seeds."""
    competitor_rows = [
        {
            "event_id": bracket.event_id,
            "bracket_id": bracket.id,
            "entry_id": unit.entry_id,
            "team_id": unit.team_id,
            "seed": seed,
        }
        for bracket, units in zip(brackets, units_by_bracket, strict=True)
        for seed, unit in enumerate(units, start=1)
    ]
    inserted_rows = insert_rows(Competitor, competitor_rows, ["entry_id::text", "id"])
    competitor_ids = {row.entry_id: row.id for row in inserted_rows}
    member_rows = [
        {
            "competitor_id": competitor_ids[unit.entry_id],
            "entry_id": entry.entry_id,
            "user_id": entry.user_id,
        }
        for units in units_by_bracket
        for unit in units
        for entry in unit.entries
    ]
    insert_rows(CompetitorMember, member_rows)
    return [
        [Source("seed", competitor_ids[unit.entry_id]) for unit in units]
        for units in units_by_bracket
    ]
