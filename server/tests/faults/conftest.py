"""A production deployment on private services: two gunicorn servers and the Celery worker."""

import secrets
import shutil
import subprocess
from contextlib import ExitStack
from dataclasses import dataclass
from pathlib import Path

import pytest

from tests.faults.clients import HttpUser, ScoreSender, create_match
from tests.faults.services import PostgresServer, RedisServer, SmtpServer
from tests.support.servers import build_process_options, run_gunicorn, run_process
from tests.support.sockets import RecordingSocket


@dataclass
class Deployment:
    postgres: PostgresServer
    redis: RedisServer
    smtp: SmtpServer
    upload_directory: Path
    # Requests go to the first server, and sockets to the second.
    api_url: str
    api_log_path: Path
    socket_url: str


@pytest.fixture(scope="module")
def running_deployment(tmp_path_factory):
    directory = tmp_path_factory.mktemp("deployment")
    upload_directory, api_log_path = directory / "uploads", directory / "api.log"
    upload_directory.mkdir()
    with ExitStack() as cleanups:
        postgres, redis, smtp = PostgresServer(), RedisServer(directory), SmtpServer()
        cleanups.callback(shutil.rmtree, postgres.directory)
        for service in (postgres, redis, smtp):
            service.start()
            cleanups.callback(service.stop)
        environment = {
            "DATABASE_URL": postgres.url,
            "REDIS_URL": redis.url,
            "SECRET_KEY": secrets.token_hex(32),
            "PUBLIC_URL": "https://roundcall.example",
            "UPLOAD_DIRECTORY": str(upload_directory),
            "MAIL_SERVER": "127.0.0.1",
            "MAIL_PORT": str(smtp.port),
            "MAIL_DEFAULT_SENDER": "no-reply@roundcall.example",
            "OPERATOR_EMAIL": "operator@roundcall.example",
        }
        upgrade_command = ["flask", "--app", "roundcall", "db", "upgrade"]
        subprocess.run(**build_process_options(upgrade_command, environment), check=True)
        worker_command = ["celery", "-A", "roundcall.worker", "worker", "--beat"]
        schedule_option = f"--schedule={directory / 'schedule'}"
        cleanups.enter_context(run_process([*worker_command, schedule_option], environment))
        api_url = cleanups.enter_context(run_gunicorn(environment, f"--log-file={api_log_path}"))
        socket_url = cleanups.enter_context(run_gunicorn(environment))
        yield Deployment(postgres, redis, smtp, upload_directory, api_url, api_log_path, socket_url)


@pytest.fixture
def deployment(running_deployment):
    """Restarts the services that a failed test left stopped."""
    yield running_deployment
    for service in (running_deployment.postgres, running_deployment.redis, running_deployment.smtp):
        service.start()


@pytest.fixture
def organizer(deployment):
    return HttpUser(deployment.api_url, deployment.smtp)


@pytest.fixture
def player(deployment):
    return HttpUser(deployment.api_url, deployment.smtp)


@pytest.fixture
def match(organizer):
    return create_match(organizer)


@pytest.fixture
def score_sender(organizer, match):
    sender = ScoreSender(organizer, match)
    sender.thread.start()
    try:
        sender.wait_for_acknowledgements()
        yield sender
    finally:
        sender.stop()


@pytest.fixture
def connect_spectator(player, match):
    """Return a function that opens a socket to a server's URL and joins the room of `match`."""
    sockets = []

    def open_socket(url):
        socket = RecordingSocket(url, player.access_token)
        sockets.append(socket)
        assert socket.join_room(f"event:{match['eventId']}")
        return socket

    yield open_socket
    for socket in sockets:
        socket.client.disconnect()
