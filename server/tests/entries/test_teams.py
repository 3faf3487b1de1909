from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.entries import (
    apply_as_team,
    apply_to_event,
    get_error,
    get_participation,
    get_status,
    set_status,
)
from tests.support.factories import create_event


@pytest.fixture
def event(organizer):
    """It has room for 2 teams of 2."""
    return create_event(organizer, team_size=2, max_participants=4)


def get_team(user, event):
    return get_participation(user, event)["team"]


def create_guest_team(organizer, event, name):
    body = {"name": name, "guestNames": [f"{name} 1", f"{name} 2"]}
    return organizer.post(f"/events/{event.id}/teams", body).json


def list_team_statuses(user, event):
    teams = user.get(f"/events/{event.id}/teams").json["items"]
    return {team["name"]: team["status"] for team in teams}


def test_join_code_adds_a_member_however_it_is_typed(event, player, outsider):
    apply_to_event(player, event, teamName="Owls")
    join_code = get_team(player, event)["joinCode"]

    apply_to_event(outsider, event, joinCode=f" {join_code[:4].lower()}-{join_code[4:]} ")

    members = get_team(player, event)["members"]
    assert [(member["displayName"], member["isCaptain"]) for member in members] == [
        ("Player", True),
        ("Outsider", False),
    ]


def test_wrong_join_code_creates_no_entry(event, player):
    response = apply_to_event(player, event, joinCode="AAAA2222")

    assert get_error(response) == (422, "wrong_join_code")
    assert get_participation(player, event)["entry"] is None


def test_team_names_are_unique_without_case(event, player, outsider):
    apply_to_event(player, event, teamName="Owls")

    assert get_error(apply_to_event(outsider, event, teamName="OWLS")) == (422, "team_name_taken")


def test_solo_event_has_no_teams(organizer, player):
    response = apply_to_event(player, create_event(organizer), teamName="Owls")

    assert get_error(response) == (409, "not_a_team_event")


def test_incomplete_team_cannot_be_approved(event, organizer, player):
    [entry_id] = apply_as_team(event, "Owls", [player])

    assert get_error(set_status(organizer, entry_id, "approved")) == (409, "team_incomplete")


def test_approving_one_member_approves_the_team(event, organizer, player, outsider):
    captain_entry_id, _ = apply_as_team(event, "Owls", [player, outsider])

    set_status(organizer, captain_entry_id, "approved")

    assert get_status(outsider, event) == "approved"
    assert event.approved_count == 2


def test_auto_approval_waits_for_the_last_member(organizer, player, outsider):
    event = create_event(organizer, team_size=2, auto_approve=True)
    assert apply_to_event(player, event, teamName="Owls").json["status"] == "pending"

    apply_to_event(outsider, event, joinCode=get_team(player, event)["joinCode"])

    assert get_status(player, event) == "approved"


def test_team_is_waitlisted_as_a_unit(event, organizer):
    teams = [create_guest_team(organizer, event, name) for name in ("Owls", "Foxes", "Bears")]

    assert [member["status"] for member in teams[2]["members"]] == ["waitlisted"] * 2


def test_team_with_a_vacancy_keeps_its_slot(event, organizer):
    teams = [create_guest_team(organizer, event, name) for name in ("Owls", "Foxes", "Bears")]

    for team in teams[:2]:
        set_status(organizer, team["members"][0]["id"], "removed")

    assert list_team_statuses(organizer, event)["Bears"] == "waitlisted"


def test_waitlisted_team_is_promoted_when_a_whole_team_leaves(event, organizer):
    teams = [create_guest_team(organizer, event, name) for name in ("Owls", "Foxes", "Bears")]

    for member in teams[0]["members"]:
        set_status(organizer, member["id"], "removed")

    assert list_team_statuses(organizer, event) == {"Foxes": "approved", "Bears": "approved"}
    assert event.approved_count == 4


def test_promotion_skips_a_waitlisted_team_with_a_vacancy(event, organizer):
    names = ("Owls", "Foxes", "Bears", "Wolves")
    owls, _, bears, _ = [create_guest_team(organizer, event, name) for name in names]

    for member in [bears["members"][0], *owls["members"]]:
        set_status(organizer, member["id"], "removed")

    statuses = list_team_statuses(organizer, event)
    assert (statuses["Bears"], statuses["Wolves"]) == ("waitlisted", "approved")


