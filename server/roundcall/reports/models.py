from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy import text as sql_text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from roundcall.accounts.models import User
from roundcall.core.database import Entity
from roundcall.events.models import Event

EVIDENCE_CATEGORY = "evidence"


class ReportCategory(StrEnum):
    CHEATING = "cheating"
    HARASSMENT = "harassment"
    RULES = "rules"
    OTHER = "other"


class ReportStatus(StrEnum):
    OPEN = "open"
    REVIEWING = "reviewing"
    RESOLVED = "resolved"
    DISMISSED = "dismissed"


UNDECIDED_STATUSES = (ReportStatus.OPEN, ReportStatus.REVIEWING)


class Report(Entity):
    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("reporter_id", "idempotency_key"),
        Index("ix_reports_event_order", "event_id", "created_at", "id"),
        Index(
            "ix_reports_not_emailed",
            "status",
            postgresql_where=sql_text("operator_emailed_at IS NULL"),
        ),
    )

    event_id: Mapped[UUID] = mapped_column(ForeignKey(Event.id, ondelete="CASCADE"))
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    target_user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id), index=True)
    category: Mapped[ReportCategory]
    text: Mapped[str]
    image_filenames: Mapped[list[str]] = mapped_column(default=list)
    # A copy of the target's reported message: reviewers cannot read its thread.
    message_body: Mapped[str | None]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    organizer_note: Mapped[str | None]
    idempotency_key: Mapped[UUID | None]
    # The server's operator reviews the report, and no organizer sees it, even one added later.
    is_for_operator: Mapped[bool] = mapped_column(default=False)
    operator_emailed_at: Mapped[datetime | None]

    event: Mapped[Event] = relationship()
    reporter: Mapped[User] = relationship(foreign_keys=reporter_id)
    target_user: Mapped[User | None] = relationship(foreign_keys=target_user_id)

    @property
    def image_urls(self) -> list[str]:
        return [f"/reports/{self.id}/images/{index}" for index in range(len(self.image_filenames))]
