"""A draft may leave any field empty, so the rules of publishing are in `events.validation`."""

from functools import cache
from typing import Any
from urllib.parse import urlsplit
from zoneinfo import available_timezones

from marshmallow import ValidationError, fields, post_load, validate

from roundcall.accounts.schemas import MAX_CONDITION_LENGTH, MAX_GAME_TITLE_LENGTH
from roundcall.core.fields import MAX_INTEGER, StrictBoolean, StrictInteger, Text, Timestamp
from roundcall.core.pagination import PageQuerySchema
from roundcall.core.schemas import RequestSchema
from roundcall.core.validators import Length, create_validation_error
from roundcall.events.models import ACTIVE_STATUSES, EventFormat, EventVisibility, Recurrence
from roundcall.events.operations.listing import EventRelation

MAX_TITLE_LENGTH = 60
MAX_URL_LENGTH = 500
MAX_BEST_OF = 99
MIN_PASSWORD_LENGTH = 4

# Empty input has one stored form: "" in these columns, and null in the others.
NON_NULL_TEXT_NAMES = ("title", "game_title", "description", "rules")
NULLABLE_TEXT_NAMES = ("venue", "chat_server_url", "min_rank", "region", "platform")


@cache
def list_time_zones() -> set[str]:
    return available_timezones() - {"localtime", "Factory"}


def validate_time_zone(name: str) -> None:
    if name not in list_time_zones():
        raise create_validation_error("invalid", "Not an IANA time zone name.")


def validate_https_url(url: str) -> None:
    if not url:
        return
    error = create_validation_error("not_https_url", "Not an https URL without credentials.")
    try:
        validate.URL(schemes={"https"})(url)
        has_credentials = "@" in urlsplit(url).netloc
    except (ValidationError, ValueError) as cause:
        raise error from cause
    if has_credentials:
        raise error


def validate_password(password: str) -> None:
    if password:
        Length(min=MIN_PASSWORD_LENGTH)(password)


class ConditionsInputSchema(RequestSchema):
    ranks = fields.List(
        Text(max_length=MAX_CONDITION_LENGTH),
        validate=Length(max=50),
        load_default=list,
        metadata={"description": "From lowest to highest. Defaults to the game's preset."},
    )
    min_rank = Text(max_length=MAX_CONDITION_LENGTH, load_default=None)
    region = Text(max_length=MAX_CONDITION_LENGTH, load_default=None)
    platform = Text(max_length=MAX_CONDITION_LENGTH, load_default=None)


class EventSettingsSchema(RequestSchema):
    """Loads to column names of Event."""

    title = Text(max_length=MAX_TITLE_LENGTH, allow_none=True)
    game_title = Text(max_length=MAX_GAME_TITLE_LENGTH, allow_none=True)
    custom_game = StrictBoolean()
    description = Text(max_length=4000, is_multiline=True, allow_none=True)
    rules = Text(max_length=20000, is_multiline=True, allow_none=True)
    time_zone = Text(max_length=64, validate=validate_time_zone)
    is_onsite = StrictBoolean()
    venue = Text(max_length=200, allow_none=True)
    recurrence = fields.Enum(Recurrence, by_value=True)
    conditions = fields.Nested(ConditionsInputSchema)
    max_participants = StrictInteger(minimum=2, maximum=512, allow_none=True)
    team_size = StrictInteger(minimum=1, maximum=10)
    auto_approve = StrictBoolean()
    rewards = fields.List(Text(max_length=200), validate=Length(max=20))
    format = fields.Enum(EventFormat, by_value=True)
    best_of = StrictInteger(minimum=1, maximum=MAX_BEST_OF, allow_none=True)
    final_best_of = StrictInteger(minimum=1, maximum=MAX_BEST_OF, allow_none=True)
    allows_player_reports = StrictBoolean()
    visibility = fields.Enum(EventVisibility, by_value=True)
    has_public_results = StrictBoolean()
    stream_urls = fields.List(
        Text(max_length=MAX_URL_LENGTH, validate=validate_https_url), validate=Length(max=5)
    )
    chat_server_url = Text(max_length=MAX_URL_LENGTH, validate=validate_https_url, allow_none=True)

    @post_load
    def normalize_columns(self, data: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        data |= data.pop("conditions", {})
        for name in data.keys() & NON_NULL_TEXT_NAMES:
            data[name] = data[name] or ""
        for name in data.keys() & NULLABLE_TEXT_NAMES:
            data[name] = data[name] or None
        for name in data.keys() & {"ranks", "stream_urls"}:
            data[name] = list(dict.fromkeys(filter(None, data[name])))
        if "rewards" in data:
            data["rewards"] = list(filter(None, data["rewards"]))
        return data


class ScheduledSettingsSchema(EventSettingsSchema):
    start_at = Timestamp(allow_none=True)
    end_at = Timestamp(allow_none=True)
    check_in_opens_at = Timestamp(allow_none=True)


class EventInputSchema(ScheduledSettingsSchema):
    password = Text(
        max_length=100,
        validate=validate_password,
        allow_none=True,
        metadata={"minLength": MIN_PASSWORD_LENGTH},
    )


class NewEventSchema(EventInputSchema):
    idempotency_key = Text(min_length=1, max_length=100)
    template_id = fields.UUID(allow_none=True)
    source_event_id = fields.UUID(
        allow_none=True,
        metadata={"description": "An event whose password and co-organizers are copied."},
    )


class EventChangesSchema(EventInputSchema):
    version = StrictInteger(minimum=0, maximum=MAX_INTEGER, required=True)


class NewTemplateSchema(ScheduledSettingsSchema):
    name = Text(min_length=1, max_length=MAX_TITLE_LENGTH, required=True)
    should_replace = StrictBoolean(load_default=False)


class EventSearchQuerySchema(PageQuerySchema):
    search_text = Text(max_length=100)
    status = fields.String(validate=validate.OneOf([status.value for status in ACTIVE_STATUSES]))
    min_start_at = Timestamp()
    max_start_at = Timestamp()
    requires_rank = fields.Boolean()
    min_rank = Text(max_length=MAX_CONDITION_LENGTH)
    region = Text(max_length=MAX_CONDITION_LENGTH)
    platform = Text(max_length=MAX_CONDITION_LENGTH)
    is_team = fields.Boolean()


class UserEventsQuerySchema(PageQuerySchema):
    relation = fields.Enum(EventRelation, by_value=True, required=True)


class NewOrganizerSchema(RequestSchema):
    user_id = fields.UUID(required=True)


class InvitationCodeSchema(RequestSchema):
    code = Text(min_length=1, max_length=40, required=True)
