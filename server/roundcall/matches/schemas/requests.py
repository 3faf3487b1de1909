from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from roundcall.core.errors import FieldError
from roundcall.core.fields import MAX_INTEGER, StrictBoolean, StrictInteger, Text, Timestamp
from roundcall.core.pagination import PageQuerySchema
from roundcall.core.schemas import RequestSchema
from roundcall.core.validators import Length
from roundcall.formats.scores import MAX_SCORE
from roundcall.formats.types import Section, SideSelection
from roundcall.matches.models import CompetitorStatus
from roundcall.matches.schemas.responses import create_choice_field

MAX_COMPETITOR_COUNT = 512
MAX_GROUP_COUNT = 256
MAX_ADVANCE_COUNT = 64
MAX_SWISS_ROUND_COUNT = 20
MAX_ROUND_NUMBER = 64
MAX_CLEARED_MATCH_COUNT = 2048
MAX_STATION_LENGTH = 30


def create_score_field(**kwargs: Any) -> StrictInteger:
    return StrictInteger(minimum=0, maximum=MAX_SCORE, **kwargs)


def create_entry_list_field(**kwargs: Any) -> fields.List[Any]:
    return fields.List(fields.UUID(), validate=Length(max=MAX_COMPETITOR_COUNT), **kwargs)


class GroupSplitSchema(RequestSchema):
    group_count = StrictInteger(minimum=1, maximum=MAX_GROUP_COUNT, required=True)
    seed_order = fields.String(
        load_default="registration", validate=validate.OneOf(["registration", "random"])
    )
    is_checked_in_only = StrictBoolean(load_default=False)


class GroupMoveSchema(RequestSchema):
    group_id = fields.UUID(required=True, allow_none=True)
    index = StrictInteger(minimum=0, maximum=MAX_COMPETITOR_COUNT, load_default=None)


class GenerationOptionsSchema(RequestSchema):
    seed_order = fields.String(
        load_default="registration", validate=validate.OneOf(["registration", "random", "manual"])
    )
    seed_entry_ids = create_entry_list_field(load_default=list)
    is_checked_in_only = StrictBoolean(load_default=False)
    has_third_place_match = StrictBoolean(load_default=False)
    has_grand_final_reset = StrictBoolean(load_default=True)
    advance_count = StrictInteger(minimum=0, maximum=MAX_ADVANCE_COUNT, load_default=None)
    round_count = StrictInteger(minimum=1, maximum=MAX_SWISS_ROUND_COUNT, load_default=None)


class GroupSelectionSchema(RequestSchema):
    group_id = fields.UUID(load_default=None)


class MatchQuerySchema(PageQuerySchema):
    state = fields.String(validate=validate.OneOf(["ready", "live", "disputed", "done"]))
    group_id = fields.UUID()
    entry_id = fields.UUID()


class ConfirmationSchema(RequestSchema):
    clear_match_ids = fields.List(
        fields.UUID(), load_default=None, validate=Length(max=MAX_CLEARED_MATCH_COUNT)
    )


class MatchExpectationSchema(RequestSchema):
    """The state of the match that the client last saw."""

    version = StrictInteger(minimum=0, maximum=MAX_INTEGER, required=True)
    expected_side_a = fields.UUID(required=True, allow_none=True)
    expected_side_b = fields.UUID(required=True, allow_none=True)


class ResultRemovalSchema(MatchExpectationSchema, ConfirmationSchema):
    pass


class MatchResultSchema(ResultRemovalSchema):
    """Either both scores or `forfeitSide`."""

    score_a = create_score_field(load_default=None)
    score_b = create_score_field(load_default=None)
    forfeit_side = create_choice_field(SideSelection, load_default=None)

    @validates_schema
    def validate_scores_or_forfeit(self, data: dict[str, Any], **kwargs: Any) -> None:
        scores = {"scoreA": data["score_a"], "scoreB": data["score_b"]}
        if data["forfeit_side"]:
            error = FieldError("invalid", "A result with forfeitSide has no scores.")
            errors = {key: [error] for key, score in scores.items() if score is not None}
        else:
            error = FieldError("required", "A result without forfeitSide needs both scores.")
            errors = {key: [error] for key, score in scores.items() if score is None}
        if errors:
            raise ValidationError(errors)


class ScoresSchema(RequestSchema):
    score_a = create_score_field(required=True)
    score_b = create_score_field(required=True)


class PlayerScoresSchema(ScoresSchema, MatchExpectationSchema):
    pass


class MatchStartSchema(RequestSchema):
    station = Text(max_length=MAX_STATION_LENGTH, load_default=None)


class MatchScheduleSchema(RequestSchema):
    scheduled_at = Timestamp(required=True, allow_none=True)


class RoundScheduleSchema(MatchScheduleSchema, GroupSelectionSchema):
    section = create_choice_field(Section, load_default="main")
    round = StrictInteger(minimum=1, maximum=MAX_ROUND_NUMBER, required=True)


class CompetitorUpdateSchema(ConfirmationSchema):
    status = create_choice_field(CompetitorStatus, required=True)


class TieResolutionSchema(ConfirmationSchema, GroupSelectionSchema):
    entry_ids = create_entry_list_field(required=True)
