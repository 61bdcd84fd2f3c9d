from typing import Annotated

from ironline.limits import Limit
from ironline.schemas import DatedRow, Name, TimestampMs

BodyweightKg = Annotated[float, Limit("bodyweightKg", 30, 300)]


class BodyEntryRow(DatedRow):
    weight_kg: BodyweightKg
    body_fat_pct: Annotated[float, Limit("bodyFatPct", 3, 60)] | None


class RecoveryCheckinRow(DatedRow):
    sleep_hours: Annotated[float, Limit("sleepHours", 0, 24)]
    sleep_quality: Annotated[int, Limit("sleepQuality", 1, 5)]
    soreness: Annotated[int, Limit("soreness", 1, 5)]
    readiness: Annotated[int, Limit("readiness", 0, 100)]


class MealRow(DatedRow):
    name: Name
    kcal: Annotated[int, Limit("kcal", 0, 10_000)]
    protein_g: Annotated[int, Limit("proteinG", 0, 1_000)]
    logged_at_ms: TimestampMs


class PlannedTrainingDayRow(DatedRow):
    is_planned: bool
