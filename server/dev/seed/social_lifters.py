"""The lifters around the demo lifter. Each signs in as <first name>@ironline.example."""

from dataclasses import dataclass
from datetime import date, timedelta

from sqlalchemy.orm import Session

from dev.seed.program import HISTORY_WEEK_COUNT
from dev.seed.training import build_workouts
from ironline.clock import get_utc_now
from ironline.enums import Confidence, MuscleGroup, Tier
from ironline.partners.geography import Coordinates
from ironline.stats.models import MuscleScore, StatsSummary
from ironline.workouts.schemas import WorkoutRow

LISBON = Coordinates(38.73, -9.15)
# About the demo lifter's scores, in the order of MuscleGroup.
REFERENCE_SCORES_KG = (145, 85, 70, 32, 30, 46)


@dataclass(frozen=True)
class NearbyLifter:
    name: str
    # Relative to the demo lifter.
    strength: float
    tier: Tier | None
    gym: Coordinates
    city_name: str | None = None
    trained_group_count: int = 6

    @property
    def email(self) -> str:
        return f"{self.name.split()[0].lower()}@ironline.example"


MAYA = NearbyLifter("Maya Kim", 0.95, Tier.ADVANCED, Coordinates(38.74, -9.13))
JONAS = NearbyLifter("Jonas Thiel", 1.15, Tier.ADVANCED, Coordinates(38.76, -9.17))
DIEGO = NearbyLifter("Diego Luna", 0.68, Tier.NOVICE, Coordinates(38.7, -9.25))
LENA = NearbyLifter("Lena Berg", 0.9, Tier.ADVANCED, Coordinates(38.71, -9.13))
TOMAS = NearbyLifter("Tomas Reis", 1.25, Tier.ELITE, Coordinates(38.79, -9.11))
NEARBY_LIFTERS = [
    MAYA,
    JONAS,
    DIEGO,
    LENA,
    TOMAS,
    NearbyLifter("Priya Rao", 0.8, Tier.INTERMEDIATE, Coordinates(38.73, -9.14)),
    NearbyLifter("Kofi Mensah", 1.05, Tier.INTERMEDIATE, Coordinates(38.75, -9.23), "Amadora"),
    NearbyLifter("Sofia Nunes", 0.4, None, Coordinates(38.64, -9.1), trained_group_count=2),
]


def build_lifter_workouts(
    lifter: NearbyLifter, user_id: str, start_date: date, today: date
) -> list[WorkoutRow]:
    """Return the demo program from `start_date` through `today`, scaled, on other weekdays."""
    program_start = start_date - timedelta(
        weeks=HISTORY_WEEK_COUNT - 10, days=NEARBY_LIFTERS.index(lifter)
    )
    workouts = [
        workout
        for workout in build_workouts(user_id, program_start, today + timedelta(days=1))
        if workout.date >= start_date
    ]
    for workout in workouts:
        for exercise in workout.exercises:
            for set_row in exercise.sets:
                set_row.weight_kg = round(set_row.weight_kg * lifter.strength / 2.5) * 2.5
                set_row.e1rm_kg = None
    return workouts


def save_lifter_stats(session: Session, lifter: NearbyLifter, user_id: str) -> None:
    """Store what the lifter's phone would upload."""
    now = get_utc_now()
    session.merge(
        StatsSummary(
            user_id=user_id,
            date=now.date(),
            current_tier=lifter.tier,
            weekly_frequency=3.4,
            updated_at=now,
        )
    )
    scores = list(zip(MuscleGroup, REFERENCE_SCORES_KG, strict=True))
    for group, reference_kg in scores[: lifter.trained_group_count]:
        session.merge(
            MuscleScore(
                user_id=user_id,
                muscle_group=group,
                avg_working_kg=reference_kg * lifter.strength,
                exercise_count=3,
                set_count=40,
                confidence=Confidence.HIGH,
                updated_at=now,
            )
        )
