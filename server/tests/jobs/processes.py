"""Starts the Redis and worker processes that the broker tests use."""

import os
import signal
import socket
import subprocess
import sys
import time
from contextlib import contextmanager, suppress

from dev.settings import SERVER_DIRECTORY
from dev.worker import is_broker_reachable

WAIT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def wait_until(predicate):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"predicate is false after {WAIT_TIMEOUT_SECONDS} s"
        time.sleep(POLL_INTERVAL_SECONDS)


@contextmanager
def run_process(command, **options):
    """Run `command` in its own process group, which receives SIGKILL when the block ends."""
    with subprocess.Popen(command, start_new_session=True, **options) as process:
        try:
            yield process
        finally:
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)


@contextmanager
def run_redis(port):
    with run_process(["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]):
        wait_until(lambda: is_broker_reachable(f"redis://127.0.0.1:{port}"))
        yield


def run_worker(settings, *arguments, **options):
    environment = {"DATABASE_URL": settings.database_url, "REDIS_URL": settings.redis_url}
    return run_process(
        [sys.executable, "-m", "dev.worker", *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        **options,
    )
