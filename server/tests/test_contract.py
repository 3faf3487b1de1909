"""The calls that other clients rely on, sent with minimal bodies."""

import pytest

from tests.support.events import publish_draft
from tests.support.matches import save_result


@pytest.fixture
def event_path(organizer):
    return f"/events/{publish_draft(organizer).json['id']}"


@pytest.fixture
def guest_ids(organizer, event_path):
    response = organizer.post(f"{event_path}/guests", {"displayNames": ["Ada", "Bo"]})
    return [entry["id"] for entry in response.json["items"]]


def test_event_has_the_fields_of_the_data_model(player, event_path):
    assert player.get(event_path).json.keys() >= {
        *("id", "organizerIds", "ownerId", "title", "gameTitle", "customGame", "description"),
        *("rules", "startAt", "endAt", "checkInOpensAt", "timeZone", "venue", "isOnsite"),
        *("conditions", "maxParticipants", "teamSize", "autoApprove", "format", "rewards"),
        *("visibility", "streamUrls", "chatServerUrl", "status", "templateId", "recurrence"),
        *("version", "createdAt"),
    }


def test_entry_has_the_fields_of_the_data_model(player, event_path):
    assert player.post(f"{event_path}/entries").json.keys() >= {
        *("id", "eventId", "userId", "teamId", "status", "checkedIn", "checkInToken", "createdAt")
    }


def test_group_lists_its_entry_ids(organizer, event_path, guest_ids):
    (group,) = organizer.post(f"{event_path}/groups", {"groupCount": 1}).json["items"]

    assert group["entryIds"] == guest_ids


@pytest.mark.parametrize("resource", ["entries", "bracket"])
@pytest.mark.usefixtures("guest_ids")
def test_optional_body_may_be_empty_under_a_json_content_type(organizer, event_path, resource):
    response = organizer.post(f"{event_path}/{resource}", data="", content_type="application/json")

    assert response.status_code in (200, 201)


def test_event_can_be_scored_before_its_start(organizer, event_path, guest_ids):
    (final,) = organizer.post(f"{event_path}/bracket").json["matches"]

    save_result(organizer, final, scoreA=2, scoreB=1)

    standings = organizer.get(f"{event_path}/bracket").json["standings"]
    assert [(row["entryId"], row["rank"]) for row in standings] == [
        (guest_ids[0], 1),
        (guest_ids[1], 2),
    ]
