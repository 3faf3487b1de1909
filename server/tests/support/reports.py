"""Submits and lists reports through the API."""

from roundcall.core.uploads import get_category_directory
from roundcall.reports.models import EVIDENCE_CATEGORY


def submit_report(client, event_id, **fields):
    form = {
        "eventId": str(event_id),
        "category": "cheating",
        "text": "Used a macro controller in round 2.",
        **fields,
    }
    return client.post("/reports", data=form, content_type="multipart/form-data")


def list_event_reports(client, event_id, **query):
    return client.get(f"/events/{event_id}/reports", query_string=query).json["items"]


def list_own_reports(client):
    return client.get("/account/reports").json["items"]


def list_evidence_files():
    return list(get_category_directory(EVIDENCE_CATEGORY).glob("*"))
