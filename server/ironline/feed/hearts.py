from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from ironline.clock import get_utc_now
from ironline.errors import ApiError
from ironline.feed.models import Heart
from ironline.workouts.models import WorkoutSession


class DuplicateHeartError(ApiError):
    status_code = 409
    code = "duplicate_heart"


class OwnWorkoutError(ApiError):
    status_code = 403
    code = "own_workout"


def add_heart(session: Session, user_id: str, workout: WorkoutSession) -> None:
    """Add the heart. `session` must be a write transaction, which serializes simultaneous calls."""
    if workout.user_id == user_id:
        raise OwnWorkoutError(f"workout {workout.id} belongs to the caller")
    if session.scalar(
        select(exists().where(Heart.session_id == workout.id, Heart.from_id == user_id))
    ):
        raise DuplicateHeartError(f"workout {workout.id} already has the caller's heart")
    session.add(Heart(from_id=user_id, session_id=workout.id, created_at=get_utc_now()))
