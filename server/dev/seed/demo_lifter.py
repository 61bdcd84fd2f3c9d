from datetime import date, timedelta
from pathlib import Path

from dev.seed.daily_logs import build_body_entries, build_meals, build_recovery_checkins
from dev.seed.program import HISTORY_WEEK_COUNT
from dev.seed.rows import push_rows
from dev.seed.training import build_routines, build_workouts
from ironline.auth.models import User
from ironline.auth.passwords import hash_password
from ironline.auth.schemas import LoginRequest
from ironline.auth.service import create_user, find_user_by_email
from ironline.clock import get_utc_now
from ironline.config import Settings
from ironline.database import Database
from ironline.enums import ExperienceLevel, Mode, Sex, WeightUnit
from ironline.profiles.schemas import ProfileRow, WeeklyTarget
from ironline.sync.entities import Row

DEMO_LOGIN_PATH = Path(__file__).with_name("demo_login.json")
DEMO_LOGIN = LoginRequest.model_validate_json(DEMO_LOGIN_PATH.read_bytes())


def seed_demo_lifter(database: Database, settings: Settings) -> str:
    """Create the demo lifter or extend the history to today, and return the user id."""
    user = _find_or_create_user(database, settings)
    today = get_utc_now().astimezone().date()
    created_date = user.created_at.astimezone().date()
    first_monday = created_date - timedelta(
        weeks=HISTORY_WEEK_COUNT - 1, days=created_date.weekday()
    )
    rows: list[Row] = [
        _build_profile(user.id, first_monday),
        *build_routines(user.id),
        *build_workouts(user.id, first_monday, today),
        *build_body_entries(user.id, first_monday, today),
        *build_recovery_checkins(user.id, today),
        *build_meals(user.id, today),
    ]
    push_rows(database, user.id, rows)
    return user.id


def _find_or_create_user(database: Database, settings: Settings) -> User:
    password_hash = hash_password(settings, DEMO_LOGIN.password)
    with database.write() as session:
        user = find_user_by_email(session, DEMO_LOGIN.email)
        return user or create_user(session, DEMO_LOGIN.email, password_hash)


def _build_profile(user_id: str, first_monday: date) -> ProfileRow:
    return ProfileRow(
        id=user_id,
        display_name="Alex Morgan",
        sex=Sex.MALE,
        birth_year=1995,
        experience=ExperienceLevel.INTERMEDIATE,
        units=WeightUnit.KG,
        language="en",
        mode=Mode.CONSISTENCY,
        preferred_weekly_day_count=3,
        weekly_targets=[WeeklyTarget(week_start=first_monday, day_count=3)],
    )
