"""Private PostgreSQL, Redis and SMTP servers that a test may stop. `start` is idempotent."""

import os
import shutil
import signal
import subprocess
import tempfile
from pathlib import Path

from aiosmtpd.controller import Controller

from tests.support.mail import RecordingHandler
from tests.support.network import find_free_port, is_port_open, wait_until

# PostgreSQL refuses to run as root.
POSTGRES_SYSTEM_USER = "nobody" if os.geteuid() == 0 else None


def find_postgres_program(name):
    """Debian keeps the server programs off PATH."""
    if path := shutil.which(name):
        return path
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip()) / name


class PostgresServer:
    def __init__(self):
        self.port = find_free_port()
        self.url = f"postgresql://postgres@127.0.0.1:{self.port}/postgres"
        self.is_running = False
        # Only the current user can enter pytest's temporary directory.
        self.directory = tempfile.mkdtemp(prefix="roundcall-postgres-")
        if POSTGRES_SYSTEM_USER:
            shutil.chown(self.directory, POSTGRES_SYSTEM_USER)
        self.run_program("initdb", "-U", "postgres", "-A", "trust", "-E", "UTF8", "--no-sync")

    def run_program(self, name, *arguments):
        subprocess.run(
            [find_postgres_program(name), f"--pgdata={self.directory}", *arguments],
            cwd=self.directory,
            env={"LC_ALL": "C", "PATH": os.environ["PATH"]},
            user=POSTGRES_SYSTEM_USER,
            check=True,
        )

    def start(self):
        if not self.is_running:
            options = f"-h 127.0.0.1 -p {self.port} -k ''"
            self.run_program("pg_ctl", "start", f"--options={options}", "--log=server.log")
            self.is_running = True

    def stop(self):
        """Stop without a checkpoint, as in a crash."""
        if self.is_running:
            self.run_program("pg_ctl", "stop", "--mode=immediate")
            self.is_running = False


class RedisServer:
    def __init__(self, directory):
        self.port = find_free_port()
        self.url = f"redis://127.0.0.1:{self.port}"
        self.directory = directory
        self.process = None

    def start(self):
        if self.process:
            self.process.send_signal(signal.SIGCONT)
            return
        self.process = subprocess.Popen(
            ["redis-server", "--bind", "127.0.0.1", "--port", str(self.port), "--save", ""],
            cwd=self.directory,
        )
        wait_until(lambda: is_port_open(self.port))

    def suspend(self):
        """Keep the connections open, and answer nothing until `start`."""
        self.process.send_signal(signal.SIGSTOP)

    def stop(self):
        if self.process:
            self.process.kill()
            self.process.wait()
            self.process = None


class SmtpServer:
    def __init__(self):
        self.port = find_free_port()
        self.handler = RecordingHandler()
        self.controller = None

    def start(self):
        if not self.controller:
            self.controller = Controller(self.handler, "127.0.0.1", self.port, ready_timeout=30)
            self.controller.start()

    def stop(self):
        if self.controller:
            self.controller.stop()
            self.controller = None

    def list_subjects(self, recipient):
        return [mail["Subject"] for mail in self.handler.messages if mail["To"] == recipient]
