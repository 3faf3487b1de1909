from typing import Any

from marshmallow import fields, missing, validate, validates_schema

from roundcall.accounts.permissions import get_current_user_id
from roundcall.accounts.schemas import AvatarUrl, UserSummarySchema
from roundcall.core.fields import Text
from roundcall.core.pagination import PageQuerySchema, create_page_schema
from roundcall.core.schemas import RequestSchema, ResponseSchema
from roundcall.core.validators import Length, create_validation_error
from roundcall.entries.models import Entry, EntryStatus
from roundcall.events.catalog import get_game
from roundcall.events.models import Event

MAX_TEAM_NAME_LENGTH = 30
MAX_JOIN_CODE_LENGTH = 20
MAX_GUEST_LINE_COUNT = 2000
MAX_GUEST_LINE_LENGTH = 1000
MAX_BULK_ENTRY_COUNT = 2000
MAX_TEAM_SIZE = 10


class EntrySummarySchema(ResponseSchema):
    """An entry without its ticket."""

    id = fields.UUID()
    event_id = fields.UUID()
    user_id = fields.UUID(allow_none=True, metadata={"description": "Null for a guest."})
    display_name = fields.String()
    avatar_url = AvatarUrl(attribute="avatar_filename", allow_none=True)
    is_deleted = fields.Boolean()
    team_id = fields.UUID(allow_none=True)
    team_name = fields.String(allow_none=True)
    is_captain = fields.Boolean()
    status = fields.Enum(EntryStatus, by_value=True)
    checked_in = fields.Boolean()
    checked_in_at = fields.AwareDateTime(allow_none=True)
    created_at = fields.AwareDateTime()


class EntrySchema(EntrySummarySchema):
    check_in_token = fields.Method(
        "get_check_in_token",
        metadata={"type": "string", "description": "Present only for the entry's owner."},
    )

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = field_name != "check_in_token"

    def get_check_in_token(self, entry: Entry) -> Any:
        is_own_entry = str(entry.user_id) == str(get_current_user_id())
        return entry.check_in_token if is_own_entry else missing


EntryPageSchema = create_page_schema(EntrySchema)


class EntryQuerySchema(PageQuerySchema):
    status = fields.Enum(EntryStatus, by_value=True)
    search_text = Text(max_length=100)
    checked_in = fields.Boolean()


class EntryCountersSchema(ResponseSchema):
    event_id = fields.UUID()
    applied = fields.Integer(metadata={"description": "Entries that were not withdrawn."})
    pending = fields.Integer()
    approved = fields.Integer()
    waitlisted = fields.Integer()
    checked_in = fields.Integer()


def require_at_most_one(data: dict[str, Any], field_names: list[str]) -> None:
    given_names = [name for name in field_names if name in data]
    if len(given_names) > 1:
        raise create_validation_error("invalid", f"Only one of {given_names} may be given.")


class TeamChoiceSchema(RequestSchema):
    """`teamName` creates a team with the entry as its captain, and `joinCode` joins one."""

    team_name = Text(min_length=1, max_length=MAX_TEAM_NAME_LENGTH)
    join_code = Text(min_length=1, max_length=MAX_JOIN_CODE_LENGTH)

    @validates_schema
    def validate_choice(self, data: dict[str, Any], **kwargs: Any) -> None:
        require_at_most_one(data, ["team_name", "join_code", "team_id"])


class ApplicationSchema(TeamChoiceSchema):
    password = Text(max_length=200, allow_none=True)


class TeamMembershipSchema(TeamChoiceSchema):
    team_id = fields.UUID(metadata={"description": "For organizers, in place of joinCode."})


class EntryChangesSchema(RequestSchema):
    status = fields.Enum(EntryStatus, by_value=True, required=True)


class EntryDecisionSchema(RequestSchema):
    status = fields.String(required=True, validate=validate.OneOf(["approved", "rejected"]))
    entry_ids = fields.List(
        fields.UUID(),
        validate=Length(max=MAX_BULK_ENTRY_COUNT),
        metadata={"description": "The default is every pending entry."},
    )


class GuestListSchema(RequestSchema):
    display_names = fields.List(
        Text(max_length=MAX_GUEST_LINE_LENGTH),
        required=True,
        validate=Length(min=1, max=MAX_GUEST_LINE_COUNT),
        metadata={"description": "One item for each line. Blank lines are skipped."},
    )


class TeamSchema(ResponseSchema):
    id = fields.UUID()
    event_id = fields.UUID()
    name = fields.String()
    status = fields.Enum(EntryStatus, by_value=True)
    is_complete = fields.Boolean()
    member_ids = fields.List(fields.UUID(), metadata={"description": "User IDs, without guests."})
    members = fields.List(fields.Nested(EntrySummarySchema))
    join_code = fields.String(
        allow_none=True, metadata={"description": "Only for members and organizers."}
    )


class TeamListSchema(ResponseSchema):
    items = fields.List(fields.Nested(TeamSchema))
    next_cursor = fields.String(allow_none=True)
    unassigned_entries = fields.List(
        fields.Nested(EntrySummarySchema), metadata={"description": "Only for organizers."}
    )


class TeamChangesSchema(RequestSchema):
    name = Text(min_length=1, max_length=MAX_TEAM_NAME_LENGTH, required=True)


class NewTeamSchema(TeamChangesSchema):
    entry_ids = fields.List(fields.UUID(), load_default=list, validate=Length(max=MAX_TEAM_SIZE))
    guest_names = fields.List(
        Text(max_length=MAX_GUEST_LINE_LENGTH),
        load_default=list,
        validate=Length(max=MAX_GUEST_LINE_COUNT),
    )


class ParticipationSchema(ResponseSchema):
    """The current user's part in one event."""

    entry = fields.Nested(EntrySchema, allow_none=True)
    team = fields.Nested(TeamSchema, allow_none=True)
    waitlist_position = fields.Integer(allow_none=True)
    is_reserve = fields.Boolean(metadata={"description": "Approved, but in no generated match."})


def get_event_genre(event: Event) -> str:
    return get_game(event.game_title).genre.value


class TicketEventSchema(ResponseSchema):
    id = fields.UUID()
    title = fields.String()
    game_title = fields.String()
    genre = fields.Function(get_event_genre, metadata={"type": "string"})
    start_at = fields.AwareDateTime()
    end_at = fields.AwareDateTime()
    time_zone = fields.String()
    is_onsite = fields.Boolean()
    venue = fields.String(allow_none=True)


class TicketSchema(ResponseSchema):
    entry = fields.Nested(EntrySchema)
    event = fields.Nested(TicketEventSchema)
    check_in_opens_at = fields.AwareDateTime()
    check_in_closes_at = fields.AwareDateTime()


TicketPageSchema = create_page_schema(TicketSchema)


class CheckInSchema(RequestSchema):
    token = Text(min_length=1, max_length=8000, metadata={"description": "The scanned value."})
    entry_id = fields.UUID()

    @validates_schema
    def validate_choice(self, data: dict[str, Any], **kwargs: Any) -> None:
        if len(data) != 1:
            raise create_validation_error("invalid", "Give either token or entryId.")


class NewBlockSchema(RequestSchema):
    blocked_user_id = fields.UUID(required=True)


class BlockSchema(ResponseSchema):
    organizer_id = fields.UUID()
    blocked_user_id = fields.UUID()
    blocked_user = fields.Nested(UserSummarySchema)
    created_at = fields.AwareDateTime()


BlockPageSchema = create_page_schema(BlockSchema)
