"""Starts the server's processes on loopback, for tests and reliability checks."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

from dev.settings import SERVER_DIRECTORY

HOST = "127.0.0.1"
WAIT_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


@dataclass(frozen=True)
class RunningApi:
    process: subprocess.Popen[bytes]
    url: str


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


def build_environment(data_directory: Path) -> dict[str, str]:
    """Return the variables that give a process its own data, and a port with no broker."""
    return {
        "DATABASE_URL": f"sqlite:///{data_directory / 'ironline.db'}",
        "MEDIA_DIRECTORY": str(data_directory / "media"),
        "REDIS_URL": f"redis://{HOST}:{find_free_port()}/0",
    }


@contextmanager
def run_process(
    command: Sequence[str], environment: Mapping[str, str], log_path: Path
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `command` in its own process group, which is killed when the block ends."""
    with log_path.open("ab") as log_file:
        process = subprocess.Popen(
            command,
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment},
            stdout=log_file,
            stderr=subprocess.STDOUT,
            start_new_session=True,
        )
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


def wait_until(predicate: Callable[[], bool]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate is false after {WAIT_TIMEOUT_SECONDS} seconds")
        time.sleep(POLL_INTERVAL_SECONDS)


def wait_for_port(process: subprocess.Popen[bytes], port: int, log_path: Path) -> None:
    def is_listening() -> bool:
        if process.poll() is not None:
            raise RuntimeError(f"{process.args!r} exited:\n{log_path.read_text()}")
        with socket.socket() as connection:
            return connection.connect_ex((HOST, port)) == 0

    wait_until(is_listening)


@contextmanager
def run_api(data_directory: Path, **environment: str) -> Iterator[RunningApi]:
    """Serve the dev entry, which writes its log to `api.log` in `data_directory`."""
    port = find_free_port()
    command = [sys.executable, "-m", "dev.serve", "--host", HOST, "--port", str(port)]
    log_path = data_directory / "api.log"
    with run_process(command, build_environment(data_directory) | environment, log_path) as process:
        wait_for_port(process, port, log_path)
        yield RunningApi(process, f"http://{HOST}:{port}")


@contextmanager
def run_redis(data_directory: Path, port: int | None = None) -> Iterator[str]:
    """Start Redis, by default on a free port, and yield its URL."""
    port = port or find_free_port()
    command = ["redis-server", "--bind", HOST, "--port", str(port), "--save", ""]
    log_path = data_directory / "redis.log"
    with run_process(command, {}, log_path) as process:
        wait_for_port(process, port, log_path)
        yield f"redis://{HOST}:{port}/0"


@contextmanager
def run_worker(
    data_directory: Path, redis_url: str, *arguments: str
) -> Iterator[subprocess.Popen[bytes]]:
    """Start the dev worker, which writes its log to `worker.log` in `data_directory`."""
    command = [sys.executable, "-m", "dev.worker", *arguments]
    environment = build_environment(data_directory) | {"REDIS_URL": redis_url}
    with run_process(command, environment, data_directory / "worker.log") as process:
        yield process
