from datetime import timedelta
from typing import Any

import structlog
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from ironline.clock import get_utc_now
from ironline.database import Database
from ironline.errors import NotFoundError
from ironline.ids import create_id
from ironline.jobs.models import Job, JobKind, JobStatus
from ironline.jobs.publisher import BrokerUnavailableError, JobPublisher
from ironline.jobs.schemas import JobState

JOB_TIMEOUT = timedelta(minutes=2)

logger = structlog.get_logger()


def create_job(session: Session, user_id: str, kind: JobKind, params: dict[str, Any]) -> Job:
    """Insert a pending job. Commit it before calling publish_job, so that the worker finds it."""
    job = Job(
        id=create_id(),
        user_id=user_id,
        kind=kind,
        status=JobStatus.PENDING,
        params=params,
        result=None,
        error_code=None,
        queued_at=get_utc_now(),
    )
    session.add(job)
    session.flush()
    return job


def load_job(session: Session, user_id: str, job_id: str) -> Job:
    job = session.scalar(select(Job).where(Job.id == job_id, Job.user_id == user_id))
    if job is None:
        raise NotFoundError(f"job_id {job_id} does not exist")
    return job


def describe_job(job: Job) -> JobState:
    """Return the effective state. The timeout is derived, so it holds without a worker."""
    if job.status is not JobStatus.PENDING:
        return JobState(
            id=job.id, status=job.status, error_code=job.error_code, remaining_seconds=0
        )
    remaining_seconds = (job.queued_at + JOB_TIMEOUT - get_utc_now()).total_seconds()
    if remaining_seconds <= 0:
        return _describe_failure(job, "job_timeout")
    return JobState(
        id=job.id, status=job.status, error_code=None, remaining_seconds=remaining_seconds
    )


def is_job_pending(job: Job) -> bool:
    return describe_job(job).status is JobStatus.PENDING


def publish_job(database: Database, publisher: JobPublisher, job: Job) -> JobState:
    """Queue a committed job. If the broker is unreachable, the job fails at once."""
    try:
        publisher.publish(job.id)
    except BrokerUnavailableError as error:
        logger.warning("broker_unavailable", job_id=job.id, reason=str(error))
        finish_attempt(database, job, error_code="jobs_unavailable")
        return _describe_failure(job, "jobs_unavailable")
    return describe_job(job)


def restart_job(database: Database, publisher: JobPublisher, user_id: str, job_id: str) -> JobState:
    """Queue a failed job again. Any other job is unchanged, so a repeated request is harmless."""
    with database.write() as session:
        job = load_job(session, user_id, job_id)
        state = describe_job(job)
        if state.status is not JobStatus.FAILED:
            return state
        job.status = JobStatus.PENDING
        job.error_code = None
        job.queued_at = get_utc_now()
    return publish_job(database, publisher, job)


def finish_attempt(
    database: Database,
    job: Job,
    *,
    result: dict[str, Any] | None = None,
    error_code: str | None = None,
) -> None:
    """Store an outcome, unless the job was deleted, finished, retried or timed out meanwhile."""
    status = JobStatus.DONE if error_code is None else JobStatus.FAILED
    with database.write() as session:
        session.execute(
            update(Job)
            .where(
                Job.id == job.id,
                Job.status == JobStatus.PENDING,
                Job.queued_at == job.queued_at,
                Job.queued_at > get_utc_now() - JOB_TIMEOUT,
            )
            .values(status=status, result=result, error_code=error_code)
        )


def _describe_failure(job: Job, error_code: str) -> JobState:
    return JobState(id=job.id, status=JobStatus.FAILED, error_code=error_code, remaining_seconds=0)
