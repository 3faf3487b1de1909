from roundcall.reports.operations.erasure import erase_user_data
from tests.support.factories import create_event
from tests.support.images import create_image_file
from tests.support.messages import create_team_thread, send_message
from tests.support.reports import list_event_reports, list_evidence_files, submit_report


def test_erasing_the_reporter_deletes_the_report_and_its_evidence(organizer, player):
    event = create_event(organizer)
    submit_report(player, event.id, images=[create_image_file()])

    erase_user_data(player.id)

    assert list_event_reports(organizer, event.id) == []
    assert list_evidence_files() == []


def test_erasing_the_target_keeps_the_report_without_the_message(organizer, player, outsider):
    thread = create_team_thread(organizer, [player, outsider])
    message = send_message(outsider, thread).json
    submit_report(player, thread["event"]["id"], messageId=message["id"])

    erase_user_data(outsider.id)

    (report,) = list_event_reports(organizer, thread["event"]["id"])
    assert report["messageBody"] is None
