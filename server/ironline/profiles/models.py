import datetime
from typing import Any

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from ironline.auth.models import PerUserModel
from ironline.enums import ExperienceLevel, FoodGoal, Mode, Sex, WeightUnit


class Profile(PerUserModel):
    """The onboarding answers. A user has no row before onboarding."""

    __tablename__ = "profiles"

    display_name: Mapped[str]
    sex: Mapped[Sex]
    birth_year: Mapped[int]
    experience: Mapped[ExperienceLevel]
    units: Mapped[WeightUnit]
    language: Mapped[str]
    mode: Mapped[Mode]
    preferred_weekly_day_count: Mapped[int]
    weekly_targets: Mapped[list[dict[str, Any]]] = mapped_column(JSON)


class TrainingSettings(PerUserModel):
    __tablename__ = "training_settings"

    default_rest_seconds: Mapped[int]
    rest_seconds_by_exercise_id: Mapped[dict[str, int]] = mapped_column(JSON)
    is_rpe_enabled: Mapped[bool]
    plate_inventories: Mapped[dict[str, Any]] = mapped_column(JSON)


class FoodSettings(PerUserModel):
    __tablename__ = "food_settings"

    goal: Mapped[FoodGoal]
    base_kcal: Mapped[int | None]
    last_adjustment_date: Mapped[datetime.date | None]
