"""HTTP clients that act as a user."""

import contextvars
import itertools
from functools import partialmethod

import pytest
from flask import has_app_context
from flask_jwt_extended import decode_token

from roundcall.accounts.models import User
from roundcall.accounts.operations.sessions import create_session, issue_tokens
from roundcall.core.database import db
from tests.support.factories import save_row


class ApiClient:
    """Sends each request in a context of its own, so it shares no session with the test."""

    def __init__(self, app, access_token=None):
        self.app = app
        self.access_token = access_token

    def send_request(self, method, path, json=None, *, headers=None, **options):
        token_headers = (
            {"Authorization": f"Bearer {self.access_token}"} if self.access_token else {}
        )
        if json is not None:
            options["json"] = json
        response = contextvars.Context().run(
            self.app.test_client().open,
            path,
            method=method,
            headers={**token_headers, **(headers or {})},
            **options,
        )
        if has_app_context():
            db.session.expire_all()
        return response

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")


class UserClient(ApiClient):
    def __init__(self, app, user):
        tokens = create_session(user)
        super().__init__(app, tokens.access_token)
        self.refresh_token = tokens.refresh_token
        self.session_id = decode_token(tokens.access_token)["sid"]
        self.user = user
        self.id = user.id

    def renew_token(self):
        """Issue an access token that is valid at the current, possibly simulated, time."""
        self.access_token = issue_tokens(self.user, self.session_id).access_token


@pytest.fixture
def anonymous(app):
    return ApiClient(app)


@pytest.fixture
def user_clients():
    return []


@pytest.fixture
def create_user(app, user_clients):
    """Return a factory of signed-in UserClient objects. It takes columns of User."""
    numbers = itertools.count(1)

    def create_user_client(display_name=None, **columns):
        number = next(numbers)
        defaults = {
            "email": f"user{number}@example.com",
            "display_name": display_name or f"User {number}",
            "is_profile_complete": True,
        }
        user_clients.append(UserClient(app, save_row(User(**(defaults | columns)))))
        return user_clients[-1]

    return create_user_client


@pytest.fixture
def set_time(time_machine, user_clients):
    """Return a function that freezes the clock at a datetime, keeping all users signed in."""

    def freeze_clock(timestamp):
        time_machine.move_to(timestamp, tick=False)
        for client in user_clients:
            client.renew_token()

    return freeze_clock


@pytest.fixture
def organizer(create_user):
    return create_user("Organizer")


@pytest.fixture
def player(create_user):
    return create_user("Player")


@pytest.fixture
def outsider(create_user):
    return create_user("Outsider")
