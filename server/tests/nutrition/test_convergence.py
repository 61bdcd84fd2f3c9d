"""Simulated lifters who eat about their target, weigh in daily and accept every proposal."""

from random import Random
from statistics import fmean, linear_regression

import pytest

from ironline.nutrition.adjustment import LoggedDay, calculate_adjustment
from ironline.nutrition.schemas import FoodAdjustmentRequest, FoodProposal
from tests.nutrition.builders import build_adjustment_request

KCAL_PER_KG = 7700
WEIGH_IN_SD_KG = 0.4
INTAKE_SD_KCAL = 200
UNLOGGED_DAY_SHARE = 0.1
TRAINING_WEEKDAYS = {0, 2, 4}
WEEK_COUNT = 10
LIFTER_COUNT = 200
SURPLUS_KCAL_BY_GOAL = {"lose": -550, "maintain": 0, "gain": 275}


def simulate_weekly_bases(random, goal, true_base_kcal, base_kcal):
    """`true_base_kcal` is the base at which bodyweight changes at exactly the goal's rate."""
    expenditure_kcal = true_base_kcal * (1 + 0.15 * 3 / 7) - SURPLUS_KCAL_BY_GOAL[goal]
    weight_kg = 80
    weigh_ins_kg, days = [], []
    for _ in range(WEEK_COUNT):
        for weekday in range(7):
            is_training_day = weekday in TRAINING_WEEKDAYS
            kcal = random.gauss(base_kcal * (1.15 if is_training_day else 1), INTAKE_SD_KCAL)
            weight_kg += (kcal - expenditure_kcal) / KCAL_PER_KG
            weigh_ins_kg.append(random.gauss(weight_kg, WEIGH_IN_SD_KG))
            is_logged = random.random() > UNLOGGED_DAY_SHARE
            days.append(LoggedDay(round(kcal) if is_logged else 0, is_training_day))
        base_kcal = accept_proposal(goal, base_kcal, days[-28:], weigh_ins_kg[-28:])
        yield base_kcal


def accept_proposal(goal, base_kcal, days, weigh_ins_kg):
    weekly_rate_kg = 7 * linear_regression(range(len(weigh_ins_kg)), weigh_ins_kg).slope
    fields = build_adjustment_request(goal=goal, baseKcal=base_kcal, weeklyRateKg=weekly_rate_kg)
    outcome = calculate_adjustment(FoodAdjustmentRequest.model_validate(fields), days)
    return outcome.proposed_base_kcal if isinstance(outcome, FoodProposal) else base_kcal


def simulate_weekly_errors(goal, initial_error):
    """Return, for each lifter, the relative error of the base after every week."""
    random = Random(0)
    errors_by_lifter = []
    for _ in range(LIFTER_COUNT):
        true_base_kcal = random.uniform(2200, 3400)
        initial_base_kcal = round(true_base_kcal * (1 + initial_error))
        bases_kcal = simulate_weekly_bases(random, goal, true_base_kcal, initial_base_kcal)
        errors_by_lifter.append([base_kcal / true_base_kcal - 1 for base_kcal in bases_kcal])
    return errors_by_lifter


@pytest.mark.parametrize("goal", SURPLUS_KCAL_BY_GOAL)
@pytest.mark.parametrize("initial_error", [-0.25, 0.25])
def test_last_4_proposals_average_within_5_percent_for_every_lifter(goal, initial_error):
    errors_by_lifter = simulate_weekly_errors(goal, initial_error)

    assert max(abs(fmean(errors[-4:])) for errors in errors_by_lifter) < 0.05


@pytest.mark.parametrize("initial_error", [-0.25, 0.25])
def test_last_proposal_is_within_5_percent_for_90_percent_of_lifters(initial_error):
    errors_by_lifter = simulate_weekly_errors("maintain", initial_error)

    assert fmean(abs(errors[-1]) < 0.05 for errors in errors_by_lifter) >= 0.9
