from collections.abc import Sequence, Set
from dataclasses import dataclass
from datetime import date, timedelta

ONE_WEEK = timedelta(weeks=1)


@dataclass(frozen=True)
class MembershipPeriod:
    user_id: str
    joined_on: date
    left_on: date | None
    # The Monday of each week with a workout dated within the period.
    trained_weeks: Set[date]

    def covers_week(self, week_start: date) -> bool:
        has_stayed = self.left_on is None or self.left_on >= week_start + ONE_WEEK
        return self.joined_on < week_start and has_stayed


def get_week_start(day: date) -> date:
    """Return the Monday of the ISO week that contains `day`."""
    return day - timedelta(days=day.weekday())


def is_week_counted(periods: Sequence[MembershipPeriod], week_start: date) -> bool:
    """Return whether someone trained, and so did everyone who was a member for the whole week."""
    has_anyone_trained = any(week_start in period.trained_weeks for period in periods)
    return has_anyone_trained and all(
        week_start in period.trained_weeks for period in periods if period.covers_week(week_start)
    )


def calculate_crew_streak(periods: Sequence[MembershipPeriod], today: date) -> int:
    """Return the consecutive counted weeks. The unfinished week can only add to them."""
    current_week_start = get_week_start(today)
    week_count = 1 if is_week_counted(periods, current_week_start) else 0
    week_start = current_week_start - ONE_WEEK
    while is_week_counted(periods, week_start):
        week_count += 1
        week_start -= ONE_WEEK
    return week_count
