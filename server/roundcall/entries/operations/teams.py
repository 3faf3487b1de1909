from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import exists, select

from roundcall.core.codes import normalize_code
from roundcall.core.database import db
from roundcall.core.errors import ConflictError, InvalidInputError, NotFoundError
from roundcall.core.text import normalize_search_text
from roundcall.core.transactions import open_transaction
from roundcall.entries.models import OPEN_ENTRY_STATUSES, Entry, EntryStatus, Team
from roundcall.entries.operations import guests, units
from roundcall.entries.operations.approval import approve_entries
from roundcall.entries.operations.departure import release_entries
from roundcall.entries.operations.guards import lock_entry, require_open_applications
from roundcall.entries.operations.listing import get_team
from roundcall.entries.operations.updates import publish_entry_updates
from roundcall.events.guards import require_active_event
from roundcall.events.locking import lock_event
from roundcall.events.models import Event
from roundcall.matches.models import Competitor
from roundcall.matches.operations import roster

HAS_MEMBERS = exists().where(Entry.team_id == Team.id)


def require_team_event(event: Event) -> None:
    if event.team_size == 1:
        raise ConflictError("not_a_team_event", "The event's teamSize is 1.")


def require_unique_team_name(team: Team, name: str, field_path: str) -> None:
    other_names = db.session.scalars(
        select(Team.name).where(Team.event_id == team.event_id, Team.id != team.id, HAS_MEMBERS)
    )
    if normalize_search_text(name) in map(normalize_search_text, other_names):
        raise InvalidInputError.from_field(
            field_path, "team_name_taken", f'Another team is named "{name}".'
        )


def insert_team(event: Event, name: str, field_path: str) -> Team:
    require_open_applications(event)
    team = Team(event_id=event.id, name=name)
    db.session.add(team)
    db.session.flush()
    require_unique_team_name(team, name, field_path)
    return team


def resolve_team_choice(event: Event, choice: dict[str, Any]) -> Team:
    """Create or find the team that a loaded TeamMembershipSchema names."""
    require_team_event(event)
    if "team_name" in choice:
        return insert_team(event, choice["team_name"], "teamName")
    event_teams = select(Team).where(Team.event_id == event.id, HAS_MEMBERS)
    if "team_id" in choice:
        if team := db.session.scalar(event_teams.where(Team.id == choice["team_id"])):
            return team
        raise NotFoundError("Team")
    join_code = normalize_code(choice.get("join_code", ""))
    if team := db.session.scalar(event_teams.where(Team.join_code == join_code)):
        return team
    raise InvalidInputError.from_field(
        "joinCode", "wrong_join_code", "No team of this event has this joinCode."
    )


def add_team_member(event: Event, team: Team, entry: Entry) -> list[Entry]:
    """Return all the members. The first one is the captain."""
    members = units.find_entries(event, Entry.team_id == team.id)
    if len(members) >= event.team_size:
        raise ConflictError("team_full", f"The team already has {event.team_size} members.")
    entry.team = team
    entry.is_captain = not members
    db.session.flush()
    return [*members, entry]


def lock_open_entry(entry_id: UUID) -> tuple[Event, Entry]:
    event, entry = lock_entry(entry_id)
    require_active_event(event)
    if not entry.is_open:
        raise ConflictError("entry_not_open", f"The entry's status is {entry.status}.")
    return event, entry


def remove_team_member(event: Event, entry: Entry) -> None:
    """The entry goes back to pending, because approval belongs to its team."""
    if entry.status == EntryStatus.APPROVED:
        require_open_applications(event)
    release_entries(event, [entry], EntryStatus.PENDING)


@open_transaction()
def set_entry_team(entry_id: UUID, choice: dict[str, Any]) -> Entry:
    event, entry = lock_open_entry(entry_id)
    if entry.is_captain and entry.team and entry.team.name == choice.get("team_name"):
        return entry
    team = resolve_team_choice(event, choice)
    if entry.team_id == team.id:
        return entry
    if entry.team_id:
        remove_team_member(event, entry)
    members = add_team_member(event, team, entry)
    if event.auto_approve:
        approve_entries(event, [entry])
    publish_entry_updates(event, members)
    return entry


@open_transaction()
def clear_entry_team(entry_id: UUID) -> Entry:
    event, entry = lock_open_entry(entry_id)
    if entry.team_id:
        remove_team_member(event, entry)
    return entry


def find_unassigned_entries(event: Event, entry_ids: Sequence[UUID]) -> list[Entry]:
    entries = units.find_entries(
        event,
        Entry.id.in_(entry_ids),
        Entry.team_id.is_(None),
        Entry.status.in_(OPEN_ENTRY_STATUSES),
    )
    if len(entries) != len(set(entry_ids)):
        raise ConflictError(
            "entry_not_unassigned", "Each of entryIds must be an open entry without a team."
        )
    return entries


@open_transaction()
def create_team(
    event_id: UUID, name: str, entry_ids: Sequence[UUID], guest_names: Sequence[str]
) -> dict[str, Any]:
    """Form a team as an organizer, approve it if it is complete, and describe it."""
    event = lock_event(event_id)
    require_team_event(event)
    team = insert_team(event, name, "name")
    entries = find_unassigned_entries(event, entry_ids)
    vacancy_count = max(event.team_size - len(entries), 0)
    names = guests.parse_guest_names(
        event, guest_names, vacancy_count=vacancy_count, field_path="guestNames"
    )
    members = entries + guests.build_guest_entries(event, names)
    if not members:
        raise InvalidInputError.from_field("guestNames", "team_empty", "A team needs a member.")
    db.session.add_all(members)
    for member in members:
        add_team_member(event, team, member)
    approve_entries(event, members)
    publish_entry_updates(event, members)
    return get_team(event, team.id)


@open_transaction()
def rename_team(team_id: UUID, name: str) -> dict[str, Any]:
    team = db.session.get_one(Team, team_id)
    event = lock_event(team.event_id)
    require_active_event(event)
    members = units.find_entries(event, Entry.team_id == team_id)
    if not members:
        raise NotFoundError("Team")
    require_unique_team_name(team, name, "name")
    if name != team.name:
        team.name = name
        if event.generated_at:
            roster.raise_revisions(
                (Competitor.event_id == event.id) & (Competitor.team_id == team_id)
            )
    publish_entry_updates(event, members)
    return get_team(event, team_id)
