from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from roundcall.accounts.models import User
from roundcall.core.clock import get_current_time
from roundcall.core.database import Model


class Achievement(Model):
    """A badge that a user has earned. `code` names one of `badges.BADGES`."""

    __tablename__ = "achievements"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    code: Mapped[str] = mapped_column(primary_key=True)
    earned_at: Mapped[datetime] = mapped_column(default=get_current_time)
