from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from roundcall.core.database import db
from roundcall.core.errors import ConflictError, NotFoundError
from roundcall.core.transactions import open_transaction
from roundcall.events.models import EventTemplate
from roundcall.events.settings import SETTING_NAMES

MAX_TEMPLATE_COUNT = 100


def get_template(template_id: UUID, owner_id: UUID) -> EventTemplate:
    template = db.session.get(EventTemplate, template_id)
    if template is None or template.owner_id != owner_id:
        raise NotFoundError("Template")
    return template


def list_templates(owner_id: UUID) -> Sequence[EventTemplate]:
    return db.session.scalars(
        select(EventTemplate)
        .where(EventTemplate.owner_id == owner_id)
        .order_by(EventTemplate.created_at.desc())
    ).all()


def get_offset_minutes(timestamp: datetime | None, start_at: datetime | None) -> int | None:
    return (timestamp - start_at) // timedelta(minutes=1) if timestamp and start_at else None


@open_transaction()
def save_template(owner_id: UUID, values: dict[str, Any]) -> EventTemplate:
    """A template of the same name is replaced only when `values["should_replace"]` is true."""
    template_count = db.session.scalars(
        select(func.count()).where(
            EventTemplate.owner_id == owner_id, EventTemplate.name != values["name"]
        )
    ).one()
    if template_count >= MAX_TEMPLATE_COUNT:
        raise ConflictError(
            "too_many_templates", f"A user can keep {MAX_TEMPLATE_COUNT} templates."
        )
    start_at = values.get("start_at")
    columns = {
        "settings": {name: values[name] for name in SETTING_NAMES if name in values},
        "end_offset_minutes": get_offset_minutes(values.get("end_at"), start_at),
        "check_in_offset_minutes": get_offset_minutes(values.get("check_in_opens_at"), start_at),
    }
    insertion = insert(EventTemplate).values(owner_id=owner_id, name=values["name"], **columns)
    statement = (
        insertion.on_conflict_do_update(index_elements=["owner_id", "name"], set_=columns)
        if values["should_replace"]
        else insertion.on_conflict_do_nothing()
    )
    template = db.session.scalar(statement.returning(EventTemplate))
    if template is None:
        raise ConflictError("template_name_taken", f"A template is named {values['name']!r}.")
    return template


@open_transaction()
def delete_template(template_id: UUID) -> None:
    db.session.execute(delete(EventTemplate).where(EventTemplate.id == template_id))
