import pytest

from ironline.jobs.runner import run_job
from ironline.worker import JOB_HANDLERS
from tests.builders import (
    build_active_workout,
    build_meal,
    build_planned_training_day,
    build_workout,
)
from tests.nutrition.builders import request_adjustment


@pytest.fixture
def run_adjustment(client, database, settings):
    """Return a function that runs an adjustment for 2026-06-28 and returns its outcome."""

    def run_and_get_outcome():
        job_id = request_adjustment(client)["id"]
        run_job(database, settings, JOB_HANDLERS, job_id)
        return client.get(f"/food-adjustments/{job_id}").json()["outcome"]

    return run_and_get_outcome


def log_days(client, day_count):
    for day in range(1, day_count + 1):
        client.save("meal", build_meal(f"2026-06-{day:02}", kcal=2500))


def test_meals_of_one_date_are_summed(client, run_adjustment):
    for _ in range(2):
        client.save("meal", build_meal("2026-06-12", kcal=700))

    assert run_adjustment()["missingDayCount"] == 13


def test_window_is_the_date_and_the_27_before_it(client, run_adjustment):
    for date in ["2026-05-31", "2026-06-01", "2026-06-28", "2026-06-29"]:
        client.save("meal", build_meal(date, kcal=2500))

    assert run_adjustment()["missingDayCount"] == 12


def test_meals_of_another_user_are_ignored(create_client, run_adjustment):
    log_days(create_client(), 1)

    assert run_adjustment()["missingDayCount"] == 14


def test_finished_active_and_planned_workouts_make_training_days(client, run_adjustment):
    log_days(client, 15)
    client.save("workout", build_workout("2026-06-01"))
    client.save("activeWorkout", build_active_workout(build_workout("2026-06-02")))
    for date, is_planned in [("2026-06-03", True), ("2026-06-04", False)]:
        planned_day = build_planned_training_day(client.user_id, date, isPlanned=is_planned)
        client.save("plannedTrainingDay", planned_day)

    assert run_adjustment()["trainingDayShare"] == 0.2


def test_pending_adjustment_returns_404(client):
    job_id = request_adjustment(client)["id"]

    assert client.get(f"/food-adjustments/{job_id}").status_code == 404
