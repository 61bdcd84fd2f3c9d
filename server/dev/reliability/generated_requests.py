"""Sends requests that Schemathesis generates from `openapi.json`, and fails on any 5xx."""

import argparse
import subprocess
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.processes import run_api
from dev.sample_workouts import build_history, build_upsert
from dev.sync_client import connect_client
from dev.write_openapi import OPENAPI_PATH

SCHEMATHESIS_PATH = Path(sys.executable).with_name("schemathesis")


def run_schemathesis(data_directory: Path, example_count: int) -> int:
    """Return the exit code."""
    with run_api(data_directory) as api:
        client = connect_client(api.url)
        client.become_discoverable()
        client.sync([build_upsert("workout", workout) for workout in build_history(10)])
        client.create_crew()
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
