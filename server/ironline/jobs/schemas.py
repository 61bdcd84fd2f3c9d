from ironline.jobs.models import JobStatus
from ironline.schemas import ApiModel


class JobState(ApiModel):
    id: str
    status: JobStatus
    error_code: str | None
    remaining_seconds: float
    """The time until a pending job times out; 0 for any other job."""
