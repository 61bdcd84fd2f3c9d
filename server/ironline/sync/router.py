from fastapi import APIRouter

from ironline.auth.dependencies import CurrentUserId
from ironline.body_limit import DEFAULT_BODY_LIMIT
from ironline.dependencies import DatabaseDep, EventHubDep
from ironline.feed.events import publish_workout_change
from ironline.limits import describe_limits
from ironline.profiles.schemas import AGE_LIMIT
from ironline.sync.schemas import SyncRequest, SyncResponse
from ironline.sync.service import has_applied_workout_operation, run_sync
from ironline.workouts.schemas import WORKOUT_SET_LIMIT

router = APIRouter(tags=["sync"])


@router.post(
    "/sync", openapi_extra=describe_limits(DEFAULT_BODY_LIMIT, WORKOUT_SET_LIMIT, AGE_LIMIT)
)
def sync_rows(
    body: SyncRequest, user_id: CurrentUserId, database: DatabaseDep, hub: EventHubDep
) -> SyncResponse:
    """Apply the operations in order, then return the changes since the cursor."""
    response = run_sync(database, user_id, body)
    if has_applied_workout_operation(body, response):
        publish_workout_change(database, hub, user_id)
    return response
