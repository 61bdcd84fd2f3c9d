from collections.abc import Callable, Mapping
from dataclasses import dataclass
from typing import Any

import structlog

from ironline.config import Settings
from ironline.database import Database
from ironline.jobs.models import Job, JobKind
from ironline.jobs.service import finish_attempt, is_job_pending
from ironline.schemas import ApiModel

logger = structlog.get_logger()


@dataclass(frozen=True)
class JobContext:
    database: Database
    settings: Settings
    user_id: str
    params: dict[str, Any]


class JobFailedError(Exception):
    """Raised by a handler to fail its job with a `code` that the app translates."""

    def __init__(self, code: str) -> None:
        super().__init__(f"job failed with code {code}")
        self.code = code


# A handler returns its result and writes no row, which makes every task idempotent.
JobHandler = Callable[[JobContext], ApiModel]
JobHandlers = Mapping[JobKind, JobHandler]


def run_job(database: Database, settings: Settings, handlers: JobHandlers, job_id: str) -> None:
    with database.read() as session:
        job = session.get(Job, job_id)
    if job is None or not is_job_pending(job):
        return

    try:
        result = handlers[job.kind](JobContext(database, settings, job.user_id, job.params))
    except JobFailedError as error:
        logger.info("job_failed", job_id=job.id, kind=job.kind, error_code=error.code)
        finish_attempt(database, job, error_code=error.code)
    except Exception:
        logger.exception("job_crashed", job_id=job.id, kind=job.kind)
        finish_attempt(database, job, error_code="job_failed")
    else:
        logger.info("job_done", job_id=job.id, kind=job.kind)
        finish_attempt(database, job, result=result.model_dump(mode="json", by_alias=True))
