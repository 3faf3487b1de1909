"""Seeded sequences of results, forfeits, corrections and status changes."""

import random

import pytest

from roundcall.events.models import EventStatus
from roundcall.formats.advancement import derive_matches
from roundcall.formats.bracket import summarize_bracket
from roundcall.matches.loading import fetch_loaded_bracket, load_bracket
from roundcall.matches.storage import list_brackets
from tests.support.entries import get_error
from tests.support.matches import Tournament, get_expectation

STEP_COUNT = 40
ROW_KEYS = {"matches": "id", "standings": "entryId", "competitors": "entryId"}
# Format, entrant count, group count and generation options.
CONFIGURATIONS = [
    ("single_elim", 11, 0, {"hasThirdPlaceMatch": True}),
    ("single_elim", 10, 3, {}),
    ("double_elim", 7, 0, {}),
    ("league", 7, 2, {"advanceCount": 2}),
    ("swiss", 7, 0, {"advanceCount": 3}),
]


def send_confirmed(send, path, body):
    response = send(path, body)
    if response.status_code == 409 and "clearMatchIds" in response.json:
        response = send(path, {**body, "clearMatchIds": response.json["clearMatchIds"]})
    assert response.status_code < 400 or get_error(response) == (409, "event_not_open")


def apply_random_edit(tournament, brackets, generator):
    organizer = tournament.organizer
    matches = [
        match
        for bracket in brackets
        for match in bracket["matches"]
        if match["sideA"] and match["sideB"]
    ]
    ready_matches = [match for match in matches if match["status"] != "done"]
    match = generator.choice(
        ready_matches if ready_matches and generator.random() < 0.8 else matches
    )
    (kind,) = generator.choices(["score", "forfeit", "clear", "status"], [14, 2, 1, 2])
    path, body = f"/matches/{match['id']}", get_expectation(match)

    if brackets[0]["progress"]["canPairNextRound"]:
        send_confirmed(organizer.post, f"{tournament.path}/rounds", {})
    elif kind == "score":
        score_a, score_b = generator.sample(range(4), 2)
        send_confirmed(organizer.put, path, {**body, "scoreA": score_a, "scoreB": score_b})
    elif kind == "forfeit":
        forfeit_side = generator.choice(["A", "B", "both"])
        send_confirmed(organizer.put, path, {**body, "forfeitSide": forfeit_side})
    elif kind == "clear":
        send_confirmed(organizer.post, f"{path}/clear", body)
    else:
        status = generator.choice(["disqualified", "active"])
        path = f"{tournament.path}/competitors/{match['sideA']}"
        send_confirmed(organizer.patch, path, {"status": status})


def run_random_edits(organizer, configuration, seed):
    """Yield the tournament and its brackets before and after each edit."""
    event_format, entrant_count, group_count, options = configuration
    generator = random.Random(seed)
    tournament = Tournament(organizer, entrant_count, event_format)
    if group_count:
        tournament.split_groups(group_count)
    indexes = range(len(tournament.generate(**options).get_bracket()["groups"]))
    before = [tournament.get_bracket(index) for index in indexes]
    for _ in range(STEP_COUNT):
        apply_random_edit(tournament, before, generator)
        after = [tournament.get_bracket(index) for index in indexes]
        yield tournament, before, after
        before = after


def derive_from_results(state, qualifiers):
    """Start from empty sides and enter the remaining results one by one."""
    matches = [
        match._replace(side_a=None, side_b=None, result=None, status="scheduled")
        for match in state.matches
    ]
    for index, stored_match in enumerate(state.matches):
        matches = derive_matches(matches, qualifiers=qualifiers)
        matches[index] = matches[index]._replace(result=stored_match.result)
    return derive_matches(matches, state.inactive_ids, qualifiers)


def index_rows(bracket):
    return {
        **{name: {row[key]: row for row in bracket[name]} for name, key in ROW_KEYS.items()},
        "progress": bracket["progress"],
        "revision": bracket["revision"],
    }


@pytest.mark.parametrize("seed", range(2))
@pytest.mark.parametrize("configuration", CONFIGURATIONS, ids=str)
def test_stored_bracket_equals_one_derived_from_its_results(organizer, configuration, seed):
    for tournament, _, after in run_random_edits(organizer, configuration, seed):
        qualifiers = {}
        for bracket in list_brackets(tournament.event.id):
            state = fetch_loaded_bracket(bracket).state
            assert state.matches == derive_from_results(state, qualifiers)
            qualifiers[bracket.index] = summarize_bracket(state).qualifiers

        is_finished = all(bracket["progress"]["isFinished"] for bracket in after)
        assert is_finished == (tournament.event.status == EventStatus.COMPLETED)


@pytest.mark.parametrize("configuration", CONFIGURATIONS, ids=str)
def test_cached_bracket_equals_its_rows(organizer, configuration):
    for tournament, _, _ in run_random_edits(organizer, configuration, seed=3):
        for bracket in list_brackets(tournament.event.id):
            assert load_bracket(bracket) == fetch_loaded_bracket(bracket)


@pytest.mark.parametrize("configuration", CONFIGURATIONS, ids=str)
def test_published_updates_turn_each_revision_into_the_next(
    organizer, configuration, get_published_messages
):
    message_count = 0
    for _, before, after in run_random_edits(organizer, configuration, seed=2):
        messages = get_published_messages()[message_count:]
        message_count += len(messages)
        for old_bracket, new_bracket in zip(before, after, strict=True):
            client_state = index_rows(old_bracket)
            for _, name, payload in messages:
                if payload.get("groupId") != old_bracket["groupId"]:
                    continue
                if name == "bracket:reset":
                    client_state = index_rows(new_bracket)
                elif name == "match:updated":
                    update = index_rows(payload)
                    merged_rows = {key: client_state[key] | update[key] for key in ROW_KEYS}
                    client_state = update | merged_rows

            assert client_state == index_rows(new_bracket)
