from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select

from roundcall.core.database import db
from roundcall.events.models import Event, EventStatus, EventVisibility, Recurrence
from roundcall.events.operations.series import continue_due_series
from tests.support.concurrency import run_concurrently
from tests.support.events import edit_event, get_field_codes
from tests.support.factories import create_entry, create_event

TIME_ZONE = ZoneInfo("America/New_York")


def create_series(organizer, local_start, recurrence=Recurrence.WEEKLY, **columns):
    start_at = datetime.fromisoformat(local_start).replace(tzinfo=TIME_ZONE)
    event = create_event(
        organizer, start_at=start_at, time_zone=TIME_ZONE.key, recurrence=recurrence, **columns
    )
    db.session.expire_all()
    return event


def list_occurrences():
    return db.session.scalars(select(Event).order_by(Event.start_at)).all()


def list_local_starts():
    return [f"{event.start_at.astimezone(TIME_ZONE):%F %R}" for event in list_occurrences()]


def start_last_occurrence(set_time):
    set_time(list_occurrences()[-1].start_at)
    continue_due_series()


def test_weekly_series_keeps_its_local_time_across_daylight_saving(organizer, set_time):
    create_series(organizer, "2027-03-07 19:00")

    start_last_occurrence(set_time)

    assert list_local_starts() == ["2027-03-07 19:00", "2027-03-14 19:00"]


def test_series_returns_to_a_time_that_daylight_saving_skipped(organizer, set_time):
    create_series(organizer, "2027-03-07 02:30")

    start_last_occurrence(set_time)
    start_last_occurrence(set_time)

    assert list_local_starts()[1:] == ["2027-03-14 03:30", "2027-03-21 02:30"]


def test_monthly_series_clamps_and_returns_to_the_31st(organizer, set_time):
    create_series(organizer, "2027-01-31 19:00", Recurrence.MONTHLY)

    start_last_occurrence(set_time)
    start_last_occurrence(set_time)

    assert list_local_starts()[1:] == ["2027-02-28 19:00", "2027-03-31 19:00"]


def test_new_time_of_a_clamped_occurrence_keeps_the_31st(organizer, set_time):
    create_series(organizer, "2027-01-31 19:00", Recurrence.MONTHLY)
    start_last_occurrence(set_time)
    edit_event(organizer, list_occurrences()[-1], startAt="2027-02-28T20:00:00-05:00")

    start_last_occurrence(set_time)

    assert list_local_starts()[1:] == ["2027-02-28 20:00", "2027-03-31 20:00"]


def test_new_date_of_an_occurrence_moves_the_series(organizer, set_time):
    create_series(organizer, "2027-01-31 19:00", Recurrence.MONTHLY)
    start_last_occurrence(set_time)
    edit_event(organizer, list_occurrences()[-1], startAt="2027-02-27T19:00:00-05:00")

    start_last_occurrence(set_time)

    assert list_local_starts()[1:] == ["2027-02-27 19:00", "2027-03-27 19:00"]


def test_next_occurrence_waits_for_the_start(organizer, set_time):
    event = create_series(organizer, "2027-03-07 19:00")
    set_time(event.start_at - timedelta(seconds=1))

    continue_due_series()

    assert len(list_occurrences()) == 1


def test_next_occurrence_copies_settings_but_no_entries(organizer, player, set_time):
    event = create_series(organizer, "2027-03-07 19:00", rules="No items", co_organizers=[player])
    create_entry(event, player)

    start_last_occurrence(set_time)

    next_event = list_occurrences()[1]
    assert (next_event.status, next_event.rules) == (EventStatus.PUBLISHED, "No items")
    assert (next_event.organizer_ids, next_event.approved_count) == (event.organizer_ids, 0)
    assert next_event.end_at - next_event.start_at == event.end_at - event.start_at


def test_concurrent_workers_publish_one_occurrence(app, organizer, set_time):
    set_time(create_series(organizer, "2027-03-07 19:00").start_at)

    def run_worker():
        with app.app_context():
            continue_due_series()

    run_concurrently([run_worker] * 4)

    assert len(list_occurrences()) == 2


def test_late_worker_skips_occurrences_that_have_passed(organizer, set_time):
    event = create_series(organizer, "2027-03-07 19:00")
    set_time(event.start_at + timedelta(days=10))

    continue_due_series()

    assert list_local_starts()[1:] == ["2027-03-21 19:00"]


def test_cancellation_publishes_the_next_occurrence(organizer, set_time):
    event = create_series(organizer, "2027-03-07 19:00")
    set_time(event.start_at - timedelta(days=1))

    organizer.post(f"/events/{event.id}/cancel")

    assert list_local_starts()[1:] == ["2027-03-14 19:00"]


def test_deletion_publishes_no_next_occurrence(organizer, set_time):
    event = create_series(organizer, "2027-03-07 19:00")
    set_time(event.start_at - timedelta(days=1))

    organizer.delete(f"/events/{event.id}")
    continue_due_series()

    assert len(list_occurrences()) == 1


def test_series_can_be_stopped_from_an_earlier_occurrence(organizer, set_time):
    event = create_series(organizer, "2027-03-07 19:00")
    start_last_occurrence(set_time)

    organizer.delete(f"/events/{event.id}/series")
    start_last_occurrence(set_time)

    assert len(list_occurrences()) == 2


def test_recurrence_locks_once_the_next_occurrence_exists(organizer, set_time):
    event = create_series(organizer, "2027-03-07 19:00")
    start_last_occurrence(set_time)

    response = edit_event(organizer, event, recurrence="monthly")

    assert get_field_codes(response) == {"recurrence": "locked_by_series"}


def test_private_series_links_an_approved_player_to_its_next_date(organizer, player):
    event = create_series(organizer, "2027-03-07 19:00", visibility=EventVisibility.PRIVATE)
    create_entry(event, player)

    organizer.post(f"/events/{event.id}/complete")
    continue_due_series()

    next_occurrence = player.get(f"/events/{event.id}").json["nextOccurrence"]
    assert next_occurrence["id"] == str(list_occurrences()[1].id)


def test_private_series_hides_its_next_date_from_an_outsider(organizer, outsider):
    event = create_series(organizer, "2027-03-07 19:00", visibility=EventVisibility.PRIVATE)

    organizer.post(f"/events/{event.id}/complete")
    continue_due_series()

    assert outsider.get(f"/events/{event.id}").json["nextOccurrence"] is None
