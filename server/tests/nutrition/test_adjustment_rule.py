import pytest

from ironline.nutrition.adjustment import LoggedDay, calculate_adjustment
from ironline.nutrition.schemas import FoodAdjustmentRequest
from tests.nutrition.builders import build_adjustment_request


def build_days(day_count, kcal, is_training_day=False):
    return [LoggedDay(kcal, is_training_day)] * day_count


def calculate_outcome(days, **fields):
    request = FoodAdjustmentRequest.model_validate(build_adjustment_request(**fields))
    return calculate_adjustment(request, days)


def test_counts_the_days_missing_from_14():
    assert calculate_outcome(build_days(9, 2500)).missing_day_count == 5


def test_reports_a_missing_weekly_rate():
    outcome = calculate_outcome(build_days(20, 2500), weeklyRateKg=None)

    assert (outcome.missing_day_count, outcome.is_weekly_rate_missing) == (0, True)


@pytest.mark.parametrize(
    ("kcal", "is_training_day", "expected_count"),
    [(1249, False, 14), (1250, False, 13), (1437, True, 14), (1438, True, 13)],
)
def test_day_under_half_its_target_is_not_counted(kcal, is_training_day, expected_count):
    outcome = calculate_outcome(build_days(1, kcal, is_training_day))

    assert outcome.missing_day_count == expected_count


def test_incomplete_day_does_not_lower_the_mean():
    outcome = calculate_outcome(build_days(14, 2500) + build_days(1, 400))

    assert outcome.mean_intake_kcal == 2500


def test_weight_loss_raises_the_expenditure():
    assert calculate_outcome(build_days(14, 2500), weeklyRateKg=-0.2).expenditure_kcal == 2720


@pytest.mark.parametrize(
    ("goal", "expected_kcal"), [("lose", 2250), ("maintain", 2800), ("gain", 3075)]
)
def test_goal_offsets_the_intake(goal, expected_kcal):
    assert calculate_outcome(build_days(14, 2800), goal=goal).goal_intake_kcal == expected_kcal


def test_base_excludes_the_training_day_increase():
    outcome = calculate_outcome(build_days(7, 2580) + build_days(7, 2580, is_training_day=True))

    assert (outcome.proposed_base_kcal, outcome.applied_limit) == (2400, None)


@pytest.mark.parametrize(("kcal", "expected_kcal"), [(1500, 2250), (4000, 2750)])
def test_proposal_stays_within_10_percent_of_the_base(kcal, expected_kcal):
    outcome = calculate_outcome(build_days(14, kcal))

    assert (outcome.proposed_base_kcal, outcome.applied_limit) == (expected_kcal, "max_change")


@pytest.mark.parametrize(("sex", "expected_kcal"), [("m", 1500), ("f", 1200)])
def test_minimum_overrides_the_10_percent_limit(sex, expected_kcal):
    outcome = calculate_outcome(build_days(14, 1000), sex=sex, baseKcal=1000)

    assert (outcome.proposed_base_kcal, outcome.applied_limit) == (expected_kcal, "min_base")


def test_proposal_stays_a_valid_base():
    outcome = calculate_outcome(build_days(14, 12_000), baseKcal=9_900)

    assert outcome.proposed_base_kcal == 10_000
