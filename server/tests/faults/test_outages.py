"""Injects one fault at a time into a running deployment while scores are being entered."""

import http.client
import json
import os
import re
import signal
from contextlib import closing

import psycopg
import pytest
import socketio

from tests.faults.clients import fetch_logged_scores, publish_league
from tests.support.concurrency import run_concurrently
from tests.support.images import create_image_file
from tests.support.matches import get_expectation
from tests.support.network import wait_until

BLOCKED_QUERY_COUNT = "SELECT count(*) FROM pg_locks WHERE NOT granted"
WORKER_TIMEOUT_SECONDS = 90


def kill_api_worker(deployment):
    worker_ids = re.findall(r"Booting worker with pid: (\d+)", deployment.api_log_path.read_text())
    os.kill(int(worker_ids[-1]), signal.SIGKILL)


def wait_for_new_score(socket, score_sender):
    """Wait until `socket` receives a score that is saved after this call."""
    min_version = score_sender.match["version"] + 2
    wait_until(
        lambda: any(
            update["matches"][0]["version"] >= min_version
            for update in socket.list_payloads("match:updated")
        )
    )


def approve_new_entry(organizer, player):
    entry = player.fetch_json("POST", f"{publish_league(organizer)}/entries", {})
    organizer.fetch_json("PATCH", f"/entries/{entry['id']}", {"status": "approved"})


def wait_for_approval_email(deployment, player):
    wait_until(
        lambda: "Friday League" in " ".join(deployment.smtp.list_subjects(player.email)),
        WORKER_TIMEOUT_SECONDS,
    )


def test_two_servers_deliver_each_others_messages_once(
    deployment, organizer, match, connect_spectator
):
    urls = [deployment.api_url, deployment.socket_url]
    sockets = [connect_spectator(url) for url in urls]

    for score, url in enumerate([*urls, *urls], start=1):
        organizer.url = url
        body = {"scoreA": score, "scoreB": 0, **get_expectation(match)}
        match = organizer.fetch_json("PUT", f"/matches/{match['id']}", body)

    for socket in sockets:
        wait_until(lambda socket=socket: len(socket.list_payloads("match:updated")) >= 4)
        updates = socket.list_payloads("match:updated")
        assert sorted(update["matches"][0]["scoreA"] for update in updates) == [1, 2, 3, 4]


def test_score_is_applied_once_when_its_worker_is_killed(deployment, match, score_sender):
    with psycopg.connect(deployment.postgres.url) as connection:
        # The lock holds the next score inside its transaction.
        connection.execute("SELECT FROM events WHERE id = %s FOR UPDATE", [match["eventId"]])
        wait_until(lambda: connection.execute(BLOCKED_QUERY_COUNT).fetchone()[0])
        kill_api_worker(deployment)

    score_sender.assert_each_score_applied_once()
    assert score_sender.error_codes == {"no_response"}


def test_score_is_applied_once_when_its_response_is_lost(deployment, organizer, match):
    path = f"/matches/{match['id']}"
    body = {"scoreA": 2, "scoreB": 0, **get_expectation(match)}
    headers = {
        "Authorization": f"Bearer {organizer.access_token}",
        "Content-Type": "application/json",
    }
    address = deployment.api_url.removeprefix("http://")
    with closing(http.client.HTTPConnection(address)) as connection:
        connection.request("PUT", path, json.dumps(body), headers)
        wait_until(lambda: fetch_logged_scores(organizer, match))

    repeated_response = organizer.put(path, body)

    assert repeated_response.status_code == 200
    assert fetch_logged_scores(organizer, match) == [2]


def test_scores_survive_a_postgres_crash(deployment, score_sender):
    deployment.postgres.stop()
    wait_until(lambda: score_sender.error_codes)
    deployment.postgres.start()

    score_sender.assert_each_score_applied_once()
    assert score_sender.error_codes == {"service_unavailable"}


def test_health_is_503_while_postgres_is_down(deployment, player):
    deployment.postgres.stop()

    assert player.get("/health").status_code == 503


