"""The dated entries that a user logs besides workouts."""

import datetime

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from ironline.auth.models import OwnedModel


class BodyEntry(OwnedModel):
    __tablename__ = "body_entries"

    date: Mapped[datetime.date]
    weight_kg: Mapped[float]
    body_fat_pct: Mapped[float | None]


class RecoveryCheckin(OwnedModel):
    __tablename__ = "recovery_checkins"

    date: Mapped[datetime.date]
    sleep_hours: Mapped[float]
    sleep_quality: Mapped[int]
    soreness: Mapped[int]
    readiness: Mapped[int]


class Meal(OwnedModel):
    __tablename__ = "meals"

    date: Mapped[datetime.date]
    name: Mapped[str]
    kcal: Mapped[int]
    protein_g: Mapped[int]
    logged_at_ms: Mapped[int] = mapped_column(BigInteger)


class PlannedTrainingDay(OwnedModel):
    __tablename__ = "planned_training_days"

    date: Mapped[datetime.date]
    is_planned: Mapped[bool]
