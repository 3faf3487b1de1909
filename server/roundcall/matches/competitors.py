"""The names, avatars and members of competitors."""

from typing import Any

from sqlalchemy import ColumnElement, func, select

from roundcall.accounts.models import User, build_avatar_url
from roundcall.core.database import cast_to_text, db
from roundcall.entries.models import Entry, Team
from roundcall.matches.models import Competitor, CompetitorMember

Payload = dict[str, Any]

COMPETITOR_PAYLOAD_QUERY = (
    select(
        Competitor.id,
        cast_to_text(Competitor.entry_id),
        cast_to_text(Competitor.team_id),
        Competitor.seed,
        Competitor.status,
        func.coalesce(Team.name, User.display_name, Entry.guest_name),
        func.coalesce(User.is_deleted, False),
        User.avatar_filename,
        func.array(
            select(cast_to_text(CompetitorMember.user_id))
            .where(
                CompetitorMember.competitor_id == Competitor.id,
                CompetitorMember.user_id.is_not(None),
            )
            .order_by(CompetitorMember.user_id)
            .scalar_subquery()
        ),
    )
    .join(Entry, Entry.id == Competitor.entry_id)
    .outerjoin(Team, Team.id == Competitor.team_id)
    .outerjoin(User, (User.id == Entry.user_id) & Competitor.team_id.is_(None))
    .order_by(Competitor.seed, Competitor.id)
)


def get_competitor_payloads(condition: ColumnElement[bool]) -> dict[int, Payload]:
    """Map the ID of each competitor that meets `condition` to its CompetitorSchema JSON."""
    rows = db.session.execute(COMPETITOR_PAYLOAD_QUERY.where(condition)).all()
    return {
        key: {
            "entryId": entry_id,
            "teamId": team_id,
            "seed": seed,
            "status": status,
            "displayName": name,
            "isDeleted": is_deleted,
            "avatarUrl": build_avatar_url(filename),
            "userIds": user_ids,
        }
        for key, entry_id, team_id, seed, status, name, is_deleted, filename, user_ids in rows
    }
