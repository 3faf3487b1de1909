from datetime import timedelta

import pytest

from roundcall.core.clock import get_current_time
from tests.support.users import ApiClient, UserClient


@pytest.fixture
def refresh_client(app, player):
    return ApiClient(app, player.refresh_token)


@pytest.mark.parametrize("token", [None, "malformed", "a.b.c", "two words"])
def test_missing_or_malformed_token_is_401(app, token):
    response = ApiClient(app, token).get("/account")

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_access_token_expires_after_expires_in(app, refresh_client, time_machine):
    tokens = refresh_client.post("/auth/refresh").json
    time_machine.move_to(get_current_time() + timedelta(seconds=tokens["expiresIn"] + 1))

    assert ApiClient(app, tokens["accessToken"]).get("/account").status_code == 401


def test_refresh_returns_a_working_access_token(app, player, refresh_client):
    access_token = refresh_client.post("/auth/refresh").json["accessToken"]

    assert ApiClient(app, access_token).get("/account").json["id"] == str(player.id)


def test_refresh_can_be_repeated_after_a_lost_response(refresh_client):
    refresh_client.post("/auth/refresh")

    assert refresh_client.post("/auth/refresh").status_code == 200


def test_refresh_token_is_not_an_access_token(refresh_client):
    assert refresh_client.get("/account").status_code == 401


def test_access_token_is_not_a_refresh_token(player):
    assert player.post("/auth/refresh").status_code == 401


def test_sign_out_revokes_both_tokens(player, refresh_client):
    player.post("/auth/sign-out")

    assert player.get("/account").status_code == 401
    assert refresh_client.post("/auth/refresh").status_code == 401


def test_sign_out_keeps_other_devices_signed_in(app, player):
    second_device = UserClient(app, player.user)

    player.post("/auth/sign-out")

    assert second_device.get("/account").status_code == 200
