from typing import Annotated, Self

from pydantic import Field, model_validator

from ironline.enums import Confidence, MuscleGroup, Tier
from ironline.limits import limit_items
from ironline.logs.schemas import BodyweightKg
from ironline.schemas import ApiModel, Id, LocalDate, TimestampMs
from ironline.sync.schemas import SyncCursor
from ironline.workouts.schemas import E1rmKg

Count = Annotated[int, Field(ge=0, le=1_000_000)]


class PersonalRecordRow(ApiModel):
    exercise_id: Id
    e1rm_kg: E1rmKg = Field(alias="e1rmKg")
    set_id: Annotated[str, Field(min_length=1, max_length=100)]
    achieved_at_ms: TimestampMs


class DotsSnapshotRow(ApiModel):
    date: LocalDate
    squat_kg: E1rmKg
    bench_kg: E1rmKg
    deadlift_kg: E1rmKg
    bodyweight_kg: BodyweightKg
    score: Annotated[float, Field(ge=0, le=10_000)]
    tier: Tier


class MuscleScoreRow(ApiModel):
    muscle_group: MuscleGroup
    avg_working_kg: Annotated[float, Field(ge=0, le=1_000)]
    exercise_count: Count
    set_count: Count
    confidence: Confidence


class Stats(ApiModel):
    date: LocalDate
    personal_records: Annotated[list[PersonalRecordRow], limit_items(10_000)]
    dots_snapshots: Annotated[list[DotsSnapshotRow], limit_items(2_000)]
    muscle_scores: Annotated[
        list[MuscleScoreRow], limit_items(len(MuscleGroup), min_count=len(MuscleGroup))
    ]
    current_tier: Tier | None
    weekly_frequency: Annotated[float, Field(ge=0, le=7)]


class StatsUpload(Stats):
    cursor: SyncCursor

    @model_validator(mode="after")
    def check_unique_keys(self) -> Self:
        keys_by_description = {
            "exerciseId in personalRecords": [row.exercise_id for row in self.personal_records],
            "month in dotsSnapshots": [f"{row.date:%Y-%m}" for row in self.dots_snapshots],
            "muscleGroup in muscleScores": [row.muscle_group.value for row in self.muscle_scores],
        }
        for description, keys in keys_by_description.items():
            if len(set(keys)) != len(keys):
                raise ValueError(f"each {description} must be unique")
        return self
