"""An event with one of every resource that a route can name."""

from dataclasses import dataclass

from roundcall.entries.models import Entry
from tests.support.factories import create_event
from tests.support.images import create_image_file
from tests.support.messages import create_team, list_rooms, send_message
from tests.support.reports import submit_report


@dataclass
class PopulatedEvent:
    event: object
    captain_entry: Entry
    match: dict
    path_parameters: dict


def create_populated_event(organizer, players):
    """Create a generated team event. `players` are four users; the first is a captain."""
    captain = players[0]
    event = create_event(organizer, team_size=2, allows_player_reports=True)
    captain_entry, _ = create_team(event, players[:2], "Night Owls")
    create_team(event, players[2:], "Redline")
    (match,) = organizer.post(f"/events/{event.id}/bracket", {}).json["matches"]
    thread = list_rooms(captain, event)[0]["thread"]
    report = submit_report(captain, event.id, images=[create_image_file()]).json
    path_parameters = {
        "event_id": event.id,
        "entry_id": captain_entry.id,
        "team_id": captain_entry.team_id,
        "match_id": match["id"],
        "thread_id": thread["id"],
        "message_id": send_message(captain, thread).json["id"],
        "report_id": report["id"],
        "image_index": 0,
        "template_id": organizer.post("/templates", {"name": "Weekly"}).json["id"],
        "user_id": captain.id,
        "blocked_user_id": captain.id,
    }
    return PopulatedEvent(event, captain_entry, match, path_parameters)
