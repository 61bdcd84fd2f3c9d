from collections.abc import Sequence

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.orm import Session

from ironline.crews.membership import load_joined_crew
from ironline.enums import WorkoutStatus
from ironline.errors import NotFoundError
from ironline.exercises.models import Exercise
from ironline.feed.models import Heart
from ironline.feed.schemas import FeedExercise, FeedPage, FeedSet, FeedWorkout, FeedWorkoutDetail
from ironline.feed.visibility import build_crew_workout_condition, load_visible_workout
from ironline.moderation.blocks import load_hidden_user_ids
from ironline.partners.links import load_accepted_partner_ids
from ironline.partners.schemas import LifterName
from ironline.profiles.models import Profile
from ironline.workouts.models import WorkoutSession
from ironline.workouts.storage import load_workouts

PAGE_SIZE = 20


def load_crew_feed(session: Session, crew_id: str, viewer_id: str, offset: int) -> FeedPage:
    load_joined_crew(session, crew_id, viewer_id)
    is_visible_author = WorkoutSession.user_id.not_in(load_hidden_user_ids(session, viewer_id))
    condition = build_crew_workout_condition(crew_id) & is_visible_author
    return _load_page(session, condition, viewer_id, offset)


def load_partner_feed(session: Session, partner_id: str, viewer_id: str, offset: int) -> FeedPage:
    if partner_id not in load_accepted_partner_ids(session, viewer_id):
        raise NotFoundError(f"user {partner_id} is not an accepted partner")
    return _load_page(session, WorkoutSession.user_id == partner_id, viewer_id, offset)


def load_workout_detail(session: Session, workout_id: str, viewer_id: str) -> FeedWorkoutDetail:
    load_visible_workout(session, workout_id, viewer_id)
    [summary] = _load_feed_workouts(session, [workout_id], viewer_id)
    [workout] = load_workouts(session, [workout_id])
    exercise_ids = [exercise.exercise_id for exercise in workout.exercises]
    custom_exercises = session.scalars(select(Exercise).where(Exercise.id.in_(exercise_ids)))
    custom_names = {exercise.id: exercise.name for exercise in custom_exercises}
    return FeedWorkoutDetail(
        **dict(summary),
        exercises=[
            FeedExercise(
                exercise_id=exercise.exercise_id,
                custom_name=custom_names.get(exercise.exercise_id),
                sets=[
                    FeedSet.model_validate(set_entry, from_attributes=True)
                    for set_entry in exercise.sets
                ],
            )
            for exercise in workout.exercises
        ],
    )


def _load_page(
    session: Session, condition: ColumnElement[bool], viewer_id: str, offset: int
) -> FeedPage:
    workout_ids = session.scalars(
        select(WorkoutSession.id)
        .where(condition, WorkoutSession.status == WorkoutStatus.FINISHED)
        .order_by(
            WorkoutSession.date.desc(), WorkoutSession.started_at_ms.desc(), WorkoutSession.id
        )
        .offset(offset)
        .limit(PAGE_SIZE + 1)
    ).all()
    return FeedPage(
        items=_load_feed_workouts(session, workout_ids[:PAGE_SIZE], viewer_id),
        next_offset=offset + PAGE_SIZE if len(workout_ids) > PAGE_SIZE else None,
    )


def _load_feed_workouts(
    session: Session, workout_ids: Sequence[str], viewer_id: str
) -> list[FeedWorkout]:
    """Return the workouts in the order of `workout_ids`."""
    is_on_workout = Heart.session_id == WorkoutSession.id
    rows = session.execute(
        select(
            WorkoutSession,
            Profile.display_name,
            select(func.count(Heart.id)).where(is_on_workout).scalar_subquery(),
            exists().where(is_on_workout, Heart.from_id == viewer_id),
        )
        .join(Profile, Profile.id == WorkoutSession.user_id)
        .where(WorkoutSession.id.in_(workout_ids))
    )
    workouts_by_id = {
        workout.id: FeedWorkout(
            id=workout.id,
            author=LifterName(user_id=workout.user_id, display_name=display_name),
            name=workout.name,
            date=workout.date,
            duration_ms=_calculate_duration_ms(workout),
            volume_kg=workout.volume_kg,
            set_count=workout.set_count,
            heart_count=heart_count,
            has_own_heart=has_own_heart,
        )
        for workout, display_name, heart_count, has_own_heart in rows
    }
    return [workouts_by_id[workout_id] for workout_id in workout_ids]


def _calculate_duration_ms(workout: WorkoutSession) -> int:
    # The end precedes the start when the phone's clock was set back during the workout.
    return max(0, (workout.ended_at_ms or 0) - workout.started_at_ms)
