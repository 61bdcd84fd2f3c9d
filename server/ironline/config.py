"""Settings, read from the environment and `.env`. `.env.example` describes each one."""

import re
from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, hide_input_in_errors=True
    )

    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)
    public_url: str
    database_url: str
    redis_url: str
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

    oauth_app_redirect_pattern: re.Pattern[str] = re.compile("ironline://oauth")
    google_client_id: str | None = None
    google_client_secret: SecretStr | None = None
    apple_client_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key_file: Path | None = None


def load_settings() -> Settings:
    """Raise ValidationError when a required setting is missing or invalid."""
    return Settings()
