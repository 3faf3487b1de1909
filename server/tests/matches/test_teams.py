import pytest

from tests.support.entries import apply_as_team, set_status
from tests.support.matches import Tournament


@pytest.fixture
def users(create_user):
    return [create_user() for _ in range(8)]


@pytest.fixture
def create_team_tournament(organizer, users):
    """Return a factory of events with four teams of two. `entry_ids` are the captains'."""

    def create_tournament(event_format="single_elim"):
        tournament = Tournament(organizer, 0, event_format, team_size=2, auto_approve=True)
        tournament.rosters = [
            apply_as_team(tournament.event, f"Team {index + 1}", users[2 * index : 2 * index + 2])
            for index in range(4)
        ]
        tournament.entry_ids = [roster[0] for roster in tournament.rosters]
        return tournament

    return create_tournament


def get_first_competitor(tournament):
    return tournament.get_bracket()["competitors"][0]


def test_team_is_one_competitor_named_by_its_captains_entry(create_team_tournament, users):
    tournament = create_team_tournament().generate()

    team = get_first_competitor(tournament)

    assert (team["entryId"], team["displayName"]) == (tournament.entry_ids[0], "Team 1")
    assert set(team["userIds"]) == {str(user.id) for user in users[:2]}


def test_teams_are_grouped_as_units(create_team_tournament):
    groups = create_team_tournament().split_groups(2).json["items"]

    assert [[unit["displayName"] for unit in group["members"]] for group in groups] == [
        ["Team 1", "Team 4"],
        ["Team 2", "Team 3"],
    ]


@pytest.mark.parametrize("event_format", ["single_elim", "double_elim", "league", "swiss"])
def test_placing_credits_every_member(create_team_tournament, users, event_format):
    create_team_tournament(event_format).generate(roundCount=1).play_all()

    assert [user.get("/account/stats").json["averagePlacing"] for user in users[:2]] == [1, 1]


def test_team_outlives_its_captain_under_the_same_entry_id(create_team_tournament, users):
    tournament = create_team_tournament().generate()

    set_status(users[0], tournament.entry_ids[0], "withdrawn")

    team = get_first_competitor(tournament)
    assert (team["entryId"], team["status"]) == (tournament.entry_ids[0], "active")
    assert team["userIds"] == [str(users[1].id)]


def test_team_without_members_forfeits_under_its_name(create_team_tournament, users):
    tournament = create_team_tournament().generate()

    for user, entry_id in zip(users, tournament.rosters[0], strict=False):
        set_status(user, entry_id, "withdrawn")

    assert tournament.get_match(1)["forfeitSide"] == "A"
    assert get_first_competitor(tournament)["displayName"] == "Team 1"
