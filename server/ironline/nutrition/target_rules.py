"""The constants of the calorie target. The app reads the same data file."""

from pathlib import Path

from ironline.enums import FoodGoal, Sex
from ironline.schemas import ApiModel


class TargetRules(ApiModel):
    training_day_increase: float
    # The daily surplus that changes bodyweight by 1 kg a week.
    kcal_per_weekly_kg: int
    weekly_rate_kg_by_goal: dict[FoodGoal, float]
    min_base_kcal_by_sex: dict[Sex, int]


RULES = TargetRules.model_validate_json(Path(__file__).with_name("target_rules.json").read_bytes())
