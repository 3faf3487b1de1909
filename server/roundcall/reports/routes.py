from typing import Any
from uuid import UUID

from flask import Response

from roundcall.accounts.permissions import (
    get_current_user_id,
    get_user_rate_limit_key,
    require_user,
)
from roundcall.core.api import Blueprint, authorize
from roundcall.core.pagination import Page, PageQuerySchema
from roundcall.core.rate_limits import limiter
from roundcall.core.uploads import accept_images
from roundcall.events.permissions import (
    get_request_access,
    require_event_organizer,
    require_event_preview,
)
from roundcall.reports import schemas
from roundcall.reports.models import Report
from roundcall.reports.operations import review, submission, targets
from roundcall.reports.permissions import require_evidence_viewer, require_report_reviewer

blueprint = Blueprint("reports", __name__)


@blueprint.post("/reports")
@authorize(require_user)
@limiter.limit("30 per hour", key_func=get_user_rate_limit_key)
@accept_images(schemas.MAX_IMAGE_COUNT)
@blueprint.arguments(schemas.NewReportSchema, location="form", content_type="multipart/form-data")
@blueprint.response(201, schemas.OwnReportSchema)
def create_report(form: dict[str, Any]) -> Report:
    require_event_preview(form["event_id"])
    return submission.create_report(get_current_user_id(), form)


@blueprint.get("/events/<uuid:event_id>/report-targets")
@authorize(require_event_preview)
@blueprint.response(200, schemas.ReportTargetPageSchema)
def list_report_targets(event_id: UUID) -> Page:
    access = get_request_access(event_id)
    return Page(targets.list_report_targets(event_id, get_current_user_id(), access))


@blueprint.get("/events/<uuid:event_id>/reports")
@authorize(require_event_organizer)
@blueprint.arguments(schemas.ReportQuerySchema, location="query")
@blueprint.response(200, schemas.ReportPageSchema)
def list_event_reports(query: dict[str, Any], event_id: UUID) -> Page:
    """Newest first. Reports about the caller are absent."""
    return review.list_event_reports(event_id, get_current_user_id(), query)


@blueprint.get("/account/reports")
@authorize(require_user)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.OwnReportPageSchema)
def list_own_reports(query: dict[str, Any]) -> Page:
    return review.list_own_reports(get_current_user_id(), query)


@blueprint.patch("/reports/<uuid:report_id>")
@authorize(require_report_reviewer)
@blueprint.arguments(schemas.ReportChangesSchema)
@blueprint.response(200, schemas.ReportSchema)
def update_report(changes: dict[str, Any], report_id: UUID) -> Report:
    return review.update_report(report_id, get_current_user_id(), changes)


@blueprint.get("/reports/<uuid:report_id>/images/<int:image_index>")
@authorize(require_evidence_viewer)
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="image/jpeg")
def get_report_image(report_id: UUID, image_index: int) -> Response:
    return review.send_evidence(report_id, image_index)
