from enum import StrEnum

from marshmallow import fields

from roundcall.core.schemas import ResponseSchema
from roundcall.entries.schemas import EntryCountersSchema, EntrySummarySchema


class NextStep(StrEnum):
    PUBLISH = "publish"
    INVITE_PLAYERS = "invite_players"
    REVIEW_ENTRIES = "review_entries"
    FORM_TEAMS = "form_teams"
    CHECK_IN = "check_in"
    FINISH_GROUPS = "finish_groups"
    GENERATE_MATCHES = "generate_matches"
    SETTLE_DISPUTES = "settle_disputes"
    ENTER_SCORES = "enter_scores"
    VIEW_RESULTS = "view_results"
    VIEW_ATTENDANCE = "view_attendance"
    HOST_AGAIN = "host_again"


class EntryTrendPointSchema(ResponseSchema):
    date = fields.Date()
    count = fields.Integer(metadata={"description": "Applications until the end of that day."})


class EventProgressSchema(ResponseSchema):
    group_count = fields.Integer()
    grouped_entry_count = fields.Integer()
    match_count = fields.Integer()
    finished_match_count = fields.Integer()
    disputed_match_count = fields.Integer()


class DashboardSchema(ResponseSchema):
    counters = fields.Nested(EntryCountersSchema)
    trend = fields.List(fields.Nested(EntryTrendPointSchema))
    today = fields.Date(metadata={"description": "The date in the event's time zone."})
    progress = fields.Nested(EventProgressSchema)
    pending_entries = fields.List(
        fields.Nested(EntrySummarySchema),
        metadata={"description": "The oldest of `decidableCount`, with one entry for each team."},
    )
    decidable_count = fields.Integer(
        metadata={"description": "Pending players, or pending teams that can be approved."}
    )
    open_report_count = fields.Integer(
        metadata={"description": "Without the reports whose target is the current user."}
    )
    next_step = fields.Enum(NextStep, by_value=True)
