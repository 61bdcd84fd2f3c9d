"""The fields of a workout that other users see. Notes, RPE and the recovery plan stay private."""

import datetime

from pydantic import Field

from ironline.enums import WeightUnit
from ironline.partners.schemas import LifterName
from ironline.schemas import ApiModel, Id


class FeedWorkout(ApiModel):
    id: str
    author: LifterName
    name: str
    date: datetime.date
    duration_ms: int
    volume_kg: float
    set_count: int
    heart_count: int
    has_own_heart: bool


class FeedPage(ApiModel):
    items: list[FeedWorkout]
    next_offset: int | None


class FeedSet(ApiModel):
    reps: int
    weight_kg: float
    assistance_kg: float
    entered_unit: WeightUnit
    is_warmup: bool


class FeedExercise(ApiModel):
    exercise_id: str
    custom_name: str | None = Field(description="Null for a catalog exercise.")
    sets: list[FeedSet]


class FeedWorkoutDetail(FeedWorkout):
    exercises: list[FeedExercise]


class HeartRequest(ApiModel):
    session_id: Id
