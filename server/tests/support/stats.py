"""Plays two-competitor events through the API."""

from roundcall.events.models import EventFormat
from tests.support.factories import create_entry, create_event
from tests.support.matches import save_result


def generate_duel(organizer, first_user, second_user, **event_columns):
    """Return the event and its only match, in which `first_user` is side A."""
    event = create_event(organizer, **event_columns)
    first_entry = create_entry(event, first_user)
    create_entry(event, second_user)
    (match,) = organizer.post(f"/events/{event.id}/bracket", {}).json["matches"]
    assert match["sideA"] == str(first_entry.id)
    return event, match


def confirm_result(organizer, match, **result):
    response = save_result(organizer, match, clearMatchIds=[], **result)
    assert response.status_code == 200, response.json
    return response.json


def play_duel(organizer, winner, loser, **event_columns):
    event, match = generate_duel(organizer, winner, loser, **event_columns)
    return event, confirm_result(organizer, match, scoreA=2, scoreB=1)


def play_league_duel(organizer, first_user, second_user, **result):
    _, match = generate_duel(organizer, first_user, second_user, format=EventFormat.LEAGUE)
    confirm_result(organizer, match, **result)
