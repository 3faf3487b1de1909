"""Sends every operation of openapi.json valid and invalid requests that Schemathesis generates.

For a longer search: `FUZZ_SEED=2 FUZZ_EXAMPLE_COUNT=200 pytest tests/fuzzing`.
"""

import contextvars
import os

import pytest
import schemathesis
from hypothesis import HealthCheck, given, seed, settings, strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from roundcall.core.rate_limits import limiter
from tests.support.factories import create_entry, create_event, create_guest_entries
from tests.support.populated_event import create_populated_event
from tests.support.servers import SERVER_DIRECTORY

SEED = int(os.environ.get("FUZZ_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "10"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# The WSGI transport does not decompress responses.
HEADERS = {"Accept-Encoding": "identity", "Authorization": "replaced for each caller"}
SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


@pytest.fixture
def players(create_user):
    return [create_user() for _ in range(4)]


@pytest.fixture
def resource_sets(organizer, players):
    """The real values of parameters and fields, for a generated event and for an open one."""
    populated_event = create_populated_event(organizer, players)
    open_event = create_event(organizer)
    create_guest_entries(open_event, 4)
    open_entry = create_entry(open_event, players[0])
    match = populated_event.match
    shared_values = {
        **populated_event.path_parameters,
        "expectedSideA": match["sideA"],
        "expectedSideB": match["sideB"],
        "genre": "fighting",
        "userId": players[0].id,
        "blockedUserId": players[0].id,
        "targetUserId": organizer.id,
    }

    def build_values(entry, **values):
        identifiers = {
            **dict.fromkeys(["event_id", "eventId"], entry.event_id),
            **dict.fromkeys(["entry_id", "entryId"], entry.id),
        }
        return {name: str(value) for name, value in (shared_values | identifiers).items()} | values

    return [
        build_values(populated_event.captain_entry, version=0, groupId=match["groupId"]),
        build_values(open_entry, version=open_event.version, groupCount=2),
    ]


def replace_known_values(generated_values, real_values):
    if isinstance(generated_values, dict):
        generated_values.update(
            {name: real_values[name] for name in generated_values.keys() & real_values.keys()}
        )


@strategies.composite
def generate_case(draw, operation, resource_sets):
    """Random IDs would stop at 404, so the path names real resources. Most bodies do too."""
    real_values = draw(strategies.sampled_from(resource_sets))
    path_names = {parameter.name for parameter in operation.path_parameters}
    path_parameters = {name: real_values[name] for name in path_names & real_values.keys()}
    has_input = bool(list(operation.query) or list(operation.body))
    modes = list(GenerationMode) if has_input else [GenerationMode.POSITIVE]
    mode = draw(strategies.sampled_from(modes))
    # Fixed headers keep Schemathesis from spending its invalid cases on the token.
    case = draw(operation.as_strategy(mode, path_parameters=path_parameters, headers=HEADERS))
    should_keep_random_ids = has_input and draw(strategies.booleans())
    if not should_keep_random_ids:
        replace_known_values(case.query, real_values)
        replace_known_values(case.body, real_values)
    return case


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_response_is_documented_and_not_5xx(
    app, organizer, players, resource_sets, operation, monkeypatch
):
    monkeypatch.setattr(limiter, "enabled", False)
    monkeypatch.setattr(operation, "app", app)
    monkeypatch.setattr(SCHEMA, "app", app)

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(generate_case(operation, resource_sets))
    def check_case(case):
        for caller in (organizer, players[0]):
            # As in ApiClient, the request must not share the test's application context.
            contextvars.Context().run(
                case.call_and_validate,
                headers={**HEADERS, "Authorization": f"Bearer {caller.access_token}"},
                checks=CHECKS,
            )

    check_case()
