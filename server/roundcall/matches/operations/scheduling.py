"""When and where matches are played."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from roundcall.core.database import db
from roundcall.core.errors import NotFoundError
from roundcall.core.transactions import open_transaction
from roundcall.events.guards import require_active_event
from roundcall.events.locking import lock_event
from roundcall.formats.types import Section
from roundcall.matches.competitors import Payload
from roundcall.matches.models import Match
from roundcall.matches.operations.event_edit import EventEdit
from roundcall.matches.operations.match_edit import MatchEdit
from roundcall.matches.realtime import list_member_user_ids
from roundcall.notifications.models import NotificationKind
from roundcall.notifications.operations.creation import create_notifications


@open_transaction()
def start_match(match_id: UUID, author_id: UUID, station: str | None) -> Payload:
    """Set the match live and notify both sides. A repeat notifies only of another station."""
    edit = MatchEdit(match_id, author_id)
    edit.require_unfinished_match()
    if edit.match.status == "live" and station == edit.row.station:
        return edit.build_unchanged_response()
    edit.bracket_edit.replace_match(edit.match._replace(status="live"))
    edit.set_columns(station=station)
    create_notifications(
        list_member_user_ids(edit.match.competitor_ids),
        NotificationKind.MATCH_LIVE,
        edit.event,
        {"matchId": str(match_id), "groupId": str(edit.row.bracket_id), "station": station},
    )
    return edit.save_changes()


@open_transaction()
def stop_match(match_id: UUID, author_id: UUID) -> Payload:
    edit = MatchEdit(match_id, author_id)
    edit.require_unfinished_match()
    edit.bracket_edit.replace_match(edit.match._replace(status="scheduled"))
    edit.set_columns(station=None)
    return edit.save_changes()


@open_transaction()
def schedule_match(match_id: UUID, author_id: UUID, scheduled_at: datetime | None) -> Payload:
    edit = MatchEdit(match_id, author_id)
    require_active_event(edit.event)
    edit.set_columns(scheduled_at=scheduled_at)
    return edit.save_changes()


@open_transaction()
def schedule_round(
    event_id: UUID,
    group_id: UUID | None,
    section: Section,
    round_number: int,
    scheduled_at: datetime | None,
) -> None:
    """Set the time of each match of the round that is still to be played."""
    event = lock_event(event_id)
    require_active_event(event)
    event_edit = EventEdit(event)
    edit = event_edit.open_bracket(group_id)
    matches = db.session.execute(
        select(Match.number, Match.status, Match.bye_side, Match.scheduled_at).filter_by(
            bracket_id=edit.row.id, section=section, round=round_number
        )
    ).all()
    if not matches:
        raise NotFoundError("Round")
    for match in matches:
        if match.status != "done" and match.bye_side is None and match.scheduled_at != scheduled_at:
            edit.set_columns(match.number, scheduled_at=scheduled_at)
    event_edit.derive_changes()
    event_edit.save_changes()
