from datetime import timedelta
from io import BytesIO

import pytest
from PIL import Image

from roundcall.accounts.tasks import delete_orphaned_avatars
from roundcall.core.clock import get_current_time
from tests.support.images import create_image_file, create_rotated_photo_file


def upload_avatar(client, image_file):
    return client.put("/account/avatar", data={"image": image_file})


def list_avatar_paths(app):
    return list(app.config["UPLOAD_DIRECTORY"].glob("avatars/*"))


def test_saving_a_display_name_completes_the_profile(create_user):
    new_user = create_user(is_profile_complete=False)

    assert new_user.patch("/account", {"displayName": "Mika"}).json["isProfileComplete"]


def test_display_name_loses_stray_whitespace(player):
    account = player.patch("/account", {"displayName": " Mika \u3000 K\n"}).json

    assert account["displayName"] == "Mika K"


@pytest.mark.parametrize(
    ("display_name", "expected_code"),
    [("M", "too_short"), ("   ", "too_short"), ("M" * 21, "too_long"), (None, "required")],
)
def test_invalid_display_name_names_its_cause(player, display_name, expected_code):
    response = player.patch("/account", {"displayName": display_name})

    assert response.json["fields"]["displayName"]["code"] == expected_code


def test_games_that_differ_only_in_case_are_stored_once(player):
    account = player.patch("/account", {"games": ["chess", "Catan", "Chess"]}).json

    assert account["games"] == ["Chess", "Catan"]


def test_changing_one_visibility_keeps_the_other(player):
    account = player.patch("/account", {"visibility": {"stats": "hidden"}}).json

    assert account["visibility"] == {"games": "participants", "stats": "hidden"}


def test_muted_notification_categories_are_stored(player):
    player.patch("/account", {"mutedNotificationCategories": ["reminders"]})

    assert player.get("/account").json["mutedNotificationCategories"] == ["reminders"]


def test_avatar_is_stored_upright_and_without_metadata(player):
    avatar_url = upload_avatar(player, create_rotated_photo_file()).json["avatarUrl"]

    avatar = Image.open(BytesIO(player.get(avatar_url).data))
    assert avatar.size == (384, 512)
    assert (dict(avatar.getexif()), avatar.info.get("comment")) == ({}, None)


def test_new_avatar_replaces_the_previous_file(app, player):
    upload_avatar(player, create_image_file())
    avatar_url = upload_avatar(player, create_image_file()).json["avatarUrl"]

    assert [f"/avatars/{path.name}" for path in list_avatar_paths(app)] == [avatar_url]


def test_refused_upload_keeps_the_previous_avatar(player):
    avatar_url = upload_avatar(player, create_image_file()).json["avatarUrl"]

    upload_avatar(player, (BytesIO(b"plain text"), "notes.jpg"))

    assert player.get("/account").json["avatarUrl"] == avatar_url
    assert player.get(avatar_url).status_code == 200


def test_deleting_the_avatar_deletes_its_file(app, player):
    upload_avatar(player, create_image_file())

    assert player.delete("/account/avatar").json["avatarUrl"] is None
    assert list_avatar_paths(app) == []


def test_worker_deletes_only_unreferenced_avatar_files(app, player, set_time):
    upload_avatar(player, create_image_file())
    (referenced_path,) = list_avatar_paths(app)
    referenced_path.with_name("orphan.jpg").write_bytes(b"")
    set_time(get_current_time() + timedelta(hours=2))

    delete_orphaned_avatars.run()

    assert list_avatar_paths(app) == [referenced_path]
