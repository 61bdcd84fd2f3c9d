from datetime import date

import time_machine
from sqlalchemy import func, select

from dev.seed.demo_lifter import seed_demo_lifter
from ironline.logs.models import Meal
from ironline.sync.versions import get_latest_version
from ironline.workouts.models import WorkoutSession


def seed_on(day, database, settings):
    with time_machine.travel(f"{day}T12:00:00"):
        return seed_demo_lifter(database, settings)


def test_history_spans_two_years(database, settings):
    seed_on("2026-06-14", database, settings)

    with database.read() as session:
        dates = session.scalars(select(WorkoutSession.date).order_by(WorkoutSession.date)).all()
    assert (dates[0], dates[-1]) == (date(2024, 6, 18), date(2026, 6, 12))


def test_seeding_twice_changes_nothing(database, settings):
    user_id = seed_on("2026-06-14", database, settings)
    with database.read() as session:
        version = get_latest_version(session, user_id)

    seed_on("2026-06-14", database, settings)

    with database.read() as session:
        assert get_latest_version(session, user_id) == version


def test_seeding_on_a_later_day_extends_the_history(database, settings):
    seed_on("2026-06-14", database, settings)

    seed_on("2026-07-01", database, settings)

    with database.read() as session:
        assert session.scalar(select(func.max(Meal.date))) == date(2026, 7, 1)
