"""Walks every route and socket room as users who have nothing to do with an event."""

from collections import namedtuple

import pytest
from werkzeug.security import generate_password_hash

from roundcall.core.database import db
from roundcall.entries.models import Entry, Team
from roundcall.events.models import EventStatus, EventVisibility
from roundcall.sockets import ROOM_ACCESS_RULES
from tests.access.route_audiences import ANYONE, LINK_HOLDERS, MEMBERS, SIGNED_IN_USERS, SPECTATORS
from tests.support.factories import create_event
from tests.support.populated_event import create_populated_event

Walk = namedtuple("Walk", ["secrets", "identifying_texts", "responses"])

REFUSAL_STATUSES = (401, 403, 404)
EVENT_COLUMNS_BY_STATE = {
    "public": {},
    "private": {"visibility": EventVisibility.PRIVATE},
    "invite": {"visibility": EventVisibility.INVITE},
    "draft": {"status": EventStatus.DRAFT},
    "deleted": {"is_deleted": True},
}
ADMITTED_ROUTES_BY_STATE = {
    "public": SIGNED_IN_USERS | LINK_HOLDERS | SPECTATORS,
    "private": SIGNED_IN_USERS | LINK_HOLDERS | SPECTATORS,
    "invite": SIGNED_IN_USERS | LINK_HOLDERS,
    "draft": SIGNED_IN_USERS,
    "deleted": SIGNED_IN_USERS,
}


@pytest.fixture(params=EVENT_COLUMNS_BY_STATE)
def event_state(request):
    return request.param


@pytest.fixture
def populated_event(event_state, organizer, create_user):
    populated_event = create_populated_event(organizer, [create_user() for _ in range(4)])
    columns = {
        "password_hash": generate_password_hash("secret", "pbkdf2:sha256:1"),
        **EVENT_COLUMNS_BY_STATE[event_state],
    }
    for name, value in columns.items():
        setattr(populated_event.event, name, value)
    db.session.commit()
    return populated_event


@pytest.fixture(params=["outsider", "organizer of another event"])
def caller_role(request):
    return request.param


@pytest.fixture
def create_caller(caller_role, create_user):
    """Each request gets a new user, so that no request changes the outcome of another."""

    def create_unrelated_user():
        caller = create_user(email=None)
        if caller_role != "outsider":
            create_event(caller, title="Another event")
        return caller

    return create_unrelated_user


def get_view_name(rule):
    return rule.endpoint.rpartition(".")[2]


def build_request_body(view_name, populated_event):
    """Return a valid body for the routes that check access after they have parsed it."""
    match = populated_event.match
    if view_name == "create_report":
        form = {"eventId": match["eventId"], "category": "other", "text": "Ten characters."}
        return {"data": form, "content_type": "multipart/form-data"}
    sides = {"expectedSideA": match["sideA"], "expectedSideB": match["sideB"]}
    return {"json": {"scoreA": 1, "scoreB": 0, "version": match["version"], **sides}}


def request_every_route(app, populated_event, create_caller):
    """Map each view name to its response."""
    values = {
        **populated_event.path_parameters,
        "token": "unsigned",
        "filename": "unknown.jpg",
        "genre": "card",
    }
    responses = {}
    for rule in app.url_map.iter_rules():
        (method,) = rule.methods - {"HEAD", "OPTIONS"}
        _, path = rule.build(values, append_unknown=False)
        body = {} if method == "GET" else build_request_body(get_view_name(rule), populated_event)
        responses[get_view_name(rule)] = create_caller().send_request(method, path, **body)
    return responses


def list_secrets(event):
    return [
        "@example.com",
        event.password_hash,
        *db.session.scalars(db.select(Entry.check_in_token)),
        *db.session.scalars(db.select(Team.join_code)),
    ]


@pytest.fixture(scope="module")
def walk_cache():
    return {}


@pytest.fixture
def walk(request, app, event_state, caller_role, create_caller, walk_cache):
    """Every route's response. It is slow, so tests with the same parameters share one."""
    key = (event_state, caller_role)
    if key not in walk_cache:
        populated_event = request.getfixturevalue("populated_event")
        event = populated_event.event
        walk_cache[key] = Walk(
            secrets=list_secrets(event),
            identifying_texts=[str(event.id), event.title],
            responses=request_every_route(app, populated_event, create_caller),
        )
    return walk_cache[key]


def list_routes_containing(responses, texts):
    return {
        view_name
        for view_name, response in responses.items()
        if any(text.encode() in response.data for text in texts)
    }


def test_every_route_has_one_stated_audience(app):
    stated_names = [*ANYONE, *SIGNED_IN_USERS, *LINK_HOLDERS, *SPECTATORS, *MEMBERS]

    assert sorted(map(get_view_name, app.url_map.iter_rules())) == sorted(stated_names)


def test_routes_need_a_token_unless_stated(app, populated_event, anonymous):
    responses = request_every_route(app, populated_event, lambda: anonymous)

    assert {name for name, response in responses.items() if response.status_code != 401} == ANYONE


def test_unrelated_user_is_admitted_only_where_stated(event_state, walk):
    admitted_routes = {
        name
        for name, response in walk.responses.items()
        if response.status_code not in REFUSAL_STATUSES
    }

    assert admitted_routes - ANYONE == ADMITTED_ROUTES_BY_STATE[event_state]


def test_no_response_holds_a_credential_or_an_email_address(walk):
    assert list_routes_containing(walk.responses, walk.secrets) == set()


@pytest.mark.parametrize("event_state", ["private", "invite", "draft", "deleted"])
def test_unlisted_event_appears_only_where_its_link_admits(event_state, walk):
    allowed_routes = ADMITTED_ROUTES_BY_STATE[event_state] - SIGNED_IN_USERS
    if event_state in ("private", "invite"):
        allowed_routes.add("get_share_page")

    assert list_routes_containing(walk.responses, walk.identifying_texts) <= allowed_routes


def test_unrelated_user_joins_only_the_room_of_a_viewable_event(
    event_state, populated_event, create_caller, connect_socket
):
    socket = connect_socket(create_caller())

    joined_room_kinds = [
        kind
        for kind in ROOM_ACCESS_RULES
        if socket.join_room(f"{kind}:{populated_event.path_parameters[f'{kind}_id']}")
    ]

    assert joined_room_kinds == (["event"] if event_state in ("public", "private") else [])
