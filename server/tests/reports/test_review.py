import pytest

from roundcall.reports.permissions import count_open_reports
from tests.support.factories import create_event
from tests.support.reports import list_event_reports, list_own_reports, submit_report


@pytest.fixture
def co_organizer(create_user):
    return create_user("Co-organizer")


@pytest.fixture
def event(organizer, co_organizer):
    return create_event(organizer, co_organizers=[co_organizer])


def update_report(client, report, **changes):
    return client.patch(f"/reports/{report['id']}", changes)


def test_reporter_sees_the_status_and_not_the_note(organizer, player, event):
    report = submit_report(player, event.id).json

    update_report(organizer, report, status="resolved", organizerNote="Warned the player")

    (own_report,) = list_own_reports(player)
    assert own_report["status"] == "resolved"
    assert "organizerNote" not in own_report


def test_other_reviewer_sees_the_note(organizer, co_organizer, player, event):
    update_report(organizer, submit_report(player, event.id).json, organizerNote="Checking")

    assert list_event_reports(co_organizer, event.id)[0]["organizerNote"] == "Checking"


def test_reporter_who_is_an_organizer_does_not_see_the_note(organizer, co_organizer, event):
    update_report(organizer, submit_report(co_organizer, event.id).json, organizerNote="Private")

    assert list_event_reports(co_organizer, event.id)[0]["organizerNote"] is None


def test_reporter_who_is_an_organizer_cannot_overwrite_the_note(co_organizer, event):
    report = submit_report(co_organizer, event.id).json

    assert update_report(co_organizer, report, organizerNote="").status_code == 403


def test_reporter_cannot_change_the_status(player, event):
    report = submit_report(player, event.id).json

    assert update_report(player, report, status="resolved").status_code == 404


def test_target_neither_lists_nor_counts_the_report(organizer, co_organizer, player, event):
    submit_report(player, event.id, targetUserId=organizer.id)

    assert list_event_reports(organizer, event.id) == []
    assert count_open_reports(event.id, organizer.id) == 0
    assert count_open_reports(event.id, co_organizer.id) == 1


def test_target_cannot_change_the_report(organizer, player, event):
    report = submit_report(player, event.id, targetUserId=organizer.id).json

    assert update_report(organizer, report, status="dismissed").status_code == 404


def test_target_receives_no_socket_message(
    organizer, co_organizer, player, event, get_published_messages
):
    report = submit_report(player, event.id, targetUserId=organizer.id).json
    update_report(co_organizer, report, status="reviewing")

    rooms = {room for message in get_published_messages() for room in message.rooms}
    assert rooms == {f"user:{co_organizer.id}", f"user:{player.id}"}


def test_decided_report_is_not_counted(organizer, player, event):
    update_report(organizer, submit_report(player, event.id).json, status="dismissed")

    assert count_open_reports(event.id, organizer.id) == 0


def test_list_filters_by_status(organizer, player, event):
    open_report = submit_report(player, event.id).json
    update_report(organizer, submit_report(player, event.id).json, status="resolved")

    reports = list_event_reports(organizer, event.id, status="open")

    assert [report["id"] for report in reports] == [open_report["id"]]


def test_only_a_status_change_notifies_the_reporter(
    organizer, player, event, get_published_messages
):
    report = submit_report(player, event.id).json

    update_report(organizer, report, status="reviewing")
    update_report(organizer, report, status="reviewing", organizerNote="Checking")

    kinds = [
        message.payload["kind"]
        for message in get_published_messages("notification:new")
        if message.rooms == [f"user:{player.id}"]
    ]
    assert kinds == ["report_updated"]