def test_socket_is_refused_with_a_reply_while_postgres_is_down(deployment, player):
    client = socketio.Client(reconnection=False)
    refusals = []
    client.on("connect_error", refusals.append)
    deployment.postgres.stop()

    with pytest.raises(socketio.exceptions.ConnectionError):
        client.connect(
            deployment.socket_url,
            auth={"token": player.access_token},
            transports=["websocket"],
            wait_timeout=10,
        )

    # "unauthorized" would make the app discard its token.
    assert refusals == [{"message": "Connection rejected by server"}]


def test_socket_is_closed_when_it_cannot_join_a_room(deployment, match, connect_spectator):
    socket = connect_spectator(deployment.socket_url)
    disconnect_reasons = []
    socket.client.on("disconnect", disconnect_reasons.append)
    deployment.postgres.stop()

    socket.client.emit("join", {"room": f"event:{match['eventId']}"})

    assert wait_until(lambda: disconnect_reasons) == [socket.client.reason.SERVER_DISCONNECT]


def test_sign_out_closes_a_socket_after_a_postgres_restart(deployment, player, connect_spectator):
    socket = connect_spectator(deployment.socket_url)
    deployment.postgres.stop()
    deployment.postgres.start()

    player.fetch_json("POST", "/auth/sign-out")

    assert wait_until(lambda: not socket.client.connected)


@pytest.mark.parametrize("redis_fault", ["stop", "suspend"])
def test_scores_are_saved_without_redis_and_live_updates_resume(
    deployment, score_sender, connect_spectator, redis_fault
):
    socket = connect_spectator(deployment.socket_url)
    getattr(deployment.redis, redis_fault)()
    score_sender.wait_for_acknowledgements()
    deployment.redis.start()

    wait_for_new_score(socket, score_sender)
    score_sender.assert_each_score_applied_once()
    assert score_sender.error_codes == set()


def test_sockets_of_the_writing_process_get_scores_without_redis(
    deployment, score_sender, connect_spectator
):
    socket = connect_spectator(deployment.api_url)

    deployment.redis.stop()

    wait_for_new_score(socket, score_sender)


def test_concurrent_writes_succeed_when_redis_stops_answering(deployment, player):
    player.url = deployment.socket_url
    deployment.redis.suspend()

    responses = run_concurrently([lambda: player.patch("/account", {"games": ["Chess"]})] * 4)

    assert [response.status_code for response in responses] == [200] * 4


@pytest.mark.parametrize("service_name", ["postgres", "redis"])
def test_worker_sends_email_after_a_restart_of(deployment, organizer, player, service_name):
    service = getattr(deployment, service_name)
    service.stop()
    service.start()

    approve_new_entry(organizer, player)

    wait_for_approval_email(deployment, player)


def test_smtp_outage_refuses_only_sign_in_codes(deployment, player, score_sender):
    deployment.smtp.stop()
    refusal = player.post("/auth/email", {"email": player.email})
    score_sender.wait_for_acknowledgements()
    deployment.smtp.start()

    assert (refusal.status_code, refusal.json()["code"]) == (503, "mail_unavailable")
    assert player.post("/auth/email", {"email": player.email}).status_code == 202
    score_sender.assert_each_score_applied_once()
    assert score_sender.error_codes == set()


def test_unwritable_upload_directory_refuses_only_images(deployment, player, match, score_sender):
    def submit_report():
        content, filename = create_image_file()
        form = {"eventId": match["eventId"], "category": "other", "text": "Ten characters."}
        return player.post("/reports", data=form, files={"images": (filename, content)})

    # Permissions would not stop a server that runs as root, so a file takes the directory's path.
    deployment.upload_directory.rmdir()
    deployment.upload_directory.touch()
    refusal = submit_report()
    score_sender.wait_for_acknowledgements()
    deployment.upload_directory.unlink()

    assert (refusal.status_code, refusal.json()["code"]) == (503, "storage_unavailable")
    assert submit_report().status_code == 201
    assert len(player.get("/account/reports").json()["items"]) == 1
    score_sender.assert_each_score_applied_once()
    assert score_sender.error_codes == set()
