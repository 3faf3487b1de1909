"""Runs the production server in a subprocess."""

import os
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import requests

from tests.support.network import find_free_port, is_port_open, wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]


@contextmanager
def run_gunicorn(environment):
    """Yield the URL of a gunicorn with one worker."""
    port = find_free_port()
    process = subprocess.Popen(
        [sys.executable, "-m", "gunicorn", f"--bind=127.0.0.1:{port}", "--workers=1"],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **environment},
    )
    try:
        wait_until(lambda: is_port_open(port))
        url = f"http://127.0.0.1:{port}"
        requests.get(f"{url}/health", timeout=60).raise_for_status()
        yield url
    finally:
        process.terminate()
        process.wait()
