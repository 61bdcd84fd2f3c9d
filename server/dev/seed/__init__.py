"""Demo data for development and screenshots."""

from pathlib import Path

from ironline.auth.schemas import LoginRequest
from ironline.auth.service import find_user_by_email, sign_up_with_password
from ironline.config import Settings
from ironline.database import Database

DEMO_LOGIN = LoginRequest.model_validate_json(
    Path(__file__).with_name("demo_login.json").read_bytes()
)


def seed_database(database: Database, settings: Settings) -> None:
    """Create the demo lifter, unless the account exists."""
    with database.read() as session:
        if find_user_by_email(session, DEMO_LOGIN.email):
            return
    sign_up_with_password(database, settings, DEMO_LOGIN.email, DEMO_LOGIN.password)
