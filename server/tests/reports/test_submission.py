from functools import partial
from uuid import uuid4

import pytest

from roundcall.entries.models import EntryStatus
from roundcall.events.models import EventStatus, EventVisibility
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_entry, create_event
from tests.support.images import create_image_file
from tests.support.messages import create_team_thread, send_message
from tests.support.reports import (
    list_event_reports,
    list_evidence_files,
    list_own_reports,
    submit_report,
)


@pytest.fixture
def event(organizer):
    return create_event(organizer)


def list_target_names(client, event):
    targets = client.get(f"/events/{event.id}/report-targets").json["items"]
    return [target["user"]["displayName"] for target in targets]


def test_organizer_receives_the_report(organizer, player, outsider, event):
    create_entry(event, outsider)

    response = submit_report(player, event.id, targetUserId=outsider.id)

    (report,) = list_event_reports(organizer, event.id)
    assert response.status_code == 201
    assert (report["id"], report["status"]) == (response.json["id"], "open")
    assert report["reporter"]["displayName"] == "Player"
    assert report["targetUser"]["displayName"] == "Outsider"


@pytest.mark.parametrize(
    ("field_name", "value", "code"),
    [
        ("text", "123456789   ", "too_short"),
        ("text", "x" * 1001, "too_long"),
        ("text", "", "required"),
        ("category", "spam", "invalid"),
    ],
)
def test_invalid_field_is_refused(player, event, field_name, value, code):
    response = submit_report(player, event.id, **{field_name: value})

    assert response.json["fields"][field_name]["code"] == code


def test_empty_target_means_no_target(player, event):
    assert submit_report(player, event.id, targetUserId="").json["targetUserId"] is None


def test_uninvolved_target_is_refused(player, outsider, event):
    response = submit_report(player, event.id, targetUserId=outsider.id)

    assert response.json["code"] == "invalid_report_target"


def test_hidden_applicant_is_refused_like_an_uninvolved_user(player, outsider, event):
    create_entry(event, outsider, status=EntryStatus.PENDING)

    response = submit_report(player, event.id, targetUserId=outsider.id)

    assert response.json["code"] == "invalid_report_target"


def test_withdrawn_entrant_can_be_reported(player, outsider, event):
    create_entry(event, outsider, status=EntryStatus.WITHDRAWN)

    assert submit_report(player, event.id, targetUserId=outsider.id).status_code == 201


def test_hidden_event_cannot_be_reported(organizer, player):
    draft = create_event(organizer, status=EventStatus.DRAFT)

    assert submit_report(player, draft.id).status_code == 404


def test_concurrent_retries_store_one_report(player, event):
    submit_retry = partial(submit_report, player, event.id, idempotencyKey=uuid4())

    responses = run_concurrently(
        [partial(submit_retry, images=[create_image_file()]) for _ in range(3)]
    )

    assert [response.json for response in responses] == list_own_reports(player) * 3
    assert len(list_evidence_files()) == 1


def test_message_report_quotes_the_message_and_targets_its_sender(organizer, player, outsider):
    thread = create_team_thread(organizer, [player, outsider])
    message = send_message(outsider, thread, "Uninstall the game").json

    submit_report(player, thread["event"]["id"], messageId=message["id"])

    (report,) = list_event_reports(organizer, thread["event"]["id"])
    assert report["messageBody"] == "Uninstall the game"
    assert report["targetUserId"] == str(outsider.id)


def test_message_of_an_unreadable_thread_cannot_be_reported(organizer, player, outsider):
    thread = create_team_thread(organizer, [player])
    message = send_message(player, thread).json

    response = submit_report(outsider, thread["event"]["id"], messageId=message["id"])

    assert response.status_code == 404


def test_message_cannot_be_reported_to_another_event(organizer, player, outsider, event):
    message = send_message(outsider, create_team_thread(organizer, [player, outsider])).json

    assert submit_report(player, event.id, messageId=message["id"]).status_code == 404


def test_targets_are_the_organizers_then_other_approved_entrants(player, create_user, event):
    create_entry(event, player)
    create_entry(event, create_user("Ada"))
    create_entry(event, create_user("Pending"), status=EntryStatus.PENDING)

    assert list_target_names(player, event) == ["Organizer", "Ada"]


def test_targets_hide_the_entrants_of_a_locked_event(organizer, player, outsider):
    event = create_event(organizer, visibility=EventVisibility.INVITE)
    create_entry(event, player)

    assert list_target_names(outsider, event) == ["Organizer"]


def test_organizer_can_target_a_pending_applicant(organizer, player, event):
    create_entry(event, player, status=EntryStatus.PENDING)

    assert list_target_names(organizer, event) == ["Player"]


def test_organizer_who_plays_is_listed_as_one_target(organizer, player, event):
    create_entry(event, organizer)

    assert list_target_names(player, event) == ["Organizer"]
