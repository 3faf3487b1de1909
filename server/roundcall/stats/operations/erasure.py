from uuid import UUID

from sqlalchemy import delete

from roundcall.core.database import db
from roundcall.stats.models import Achievement


def erase_user_data(user_id: UUID) -> None:
    db.session.execute(delete(Achievement).where(Achievement.user_id == user_id))
