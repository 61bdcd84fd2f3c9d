"""The server's side of the conversation with a provider, through Authlib."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass

import httpx2
import structlog
from authlib.integrations.starlette_client import OAuth, OAuthError, StarletteOAuth2App
from fastapi import Request
from fastapi.responses import RedirectResponse

from ironline.oauth.models import OAuthIdentity
from ironline.oauth.providers import OAuthProvider

PROVIDER_TIMEOUT_SECONDS = 10
# The standard's code and Apple's.
CANCELLATION_ERRORS = {"access_denied", "user_cancelled_authorize"}

logger = structlog.get_logger()


@dataclass(frozen=True)
class ProviderIdentity:
    issuer: str
    subject: str
    verified_email: str | None
    refresh_token: str | None


class AuthorizationError(Exception):
    def __init__(self, *, is_cancelled: bool) -> None:
        super().__init__("the provider did not authorize the sign-in")
        self.is_cancelled = is_cancelled


async def redirect_to_provider(
    provider: OAuthProvider, request: Request, callback_url: str
) -> RedirectResponse:
    client = _create_client(provider)
    try:
        return await client.authorize_redirect(request, callback_url)
    except (OAuthError, httpx2.HTTPError) as error:
        raise _convert_error(provider, error) from error


async def fetch_identity(provider: OAuthProvider, request: Request) -> ProviderIdentity:
    """Exchange the code in the callback `request`, and verify the ID token."""
    client = _create_client(provider)
    try:
        token = await client.authorize_access_token(request)
        if "userinfo" not in token:
            raise OAuthError(error="missing_id_token")
        # Google's tokens spell its issuer in two ways, so the metadata's spelling is stored.
        issuer = (await client.load_server_metadata())["issuer"]
    except (OAuthError, httpx2.HTTPError) as error:
        raise _convert_error(provider, error) from error
    claims = token["userinfo"]
    # Apple sends this boolean as a string.
    has_verified_email = claims.get("email") and claims.get("email_verified") in {True, "true"}
    return ProviderIdentity(
        issuer=issuer,
        subject=claims["sub"],
        verified_email=claims["email"].strip().lower() if has_verified_email else None,
        refresh_token=token.get("refresh_token") if provider.revocation_url else None,
    )


async def revoke_refresh_tokens(
    providers: Mapping[str, OAuthProvider], identities: Iterable[OAuthIdentity]
) -> None:
    for identity in identities:
        if identity.refresh_token and identity.provider in providers:
            await _revoke_refresh_token(providers[identity.provider], identity.refresh_token)


async def _revoke_refresh_token(provider: OAuthProvider, refresh_token: str) -> None:
    """A failure is logged only, since the identity is already deleted."""
    if provider.revocation_url is None:
        return
    form = {
        "client_id": provider.client_id,
        "client_secret": provider.create_client_secret(),
        "token": refresh_token,
        "token_type_hint": "refresh_token",
    }
    client = _create_client(provider)
    try:
        response = await client.post(provider.revocation_url, data=form, withhold_token=True)
        response.raise_for_status()
    except httpx2.HTTPError as error:
        logger.error("revocation_failed", provider=provider.name, error_type=type(error).__name__)


def _create_client(provider: OAuthProvider) -> StarletteOAuth2App:
    """A client is created per call, because a client secret can be short-lived."""
    client: StarletteOAuth2App = OAuth().register(
        provider.name,
        client_id=provider.client_id,
        client_secret=provider.create_client_secret(),
        server_metadata_url=provider.metadata_url,
        authorize_params=dict(provider.authorize_params),
        client_kwargs={
            "scope": "openid email",
            "token_endpoint_auth_method": "client_secret_post",
            "timeout": PROVIDER_TIMEOUT_SECONDS,
            **provider.client_options,
        },
    )
    return client


def _convert_error(provider: OAuthProvider, error: Exception) -> AuthorizationError:
    reason = error.error if isinstance(error, OAuthError) else type(error).__name__
    is_cancelled = reason in CANCELLATION_ERRORS
    if not is_cancelled:
        logger.warning("authorization_failed", provider=provider.name, reason=reason)
    return AuthorizationError(is_cancelled=is_cancelled)
