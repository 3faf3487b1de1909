import gzip
import json
from uuid import uuid4

import pytest

from roundcall.events.models import EventVisibility
from roundcall.matches.operations.bracket_reads import fetch_revisions, get_serialized_bracket
from roundcall.matches.schemas.responses import BracketUpdateSchema
from tests.support.matches import Tournament


@pytest.fixture
def tournament(organizer):
    return Tournament(organizer, 4).generate()


def get_conditional_headers(tournament):
    response = tournament.organizer.get(f"{tournament.path}/bracket")
    return {"If-None-Match": response.headers["ETag"]}


def test_bracket_is_empty_before_generation(organizer):
    bracket = Tournament(organizer, 4).get_bracket()

    assert (bracket["groupId"], bracket["matches"]) == (None, [])


def test_unknown_group_is_not_found(organizer, tournament):
    assert organizer.get(f"{tournament.path}/bracket?groupId={uuid4()}").status_code == 404


def test_cached_bracket_is_not_served_through_another_event(organizer, tournament):
    group_id = tournament.get_bracket()["groupId"]
    other_path = Tournament(organizer, 2).generate().path

    assert organizer.get(f"{other_path}/bracket?groupId={group_id}").status_code == 404


def test_current_etag_answers_304(outsider, tournament):
    headers = get_conditional_headers(tournament)

    assert outsider.get(f"{tournament.path}/bracket", headers=headers).status_code == 304


def test_etag_expires_with_a_result(outsider, tournament):
    headers = get_conditional_headers(tournament)
    tournament.save_score(1, 2, 0)

    assert outsider.get(f"{tournament.path}/bracket", headers=headers).status_code == 200


def test_access_is_checked_before_the_etag(organizer, outsider):
    tournament = Tournament(organizer, 4, visibility=EventVisibility.INVITE).generate()
    headers = get_conditional_headers(tournament)

    assert outsider.get(f"{tournament.path}/bracket", headers=headers).status_code == 403


def test_league_of_64_is_under_100_kilobytes_compressed(organizer):
    tournament = Tournament(organizer, 64, "league").generate()

    response = organizer.get(f"{tournament.path}/bracket", headers={"Accept-Encoding": "gzip"})

    assert len(json.loads(gzip.decompress(response.data))["matches"]) == 2016
    assert len(response.data) < 100_000


def test_result_publishes_only_the_changed_matches(tournament, get_published_messages):
    tournament.save_score(1, 2, 0)

    (message,) = get_published_messages("match:updated")

    assert BracketUpdateSchema().validate(message.payload) == {}
    assert [match["number"] for match in message.payload["matches"]] == [1, 3]


def test_league_result_publishes_standings(organizer, get_published_messages):
    tournament = Tournament(organizer, 2, "league").generate()

    tournament.save_score(1, 2, 0)

    (message,) = get_published_messages("standings:updated")
    assert message.payload["standings"] == tournament.get_bracket()["standings"]


def test_refused_result_publishes_nothing(tournament, get_published_messages):
    tournament.save_score(1, 2, 0, version=7)

    assert get_published_messages() == []


def test_result_reaches_a_spectators_socket(tournament, outsider, connect_socket):
    socket = connect_socket(outsider)
    socket.join_room(f"event:{tournament.event.id}")

    update = tournament.save_score(1, 2, 0).json["update"]

    assert socket.wait_for_message("match:updated") == update


def test_reader_of_an_older_revision_reuses_the_newer_serialization(tournament):
    event_id = tournament.event.id
    old_revisions = fetch_revisions(event_id)
    tournament.play_match(tournament.get_bracket()["matches"][0])
    newer = get_serialized_bracket(event_id, None, fetch_revisions(event_id))

    assert get_serialized_bracket(event_id, None, old_revisions) is newer
