"""Runs a job worker on the development settings."""

import argparse
import logging

import structlog
from kombu import Connection
from kombu.exceptions import OperationalError

from dev.job_stand_ins import STAND_IN_HANDLERS
from dev.settings import load_dev_settings
from ironline.jobs.celery_app import create_celery_app
from ironline.jobs.publisher import FAIL_FAST_TRANSPORT_OPTIONS
from ironline.request_logging import configure_logging
from ironline.worker import JOB_HANDLERS

WORKER_ARGUMENTS = ["--quiet", "worker", "--concurrency=2", "--without-mingle", "--without-gossip"]


def is_broker_reachable(redis_url: str) -> bool:
    try:
        with Connection(redis_url, transport_options=FAIL_FAST_TRANSPORT_OPTIONS) as connection:
            connection.ensure_connection(max_retries=0)
    except OperationalError:
        return False
    return True


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--stand-in",
        choices=STAND_IN_HANDLERS,
        help="return a canned result after a delay, or never finish",
    )
    arguments = parser.parse_args()

    settings = load_dev_settings()
    if not is_broker_reachable(settings.redis_url):
        print(
            f"Redis is not reachable at {Connection(settings.redis_url).as_uri()}: food adjustment,"
            " photo notes and form checks are off until you start it and restart this command."
        )
        return

    configure_logging(structlog.dev.ConsoleRenderer(colors=False), logging.WARNING)
    handlers = STAND_IN_HANDLERS.get(arguments.stand_in, JOB_HANDLERS)
    create_celery_app(settings, handlers).start(WORKER_ARGUMENTS)


if __name__ == "__main__":
    main()
