"""Runs the production server in a subprocess."""

import os
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import requests

from tests.support.network import find_free_port, is_port_open, wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]
STARTUP_TIMEOUT_SECONDS = 120


def build_process_options(command, environment):
    """Return the subprocess arguments that run `command` from the virtual environment."""
    program, *arguments = command
    return {
        "args": [Path(sys.executable).with_name(program), *arguments],
        "cwd": SERVER_DIRECTORY,
        "env": {**os.environ, **environment},
    }


@contextmanager
def run_process(command, environment):
    with subprocess.Popen(**build_process_options(command, environment)) as process:
        try:
            yield
        finally:
            process.terminate()


@contextmanager
def run_gunicorn(environment, *options):
    """Yield the URL of a gunicorn with one worker."""
    port = find_free_port()
    command = ["gunicorn", f"--bind=127.0.0.1:{port}", "--workers=1", "--no-control-socket"]
    with run_process([*command, *options], environment):
        wait_until(lambda: is_port_open(port), STARTUP_TIMEOUT_SECONDS)
        url = f"http://127.0.0.1:{port}"
        requests.get(f"{url}/health", timeout=STARTUP_TIMEOUT_SECONDS).raise_for_status()
        yield url
