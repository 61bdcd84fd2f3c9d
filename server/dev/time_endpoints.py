"""Prints the median time of each endpoint for an empty account, one year and ten years of history.

The account has one partner with the same history, and the two are in one crew.
"""

import logging
import time
from collections.abc import Callable
from datetime import timedelta
from functools import partial
from pathlib import Path
from statistics import median
from tempfile import TemporaryDirectory

import structlog
import time_machine
from fastapi import FastAPI
from fastapi.testclient import TestClient

from dev.app import create_dev_app
from dev.sample_workouts import (
    TEN_YEAR_WORKOUT_COUNT,
    build_history,
    build_upsert,
    build_workout,
    get_yesterday,
    split_into_batches,
)
from dev.settings import build_default_settings
from dev.sync_client import SyncClient
from ironline.clock import get_utc_now
from ironline.config import Settings
from ironline.migrate import migrate_database
from ironline.request_logging import configure_logging

RUN_COUNT = 7
YEAR_COUNTS = {"Empty": 0, "One year": 1, "Ten years": 10}
READ_PATHS = (
    "/account",
    "/stats",
    "/export",
    "/partner-settings",
    "/partners",
    "/partners/{partner_id}",
    "/partners/{partner_id}/workouts",
    "/partner-links",
    "/blocks",
    "/cities?query=san",
    "/crews",
    "/crews/{crew_id}",
    "/crews/{crew_id}/workouts",
    "/shared-workouts/{workout_id}",
    "/photos",
    "/formchecks",
)


def create_account(app: FastAPI, year_count: int) -> tuple[SyncClient, dict[str, str]]:
    """Return the account's client, and the values for the placeholders in READ_PATHS."""
    client, partner = SyncClient(TestClient(app)), SyncClient(TestClient(app))
    for lifter in (client, partner):
        lifter.become_discoverable()
        history = build_history(year_count * TEN_YEAR_WORKOUT_COUNT // 10)
        for batch in split_into_batches([build_upsert("workout", row) for row in history]):
            lifter.sync(batch)
        lifter.upload_stats()
    shared_workout = build_workout(get_yesterday())
    partner.sync([build_upsert("workout", shared_workout)])

    # A crew shows only the workouts since its members joined.
    with time_machine.travel(get_utc_now() - timedelta(days=365 * year_count + 2)):
        crew = client.create_crew()
        partner.join_crew(crew)
    for sender, recipient in ((client, partner), (partner, client)):
        link = {"userId": recipient.user_id, "action": "request"}
        sender.http.post("/partner-links", json=link).raise_for_status()
    return client, {
        "partner_id": partner.user_id,
        "crew_id": crew["id"],
        "workout_id": shared_workout["id"],
    }


def measure_median_ms(send: Callable[[], object]) -> float:
    durations_ms = []
    for _ in range(RUN_COUNT):
        start_time = time.perf_counter()
        send()
        durations_ms.append((time.perf_counter() - start_time) * 1000)
    return median(durations_ms)


def measure_endpoints(app: FastAPI, year_count: int) -> dict[str, float]:
    client, ids = create_account(app, year_count)

    def read(path: str) -> None:
        client.http.get(path.format(**ids)).raise_for_status()

    def push_workout() -> None:
        client.sync([build_upsert("workout", build_workout(get_yesterday()))])

    requests: dict[str, Callable[[], object]] = {
        **{f"GET {path}": partial(read, path) for path in READ_PATHS},
        "POST /sync, first pull": client.pull_all_rows,
        "POST /sync, idle": client.sync,
        "POST /sync, one workout": push_workout,
        "PUT /stats": client.upload_stats,
    }
    return {name: measure_median_ms(send) for name, send in requests.items()}


def main() -> None:
    configure_logging(structlog.dev.ConsoleRenderer(), logging.WARNING)
    columns = []
    for year_count in YEAR_COUNTS.values():
        with TemporaryDirectory() as directory:
            settings = Settings(_env_file=None, **build_default_settings(Path(directory)))
            migrate_database(settings.database_url)
            app = create_dev_app(settings)
            with TestClient(app):
                columns.append(measure_endpoints(app, year_count))

    print(f"| Endpoint, ms | {' | '.join(YEAR_COUNTS)} |")
    print("| --- | ---: | ---: | ---: |")
    for name in columns[0]:
        print(f"| `{name}` | {' | '.join(f'{column[name]:.0f}' for column in columns)} |")


if __name__ == "__main__":
    main()
