from functools import cache

from celery import Celery

from ironline.config import Settings
from ironline.database import Database
from ironline.jobs.publisher import RUN_JOB_TASK_NAME
from ironline.jobs.runner import JobHandlers, run_job
from ironline.jobs.service import JOB_TIMEOUT


def create_celery_app(settings: Settings, handlers: JobHandlers) -> Celery:
    app = Celery("ironline", broker=settings.redis_url)
    app.conf.update(
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
        # Only the default prefork pool enforces this limit.
        task_time_limit=JOB_TIMEOUT.total_seconds(),
        # A short job must not wait in the prefetch buffer behind a video.
        worker_prefetch_multiplier=1,
    )

    # Called in the child process, because a connection must not cross a fork.
    @cache
    def get_database() -> Database:
        return Database(settings.database_url)

    @app.task(name=RUN_JOB_TASK_NAME, shared=False)
    def run_job_task(job_id: str) -> None:
        run_job(get_database(), settings, handlers, job_id)

    return app
