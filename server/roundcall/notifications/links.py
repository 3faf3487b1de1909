from uuid import UUID

from flask import current_app


def build_event_url(event_id: UUID) -> str:
    """Return the address of the event's page on this server, which opens the app."""
    return f"{current_app.config['PUBLIC_URL']}/e/{event_id}"
