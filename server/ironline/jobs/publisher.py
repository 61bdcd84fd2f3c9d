from typing import Protocol

from celery import Celery
from kombu.exceptions import OperationalError

RUN_JOB_TASK_NAME = "ironline.run_job"
FAIL_FAST_TRANSPORT_OPTIONS = {"max_retries": 0, "socket_connect_timeout": 1, "socket_timeout": 1}


class BrokerUnavailableError(Exception):
    pass


class JobPublisher(Protocol):
    def publish(self, job_id: str) -> None:
        """Queue the job for a worker, or raise BrokerUnavailableError."""


class CeleryJobPublisher:
    """Publishes without retries and with short timeouts, because a request waits for it."""

    def __init__(self, redis_url: str) -> None:
        self._celery = Celery(broker=redis_url, set_as_current=False)
        self._celery.conf.update(
            task_publish_retry=False,
            broker_transport_options=FAIL_FAST_TRANSPORT_OPTIONS,
        )

    def publish(self, job_id: str) -> None:
        try:
            # A pooled connection would be stale after a restart of Redis.
            with self._celery.connection_for_write() as connection:
                self._celery.send_task(RUN_JOB_TASK_NAME, args=[job_id], connection=connection)
        except OperationalError as error:
            raise BrokerUnavailableError(f"cannot publish job_id {job_id}: {error}") from error
