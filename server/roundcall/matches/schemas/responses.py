"""The documented shapes of the JSON that `payloads` builds."""

from typing import Any, get_args

from marshmallow import fields, validate

from roundcall.core.pagination import create_page_schema
from roundcall.core.schemas import ErrorSchema, ResponseSchema
from roundcall.formats.standings import TieBreak
from roundcall.formats.types import Format, Label, Section, Side, SideSelection, Status, Winner
from roundcall.matches.models import BracketKind, CompetitorStatus, ScoreAction


def create_choice_field(literal_type: Any, **kwargs: Any) -> fields.String:
    return fields.String(validate=validate.OneOf(get_args(literal_type)), **kwargs)


class ContestantSchema(ResponseSchema):
    """A player or a team."""

    entry_id = fields.UUID()
    team_id = fields.UUID(allow_none=True)
    display_name = fields.String()
    is_deleted = fields.Boolean()
    avatar_url = fields.String(allow_none=True)
    user_ids = fields.List(fields.UUID())


class CompetitorSchema(ContestantSchema):
    seed = fields.Integer()
    status = create_choice_field(CompetitorStatus)


class MatchSourceSchema(ResponseSchema):
    kind = fields.String(validate=validate.OneOf(["winner", "loser", "group_rank"]))
    match_id = fields.UUID(allow_none=True)
    group_id = fields.UUID(allow_none=True)
    rank = fields.Integer(allow_none=True)


class MatchDestinationSchema(ResponseSchema):
    match_id = fields.UUID()
    side = create_choice_field(Side)
    if_winner = create_choice_field(Side, allow_none=True)


class ReportedScoreSchema(ResponseSchema):
    side = create_choice_field(Side)
    score_a = fields.Integer()
    score_b = fields.Integer()
    is_disputed = fields.Boolean()


class MatchSchema(ResponseSchema):
    id = fields.UUID()
    event_id = fields.UUID()
    group_id = fields.UUID()
    number = fields.Integer()
    section = create_choice_field(Section)
    round = fields.Integer()
    slot = fields.Integer()
    label = create_choice_field(Label)
    side_a = fields.UUID(allow_none=True)
    side_b = fields.UUID(allow_none=True)
    is_bye = fields.Boolean()
    bye_side = create_choice_field(SideSelection, allow_none=True)
    score_a = fields.Integer(allow_none=True)
    score_b = fields.Integer(allow_none=True)
    forfeit_side = create_choice_field(SideSelection, allow_none=True)
    winner = create_choice_field(Winner, allow_none=True)
    status = create_choice_field(Status)
    version = fields.Integer()
    best_of = fields.Integer(allow_none=True)
    allows_draw = fields.Boolean()
    station = fields.String(allow_none=True)
    scheduled_at = fields.AwareDateTime(allow_none=True)
    report = fields.Nested(ReportedScoreSchema, allow_none=True)
    source_a = fields.Nested(MatchSourceSchema, allow_none=True)
    source_b = fields.Nested(MatchSourceSchema, allow_none=True)
    winner_to = fields.Nested(MatchDestinationSchema, allow_none=True)
    loser_to = fields.Nested(MatchDestinationSchema, allow_none=True)


class StandingSchema(ResponseSchema):
    entry_id = fields.UUID()
    rank = fields.Integer(allow_none=True)
    played = fields.Integer()
    wins = fields.Integer()
    draws = fields.Integer()
    losses = fields.Integer()
    points = fields.Integer()
    score_for = fields.Integer()
    score_against = fields.Integer()
    opponent_points = fields.Integer(allow_none=True)
    tie_break = create_choice_field(TieBreak, allow_none=True)
    is_qualified = fields.Boolean()


class QualificationTieSchema(ResponseSchema):
    entry_ids = fields.List(fields.UUID())
    slot_count = fields.Integer()


class BracketProgressSchema(ResponseSchema):
    is_finished = fields.Boolean()
    can_pair_next_round = fields.Boolean()
    qualification_tie = fields.Nested(QualificationTieSchema, allow_none=True)


