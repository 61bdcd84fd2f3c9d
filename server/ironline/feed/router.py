from fastapi import APIRouter

from ironline.auth.dependencies import CurrentUserId
from ironline.dependencies import DatabaseDep, EventHubDep
from ironline.feed.hearts import add_heart
from ironline.feed.schemas import FeedPage, FeedWorkoutDetail, HeartRequest
from ironline.feed.visibility import load_audience_ids, load_visible_workout
from ironline.feed.workouts import load_crew_feed, load_partner_feed, load_workout_detail
from ironline.pagination import Offset
from ironline.schemas import Id

router = APIRouter(tags=["feed"])


@router.get("/crews/{crew_id}/workouts")
def list_crew_workouts(
    crew_id: Id, user_id: CurrentUserId, database: DatabaseDep, offset: Offset = 0
) -> FeedPage:
    with database.read() as session:
        return load_crew_feed(session, crew_id, user_id, offset)


@router.get("/partners/{partner_id}/workouts")
def list_partner_workouts(
    partner_id: Id, user_id: CurrentUserId, database: DatabaseDep, offset: Offset = 0
) -> FeedPage:
    with database.read() as session:
        return load_partner_feed(session, partner_id, user_id, offset)


@router.get("/shared-workouts/{workout_id}")
def get_shared_workout(
    workout_id: Id, user_id: CurrentUserId, database: DatabaseDep
) -> FeedWorkoutDetail:
    with database.read() as session:
        return load_workout_detail(session, workout_id, user_id)


@router.post("/hearts", status_code=204)
def give_heart(
    body: HeartRequest, user_id: CurrentUserId, database: DatabaseDep, hub: EventHubDep
) -> None:
    with database.write() as session:
        workout = load_visible_workout(session, body.session_id, user_id)
        add_heart(session, user_id, workout)
        author_id = workout.user_id
        audience_ids = load_audience_ids(session, author_id, workout.date)
    hub.publish([author_id], {"type": "heart.created", "isOwnWorkout": True})
    hub.publish(audience_ids - {author_id}, {"type": "heart.created", "isOwnWorkout": False})
