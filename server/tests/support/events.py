"""Builds event request bodies and reads event responses."""

from datetime import timedelta

from roundcall.core.clock import get_current_time


def build_event_body(**fields):
    """Return a body that is complete enough to publish."""
    start_at = get_current_time() + timedelta(days=3)
    return {
        "title": "Friday Night Fights",
        "gameTitle": "Street Fighter 6",
        "startAt": start_at.isoformat(),
        "endAt": (start_at + timedelta(hours=4)).isoformat(),
        "maxParticipants": 16,
        **fields,
    }


def create_draft(client, **fields):
    return client.post("/events", build_event_body(**fields)).json


def publish_draft(client, **fields):
    return client.post(f"/events/{create_draft(client, **fields)['id']}/publish")


def edit_event(client, event, **fields):
    return client.put(f"/events/{event.id}", {"version": event.version, **fields})


def get_field_codes(response):
    assert response.status_code == 422
    return {path: error["code"] for path, error in response.json["fields"].items()}


def list_titles(client, path="/events", **query):
    return [event["title"] for event in client.get(path, query_string=query).json["items"]]
