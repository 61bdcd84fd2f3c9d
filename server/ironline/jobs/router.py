from fastapi import APIRouter

from ironline.auth.dependencies import CurrentUserId
from ironline.dependencies import DatabaseDep, RateLimiterDep
from ironline.jobs.dependencies import JobPublisherDep
from ironline.jobs.schemas import JobState
from ironline.jobs.service import describe_job, load_job, restart_job
from ironline.rate_limits import RateLimit

RETRIES_PER_USER = RateLimit("job retry per user", "60/hour")

router = APIRouter(prefix="/jobs", tags=["jobs"])


@router.get("/{job_id}")
def get_job(job_id: str, user_id: CurrentUserId, database: DatabaseDep) -> JobState:
    with database.read() as session:
        return describe_job(load_job(session, user_id, job_id))


@router.post("/{job_id}/retry")
def retry_job(
    job_id: str,
    user_id: CurrentUserId,
    database: DatabaseDep,
    publisher: JobPublisherDep,
    rate_limiter: RateLimiterDep,
) -> JobState:
    rate_limiter.check(RETRIES_PER_USER, user_id)
    return restart_job(database, publisher, user_id, job_id)
