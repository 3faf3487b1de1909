import csv
from datetime import UTC, datetime
from io import StringIO
from urllib.parse import urlsplit

from roundcall.core.database import db
from tests.support.factories import create_entry, create_event


def create_export_path(organizer, event):
    return urlsplit(organizer.post(f"/events/{event.id}/entries/export").json["url"]).path


def download_rows(client, path):
    return list(csv.reader(StringIO(client.get(path).data.decode("utf-8-sig"))))


def test_export_lists_entrants_in_the_events_time_zone(organizer, anonymous, create_user):
    event = create_event(organizer, time_zone="Asia/Tokyo")
    create_entry(event, create_user("山田, 太郎"), created_at=datetime(2027, 1, 5, 20, tzinfo=UTC))

    assert download_rows(anonymous, create_export_path(organizer, event)) == [
        ["Name", "Team", "Status", "Guest", "Applied (Asia/Tokyo)", "Checked in (Asia/Tokyo)"],
        ["山田, 太郎", "", "Approved", "No", "2027-01-06 05:00", ""],
    ]


def test_name_that_looks_like_a_formula_stays_text(organizer, anonymous, create_user):
    event = create_event(organizer)
    create_entry(event, create_user("=1+1"))

    assert download_rows(anonymous, create_export_path(organizer, event))[1][0] == "'=1+1"


def test_link_stops_working_for_a_former_organizer(organizer, anonymous, create_user):
    co_organizer = create_user()
    event = create_event(organizer, co_organizers=[co_organizer])
    path = create_export_path(co_organizer, event)

    event.organizers = [row for row in event.organizers if row.user_id == organizer.id]
    db.session.commit()

    assert anonymous.get(path).status_code == 404
