from datetime import date, timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from ironline.jobs.runner import JobContext
from ironline.logs.models import Meal, PlannedTrainingDay
from ironline.nutrition.adjustment import WINDOW_DAY_COUNT, LoggedDay, calculate_adjustment
from ironline.nutrition.schemas import FoodAdjustment, FoodAdjustmentRequest
from ironline.workouts.models import WorkoutSession


def run_food_adjustment_job(context: JobContext) -> FoodAdjustment:
    request = FoodAdjustmentRequest.model_validate(context.params)
    with context.database.read() as session:
        days = _load_logged_days(session, context.user_id, request.date)
    return FoodAdjustment(outcome=calculate_adjustment(request, days))


def _load_logged_days(session: Session, user_id: str, last_date: date) -> list[LoggedDay]:
    first_date = last_date - timedelta(days=WINDOW_DAY_COUNT - 1)
    workout_dates = select(WorkoutSession.date).where(
        WorkoutSession.user_id == user_id, WorkoutSession.date >= first_date
    )
    planned_dates = select(PlannedTrainingDay.date).where(
        PlannedTrainingDay.user_id == user_id,
        PlannedTrainingDay.date >= first_date,
        PlannedTrainingDay.is_planned,
    )
    training_dates = {*session.scalars(workout_dates), *session.scalars(planned_dates)}
    daily_totals = session.execute(
        select(Meal.date, func.sum(Meal.kcal))
        .where(Meal.user_id == user_id, Meal.date.between(first_date, last_date))
        .group_by(Meal.date)
    )
    return [LoggedDay(kcal, meal_date in training_dates) for meal_date, kcal in daily_totals]
