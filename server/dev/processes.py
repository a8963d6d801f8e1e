"""Runs the dev server's processes as one unit."""

import signal
import subprocess
import threading

POLL_INTERVAL_SECONDS = 0.2
STOP_TIMEOUT_SECONDS = 5


def stop_processes(processes: list[subprocess.Popen[bytes]]) -> None:
    for process in processes:
        process.terminate()
    for process in processes:
        try:
            process.wait(STOP_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            process.kill()
            process.wait()


def run_processes(commands: dict[str, list[str]]) -> str | None:
    """Run `commands` until SIGINT, SIGTERM or the first exit, then stop them all.

    Return the name of the command that exited by itself, or None after a signal. The processes
    stay in the caller's process group, so that killing the group leaves no orphan.
    """
    stop_requested = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda _number, _frame: stop_requested.set())

    processes = {name: subprocess.Popen(command) for name, command in commands.items()}
    try:
        while not stop_requested.wait(POLL_INTERVAL_SECONDS):
            for name, process in processes.items():
                if process.poll() is not None:
                    return name
        return None
    finally:
        stop_processes(list(processes.values()))
