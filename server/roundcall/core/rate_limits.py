"""Rate limits. Each one counts the requests of one caller to one route."""

from collections.abc import Callable
from typing import Any

from flask import g
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

WRITES_PER_USER_LIMIT = "1200 per minute"
# A whole venue shares one IP address, so only anonymous requests are counted by address.
WRITES_PER_IP_ADDRESS_LIMIT = "10000 per minute"

limiter = Limiter(key_func=get_remote_address)


def get_caller_key() -> str:
    return str(g.user_id) if "user_id" in g else get_remote_address()


def limit_writes(view: Callable[..., Any], user_limit: str) -> Callable[..., Any]:
    """Call the returned view after the access rule, which sets `g.user_id`."""

    def get_caller_limit() -> str:
        return user_limit if "user_id" in g else WRITES_PER_IP_ADDRESS_LIMIT

    return limiter.limit(get_caller_limit, key_func=get_caller_key)(view)
