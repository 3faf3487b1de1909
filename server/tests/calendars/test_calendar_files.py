from datetime import UTC, datetime, timedelta
from urllib.parse import urlsplit

import icalendar

from roundcall.core.clock import get_current_time
from roundcall.core.database import db
from roundcall.entries.models import EntryStatus
from roundcall.events.links import LINK_LIFETIME
from roundcall.events.models import EventStatus, EventVisibility
from tests.support.factories import create_entry, create_event


def request_link(user, event):
    return user.post(f"/events/{event.id}/calendar/export")


def create_link_path(user, event):
    return urlsplit(request_link(user, event).json["url"]).path


def parse_events(response):
    return icalendar.Calendar.from_ical(response.data).walk("VEVENT")


def test_the_file_downloads_without_a_token(organizer, player, anonymous):
    start_at = datetime(2040, 3, 7, 10, tzinfo=UTC)
    event = create_event(
        organizer, title="冬の大会", start_at=start_at, is_onsite=True, venue="Hall 2, Osaka"
    )

    response = anonymous.get(create_link_path(player, event))

    [component] = parse_events(response)
    assert response.mimetype == "text/calendar"
    assert (component["summary"], component["location"]) == ("冬の大会", "Hall 2, Osaka")
    assert (component.start, component.end) == (start_at, start_at + timedelta(hours=4))


def test_times_are_in_utc_so_they_need_no_time_zone_definition(organizer, anonymous):
    event = create_event(organizer, start_at=datetime(2040, 3, 7, 10, tzinfo=UTC))

    response = anonymous.get(create_link_path(organizer, event))

    assert "DTSTART:20400307T100000Z" in response.text.splitlines()


def test_calendar_syntax_in_the_description_stays_text(organizer, anonymous):
    description = "END:VEVENT\nBEGIN:VEVENT\nSUMMARY:Other; event"
    event = create_event(organizer, description=description)

    [component] = parse_events(anonymous.get(create_link_path(organizer, event)))

    assert description in component["description"]


def test_the_link_expires(organizer, anonymous, set_time):
    path = create_link_path(organizer, create_event(organizer))

    set_time(get_current_time() + LINK_LIFETIME + timedelta(seconds=2))

    assert anonymous.get(path).status_code == 404


def test_an_invite_only_event_needs_an_entry(organizer, outsider):
    event = create_event(organizer, visibility=EventVisibility.INVITE)

    assert request_link(outsider, event).status_code == 403


def test_the_link_ends_with_the_access_of_its_creator(organizer, player, anonymous):
    event = create_event(organizer, visibility=EventVisibility.INVITE)
    entry = create_entry(event, player)
    path = create_link_path(player, event)

    entry.status = EntryStatus.REMOVED
    db.session.commit()

    assert anonymous.get(path).status_code == 404


def test_a_draft_without_dates_has_no_link(organizer):
    event = create_event(organizer, status=EventStatus.DRAFT, end_at=None)

    response = request_link(organizer, event)

    assert (response.status_code, response.json["code"]) == (409, "event_not_scheduled")


def test_cancelling_raises_the_sequence_so_that_an_import_updates(organizer, anonymous):
    event = create_event(organizer)
    link_path = create_link_path(organizer, event)
    [earlier_component] = parse_events(anonymous.get(link_path))

    organizer.post(f"/events/{event.id}/cancel")

    [component] = parse_events(anonymous.get(link_path))
    assert component["sequence"] > earlier_component["sequence"]
