import pytest

from tests.support.entries import get_error
from tests.support.factories import create_guest_entries
from tests.support.matches import Tournament


def get_member_seeds(tournament, group_list):
    return [
        [tournament.get_seed(key) for key in group["entryIds"]] for group in group_list["items"]
    ]


def move_member(tournament, seed, **body):
    path = f"{tournament.path}/groups/members/{tournament.entry_ids[seed - 1]}"
    return tournament.organizer.put(path, body)


def test_eight_entries_split_into_groups_of_three_three_and_two(organizer):
    tournament = Tournament(organizer, 8)

    group_list = tournament.split_groups(3, seedOrder="registration").json

    assert get_member_seeds(tournament, group_list) == [[1, 6, 7], [2, 5, 8], [3, 4]]
    assert [group["name"] for group in group_list["items"]] == ["A", "B", "C"]


def test_random_split_places_everyone_once_in_another_order(organizer):
    tournament = Tournament(organizer, 32)

    (seeds,) = get_member_seeds(tournament, tournament.split_groups(1, seedOrder="random").json)

    assert seeds != sorted(seeds) == list(range(1, 33))


def test_more_groups_than_competitors_is_refused(organizer):
    assert get_error(Tournament(organizer, 3).split_groups(4)) == (422, "out_of_range")


def test_second_split_keeps_the_ids_of_remaining_groups(organizer):
    tournament = Tournament(organizer, 6)
    first_ids = [group["id"] for group in tournament.split_groups(3).json["items"]]

    assert [group["id"] for group in tournament.split_groups(2).json["items"]] == first_ids[:2]


def test_meetup_tables_are_numbered(organizer):
    group_list = Tournament(organizer, 4, "meetup").split_groups(2).json

    assert [group["name"] for group in group_list["items"]] == ["1", "2"]


@pytest.mark.parametrize(
    ("seed", "index", "expected_seeds"),
    [(2, None, [[1, 4, 2], [3]]), (2, 0, [[2, 1, 4], [3]]), (4, 0, [[4, 1], [2, 3]])],
)
def test_member_moves_to_a_seed_of_the_first_group(organizer, seed, index, expected_seeds):
    tournament = Tournament(organizer, 4)
    group_id = tournament.split_groups(2).json["items"][0]["id"]

    response = move_member(tournament, seed, groupId=group_id, index=index)

    assert get_member_seeds(tournament, response.json) == expected_seeds


def test_member_cannot_move_to_another_events_group(organizer):
    group_id = Tournament(organizer, 2).split_groups(1).json["items"][0]["id"]

    assert move_member(Tournament(organizer, 2), 1, groupId=group_id).status_code == 404


def test_later_entrant_is_listed_as_ungrouped(organizer, outsider):
    tournament = Tournament(organizer, 4)
    tournament.split_groups(2)
    (entry,) = create_guest_entries(tournament.event, 1)

    ungrouped = outsider.get(f"{tournament.path}/groups").json["ungrouped"]

    assert [unit["entryId"] for unit in ungrouped] == [str(entry.id)]


def test_ungrouped_competitor_stops_generation(organizer):
    tournament = Tournament(organizer, 5)
    tournament.split_groups(2)
    move_member(tournament, 5, groupId=None)

    assert get_error(tournament.request_generation()) == (409, "ungrouped_competitors")


def test_deleting_groups_ungroups_everyone(organizer):
    tournament = Tournament(organizer, 4)
    tournament.split_groups(2)

    group_list = organizer.delete(f"{tournament.path}/groups").json

    assert (group_list["items"], len(group_list["ungrouped"])) == ([], 4)


def test_regrouping_discards_an_unplayed_bracket(organizer):
    tournament = Tournament(organizer, 4).generate()

    assert tournament.split_groups(2).json["isGenerated"] is False
    assert tournament.get_bracket()["matches"] == []


def test_regrouping_after_a_result_is_refused(organizer):
    tournament = Tournament(organizer, 4).generate()
    tournament.save_score(1, 2, 0)

    assert get_error(tournament.split_groups(2)) == (409, "results_exist")
