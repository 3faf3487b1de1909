from collections.abc import Mapping
from typing import Any

from flask import request
from flask_smorest.fields import Upload
from marshmallow import fields, post_dump, pre_load

from roundcall.accounts.permissions import get_current_user_id
from roundcall.accounts.schemas import UserSummarySchema
from roundcall.core.fields import Text
from roundcall.core.pagination import PageQuerySchema, create_page_schema
from roundcall.core.schemas import RequestSchema, ResponseSchema
from roundcall.core.validators import Length
from roundcall.messages.schemas import EventReferenceSchema
from roundcall.reports.models import ReportCategory, ReportStatus

MAX_IMAGE_COUNT = 3


class NewReportSchema(RequestSchema):
    event_id = fields.UUID(required=True)
    category = fields.Enum(ReportCategory, by_value=True, required=True)
    text = Text(min_length=10, max_length=1000, is_multiline=True, required=True)
    target_user_id = fields.UUID(load_default=None)
    message_id = fields.UUID(
        load_default=None, metadata={"description": "Its sender replaces targetUserId."}
    )
    idempotency_key = fields.UUID(load_default=None)
    images = fields.List(Upload(), validate=Length(max=MAX_IMAGE_COUNT))

    @pre_load
    def merge_files(self, form: Mapping[str, Any], **kwargs: Any) -> dict[str, Any]:
        """Flask keeps a multipart body's files apart from its fields. An empty field is absent."""
        values = {name: value for name, value in form.items() if value != ""}
        return {**values, "images": request.files.getlist("images")}


class OwnReportSchema(ResponseSchema):
    """What the reporter may see."""

    id = fields.UUID()
    event_id = fields.UUID()
    event = fields.Nested(EventReferenceSchema)
    reporter_id = fields.UUID()
    target_user_id = fields.UUID(allow_none=True)
    target_user = fields.Nested(UserSummarySchema, allow_none=True)
    category = fields.Enum(ReportCategory, by_value=True)
    text = fields.String()
    message_body = fields.String(allow_none=True)
    image_urls = fields.List(fields.String())
    status = fields.Enum(ReportStatus, by_value=True)
    is_for_operator = fields.Boolean()
    created_at = fields.AwareDateTime()


class ReportSchema(OwnReportSchema):
    """What a reviewer may see."""

    reporter = fields.Nested(UserSummarySchema)
    organizer_note = fields.String(allow_none=True)

    @post_dump
    def hide_note_from_reporter(self, report: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        """An organizer can be the reporter too."""
        if report["reporterId"] == str(get_current_user_id()):
            report["organizerNote"] = None
        return report


class ReportQuerySchema(PageQuerySchema):
    status = fields.Enum(ReportStatus, by_value=True)


class ReportChangesSchema(RequestSchema):
    status = fields.Enum(ReportStatus, by_value=True)
    organizer_note = Text(max_length=1000, is_multiline=True, allow_none=True)


class ReportTargetSchema(ResponseSchema):
    user = fields.Nested(UserSummarySchema)
    is_organizer = fields.Boolean()
    is_for_operator = fields.Boolean(
        metadata={"description": "A report about this user is emailed to the server's operator."}
    )


OwnReportPageSchema = create_page_schema(OwnReportSchema)
ReportPageSchema = create_page_schema(ReportSchema)
ReportTargetPageSchema = create_page_schema(ReportTargetSchema)
