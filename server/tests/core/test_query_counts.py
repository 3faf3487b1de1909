"""The number of queries of a list route does not depend on the length of its list."""

from sqlalchemy import event as sqlalchemy_event

from roundcall.core.database import db
from roundcall.events.models import EventFormat
from tests.support.factories import create_event
from tests.support.messages import create_team, list_rooms, send_message
from tests.support.reports import submit_report
from tests.support.stats import generate_duel, play_duel, save_result


def create_account_lists(create_user, length):
    """Return the (client, path) by name of lists whose items all have other users and events."""
    organizer, player = create_user(), create_user()
    for index in range(length):
        opponent = create_user()
        event, _ = generate_duel(organizer, player, opponent, co_organizers=[create_user()])
        send_message(opponent, opponent.get(f"/events/{event.id}/threads/{organizer.id}").json)
        submit_report(player, event.id, targetUserId=str(opponent.id))
        play_duel(organizer, player, opponent)
        organizer.post("/blocks", {"blockedUserId": str(opponent.id)})
        organizer.put(f"/mutes/{opponent.id}")
        organizer.post("/templates", {"name": f"Template {index}"})
    organizer_paths = [
        "/account/analytics",
        "/account/deletion-preview",
        "/account/events?relation=hosting",
        "/blocks",
        "/mutes",
        "/notifications",
        "/templates",
        "/threads",
    ]
    player_paths = [
        "/account/calendar",
        "/account/events?relation=joined",
        "/account/next-matches",
        "/account/reports",
        "/account/tickets",
        "/events",
    ]
    return {
        **{path: (organizer, path) for path in organizer_paths},
        **{path: (player, path) for path in player_paths},
        "match history": (player, f"/users/{player.id}/matches"),
    }


def create_event_lists(create_user, length):
    """Return the (client, path) by name of the lists of a finished league of `length` teams."""
    organizer = create_user()
    event = create_event(organizer, team_size=2, format=EventFormat.LEAGUE)
    event_path = f"/events/{event.id}"
    players = [create_user() for _ in range(2 * length)]
    for index in range(length):
        create_team(event, players[2 * index : 2 * index + 2], f"Team {index}")
    organizer.post(f"{event_path}/groups", {"groupCount": 1})
    matches = organizer.post(f"{event_path}/bracket", {}).json["matches"]
    group_thread = list_rooms(players[0], event)[-1]["thread"]
    for player, target in zip(players, reversed(players), strict=True):
        send_message(player, group_thread)
        submit_report(player, event.id, targetUserId=str(target.id))
    for match in matches:
        save_result(organizer, match, scoreA=2, scoreB=1)
    names = [
        *("bracket", "dashboard", "entries", "groups", "matches"),
        *("placings", "report-targets", "reports", "teams"),
    ]
    return {
        **{name: (organizer, f"{event_path}/{name}") for name in names},
        "rooms": (players[0], f"{event_path}/rooms"),
        "messages": (players[0], f"/threads/{group_thread['id']}/messages"),
    }


def count_queries(client, path):
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    sqlalchemy_event.listen(db.engine, "before_cursor_execute", record_statement)
    response = client.get(path)
    sqlalchemy_event.remove(db.engine, "before_cursor_execute", record_statement)
    assert response.status_code == 200, path
    assert response.json.get("items") != [], path
    return len(statements)


def count_queries_by_list(requests):
    return {name: count_queries(client, path) for name, (client, path) in requests.items()}


def test_account_lists_of_any_length_take_the_same_queries(create_user):
    short_counts = count_queries_by_list(create_account_lists(create_user, 1))
    long_counts = count_queries_by_list(create_account_lists(create_user, 3))

    assert long_counts == short_counts


def test_event_lists_of_any_length_take_the_same_queries(create_user):
    short_counts = count_queries_by_list(create_event_lists(create_user, 2))
    long_counts = count_queries_by_list(create_event_lists(create_user, 4))

    assert long_counts == short_counts
