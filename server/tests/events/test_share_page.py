import re
from datetime import UTC, datetime
from io import BytesIO
from urllib.parse import urlsplit

import pytest
from PIL import Image

from roundcall.events.models import EventStatus, EventVisibility
from tests.support.factories import create_entry, create_event


def test_page_opens_the_app(organizer, anonymous):
    event = create_event(organizer)

    page = anonymous.get(f"/e/{event.id}").text

    assert f'href="roundcall://e/{event.id}">Open in Roundcall<' in page


def test_social_preview_names_a_picture(organizer, anonymous):
    page = anonymous.get(f"/e/{create_event(organizer).id}").text

    image_url = re.search('"og:image" content="(.+?)"', page)[1]

    assert Image.open(BytesIO(anonymous.get(urlsplit(image_url).path).data)).size == (1200, 630)


def test_page_names_no_participant(organizer, create_user, anonymous):
    event = create_event(organizer)
    create_entry(event, create_user("Renji"))

    assert "Renji" not in anonymous.get(f"/e/{event.id}").text


@pytest.mark.parametrize("visibility", [EventVisibility.PRIVATE, EventVisibility.INVITE])
def test_page_of_a_non_public_event_hides_its_details(organizer, anonymous, visibility):
    event = create_event(
        organizer, visibility=visibility, description="Secret", is_onsite=True, venue="Secret"
    )

    page = anonymous.get(f"/e/{event.id}").text

    assert event.title in page
    assert "Secret" not in page
    assert "noindex" in page


@pytest.mark.parametrize("columns", [{"status": EventStatus.DRAFT}, {"is_deleted": True}])
def test_hidden_event_has_no_page(organizer, anonymous, columns):
    event = create_event(organizer, **columns)

    response = anonymous.get(f"/e/{event.id}")

    assert response.status_code == 404
    assert event.title not in response.text


def test_markup_stays_text(organizer, anonymous):
    event = create_event(organizer, title='"><script>', description="<script>")

    assert "<script>" not in anonymous.get(f"/e/{event.id}").text


def test_start_is_in_the_events_zone_and_the_readers_language(organizer, anonymous):
    start_at = datetime(2027, 3, 7, 10, tzinfo=UTC)
    event = create_event(organizer, start_at=start_at, time_zone="Asia/Tokyo")

    page = anonymous.get(f"/e/{event.id}", headers={"Accept-Language": "ja-JP"}).text

    assert "2027年3月7日日曜日 · 19:00 JST" in page
