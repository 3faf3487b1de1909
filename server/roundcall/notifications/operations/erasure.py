from uuid import UUID

from sqlalchemy import delete

from roundcall.core.database import db
from roundcall.notifications.models import Notification


def erase_user_data(user_id: UUID) -> None:
    """Delete the user's inbox, and with it any unsent email."""
    db.session.execute(delete(Notification).where(Notification.user_id == user_id))
