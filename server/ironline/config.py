"""Settings, read from the environment and `.env`. `.env.example` describes each one."""

import re
from pathlib import Path
from typing import Literal, Self

from pydantic import Field, FilePath, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
OAUTH_SETTING_NAMES = {
    "Google": ["google_client_id", "google_client_secret"],
    "Apple": ["apple_client_id", "apple_team_id", "apple_key_id", "apple_private_key_file"],
}


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, hide_input_in_errors=True
    )

    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)
    database_url: str
    # Celery and the Redis client disagree on the schemes for a Unix socket.
    redis_url: str = Field(pattern=r"^rediss?://")
    media_directory: Path
    pose_model_directory: Path
    password_hash_rounds: int = Field(default=12, ge=4, le=31)

    operator_email: str
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str

    public_url: str | None = None
    oauth_app_redirect_pattern: re.Pattern[str] = re.compile("ironline://oauth")
    google_client_id: str | None = None
    google_client_secret: SecretStr | None = None
    apple_client_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key_file: FilePath | None = None

    @property
    def is_served_over_tls(self) -> bool:
        return self.public_url is not None and self.public_url.startswith("https://")

    @model_validator(mode="after")
    def check_oauth_settings(self) -> Self:
        for provider, names in OAUTH_SETTING_NAMES.items():
            missing_names = [name.upper() for name in names if getattr(self, name) is None]
            if len(missing_names) == len(names):
                continue
            if missing_names:
                raise ValueError(f"{provider} sign-in also needs {', '.join(missing_names)}")
            if not self.is_served_over_tls:
                raise ValueError(f"{provider} sign-in needs a PUBLIC_URL that starts with https://")
        return self


def load_settings() -> Settings:
    """Raise ValidationError when a required setting is missing or invalid."""
    return Settings()
