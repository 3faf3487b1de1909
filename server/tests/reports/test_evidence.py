from datetime import timedelta
from io import BytesIO

import pytest
from PIL import Image

from roundcall.core.clock import get_current_time
from roundcall.core.uploads import MAX_UPLOAD_BYTES
from roundcall.reports.tasks import delete_orphaned_evidence
from tests.support.factories import create_entry, create_event
from tests.support.images import create_image_file, create_rotated_photo_file
from tests.support.reports import list_evidence_files, list_own_reports, submit_report


@pytest.fixture
def event(organizer):
    return create_event(organizer)


def test_three_images_are_stored_in_order(player, event):
    sizes = [(10, 10), (20, 20), (30, 30)]

    report = submit_report(
        player, event.id, images=[create_image_file(size) for size in sizes]
    ).json

    assert [Image.open(BytesIO(player.get(url).data)).size for url in report["imageUrls"]] == sizes


def test_rotated_photo_is_stored_upright_small_and_without_metadata(player, event):
    submit_report(player, event.id, images=[create_rotated_photo_file()])

    (path,) = list_evidence_files()
    with Image.open(path) as image:
        red, green, _ = image.getpixel((600, 40))
        assert image.size == (1200, 1600)
        assert red > 200 > green + 150
        assert not image.getexif()
        assert "comment" not in image.info
    assert path.stat().st_size <= 1_000_000


@pytest.mark.parametrize(
    ("create_content", "status_code", "code"),
    [
        (lambda: b"%PDF-1.7", 422, "not_an_image"),
        (lambda: bytes(MAX_UPLOAD_BYTES + 1), 413, "image_too_large"),
    ],
)
def test_refused_file_leaves_no_report_or_file(player, event, create_content, status_code, code):
    images = [create_image_file(), (BytesIO(create_content()), "second.jpg")]

    response = submit_report(player, event.id, images=images)

    assert (response.status_code, response.json["code"]) == (status_code, code)
    assert list_own_reports(player) == []
    assert list_evidence_files() == []


def test_fourth_image_is_refused(player, event):
    response = submit_report(player, event.id, images=[create_image_file() for _ in range(4)])

    assert response.json["fields"]["images"]["code"] == "too_many_items"


def test_only_the_reporter_and_reviewers_download_evidence(
    organizer, player, outsider, create_user
):
    target = create_user()
    event = create_event(organizer, co_organizers=[target])
    create_entry(event, outsider)
    report = submit_report(player, event.id, targetUserId=target.id, images=[create_image_file()])

    status_codes = [
        client.get(report.json["imageUrls"][0]).status_code
        for client in (player, organizer, target, outsider)
    ]

    assert status_codes == [200, 200, 404, 404]


def test_image_index_past_the_end_is_not_found(player, event):
    report = submit_report(player, event.id).json

    assert player.get(f"/reports/{report['id']}/images/0").status_code == 404


def test_clean_up_deletes_only_unreferenced_files(player, event, set_time):
    submit_report(player, event.id, images=[create_image_file()])
    (referenced_path,) = list_evidence_files()
    referenced_path.with_name("orphan.jpg").write_bytes(b"")
    set_time(get_current_time() + timedelta(hours=2))

    delete_orphaned_evidence()

    assert list_evidence_files() == [referenced_path]
