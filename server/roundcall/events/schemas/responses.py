"""An event's fields by audience. The event schemas dump an `events.views.EventView`."""

from typing import Any

from marshmallow import fields, pre_dump, validate

from roundcall.accounts.schemas import UserSummarySchema
from roundcall.core.pagination import create_page_schema
from roundcall.core.schemas import ResponseSchema
from roundcall.entries.models import EntryStatus
from roundcall.events.catalog import Genre, get_game
from roundcall.events.models import (
    EventFormat,
    EventStatus,
    EventTemplate,
    EventVisibility,
    Recurrence,
)
from roundcall.events.schemas.requests import EventSettingsSchema
from roundcall.events.settings import CONDITION_NAMES


class OwnEntrySummarySchema(ResponseSchema):
    id = fields.UUID()
    status = fields.Enum(EntryStatus, by_value=True)
    checked_in = fields.Boolean()
    team_id = fields.UUID(allow_none=True)


class ConditionsSchema(ResponseSchema):
    ranks = fields.List(fields.String())
    min_rank = fields.String(allow_none=True)
    region = fields.String(allow_none=True)
    platform = fields.String(allow_none=True)


class OccurrenceSchema(ResponseSchema):
    id = fields.UUID()
    start_at = fields.AwareDateTime()


class EventPreviewSchema(ResponseSchema):
    """All that is shown of an invite-only event until its password is accepted."""

    id = fields.UUID()
    title = fields.String()
    game_title = fields.String()
    genre = fields.Enum(Genre, by_value=True)
    status = fields.Enum(EventStatus, by_value=True, attribute="current_status")
    visibility = fields.Enum(EventVisibility, by_value=True)
    start_at = fields.AwareDateTime(allow_none=True)
    end_at = fields.AwareDateTime(allow_none=True)
    time_zone = fields.String()
    owner = fields.Nested(UserSummarySchema)
    share_url = fields.String()
    role = fields.String(validate=validate.OneOf(["preview", "viewer", "organizer", "owner"]))
    my_entry = fields.Nested(OwnEntrySummarySchema, allow_none=True)


class EventSummarySchema(EventPreviewSchema):
    format = fields.Enum(EventFormat, by_value=True)
    is_onsite = fields.Boolean()
    venue = fields.String(allow_none=True)
    recurrence = fields.Enum(Recurrence, by_value=True)
    team_size = fields.Integer()
    max_participants = fields.Integer(allow_none=True)
    approved_count = fields.Integer()
    pending_count = fields.Integer(allow_none=True, metadata={"description": "For organizers."})
    is_generated = fields.Boolean()


class EventSchema(EventSummarySchema):
    created_at = fields.AwareDateTime()
    version = fields.Integer()
    owner_id = fields.UUID()
    organizer_ids = fields.List(fields.UUID())
    organizers = fields.List(fields.Nested(UserSummarySchema), attribute="organizer_users")
    template_id = fields.UUID(allow_none=True)
    custom_game = fields.Boolean()
    description = fields.String()
    rules = fields.String()
    check_in_opens_at = fields.AwareDateTime(allow_none=True)
    effective_check_in_opens_at = fields.AwareDateTime(allow_none=True)
    conditions = fields.Nested(ConditionsSchema)
    auto_approve = fields.Boolean()
    rewards = fields.List(fields.String())
    best_of = fields.Integer(allow_none=True)
    final_best_of = fields.Integer(allow_none=True)
    allows_player_reports = fields.Boolean()
    has_password = fields.Boolean()
    has_public_results = fields.Boolean()
    stream_urls = fields.List(fields.String())
    chat_server_url = fields.String(allow_none=True)
    next_occurrence = fields.Nested(OccurrenceSchema, allow_none=True)
    locked_fields = fields.List(
        fields.String(), metadata={"description": "For organizers: fields that cannot change."}
    )


class EventCountsSchema(ResponseSchema):
    """Each count stops at 100."""

    ongoing = fields.Integer()
    upcoming = fields.Integer()


class InvitationSchema(ResponseSchema):
    code = fields.String()
    expires_at = fields.AwareDateTime()


class TemplateSnapshotSchema(EventSettingsSchema):
    @pre_dump
    def restore_settings(self, settings: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        """Nest the conditions, and convert the JSON strings back to their enums."""
        enum_values = {
            name: field.enum(settings[name])
            for name, field in self.fields.items()
            if isinstance(field, fields.Enum) and name in settings
        }
        conditions = {name: settings[name] for name in CONDITION_NAMES if name in settings}
        return {**settings, **enum_values, "conditions": conditions}


def get_template_genre(template: EventTemplate) -> str:
    return get_game(template.settings.get("game_title", "")).genre.value


class TemplateSchema(ResponseSchema):
    id = fields.UUID()
    owner_id = fields.UUID()
    name = fields.String()
    genre = fields.Function(get_template_genre, metadata={"type": "string"})
    snapshot = fields.Nested(TemplateSnapshotSchema, attribute="settings")
    end_offset_minutes = fields.Integer(allow_none=True)
    check_in_offset_minutes = fields.Integer(allow_none=True)


class GameSchema(ResponseSchema):
    title = fields.String()
    genre = fields.Enum(Genre, by_value=True)
    ranks = fields.List(fields.String())
    team_size = fields.Integer()


class CatalogSchema(ResponseSchema):
    games = fields.List(fields.Nested(GameSchema))
    regions = fields.List(fields.String())
    platforms = fields.List(fields.String())


EventSummaryPageSchema = create_page_schema(EventSummarySchema)
TemplatePageSchema = create_page_schema(TemplateSchema)
