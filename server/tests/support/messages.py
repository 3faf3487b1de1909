"""Builds threads and sends messages through the API."""

from roundcall.entries.models import Team
from roundcall.matches.models import Group, GroupMember
from tests.support.factories import create_entry, create_event, save_row


def create_direct_thread(organizer, player):
    event = create_event(organizer)
    create_entry(event, player)
    return player.get(f"/events/{event.id}/threads/{organizer.id}").json


def create_team(event, members, name="Night Owls"):
    """Return the members' entries. The first member is the captain."""
    team = save_row(Team(event_id=event.id, name=name))
    return [
        create_entry(event, member, team_id=team.id, is_captain=index == 0)
        for index, member in enumerate(members)
    ]


def create_group(event, entries, index=0):
    group = save_row(Group(event_id=event.id, index=index, name="ABCD"[index]))
    for position, entry in enumerate(entries):
        save_row(GroupMember(entry_id=entry.id, group_id=group.id, position=position))
    return group


def list_rooms(client, event):
    return client.get(f"/events/{event.id}/rooms").json["items"]


def create_team_thread(organizer, members):
    event = create_event(organizer, team_size=len(members))
    create_team(event, members)
    return list_rooms(members[0], event)[0]["thread"]


def send_message(client, thread, body="Hello", **fields):
    return client.post(f"/threads/{thread['id']}/messages", {"body": body, **fields})


def list_bodies(client, thread):
    items = client.get(f"/threads/{thread['id']}/messages").json["items"]
    return [message["body"] for message in items]
