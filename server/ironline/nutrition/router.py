from fastapi import APIRouter

from ironline.auth.dependencies import CurrentUserId
from ironline.dependencies import DatabaseDep, RateLimiterDep
from ironline.errors import NotFoundError
from ironline.jobs.dependencies import JobPublisherDep
from ironline.jobs.models import JobKind
from ironline.jobs.schemas import JobState
from ironline.jobs.service import create_job, load_job, publish_job
from ironline.nutrition.schemas import FoodAdjustment, FoodAdjustmentRequest
from ironline.rate_limits import RateLimit

ADJUSTMENTS_PER_USER = RateLimit("food adjustment per user", "30/hour")

router = APIRouter(prefix="/food-adjustments", tags=["nutrition"])


@router.post("", status_code=202)
def request_food_adjustment(
    body: FoodAdjustmentRequest,
    user_id: CurrentUserId,
    database: DatabaseDep,
    publisher: JobPublisherDep,
    rate_limiter: RateLimiterDep,
) -> JobState:
    rate_limiter.check(ADJUSTMENTS_PER_USER, user_id)
    with database.write() as session:
        job = create_job(session, user_id, JobKind.FOOD_ADJUSTMENT, body.model_dump(mode="json"))
    return publish_job(database, publisher, job)


@router.get("/{job_id}")
def get_food_adjustment(
    job_id: str, user_id: CurrentUserId, database: DatabaseDep
) -> FoodAdjustment:
    with database.read() as session:
        job = load_job(session, user_id, job_id)
    if job.kind is not JobKind.FOOD_ADJUSTMENT or job.result is None:
        raise NotFoundError(f"job_id {job_id} has no food adjustment")
    return FoodAdjustment.model_validate(job.result)
