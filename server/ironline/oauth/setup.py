from collections.abc import Sequence

from fastapi import FastAPI
from starlette.middleware.sessions import SessionMiddleware

from ironline.auth.digests import compute_digest
from ironline.config import Settings
from ironline.oauth.providers import OAuthProvider

FLOW_TIMEOUT_SECONDS = 15 * 60


def configure_oauth(app: FastAPI, settings: Settings, providers: Sequence[OAuthProvider]) -> None:
    """Register `providers`, and the signed cookie that ties a callback to its browser."""
    app.state.oauth_providers = {provider.name: provider for provider in providers}
    app.add_middleware(
        SessionMiddleware,
        secret_key=compute_digest(settings, "oauth cookie"),
        session_cookie="oauth_flow",
        path="/auth/oauth",
        max_age=FLOW_TIMEOUT_SECONDS,
        # Apple's callback is a cross-site POST. Browsers accept SameSite=None only over TLS.
        same_site="none" if settings.is_served_over_tls else "lax",
        https_only=settings.is_served_over_tls,
    )
