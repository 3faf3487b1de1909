import pytest

from roundcall.core.clock import get_current_time
from tests.support.entries import get_error, list_entries
from tests.support.factories import create_entry, create_event


def add_guests(organizer, event, lines):
    return organizer.post(f"/events/{event.id}/guests", {"displayNames": lines})


def get_line_error(response):
    error = response.json["fields"]["displayNames"]
    return error["code"], error["parameters"]


@pytest.mark.parametrize(
    "text",
    [
        "Zoe Ito\n山田 太郎\nAda",
        "Zoe Ito\r\n山田 太郎\r\nAda\r\n",
        "\n\nZoe Ito\n \n\n山田 太郎\nAda\n\n",
        "  Zoe   Ito\t\n\u3000山田\u3000太郎\nAda\u00a0",
        "\ufeffZoe Ito\n山田 太郎\u200b\nAda",
    ],
    ids=["clean", "crlf", "blank_lines", "stray_spaces", "invisible_characters"],
)
def test_pasted_list_gives_the_same_entrants_in_order(organizer, text):
    event = create_event(organizer)

    add_guests(organizer, event, text.split("\n"))

    names = [entry["displayName"] for entry in list_entries(organizer, event)]
    assert names == ["Zoe Ito", "山田 太郎", "Ada"]


def test_guests_are_approved_and_take_capacity(organizer):
    event = create_event(organizer)

    entries = add_guests(organizer, event, ["Ada", "Bo"]).json["items"]

    assert [(entry["status"], entry["userId"]) for entry in entries] == [("approved", None)] * 2
    assert event.approved_count == 2


def test_duplicate_names_both_lines(organizer):
    response = add_guests(organizer, create_event(organizer), ["Ada", "", "Bo", " ADA"])

    assert get_line_error(response) == (
        "duplicate_guest",
        {"line": 4, "firstLine": 1, "name": "ADA"},
    )


def test_name_of_an_entrant_is_refused(organizer, player):
    event = create_event(organizer)
    create_entry(event, player)

    response = add_guests(organizer, event, ["Ada", "player"])

    assert get_line_error(response) == ("guest_already_entered", {"line": 2, "name": "player"})


def test_overflow_names_the_first_line_that_does_not_fit(organizer):
    event = create_event(organizer, max_participants=2)

    response = add_guests(organizer, event, ["Ada", "", "Bo", "Cy"])

    assert get_line_error(response) == (
        "guest_overflow",
        {"line": 4, "name": "Cy", "vacancyCount": 2},
    )


def test_long_name_names_its_line(organizer):
    response = add_guests(organizer, create_event(organizer), ["Ada", "x" * 41])

    assert get_line_error(response) == ("guest_name_too_long", {"line": 2, "max": 40})


def test_refused_list_adds_nobody(organizer):
    event = create_event(organizer)

    add_guests(organizer, event, ["Ada", "Bo", "Ada"])

    assert list_entries(organizer, event) == []


def test_blank_list_is_refused(organizer):
    assert get_error(add_guests(organizer, create_event(organizer), ["", " "])) == (422, "required")


def test_guests_cannot_be_added_after_generation(organizer):
    event = create_event(organizer, generated_at=get_current_time())

    assert get_error(add_guests(organizer, event, ["Ada"])) == (409, "applications_closed")


def test_guest_of_a_team_event_is_pending_without_a_team(organizer):
    response = add_guests(organizer, create_event(organizer, team_size=2), ["Ada"])

    assert response.json["items"][0]["status"] == "pending"
