from dataclasses import asdict
from typing import Any
from uuid import UUID

from sqlalchemy import Text, Uuid, bindparam, delete, func, select, tuple_, update
from sqlalchemy.dialects.postgresql import ARRAY, insert

from roundcall.accounts.models import User
from roundcall.core.database import db, is_in_array
from roundcall.core.errors import InvalidInputError
from roundcall.core.transactions import open_transaction
from roundcall.entries.models import Entry
from roundcall.events.models import Event
from roundcall.notifications.models import NotificationKind
from roundcall.notifications.operations.creation import create_notifications
from roundcall.stats.badges import BADGES
from roundcall.stats.models import Achievement
from roundcall.stats.operations.counters import compute_counters

AchievementKey = tuple[UUID, str]

ENTRANT_IDS_QUERY = (
    select(User.id)
    .join(Entry, Entry.user_id == User.id)
    .where(Entry.event_id == bindparam("event_id"), ~User.is_deleted)
)
ACHIEVEMENTS_QUERY = select(Achievement.user_id, Achievement.code, Achievement.earned_at).where(
    is_in_array(Achievement.user_id, "user_ids")
)
NEW_KEYS = select(
    func.unnest(bindparam("user_ids", type_=ARRAY(Uuid))).label("user_id"),
    func.unnest(bindparam("codes", type_=ARRAY(Text))).label("code"),
)
# Sorted inserts avoid a deadlock between events that share users and complete together.
ACHIEVEMENTS_INSERT = (
    insert(Achievement)
    .from_select([Achievement.user_id, Achievement.code], NEW_KEYS.order_by("user_id", "code"))
    .on_conflict_do_nothing()
    .returning(Achievement.user_id, Achievement.code)
)


def award_achievements(keys: set[AchievementKey]) -> None:
    parameters = {
        "user_ids": [user_id for user_id, _ in keys],
        "codes": [code for _, code in keys],
    }
    inserted_rows = db.session.connection().execute(ACHIEVEMENTS_INSERT, parameters).all()
    for code in {row.code for row in inserted_rows}:
        user_ids = [row.user_id for row in inserted_rows if row.code == code]
        create_notifications(user_ids, NotificationKind.ACHIEVEMENT_EARNED, None, {"code": code})


def revoke_achievements(keys: set[AchievementKey]) -> None:
    db.session.execute(
        delete(Achievement).where(tuple_(Achievement.user_id, Achievement.code).in_(keys))
    )
    db.session.execute(
        update(User).where(tuple_(User.id, User.title_code).in_(keys)).values(title_code=None)
    )


@open_transaction()
def update_achievements(event: Event) -> None:
    """Match the achievements of the event's users to their counters, in both directions.

    Call it after `event` completes or reopens.
    """
    entrant_ids = db.session.scalars(ENTRANT_IDS_QUERY, {"event_id": event.id})
    user_ids = {*entrant_ids, *event.organizer_ids}
    expected_keys = {
        (user_id, badge.code)
        for user_id, counters in compute_counters(user_ids).items()
        for badge in BADGES
        if counters[badge.counter] >= badge.target
    }
    stored_rows = db.session.execute(ACHIEVEMENTS_QUERY, {"user_ids": list(user_ids)})
    stored_keys = {(row.user_id, row.code) for row in stored_rows.all()}
    if new_keys := expected_keys - stored_keys:
        award_achievements(new_keys)
    if lost_keys := stored_keys - expected_keys:
        revoke_achievements(lost_keys)


def get_achievements(user_id: UUID) -> dict[str, Any]:
    counters = compute_counters([user_id])[user_id]
    achievements = db.session.execute(ACHIEVEMENTS_QUERY, {"user_ids": [user_id]})
    earned_times = {achievement.code: achievement.earned_at for achievement in achievements}
    badges = [
        {
            **asdict(badge),
            "progress": min(counters[badge.counter], badge.target),
            "earned_at": earned_times.get(badge.code),
        }
        for badge in BADGES
    ]
    return {"counters": counters, "badges": badges}


@open_transaction()
def select_title(user: User, title_code: str | None) -> User:
    """Show no title when `title_code` is None."""
    if title_code and not db.session.get(Achievement, (user.id, title_code)):
        raise InvalidInputError.from_field(
            "titleCode", "title_not_earned", f"The user has not earned {title_code!r}."
        )
    user.title_code = title_code
    return user
