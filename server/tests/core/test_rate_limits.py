import pytest
from limits import parse

from roundcall.core import rate_limits
from roundcall.core.rate_limits import WRITES_PER_USER_LIMIT, limiter


@pytest.fixture
def exhaust_write_limit(app):
    """Return a function that counts a user's whole default limit against an endpoint."""
    limit = parse(WRITES_PER_USER_LIMIT)
    return lambda user, endpoint: limiter.limiter.hit(
        limit, str(user.id), endpoint, cost=limit.amount
    )


def test_write_past_the_default_limit_is_429(player, exhaust_write_limit):
    exhaust_write_limit(player, "account.update_account")

    response = player.patch("/account", {"displayName": "Mika"})

    assert (response.status_code, response.json["code"]) == (429, "too_many_requests")


def test_users_at_one_ip_address_have_separate_limits(player, outsider, exhaust_write_limit):
    exhaust_write_limit(player, "account.update_account")

    assert outsider.patch("/account", {"displayName": "Jun"}).status_code == 200


def test_route_with_a_limit_of_its_own_has_the_default_limit_too(player, exhaust_write_limit):
    exhaust_write_limit(player, "events.create_event")

    assert player.post("/events", {"title": "Weekly"}).status_code == 429


def test_anonymous_writes_are_limited_by_ip_address(anonymous, monkeypatch):
    monkeypatch.setattr(rate_limits, "WRITES_PER_IP_ADDRESS_LIMIT", "1 per minute")

    def guess_code(ip_address):
        body = {"email": "mika@example.com", "code": "000000"}
        response = anonymous.post("/auth/email", body, environ_base={"REMOTE_ADDR": ip_address})
        return response.status_code

    assert [*map(guess_code, ["192.0.2.1", "192.0.2.1", "192.0.2.2"])] == [422, 429, 422]
