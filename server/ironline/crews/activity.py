"""Loads when a crew's members trained, and who is training now."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from ironline.clock import get_utc_now
from ironline.crews.membership import get_crew_today
from ironline.crews.models import Crew, CrewMember, PastCrewMembership
from ironline.crews.streak import MembershipPeriod, calculate_crew_streak, get_week_start
from ironline.enums import WorkoutStatus
from ironline.workouts.models import WorkoutSession

TRAINING_NOW_WINDOW = timedelta(hours=4)
INITIAL_WINDOW_WEEK_COUNT = 13
WINDOW_GROWTH_FACTOR = 4


@dataclass(frozen=True)
class StreakStatus:
    week_count: int
    # The users who have trained in the current week.
    trained_user_ids: set[str]


def load_streak_status(session: Session, crew: Crew) -> StreakStatus:
    """Widen the window until the streak ends in it, so that cost follows streak, not crew age."""
    today = get_crew_today(crew)
    week_start = get_week_start(today)
    window_week_count = INITIAL_WINDOW_WEEK_COUNT
    while True:
        first_date = week_start - timedelta(weeks=window_week_count)
        periods = _load_membership_periods(session, crew.id, first_date)
        week_count = calculate_crew_streak(periods, today)
        if week_count < window_week_count:
            trained_user_ids = {
                period.user_id for period in periods if week_start in period.trained_weeks
            }
            return StreakStatus(week_count, trained_user_ids)
        window_week_count *= WINDOW_GROWTH_FACTOR


def load_training_user_ids(session: Session, user_ids: Collection[str]) -> set[str]:
    earliest_start = get_utc_now() - TRAINING_NOW_WINDOW
    query = select(WorkoutSession.user_id).where(
        WorkoutSession.user_id.in_(user_ids),
        # Bounds the index scan. A local date is at most one day before the UTC date.
        WorkoutSession.date >= earliest_start.date() - timedelta(days=1),
        WorkoutSession.status == WorkoutStatus.ACTIVE,
        WorkoutSession.started_at_ms > earliest_start.timestamp() * 1000,
    )
    return set(session.scalars(query))


def _load_membership_periods(
    session: Session, crew_id: str, first_date: date
) -> list[MembershipPeriod]:
    """Return every period, with only its workouts from `first_date` on."""
    members = session.scalars(select(CrewMember).where(CrewMember.crew_id == crew_id))
    past_members = session.scalars(
        select(PastCrewMembership).where(PastCrewMembership.crew_id == crew_id)
    )
    spans: list[tuple[str, date, date | None]] = [
        *((member.user_id, member.joined_on, None) for member in members),
        *((member.user_id, member.joined_on, member.left_on) for member in past_members),
    ]
    dates_by_user_id = defaultdict(list)
    for user_id, workout_date in session.execute(
        select(WorkoutSession.user_id, WorkoutSession.date).where(
            WorkoutSession.user_id.in_({user_id for user_id, _, _ in spans}),
            WorkoutSession.status == WorkoutStatus.FINISHED,
            WorkoutSession.date >= first_date,
        )
    ):
        dates_by_user_id[user_id].append(workout_date)
    return [
        MembershipPeriod(
            user_id,
            joined_on,
            left_on,
            trained_weeks={
                get_week_start(workout_date)
                for workout_date in dates_by_user_id[user_id]
                if joined_on <= workout_date <= (left_on or date.max)
            },
        )
        for user_id, joined_on, left_on in spans
    ]
