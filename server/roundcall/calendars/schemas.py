from marshmallow import fields

from roundcall.core.fields import Timestamp
from roundcall.core.pagination import PageQuerySchema, create_page_schema
from roundcall.core.schemas import ResponseSchema
from roundcall.entries.models import EntryStatus


class CalendarQuerySchema(PageQuerySchema):
    min_end_at = Timestamp()
    max_start_at = Timestamp()


class CalendarEventSchema(ResponseSchema):
    id = fields.UUID()
    title = fields.String()
    game_title = fields.String()
    start_at = fields.AwareDateTime()
    end_at = fields.AwareDateTime()
    is_onsite = fields.Boolean()
    venue = fields.String(allow_none=True)
    is_completed = fields.Boolean()
    entry_status = fields.Enum(EntryStatus, by_value=True)


CalendarEventPageSchema = create_page_schema(CalendarEventSchema)
