import pytest

from roundcall.core.database import db
from roundcall.core.mail import MailUnavailableError
from roundcall.events.models import EventOrganizer
from roundcall.reports.tasks import email_operator_reports, escalate_unreviewable_reports
from tests.support.factories import create_event, save_row
from tests.support.images import create_image_file
from tests.support.network import find_free_port
from tests.support.reports import list_event_reports, submit_report


def run_worker_tasks():
    escalate_unreviewable_reports()
    email_operator_reports()


def test_report_about_the_only_organizer_is_emailed_once(organizer, player, sent_emails):
    event = create_event(organizer)
    submit_report(player, event.id, targetUserId=organizer.id, images=[create_image_file()])

    run_worker_tasks()
    run_worker_tasks()

    (email,) = sent_emails
    assert email["To"] == "operator@roundcall.example"
    assert "Used a macro controller" in email.get_body().get_content()
    assert [part.get_content_type() for part in email.iter_attachments()] == ["image/jpeg"]


def test_target_list_tells_that_the_operator_reviews(organizer, player):
    event = create_event(organizer)

    (target,) = player.get(f"/events/{event.id}/report-targets").json["items"]

    assert target["isForOperator"]


def test_report_with_another_organizer_is_not_emailed(organizer, player, outsider, sent_emails):
    event = create_event(organizer, co_organizers=[outsider])
    submit_report(player, event.id, targetUserId=organizer.id)

    run_worker_tasks()

    assert sent_emails == []


def test_report_between_the_only_two_organizers_goes_to_the_operator(organizer, player):
    event = create_event(organizer, co_organizers=[player])

    assert submit_report(player, event.id, targetUserId=organizer.id).json["isForOperator"]


def test_organizer_added_later_does_not_see_the_operators_report(organizer, player, outsider):
    event = create_event(organizer)
    submit_report(player, event.id, targetUserId=organizer.id)

    save_row(EventOrganizer(event_id=event.id, user_id=outsider.id))

    assert list_event_reports(outsider, event.id) == []


def test_report_is_emailed_when_its_last_reviewer_leaves(organizer, player, outsider, sent_emails):
    event = create_event(organizer, co_organizers=[outsider])
    submit_report(player, event.id, targetUserId=organizer.id)
    db.session.delete(db.session.get(EventOrganizer, (event.id, outsider.id)))
    db.session.commit()

    run_worker_tasks()

    assert len(sent_emails) == 1


def test_open_report_is_emailed_when_its_event_is_deleted(organizer, player, sent_emails):
    event = create_event(organizer)
    submit_report(player, event.id)
    event.is_deleted = True
    db.session.commit()

    run_worker_tasks()

    assert len(sent_emails) == 1


def test_report_is_emailed_when_the_only_organizer_deletes_the_account(
    organizer, player, sent_emails
):
    submit_report(player, create_event(organizer).id)
    organizer.delete("/account")

    run_worker_tasks()

    assert len(sent_emails) == 1


def test_email_is_retried_after_an_smtp_failure(app, organizer, player, sent_emails, monkeypatch):
    submit_report(player, create_event(organizer).id, targetUserId=organizer.id)
    with monkeypatch.context() as patch:
        patch.setattr(app.extensions["mail"], "port", find_free_port())
        with pytest.raises(MailUnavailableError):
            run_worker_tasks()

    run_worker_tasks()

    assert len(sent_emails) == 1
