"""Kills the API while phones upload, and checks that no workout is lost or duplicated."""

import argparse
import random
import sys
import threading
import time
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx2

from dev.processes import RunningApi, run_api
from dev.sample_workouts import Json, build_upsert, build_workout, get_yesterday
from dev.sync_client import connect_client

PHONE_COUNT = 4
MAX_BATCH_SIZE = 10
MAX_KILL_DELAY_SECONDS = 0.4
FIRST_RESPONSE_TIMEOUT_SECONDS = 60


@dataclass
class KillReport:
    acknowledged_count: int = 0
    # Workouts that were committed although the kill dropped their response.
    lost_response_count: int = 0
    fault_count: int = 0


class Phone:
    def __init__(self, url: str) -> None:
        self.client = connect_client(url)
        self.acknowledged_workouts: dict[str, Json] = {}
        self.queue: list[Json] = []

    def upload_until_disconnected(self, has_uploaded: threading.Event) -> None:
        """Send the operations that the last kill interrupted, then new ones."""
        while True:
            self.queue = self.queue or [
                build_upsert("workout", build_workout(get_yesterday()))
                for _ in range(random.randint(1, MAX_BATCH_SIZE))
            ]
            try:
                self.client.sync(self.queue)
            except httpx2.TransportError:
                return
            self.acknowledged_workouts |= self._get_queued_workouts()
            self.queue = []
            has_uploaded.set()

    def check_server(self, report: KillReport) -> None:
        """The server must hold every acknowledged workout, and all or none of the queued ones."""
        stored_workouts = self.client.pull_all_rows()
        if stored_workouts == self.acknowledged_workouts:
            return
        if stored_workouts == self.acknowledged_workouts | self._get_queued_workouts():
            report.lost_response_count += len(self.queue)
        else:
            report.fault_count += 1

    def _get_queued_workouts(self) -> dict[str, Json]:
        return {operation["rowId"]: operation["row"] for operation in self.queue}


def kill_during_uploads(api: RunningApi, phones: list[Phone]) -> None:
    has_uploaded = threading.Event()
    with ThreadPoolExecutor(len(phones)) as executor:
        uploads = [
            executor.submit(phone.upload_until_disconnected, has_uploaded) for phone in phones
        ]
        has_uploaded.wait(FIRST_RESPONSE_TIMEOUT_SECONDS)
        time.sleep(random.uniform(0, MAX_KILL_DELAY_SECONDS))
        api.process.kill()
    for upload in uploads:
        upload.result()


def run_kill_check(data_directory: Path, kill_count: int) -> KillReport:
    report = KillReport()
    phones: list[Phone] = []
    for start_index in range(kill_count + 1):
        with run_api(data_directory) as api:
            phones = phones or [Phone(api.url) for _ in range(PHONE_COUNT)]
            for phone in phones:
                phone.client.http.base_url = api.url
                phone.check_server(report)
            if start_index < kill_count:
                kill_during_uploads(api, phones)
    report.acknowledged_count = sum(len(phone.acknowledged_workouts) for phone in phones)
    return report


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--kills", type=int, default=50)
    with TemporaryDirectory() as directory:
        report = run_kill_check(Path(directory), parser.parse_args().kills)
    print(report)
    sys.exit(report.fault_count > 0)


if __name__ == "__main__":
    main()
