from enum import StrEnum, auto
from typing import Annotated, Literal

from pydantic import Field

from ironline.enums import FoodGoal, Sex
from ironline.profiles.schemas import BASE_KCAL_LIMIT
from ironline.schemas import ApiModel, LocalDate


class FoodAdjustmentRequest(ApiModel):
    """What only the phone computes. Meals and training days are read from the database."""

    date: LocalDate
    sex: Sex
    goal: FoodGoal
    base_kcal: Annotated[int, BASE_KCAL_LIMIT]
    # The bounds admit any two valid bodyweights on consecutive days.
    weekly_rate_kg: Annotated[float, Field(ge=-2_000, le=2_000)] | None


class AdjustmentLimit(StrEnum):
    MAX_CHANGE = auto()
    MIN_BASE = auto()


class FoodProposal(ApiModel):
    kind: Literal["proposal"]
    logged_day_count: int
    mean_intake_kcal: int
    weekly_rate_kg: float
    expenditure_kcal: int
    goal_intake_kcal: int
    training_day_share: float
    current_base_kcal: int
    proposed_base_kcal: int
    applied_limit: AdjustmentLimit | None


class InsufficientFoodData(ApiModel):
    kind: Literal["insufficient_data"]
    missing_day_count: int
    is_weekly_rate_missing: bool


class FoodAdjustment(ApiModel):
    outcome: FoodProposal | InsufficientFoodData
