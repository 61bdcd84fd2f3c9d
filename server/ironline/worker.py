"""The production worker: `python -m ironline.worker [Celery worker options]`."""

import sys

import structlog

from ironline.config import load_settings
from ironline.form_checks.tasks import run_form_check_job
from ironline.jobs.celery_app import create_celery_app
from ironline.jobs.models import JobKind
from ironline.jobs.runner import JobHandlers
from ironline.nutrition.tasks import run_food_adjustment_job
from ironline.photos.tasks import run_photo_notes_job
from ironline.request_logging import configure_logging

JOB_HANDLERS: JobHandlers = {
    JobKind.FOOD_ADJUSTMENT: run_food_adjustment_job,
    JobKind.FORM_CHECK: run_form_check_job,
    JobKind.PHOTO_NOTES: run_photo_notes_job,
}


def main() -> None:
    configure_logging(structlog.processors.JSONRenderer())
    # Celery would otherwise print a banner, and lower the log level to warnings only.
    arguments = ["--quiet", "worker", "--loglevel=INFO", *sys.argv[1:]]
    create_celery_app(load_settings(), JOB_HANDLERS).worker_main(arguments)


if __name__ == "__main__":
    main()