class BracketGroupSchema(ResponseSchema):
    id = fields.UUID()
    kind = create_choice_field(BracketKind)
    name = fields.String(allow_none=True)
    format = create_choice_field(Format)


class BracketUpdateSchema(ResponseSchema):
    """The rows that one revision changed. It is also the `match:updated` socket message."""

    event_id = fields.UUID()
    group_id = fields.UUID()
    revision = fields.Integer()
    competitors = fields.List(fields.Nested(CompetitorSchema))
    matches = fields.List(fields.Nested(MatchSchema))
    standings = fields.List(fields.Nested(StandingSchema))
    progress = fields.Nested(BracketProgressSchema)


class BracketSchema(BracketUpdateSchema):
    """One group or playoff. Before generation, `groupId` is null and the lists are empty."""

    group_id = fields.UUID(allow_none=True)
    format = create_choice_field(Format, allow_none=True)
    groups = fields.List(fields.Nested(BracketGroupSchema))
    round_count = fields.Integer(allow_none=True)
    advance_count = fields.Integer()


class SavedMatchSchema(MatchSchema):
    """`update` is null when the request changed nothing."""

    update = fields.Nested(BracketUpdateSchema, allow_none=True)


class MatchDetailSchema(ResponseSchema):
    """A match outside its bracket, so its sources and destinations are null."""

    match = fields.Nested(MatchSchema)
    competitor_a = fields.Nested(CompetitorSchema, allow_none=True)
    competitor_b = fields.Nested(CompetitorSchema, allow_none=True)
    group_kind = create_choice_field(BracketKind)
    group_name = fields.String(allow_none=True)
    event_title = fields.String()


class NextMatchSchema(MatchDetailSchema):
    my_side = create_choice_field(Side)


class PlacingSchema(ResponseSchema):
    placing = fields.Integer()
    competitor = fields.Nested(CompetitorSchema)


class ScoreAuthorSchema(ResponseSchema):
    id = fields.UUID()
    display_name = fields.String()
    is_deleted = fields.Boolean()


class ScoreChangeSchema(ResponseSchema):
    id = fields.UUID()
    action = create_choice_field(ScoreAction)
    score_a = fields.Integer(allow_none=True)
    score_b = fields.Integer(allow_none=True)
    forfeit_side = create_choice_field(SideSelection, allow_none=True)
    author = fields.Nested(ScoreAuthorSchema, allow_none=True)
    created_at = fields.AwareDateTime()


class ResultConflictSchema(ErrorSchema):
    """`version_conflict` adds the first three fields, and `confirmation_required` the others."""

    match = fields.Nested(MatchSchema)
    author = fields.Nested(ScoreAuthorSchema, allow_none=True)
    changed_at = fields.AwareDateTime(data_key="changedAt", allow_none=True)
    clear_match_ids = fields.List(fields.UUID(), data_key="clearMatchIds")
    clear_matches = fields.List(fields.Nested(MatchDetailSchema), data_key="clearMatches")


class GroupUnitSchema(ContestantSchema):
    is_checked_in = fields.Boolean()


class GroupSchema(ResponseSchema):
    id = fields.UUID()
    event_id = fields.UUID()
    name = fields.String()
    entry_ids = fields.List(fields.UUID())
    members = fields.List(fields.Nested(GroupUnitSchema))


class GroupListSchema(ResponseSchema):
    items = fields.List(fields.Nested(GroupSchema))
    next_cursor = fields.String(allow_none=True)
    ungrouped = fields.List(fields.Nested(GroupUnitSchema))
    is_generated = fields.Boolean()
    has_results = fields.Boolean()


MatchDetailPageSchema = create_page_schema(MatchDetailSchema)
NextMatchPageSchema = create_page_schema(NextMatchSchema)
PlacingPageSchema = create_page_schema(PlacingSchema)
ScoreChangePageSchema = create_page_schema(ScoreChangeSchema)
