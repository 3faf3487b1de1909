from functools import partial
from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.messages import create_direct_thread, list_bodies, send_message


@pytest.fixture
def thread(organizer, player):
    return create_direct_thread(organizer, player)


def test_other_member_reads_the_message(organizer, player, thread):
    send_message(player, thread, "  Running late\r\nStart without me ")

    assert list_bodies(organizer, thread) == ["Running late\nStart without me"]


@pytest.mark.parametrize(("body", "code"), [(" \n ", "too_short"), ("x" * 2001, "too_long")])
def test_invalid_body_is_refused(player, thread, body, code):
    assert send_message(player, thread, body).json["fields"]["body"]["code"] == code


def test_outsider_cannot_send(outsider, thread):
    assert send_message(outsider, thread).status_code == 404


def test_outsider_cannot_read_a_single_message(player, outsider, thread):
    message = send_message(player, thread).json

    assert outsider.get(f"/messages/{message['id']}").status_code == 404


def test_concurrent_retries_store_one_message(player, thread):
    retry_message = partial(send_message, player, thread, idempotencyKey=str(uuid4()))

    responses = run_concurrently([retry_message] * 4)

    assert len({response.json["id"] for response in responses}) == 1
    assert list_bodies(player, thread) == ["Hello"]


def test_concurrent_messages_get_consecutive_sequences(organizer, player, thread):
    senders = [organizer, player] * 4

    responses = run_concurrently([partial(send_message, sender, thread) for sender in senders])

    assert sorted(response.json["sequence"] for response in responses) == list(range(1, 9))


def test_next_page_is_unaffected_by_a_new_message(player, thread):
    path = f"/threads/{thread['id']}/messages"
    for body in ["1", "2", "3"]:
        send_message(player, thread, body)
    first_page = player.get(path, query_string={"limit": 2}).json
    send_message(player, thread, "4")

    second_page = player.get(path, query_string={"cursor": first_page["nextCursor"]}).json

    messages = first_page["items"] + second_page["items"]
    assert [message["body"] for message in messages] == ["3", "2", "1"]


def test_rate_limit_applies_to_one_sender(organizer, player, thread):
    status_codes = [send_message(player, thread).status_code for _ in range(61)]

    assert status_codes == [201] * 60 + [429]
    assert send_message(organizer, thread).status_code == 201
