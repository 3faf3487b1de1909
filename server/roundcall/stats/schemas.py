from marshmallow import fields, validate

from roundcall.accounts.schemas import UserSummarySchema
from roundcall.core.pagination import create_page_schema
from roundcall.core.schemas import RequestSchema, ResponseSchema
from roundcall.events.models import EventFormat
from roundcall.stats.badges import BADGES, Counter


class StatsSchema(ResponseSchema):
    win_rate = fields.Float(allow_none=True, metadata={"description": "From 0 to 1."})
    average_placing = fields.Float(allow_none=True)
    best_placing = fields.Integer(allow_none=True)
    points = fields.Integer()
    wins = fields.Integer()
    draws = fields.Integer()
    losses = fields.Integer()


class ProfileSchema(UserSummarySchema):
    """`games` and `stats` are null when the user hides them from the caller."""

    title_code = fields.String(allow_none=True)
    games = fields.List(fields.String(), allow_none=True)
    stats = fields.Nested(StatsSchema, allow_none=True)


class OpponentSchema(ResponseSchema):
    display_name = fields.String(attribute="displayName")
    avatar_url = fields.String(attribute="avatarUrl", allow_none=True)
    is_deleted = fields.Boolean(attribute="isDeleted")


class PlayedMatchSchema(ResponseSchema):
    id = fields.UUID()
    event_id = fields.UUID()
    event_title = fields.String()
    game_title = fields.String()
    is_event_deleted = fields.Boolean()
    label = fields.String()
    round = fields.Integer()
    opponent = fields.Nested(OpponentSchema)
    outcome = fields.String(validate=validate.OneOf(["win", "draw", "loss"]))
    is_forfeit = fields.Boolean()
    score = fields.Integer(allow_none=True)
    opponent_score = fields.Integer(allow_none=True)
    placing = fields.Integer(allow_none=True)
    finished_at = fields.AwareDateTime()


PlayedMatchPageSchema = create_page_schema(PlayedMatchSchema)


class CountersSchema(ResponseSchema):
    joined = fields.Integer()
    matches_won = fields.Integer()
    podiums = fields.Integer()
    championships = fields.Integer()
    hosted = fields.Integer()
    participants_hosted = fields.Integer()


class BadgeSchema(ResponseSchema):
    code = fields.String(validate=validate.OneOf([badge.code for badge in BADGES]))
    counter = fields.Enum(Counter, by_value=True)
    target = fields.Integer()
    progress = fields.Integer()
    grants_title = fields.Boolean()
    earned_at = fields.AwareDateTime(allow_none=True)


class AchievementsSchema(ResponseSchema):
    counters = fields.Nested(CountersSchema)
    badges = fields.List(fields.Nested(BadgeSchema))


class TitleSelectionSchema(RequestSchema):
    title_code = fields.String(
        required=True,
        allow_none=True,
        validate=validate.OneOf([badge.code for badge in BADGES if badge.grants_title]),
    )


class EventFiguresSchema(ResponseSchema):
    id = fields.UUID()
    title = fields.String()
    format = fields.Enum(EventFormat, by_value=True)
    start_at = fields.AwareDateTime()
    approved_count = fields.Integer()
    attendance_rate = fields.Float(allow_none=True)
    completion_rate = fields.Float(allow_none=True)


class AnalyticsSchema(ResponseSchema):
    events = fields.List(fields.Nested(EventFiguresSchema))
    entry_count = fields.Integer()
    entry_counts_by_hour = fields.List(
        fields.Integer(),
        metadata={"description": "Approved entries by start hour, in each event's time zone."},
    )
    attendance_rate = fields.Float(allow_none=True)
    completion_rate = fields.Float(allow_none=True)
