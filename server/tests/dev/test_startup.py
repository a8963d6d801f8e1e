import subprocess
import sys

import pytest

from dev.__main__ import connect_to_backing_services
from dev.settings import SERVER_DIRECTORY, DevSettings

BLOCKING_SCRIPT = "import signal; signal.pause()"
# The captured pipes stay open, and the run times out, if a child outlives its supervisor.
SUPERVISOR_SCRIPT = """
import sys
from dev.processes import run_processes
print(run_processes({name: [sys.executable, "-c", script] for name, script in
                     zip(["first", "second"], sys.argv[1:])}))
"""


def run_supervisor(*child_scripts):
    command = [sys.executable, "-c", SUPERVISOR_SCRIPT, *child_scripts]
    result = subprocess.run(
        command, cwd=SERVER_DIRECTORY, capture_output=True, text=True, timeout=60, check=True
    )
    return result.stdout.strip()


@pytest.mark.parametrize(
    ("setting", "scheme"), [("database_url", "postgresql"), ("redis_url", "redis")]
)
def test_unreachable_service_is_named_in_one_line(settings, refusing_port, setting, scheme):
    url = f"{scheme}://127.0.0.1:{refusing_port}/0"

    with pytest.raises(SystemExit, match=setting.upper()) as exit_info:
        connect_to_backing_services(settings.model_copy(update={setting: url}))

    assert "\n" not in exit_info.value.code


def test_instances_on_different_ports_use_different_socket_channels():
    assert DevSettings(port=8001).socket_channel != DevSettings(port=8002).socket_channel


def test_exit_of_one_process_stops_the_others():
    assert run_supervisor(BLOCKING_SCRIPT, "pass") == "second"


@pytest.mark.parametrize("signal_name", ["SIGINT", "SIGTERM"])
def test_signal_stops_every_process(signal_name):
    signal_supervisor = f"import os, signal; os.kill(os.getppid(), signal.{signal_name})"

    assert run_supervisor(BLOCKING_SCRIPT, f"{signal_supervisor}; {BLOCKING_SCRIPT}") == "None"
