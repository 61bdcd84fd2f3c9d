"""The OpenID Connect providers that the settings enable."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from datetime import timedelta
from functools import partial
from typing import Any

import jwt

from ironline.clock import get_utc_now
from ironline.config import Settings

APPLE_ISSUER = "https://appleid.apple.com"
APPLE_SECRET_LIFETIME = timedelta(minutes=10)


@dataclass(frozen=True)
class OAuthProvider:
    name: str
    display_name: str
    metadata_url: str
    client_id: str
    create_client_secret: Callable[[], str]
    authorize_params: Mapping[str, str] = field(default_factory=dict)
    # Further arguments of Authlib's HTTP client.
    client_options: Mapping[str, Any] = field(default_factory=dict)
    # Set when the provider requires revoking its refresh token on account deletion.
    revocation_url: str | None = None


def load_providers(settings: Settings) -> list[OAuthProvider]:
    providers = []
    if settings.apple_client_id:
        providers.append(
            OAuthProvider(
                name="apple",
                display_name="Apple",
                metadata_url=f"{APPLE_ISSUER}/.well-known/openid-configuration",
                client_id=settings.apple_client_id,
                create_client_secret=partial(_create_apple_client_secret, settings),
                # Apple requires a form post whenever the email scope is requested.
                authorize_params={"response_mode": "form_post"},
                revocation_url=f"{APPLE_ISSUER}/auth/revoke",
            )
        )
    if settings.google_client_id and settings.google_client_secret:
        providers.append(
            OAuthProvider(
                name="google",
                display_name="Google",
                metadata_url="https://accounts.google.com/.well-known/openid-configuration",
                client_id=settings.google_client_id,
                create_client_secret=settings.google_client_secret.get_secret_value,
                authorize_params={"prompt": "select_account"},
                client_options={"code_challenge_method": "S256"},
            )
        )
    return providers


def _create_apple_client_secret(settings: Settings) -> str:
    """Apple takes a short-lived JWT, signed with the team's key, in place of a fixed secret."""
    assert settings.apple_private_key_file, "Settings requires all of Apple's values or none"
    now = get_utc_now()
    claims = {
        "iss": settings.apple_team_id,
        "sub": settings.apple_client_id,
        "aud": APPLE_ISSUER,
        "iat": now,
        "exp": now + APPLE_SECRET_LIFETIME,
    }
    key = jwt.Key.load(settings.apple_private_key_file.read_bytes(), "ES256")
    return jwt.encode(claims, key, "ES256", headers={"kid": settings.apple_key_id})
