"""Requests that the tests of entries and teams repeat."""

from sqlalchemy import select

from roundcall.core.database import db
from roundcall.notifications.models import Notification


def apply_to_event(user, event, **body):
    return user.post(f"/events/{event.id}/entries", body)


def set_status(user, entry_id, status):
    return user.patch(f"/entries/{entry_id}", {"status": status})


def list_entries(user, event, **query):
    return user.get(f"/events/{event.id}/entries", query_string=query).json["items"]


def get_participation(user, event):
    return user.get(f"/events/{event.id}/participation").json


def get_status(user, event):
    return get_participation(user, event)["entry"]["status"]


def get_error(response):
    return response.status_code, response.json["code"]


def list_notification_kinds(user):
    return db.session.scalars(
        select(Notification.kind)
        .where(Notification.user_id == user.id)
        .order_by(Notification.created_at)
    ).all()


def apply_as_team(event, name, members):
    """The first of `members` creates the team and the others join it. Return their entry IDs."""
    captain, *teammates = members
    responses = [apply_to_event(captain, event, teamName=name)]
    join_code = get_participation(captain, event)["team"]["joinCode"]
    responses += [apply_to_event(teammate, event, joinCode=join_code) for teammate in teammates]
    return [response.json["id"] for response in responses]
