"""Takes entries out of their slots, teams, groups and matches."""

from collections.abc import Sequence

from sqlalchemy import delete

from roundcall.core.database import db
from roundcall.core.realtime import recheck_room_access
from roundcall.entries.models import Entry, EntryStatus, Team
from roundcall.entries.operations import units
from roundcall.entries.operations.updates import publish_entry_updates
from roundcall.entries.operations.waitlist import promote_waitlisted_entries
from roundcall.events.models import Event
from roundcall.matches.operations import roster


def detach_from_teams(event: Event, entries: Sequence[Entry]) -> list[Entry]:
    """Return the remaining teammates. The earliest of them succeeds a leaving captain."""
    team_members = [entry for entry in entries if entry.team_id]
    leaving_entries = set(team_members)
    teammates: list[Entry] = []
    empty_team_ids = []
    for unit in units.find_units(event, team_members):
        remaining_members = [member for member in unit if member not in leaving_entries]
        if not remaining_members:
            empty_team_ids.append(unit[0].team_id)
        elif not any(member.is_captain for member in remaining_members):
            min(remaining_members, key=lambda member: member.user_id is None).is_captain = True
        teammates += remaining_members
    for entry in team_members:
        entry.team = None
        entry.is_captain = False
    db.session.flush()
    # After generation, the results still need the name of an empty team.
    if empty_team_ids and not event.generated_at:
        db.session.execute(delete(Team).where(Team.id.in_(empty_team_ids)))
    return teammates


def release_entries(event: Event, entries: Sequence[Entry], status: EntryStatus) -> None:
    """Give `entries` a `status` that takes no capacity, and refill the slots that they free."""
    approved_entries = [entry for entry in entries if entry.status == EntryStatus.APPROVED]
    units.set_entry_status(event, entries, status)
    if approved_entries:
        vacated_units = [
            unit for unit in units.find_units(event, approved_entries) if not units.has_slot(unit)
        ]
        promote_waitlisted_entries(event, vacated_units)
        roster.withdraw_entries(event, approved_entries)
    teammates = detach_from_teams(event, entries)
    recheck_room_access(f"user:{entry.user_id}" for entry in entries if entry.user_id)
    publish_entry_updates(event, [*entries, *teammates])
