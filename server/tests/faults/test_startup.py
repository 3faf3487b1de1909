import subprocess

import pytest

from tests.support.servers import STARTUP_TIMEOUT_SECONDS, build_process_options

COMMANDS = [
    "gunicorn --bind=127.0.0.1:0 --workers=1 --no-control-socket",
    "celery -A roundcall.worker worker --beat",
    "flask --app roundcall db upgrade",
]


@pytest.mark.parametrize("command", COMMANDS)
def test_missing_variable_stops_the_command_with_its_name(environment, command):
    result = subprocess.run(
        **build_process_options(command.split(), {**environment, "OPERATOR_EMAIL": ""}),
        capture_output=True,
        text=True,
        timeout=STARTUP_TIMEOUT_SECONDS,
        check=False,
    )

    assert result.returncode != 0
    assert "Missing environment variables: OPERATOR_EMAIL" in result.stderr
