from typing import Annotated

from pydantic import Field

from ironline.enums import ExperienceLevel, FoodGoal, Mode, Sex, WeightUnit
from ironline.limits import Limit, limit_items
from ironline.schemas import ApiModel, LocalDate, SyncedRow

AGE_LIMIT = Limit("age", 13, 100)
BASE_KCAL_LIMIT = Limit("baseKcal", 500, 10_000)

Language = Annotated[str, Field(pattern=r"^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,2}$")]
WeeklyDayCount = Annotated[int, Limit("weeklyDayCount", 1, 7)]
RestSeconds = Annotated[int, Limit("restSeconds", 0, 3_600)]


class WeeklyTarget(ApiModel):
    week_start: LocalDate
    day_count: WeeklyDayCount


class ProfileRow(SyncedRow):
    display_name: Annotated[str, Limit("displayName", 1, 50)]
    sex: Sex
    # AGE_LIMIT depends on the date, so it is checked when the row is saved, not when it is read.
    birth_year: Annotated[int, Field(ge=1900, le=9999)]
    experience: ExperienceLevel
    units: WeightUnit
    language: Language
    mode: Mode
    preferred_weekly_day_count: WeeklyDayCount
    weekly_targets: Annotated[list[WeeklyTarget], limit_items(5_000, min_count=1)]


class Plate(ApiModel):
    weight: Annotated[float, Limit("plateWeight", 0, 200)]
    pair_count: Annotated[int, Limit("platePairCount", 0, 99)]


class PlateInventory(ApiModel):
    bar_weight: Annotated[float, Limit("barWeight", 0, 200)]
    plates: Annotated[list[Plate], Limit("plateSizeCount", 0, 30)]


class PlateInventories(ApiModel):
    kg: PlateInventory
    lb: PlateInventory


class TrainingSettingsRow(SyncedRow):
    default_rest_seconds: RestSeconds
    rest_seconds_by_exercise_id: Annotated[dict[str, RestSeconds], limit_items(5_000)]
    is_rpe_enabled: bool
    plate_inventories: PlateInventories


class FoodSettingsRow(SyncedRow):
    goal: FoodGoal
    base_kcal: Annotated[int, BASE_KCAL_LIMIT] | None
    last_adjustment_date: LocalDate | None
