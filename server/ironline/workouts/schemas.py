from typing import Annotated

from pydantic import Field, field_validator
from pydantic_core import PydanticCustomError

from ironline.enums import TrainingPlan, WeightUnit
from ironline.limits import Limit, limit_items
from ironline.schemas import ApiModel, DatedRow, Id, Notes, TimestampMs

WORKOUT_SET_LIMIT = Limit("workoutSetCount", 1, 500)

Reps = Annotated[int, Limit("reps", 1, 100)]
WeightKg = Annotated[float, Limit("weightKg", 0, 500)]
E1rmKg = Annotated[float, Field(ge=0, le=1_000)]


class SetRow(ApiModel):
    reps: Reps
    weight_kg: WeightKg
    assistance_kg: WeightKg
    entered_unit: WeightUnit
    is_warmup: bool
    rpe: Annotated[float, Limit("rpe", 1, 10)] | None
    # `to_camel` would capitalize the letter after the digit.
    e1rm_kg: E1rmKg | None = Field(alias="e1rmKg")


class ExerciseEntry(ApiModel):
    """The fields that an exercise has in both a workout and a routine."""

    exercise_id: Id
    notes: Notes
    superset_group: Annotated[int, Field(ge=0, le=1_000_000)] | None


class WorkoutExerciseRow(ExerciseEntry):
    sets: Annotated[list[SetRow], limit_items(WORKOUT_SET_LIMIT.max)]


class ActiveWorkoutRow(DatedRow):
    started_at_ms: TimestampMs


class WorkoutRow(DatedRow):
    name: Annotated[str, Limit("workoutName", 0, 100)]
    started_at_ms: TimestampMs
    ended_at_ms: TimestampMs
    notes: Notes
    routine_id: Id | None
    plan: TrainingPlan | None
    import_id: Id | None
    import_key: Annotated[str, Limit("importKey", 1, 500)] | None
    exercises: Annotated[list[WorkoutExerciseRow], limit_items(WORKOUT_SET_LIMIT.max)]

    @field_validator("exercises")
    @classmethod
    def check_set_count(cls, exercises: list[WorkoutExerciseRow]) -> list[WorkoutExerciseRow]:
        set_count = sum(len(exercise.sets) for exercise in exercises)
        if not WORKOUT_SET_LIMIT.min <= set_count <= WORKOUT_SET_LIMIT.max:
            raise PydanticCustomError(
                "invalid_set_count",
                "must hold between {min} and {max} sets, got {set_count}",
                {
                    "min": WORKOUT_SET_LIMIT.min,
                    "max": WORKOUT_SET_LIMIT.max,
                    "set_count": set_count,
                },
            )
        return exercises
