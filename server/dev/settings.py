"""Development defaults. A variable in the environment overrides its default."""

import os
from pathlib import Path
from typing import Any

from ironline.config import Settings

SERVER_DIRECTORY = Path(__file__).parents[1]
DATA_DIRECTORY = SERVER_DIRECTORY / "var"
POSE_PACKAGE_DIRECTORY = SERVER_DIRECTORY.parent / "node_modules" / "@mediapipe" / "pose"


def build_default_settings(data_directory: Path) -> dict[str, Any]:
    return {
        "secret_key": "development-secret-that-is-not-for-production",
        "database_url": f"sqlite:///{data_directory / 'ironline.db'}",
        "redis_url": "redis://127.0.0.1:6379/0",
        "media_directory": data_directory / "media",
        "pose_model_directory": POSE_PACKAGE_DIRECTORY,
        "password_hash_rounds": 4,
        "operator_email": "operator@ironline.example",
        "smtp_host": "127.0.0.1",
        "smtp_sender": "Ironline <no-reply@ironline.example>",
        # The development build, Expo Go and the browser preview.
        "oauth_app_redirect_pattern": r"(ironline://|exp://|http://(localhost|127\.0\.0\.1)[:/]).*",
    }


def load_dev_settings() -> Settings:
    """Load the settings without `.env`, which is for production only."""
    DATA_DIRECTORY.mkdir(exist_ok=True)
    values = build_default_settings(DATA_DIRECTORY)
    unset_values = {name: value for name, value in values.items() if not os.getenv(name.upper())}
    return Settings(_env_file=None, **unset_values)
