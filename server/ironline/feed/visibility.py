"""Who may see a workout: accepted partners, and crew mates from the author's join date on."""

from datetime import date

from sqlalchemy import ColumnElement, and_
from sqlalchemy.orm import Session

from ironline.crews.membership import load_crew_mate_ids
from ironline.crews.models import CrewMember
from ironline.enums import WorkoutStatus
from ironline.errors import NotFoundError
from ironline.moderation.blocks import load_hidden_user_ids
from ironline.partners.links import load_accepted_partner_ids
from ironline.workouts.models import WorkoutSession


def build_crew_workout_condition(crew_id: str) -> ColumnElement[bool]:
    """Join workouts to the members of `crew_id`, from each member's join date on."""
    return and_(
        CrewMember.crew_id == crew_id,
        WorkoutSession.user_id == CrewMember.user_id,
        WorkoutSession.date >= CrewMember.joined_on,
    )


def load_audience_ids(session: Session, author_id: str, workout_date: date = date.max) -> set[str]:
    """Return the users who may see a workout of `author_id` dated `workout_date`."""
    audience_ids = {
        author_id,
        *load_crew_mate_ids(session, author_id, joined_by=workout_date),
        *load_accepted_partner_ids(session, author_id),
    }
    return audience_ids - load_hidden_user_ids(session, author_id)


def load_visible_workout(session: Session, workout_id: str, viewer_id: str) -> WorkoutSession:
    workout = session.get(WorkoutSession, workout_id)
    if (
        workout is None
        or workout.status != WorkoutStatus.FINISHED
        or viewer_id not in load_audience_ids(session, workout.user_id, workout.date)
    ):
        raise NotFoundError(f"workout {workout_id} does not exist or is not visible")
    return workout
