"""The tests run on a real PostgreSQL, Redis and SMTP server, in a database of their own."""

import pytest

pytest.register_assert_rewrite("tests.support")

pytest_plugins = [
    "tests.support.application",
    "tests.support.mail",
    "tests.support.sockets",
    "tests.support.users",
]
