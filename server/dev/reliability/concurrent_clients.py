"""Runs many clients without pauses against the API and a worker, and counts every failure."""

import argparse
import random
import sys
import time
from collections import Counter
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path
from statistics import quantiles
from tempfile import TemporaryDirectory

import httpx2
from sqlalchemy import select

from dev.processes import build_environment, run_api, run_redis, run_worker
from dev.sample_workouts import build_upsert, build_workout, get_yesterday
from dev.sync_client import SyncClient, connect_client
from ironline.database import Database
from ironline.jobs.models import Job

CREW_SIZE = 10
LOCK_ERROR_TEXTS = ("database is locked", "QueuePool limit")
JOB_TIMEOUT_SECONDS = 120

ACTION_WEIGHTS: dict[Callable[[SyncClient], object], int] = {
    lambda client: client.sync([build_upsert("workout", build_workout(get_yesterday()))]): 8,
    SyncClient.sync: 4,
    SyncClient.upload_stats: 2,
    SyncClient.request_food_adjustment: 1,
    lambda client: client.http.get("/crews").raise_for_status(): 2,
    lambda client: client.http.get("/partners").raise_for_status(): 2,
    lambda client: client.http.post("/auth/refresh").raise_for_status(): 1,
}


@dataclass(frozen=True)
class LoadReport:
    request_count: int
    median_ms: int
    p99_ms: int
    job_counts: dict[str, int]
    failures: dict[str, int]


def create_clients(url: str, client_count: int) -> list[SyncClient]:
    clients = [connect_client(url) for _ in range(client_count)]
    for index, client in enumerate(clients):
        client.become_discoverable()
        if index % CREW_SIZE == 0:
            crew = client.create_crew()
        else:
            client.join_crew(crew)
    return clients


def run_client(client: SyncClient, deadline: float, failures: list[str]) -> list[float]:
    """Return the duration of each request in milliseconds."""
    durations_ms = []
    while time.monotonic() < deadline:
        (action,) = random.choices(list(ACTION_WEIGHTS), list(ACTION_WEIGHTS.values()))
        start_time = time.monotonic()
        try:
            action(client)
        except httpx2.HTTPStatusError as error:
            failures.append(f"{error.response.status_code} {error.request.url.path}")
        except httpx2.TransportError as error:
            failures.append(type(error).__name__)
        durations_ms.append((time.monotonic() - start_time) * 1000)
    return durations_ms


def wait_for_jobs(data_directory: Path) -> Counter[str]:
    """Return the number of jobs per status, once none is pending or the timeout has passed."""
    database = Database(build_environment(data_directory)["DATABASE_URL"])
    deadline = time.monotonic() + JOB_TIMEOUT_SECONDS
    while True:
        with database.read() as session:
            counts = Counter(status.value for status in session.scalars(select(Job.status)))
        if not counts["pending"] or time.monotonic() > deadline:
            return counts
        time.sleep(0.2)


def run_load_check(data_directory: Path, client_count: int, seconds: float) -> LoadReport:
    failures: list[str] = []
    with (
        run_redis(data_directory) as redis_url,
        run_worker(data_directory, redis_url),
        run_api(data_directory, REDIS_URL=redis_url) as api,
        ThreadPoolExecutor(client_count) as executor,
    ):
        clients = create_clients(api.url, client_count)
        deadline = time.monotonic() + seconds
        runs = [executor.submit(run_client, client, deadline, failures) for client in clients]
        durations_ms = [duration_ms for run in runs for duration_ms in run.result()]
        job_counts = wait_for_jobs(data_directory)

    logs = "".join(path.read_text() for path in data_directory.glob("*.log"))
    failures += [text for text in LOCK_ERROR_TEXTS if text in logs]
    failures += [f"job {status}" for status in job_counts.elements() if status != "done"]
    percentiles_ms = quantiles(durations_ms, n=100)
    return LoadReport(
        request_count=len(durations_ms),
        median_ms=round(percentiles_ms[49]),
        p99_ms=round(percentiles_ms[98]),
        job_counts=dict(job_counts),
        failures=dict(Counter(failures)),
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--clients", type=int, default=200)
    parser.add_argument("--seconds", type=float, default=60)
    arguments = parser.parse_args()
    with TemporaryDirectory() as directory:
        report = run_load_check(Path(directory), arguments.clients, arguments.seconds)
    print(report)
    sys.exit(bool(report.failures))


if __name__ == "__main__":
    main()