def test_substitute_fills_the_vacancy_of_an_approved_team(event, organizer, player):
    owls, _ = [create_guest_team(organizer, event, name) for name in ("Owls", "Foxes")]
    set_status(organizer, owls["members"][0]["id"], "removed")
    entry = apply_to_event(player, event, joinCode=owls["joinCode"]).json

    assert set_status(organizer, entry["id"], "approved").json["status"] == "approved"


def test_team_outlives_its_captain(event, player, outsider):
    captain_entry_id, _ = apply_as_team(event, "Owls", [player, outsider])

    set_status(player, captain_entry_id, "withdrawn")

    entry = get_participation(outsider, event)["entry"]
    assert (entry["teamName"], entry["isCaptain"]) == ("Owls", True)


def test_leaving_an_approved_team_returns_the_entry_to_pending(event, organizer, player, outsider):
    _, entry_id = apply_as_team(event, "Owls", [player, outsider])
    set_status(organizer, entry_id, "approved")

    entry = outsider.delete(f"/entries/{entry_id}/team").json

    assert (entry["status"], entry["teamId"]) == ("pending", None)
    assert event.approved_count == 1


def test_organizer_assigns_an_entry_to_a_team(event, organizer, player, outsider):
    apply_to_event(player, event, teamName="Owls")
    entry = apply_to_event(outsider, event).json

    organizer.put(f"/entries/{entry['id']}/team", {"teamId": get_team(player, event)["id"]})

    assert get_team(outsider, event)["isComplete"]


def test_entrant_cannot_join_by_team_id(event, player, outsider):
    apply_to_event(player, event, teamName="Owls")
    entry = apply_to_event(outsider, event).json

    body = {"teamId": get_team(player, event)["id"]}

    assert outsider.put(f"/entries/{entry['id']}/team", body).status_code == 403


def test_refused_move_keeps_the_previous_team(event, organizer, player):
    full_team = create_guest_team(organizer, event, "Foxes")
    [entry_id] = apply_as_team(event, "Owls", [player])

    response = player.put(f"/entries/{entry_id}/team", {"joinCode": full_team["joinCode"]})

    assert get_error(response) == (409, "team_full")
    assert get_team(player, event)["name"] == "Owls"


def test_organizer_forms_a_team_of_an_entrant_and_a_guest(event, organizer, player):
    entry = apply_to_event(player, event).json

    body = {"name": "Owls", "entryIds": [entry["id"]], "guestNames": ["Ada"]}
    team = organizer.post(f"/events/{event.id}/teams", body).json

    assert team["status"] == "approved"
    assert [member["displayName"] for member in team["members"]] == ["Player", "Ada"]


def test_spectator_sees_approved_teams_without_join_codes(event, organizer, player, outsider):
    create_guest_team(organizer, event, "Foxes")
    apply_to_event(player, event, teamName="Owls")

    teams = outsider.get(f"/events/{event.id}/teams").json["items"]

    assert [(team["name"], team["joinCode"]) for team in teams] == [("Foxes", None)]


def test_only_the_captain_among_the_members_renames_the_team(event, player, outsider):
    apply_as_team(event, "Owls", [player, outsider])
    path = f"/teams/{get_team(player, event)['id']}"

    assert outsider.patch(path, {"name": "Foxes"}).status_code == 404
    assert player.patch(path, {"name": "Bears"}).json["name"] == "Bears"


def test_concurrent_joins_do_not_exceed_the_team_size(event, player, create_user):
    apply_to_event(player, event, teamName="Owls")
    body = {"joinCode": get_team(player, event)["joinCode"]}

    responses = run_concurrently(
        [partial(create_user().post, f"/events/{event.id}/entries", body) for _ in range(6)]
    )

    assert sorted(response.status_code for response in responses) == [201] + [409] * 5
    assert len(get_team(player, event)["members"]) == 2


def test_bulk_rejection_of_one_member_rejects_the_team(event, organizer, player, outsider):
    captain_entry_id, _ = apply_as_team(event, "Owls", [player, outsider])

    body = {"status": "rejected", "entryIds": [captain_entry_id]}
    organizer.patch(f"/events/{event.id}/entries", body)

    assert get_status(outsider, event) == "rejected"
