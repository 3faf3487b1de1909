"""A bracket's revision rises with each change to its content, and with nothing else."""

from roundcall.entries.models import EntryStatus
from tests.support.entries import apply_as_team, get_participation
from tests.support.factories import create_entry
from tests.support.matches import Tournament


def rename_user(user):
    user.patch("/account", {"displayName": "Renamed"})


def create_team_tournament(organizer, members):
    tournament = Tournament(organizer, 0, team_size=2, auto_approve=True)
    apply_as_team(tournament.event, "Owls", members)
    organizer.post(f"{tournament.path}/teams", {"name": "Foxes", "guestNames": ["Ada", "Bo"]})
    return tournament.generate()


def test_rename_of_a_competitor_reaches_the_cached_bracket(organizer, player):
    tournament = Tournament(organizer, 2, players=[player]).generate()

    rename_user(player)

    assert tournament.get_bracket()["competitors"][0]["displayName"] == "Renamed"


def test_rename_of_a_qualifier_reaches_the_cached_playoff(organizer, player):
    tournament = Tournament(organizer, 4, players=[player])
    tournament.split_groups(2)
    tournament.generate().play_all().get_bracket(2)

    rename_user(player)

    assert tournament.get_bracket(2)["competitors"][0]["displayName"] == "Renamed"


def test_rename_of_a_team_reaches_the_cached_bracket(organizer, player, outsider):
    tournament = create_team_tournament(organizer, [player, outsider])
    team_id = get_participation(player, tournament.event)["team"]["id"]

    player.patch(f"/teams/{team_id}", {"name": "Renamed"})

    assert tournament.get_bracket()["competitors"][0]["displayName"] == "Renamed"


def test_rename_keeps_the_revision_of_another_group(organizer, player):
    tournament = Tournament(organizer, 4, players=[player])
    tournament.split_groups(2)
    revision = tournament.generate().get_bracket(1)["revision"]

    rename_user(player)

    assert tournament.get_bracket(1)["revision"] == revision


def test_rename_of_a_rejected_applicant_keeps_the_revision(organizer, player):
    tournament = Tournament(organizer, 2)
    create_entry(tournament.event, player, status=EntryStatus.REJECTED)
    revision = tournament.generate().get_bracket()["revision"]

    rename_user(player)

    assert tournament.get_bracket()["revision"] == revision


def test_rename_of_a_team_member_keeps_the_revision(organizer, player, outsider):
    tournament = create_team_tournament(organizer, [player, outsider])
    revision = tournament.get_bracket()["revision"]

    rename_user(player)

    assert tournament.get_bracket()["revision"] == revision


def test_repeated_round_schedule_keeps_the_revision(organizer):
    tournament = Tournament(organizer, 4).generate()
    schedule = {"round": 1, "scheduledAt": tournament.event.start_at.isoformat()}
    organizer.put(f"{tournament.path}/schedule", schedule)
    revision = tournament.get_bracket()["revision"]

    organizer.put(f"{tournament.path}/schedule", schedule)

    assert tournament.get_bracket()["revision"] == revision
