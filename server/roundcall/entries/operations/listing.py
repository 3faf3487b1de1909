"""Reads entries and teams, as each audience may see them."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, exists, func, or_, select

from roundcall.accounts.models import User
from roundcall.core.database import cast_to_text, db, inline_enum, list_records
from roundcall.core.pagination import Page, fetch_page
from roundcall.core.text import normalize_search_text
from roundcall.entries.models import (
    OPEN_ENTRY_STATUSES,
    REGISTRATION_ORDER,
    Entry,
    EntryStatus,
    Team,
)
from roundcall.entries.operations import units
from roundcall.entries.operations.units import EntryRow
from roundcall.entries.operations.waitlist import find_waitlisted_units
from roundcall.events.models import Event
from roundcall.matches.models import CompetitorMember

CURRENT_ENTRY_QUERY = select(Entry).where(
    Entry.event_id == bindparam("event_id"),
    Entry.user_id == bindparam("user_id"),
    Entry.status != inline_enum(EntryStatus.WITHDRAWN),
)
# Lists read rows with the attributes of Entry, because ORM objects cost several times as much.
ENTRY_ROW_QUERY = (
    select(
        *map(cast_to_text, (Entry.id, Entry.event_id, Entry.user_id, Entry.team_id)),
        *(Entry.created_at, Entry.status, Entry.is_captain, Entry.checked_in_at),
        *(Entry.check_in_token, User.avatar_filename, Team.join_code),
        Entry.checked_in_at.is_not(None).label("checked_in"),
        func.coalesce(User.display_name, Entry.guest_name).label("display_name"),
        func.coalesce(User.is_deleted, False).label("is_deleted"),
        Team.name.label("team_name"),
    )
    .outerjoin_from(Entry, User, Entry.user)
    .outerjoin(Entry.team)
)
OPEN_ENTRY_QUERY = ENTRY_ROW_QUERY.where(
    Entry.event_id == bindparam("event_id"), Entry.status.in_(OPEN_ENTRY_STATUSES)
).order_by(*REGISTRATION_ORDER)
TEAM_MEMBER_QUERY = ENTRY_ROW_QUERY.where(Entry.team_id == bindparam("team_id")).order_by(
    *REGISTRATION_ORDER
)


def find_current_entry(event_id: UUID, user_id: UUID) -> Entry | None:
    """A user has at most one entry in an event that is not withdrawn."""
    return db.session.scalar(CURRENT_ENTRY_QUERY, {"event_id": event_id, "user_id": user_id})


def search_entry_ids(event_id: UUID, search_text: str) -> list[UUID]:
    """Match part of an entrant's or a team's name. Names change, so no search key is stored."""
    search_key = normalize_search_text(search_text)
    rows = db.session.execute(
        select(Entry.id, func.concat_ws(" ", User.display_name, Entry.guest_name, Team.name))
        .outerjoin(Entry.user)
        .outerjoin(Entry.team)
        .where(Entry.event_id == event_id)
    )
    return [entry_id for entry_id, names in rows if search_key in normalize_search_text(names)]


def list_entries(
    event_id: UUID, query: dict[str, Any], *, viewer_id: UUID, is_organizer: bool
) -> Page:
    """Other viewers than organizers get the approved entries and their own."""
    statement = ENTRY_ROW_QUERY.where(Entry.event_id == event_id)
    if not is_organizer:
        statement = statement.where(
            or_(Entry.status == EntryStatus.APPROVED, Entry.user_id == viewer_id)
        )
    if "status" in query:
        statement = statement.where(Entry.status == query["status"])
    if "checked_in" in query:
        statement = statement.where(Entry.checked_in_at.is_not(None) == query["checked_in"])
    if query.get("search_text"):
        statement = statement.where(Entry.id.in_(search_entry_ids(event_id, query["search_text"])))
    return fetch_page(statement, REGISTRATION_ORDER, query)


def get_team_status(members: Sequence[EntryRow]) -> EntryStatus:
    if units.has_slot(members):
        return EntryStatus.APPROVED
    if all(member.status == EntryStatus.WAITLISTED for member in members):
        return EntryStatus.WAITLISTED
    return EntryStatus.PENDING


def describe_team(
    event: Event, members: Sequence[EntryRow], *, shows_private_fields: bool
) -> dict[str, Any]:
    """The join code and unapproved members are private to the members and the organizers."""
    visible_members = [
        member
        for member in members
        if shows_private_fields or member.status == EntryStatus.APPROVED
    ]
    return {
        "id": members[0].team_id,
        "event_id": event.id,
        "name": members[0].team_name,
        "status": get_team_status(members),
        "is_complete": units.is_complete(event, visible_members),
        "member_ids": [member.user_id for member in visible_members if member.user_id],
        "members": visible_members,
        "join_code": members[0].join_code if shows_private_fields else None,
    }


def get_team(event: Event, team_id: UUID) -> dict[str, Any]:
    """Describe a team that has members, for one of them or for an organizer."""
    members = db.session.execute(TEAM_MEMBER_QUERY, {"team_id": team_id}).all()
    return describe_team(event, members, shows_private_fields=True)


def list_teams(event_id: UUID, *, viewer_id: UUID, is_organizer: bool) -> dict[str, Any]:
    """Other viewers than organizers get the approved teams and their own."""
    event = db.session.get_one(Event, event_id)
    entries = list_records(db.session.execute(OPEN_ENTRY_QUERY, {"event_id": event_id}))
    teams = []
    for members in units.group_into_units(entry for entry in entries if entry.team_id):
        shows_private_fields = is_organizer or str(viewer_id) in {
            member.user_id for member in members
        }
        if shows_private_fields or units.has_slot(members):
            teams.append(describe_team(event, members, shows_private_fields=shows_private_fields))
    return {
        "items": teams,
        "next_cursor": None,
        "unassigned_entries": [entry for entry in entries if is_organizer and not entry.team_id],
    }


def get_waitlist_position(entry: Entry) -> int | None:
    if entry.status != EntryStatus.WAITLISTED:
        return None
    queue = enumerate(find_waitlisted_units(entry.event), start=1)
    return next((position for position, unit in queue if entry in unit), None)


def is_reserve_entry(entry: Entry) -> bool:
    if entry.status != EntryStatus.APPROVED or not entry.event.generated_at:
        return False
    is_competing = exists().where(CompetitorMember.entry_id == entry.id, ~CompetitorMember.has_left)
    return not db.session.scalar(select(is_competing))


def get_participation(event_id: UUID, user_id: UUID) -> dict[str, Any]:
    entry = find_current_entry(event_id, user_id)
    if entry is None:
        return {"entry": None, "team": None, "waitlist_position": None, "is_reserve": False}
    return {
        "entry": entry,
        "team": get_team(entry.event, entry.team_id) if entry.team_id else None,
        "waitlist_position": get_waitlist_position(entry),
        "is_reserve": is_reserve_entry(entry),
    }
