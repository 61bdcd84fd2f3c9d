"""Sends requests that Schemathesis generates from `openapi.json`, and fails on any 5xx."""

import argparse
import subprocess
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.processes import run_api, run_redis, run_worker
from dev.sample_workouts import build_upsert, build_workout
from dev.sync_client import SyncClient, connect_client
from dev.write_openapi import OPENAPI_PATH
from ironline.clock import get_utc_now

SCHEMATHESIS_PATH = Path(sys.executable).with_name("schemathesis")


def create_resources(client: SyncClient, crew_member: SyncClient) -> dict[str, str]:
    """Return real ids by parameter name, without which most routes would only answer 404."""
    for lifter in (client, crew_member):
        lifter.become_discoverable()
        lifter.upload_stats()
    crew = client.create_crew()
    crew_member.join_crew(crew)
    workout = build_workout(get_utc_now().date())
    crew_member.sync([build_upsert("workout", workout)])
    return {
        "path.crew_id": crew["id"],
        "path.job_id": client.request_food_adjustment(),
        "path.partner_id": crew_member.user_id,
        "path.workout_id": workout["id"],
        "body.sessionId": workout["id"],
        "body.timeZone": "Pacific/Auckland",
        "body.userId": crew_member.user_id,
    }


def run_schemathesis(data_directory: Path, example_count: int) -> int:
    """Return the exit code."""
    with (
        run_redis(data_directory) as redis_url,
        run_worker(data_directory, redis_url),
        run_api(data_directory, REDIS_URL=redis_url) as api,
    ):
        client = connect_client(api.url)
        parameters = create_resources(client, connect_client(api.url))
        lines = [f'"{name}" = "{value}"' for name, value in parameters.items()]
        (data_directory / "schemathesis.toml").write_text("\n".join(["[parameters]", *lines]))
        options = {
            "--url": api.url,
            "--header": f"Authorization: {client.http.headers['Authorization']}",
            "--checks": "not_a_server_error",
            "--max-examples": example_count,
            "--max-redirects": 0,
            # It would revoke the token for every later request, and it has no input.
            "--exclude-operation-id": "log_out",
        }
        arguments = [f"{name}={value}" for name, value in options.items()]
        exit_code = subprocess.call(
            [SCHEMATHESIS_PATH, "run", OPENAPI_PATH, *arguments], cwd=data_directory
        )
    if exit_code != 0:
        print((data_directory / "api.log").read_text())
    return exit_code


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--examples", type=int, default=50, help="per operation")
    with TemporaryDirectory() as directory:
        sys.exit(run_schemathesis(Path(directory), parser.parse_args().examples))


if __name__ == "__main__":
    main()
