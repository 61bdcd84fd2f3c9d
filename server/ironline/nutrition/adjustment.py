"""Estimates energy expenditure from intake and weight change, and proposes a base target."""

from collections.abc import Sequence
from dataclasses import dataclass
from statistics import fmean

from ironline.nutrition.schemas import (
    AdjustmentLimit,
    FoodAdjustmentRequest,
    FoodProposal,
    InsufficientFoodData,
)
from ironline.nutrition.target_rules import RULES
from ironline.profiles.schemas import BASE_KCAL_LIMIT

WINDOW_DAY_COUNT = 28
REQUIRED_DAY_COUNT = 14
MIN_COMPLETE_DAY_SHARE = 0.5
MAX_CHANGE_SHARE = 0.1


@dataclass(frozen=True)
class LoggedDay:
    kcal: int
    is_training_day: bool


def calculate_adjustment(
    request: FoodAdjustmentRequest, days: Sequence[LoggedDay]
) -> FoodProposal | InsufficientFoodData:
    complete_days = [day for day in days if _is_complete(day, request.base_kcal)]
    missing_day_count = max(0, REQUIRED_DAY_COUNT - len(complete_days))
    if missing_day_count > 0 or request.weekly_rate_kg is None:
        return InsufficientFoodData(
            kind="insufficient_data",
            missing_day_count=missing_day_count,
            is_weekly_rate_missing=request.weekly_rate_kg is None,
        )

    mean_intake_kcal = fmean(day.kcal for day in complete_days)
    training_day_share = fmean(day.is_training_day for day in complete_days)
    expenditure_kcal = mean_intake_kcal - RULES.kcal_per_weekly_kg * request.weekly_rate_kg
    goal_rate_kg = RULES.weekly_rate_kg_by_goal[request.goal]
    goal_intake_kcal = expenditure_kcal + RULES.kcal_per_weekly_kg * goal_rate_kg
    ideal_base_kcal = goal_intake_kcal / (1 + RULES.training_day_increase * training_day_share)
    proposed_base_kcal, applied_limit = _apply_limits(ideal_base_kcal, request)
    return FoodProposal(
        kind="proposal",
        logged_day_count=len(complete_days),
        mean_intake_kcal=round(mean_intake_kcal),
        weekly_rate_kg=request.weekly_rate_kg,
        expenditure_kcal=round(expenditure_kcal),
        goal_intake_kcal=round(goal_intake_kcal),
        training_day_share=training_day_share,
        current_base_kcal=request.base_kcal,
        proposed_base_kcal=round(proposed_base_kcal),
        applied_limit=applied_limit,
    )


def _is_complete(day: LoggedDay, base_kcal: int) -> bool:
    increase = RULES.training_day_increase if day.is_training_day else 0
    target_kcal = base_kcal * (1 + increase)
    return day.kcal >= MIN_COMPLETE_DAY_SHARE * target_kcal


def _apply_limits(
    ideal_base_kcal: float, request: FoodAdjustmentRequest
) -> tuple[float, AdjustmentLimit | None]:
    lowest_kcal = request.base_kcal * (1 - MAX_CHANGE_SHARE)
    highest_kcal = min(request.base_kcal * (1 + MAX_CHANGE_SHARE), BASE_KCAL_LIMIT.max)
    clamped_kcal = min(max(ideal_base_kcal, lowest_kcal), highest_kcal)
    minimum_kcal = RULES.min_base_kcal_by_sex[request.sex]
    if clamped_kcal < minimum_kcal:
        return minimum_kcal, AdjustmentLimit.MIN_BASE
    if clamped_kcal != ideal_base_kcal:
        return clamped_kcal, AdjustmentLimit.MAX_CHANGE
    return ideal_base_kcal, None
