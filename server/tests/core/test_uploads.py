from io import BytesIO

import pytest
from PIL import Image

from roundcall.core.uploads import MAX_UPLOAD_BYTES
from tests.support.images import create_image_file, encode_image


@pytest.fixture
def upload_content(player):
    return lambda content: player.put(
        "/account/avatar", data={"image": (BytesIO(content), "a.png")}
    )


def test_file_that_is_not_an_image_is_422(upload_content):
    assert upload_content(b"<svg/>").json["fields"]["image"]["code"] == "not_an_image"


def test_truncated_image_is_422(upload_content):
    content = encode_image(Image.effect_noise((200, 200), 40), "PNG")

    assert upload_content(content[: len(content) // 2]).status_code == 422


@pytest.mark.parametrize("byte_count", [MAX_UPLOAD_BYTES + 1, 2 * MAX_UPLOAD_BYTES])
def test_file_over_the_size_limit_is_413(upload_content, byte_count):
    assert upload_content(bytes(byte_count)).status_code == 413


def test_image_over_the_pixel_limit_is_413(upload_content):
    response = upload_content(encode_image(Image.new("1", (8000, 8000)), "PNG"))

    assert (response.status_code, response.json["code"]) == (413, "image_too_large")


def test_transparent_pixels_become_white(player, upload_content):
    response = upload_content(encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG"))

    stored_image = Image.open(BytesIO(player.get(response.json["avatarUrl"]).data))
    assert stored_image.getpixel((0, 0)) == (255, 255, 255)


def test_unwritable_upload_directory_is_503(app, player, monkeypatch, tmp_path):
    regular_file = tmp_path / "file"
    regular_file.touch()
    monkeypatch.setitem(app.config, "UPLOAD_DIRECTORY", regular_file)

    response = player.put("/account/avatar", data={"image": create_image_file()})

    assert (response.status_code, response.json["code"]) == (503, "storage_unavailable")
