from roundcall.core.fields import Timestamp
from roundcall.core.pagination import PageQuerySchema


class CalendarQuerySchema(PageQuerySchema):
    min_end_at = Timestamp()
    max_start_at = Timestamp()
