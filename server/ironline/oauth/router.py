"""Social sign-in. No URL carries a token: the deep link holds a code that needs a PKCE verifier."""

from typing import Annotated

from authlib.common.urls import add_params_to_uri
from fastapi import APIRouter, Query, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import RedirectResponse

from ironline.auth.schemas import AuthSession
from ironline.auth.sessions import open_session
from ironline.dependencies import ClientAddress, DatabaseDep, RateLimiterDep, SettingsDep
from ironline.errors import InvalidValueError, NotFoundError
from ironline.oauth.client import AuthorizationError, fetch_identity, redirect_to_provider
from ironline.oauth.dependencies import ProviderDep, ProvidersDep
from ironline.oauth.grants import create_grant, redeem_grant
from ironline.oauth.identities import find_or_create_user
from ironline.oauth.schemas import OauthProof, OauthProviderInfo, OauthStart
from ironline.rate_limits import RateLimit

OAUTH_CALLS_PER_ADDRESS = RateLimit("social sign-in per address", "60/minute")
START_SESSION_KEY = "start"

router = APIRouter(prefix="/auth", tags=["oauth"])


@router.get("/providers")
def list_oauth_providers(providers: ProvidersDep) -> list[OauthProviderInfo]:
    return [
        OauthProviderInfo(name=provider.name, display_name=provider.display_name)
        for provider in providers.values()
    ]


@router.get("/oauth/{provider}/start", status_code=302, response_class=RedirectResponse)
async def start_oauth(
    start: Annotated[OauthStart, Query()],
    provider: ProviderDep,
    request: Request,
    address: ClientAddress,
    settings: SettingsDep,
    rate_limiter: RateLimiterDep,
) -> RedirectResponse:
    """Opened in a browser. The flow ends at `redirectUri`, with `code` or `error` in its query."""
    rate_limiter.check(OAUTH_CALLS_PER_ADDRESS, address)
    if not settings.oauth_app_redirect_pattern.fullmatch(start.redirect_uri):
        raise InvalidValueError("redirectUri is not the app's deep link", field="redirectUri")
    request.session[START_SESSION_KEY] = start.model_dump()
    base_url = (settings.public_url or str(request.base_url)).rstrip("/")
    callback_url = f"{base_url}/auth/oauth/{provider.name}/callback"
    try:
        return await redirect_to_provider(provider, request, callback_url)
    except AuthorizationError:
        return _redirect_to_app(start, error="failed")


# Only providers call this route, so the app's client has no use for it.
@router.api_route("/oauth/{provider}/callback", methods=["GET", "POST"], include_in_schema=False)
async def finish_oauth(
    provider: ProviderDep,
    request: Request,
    address: ClientAddress,
    database: DatabaseDep,
    settings: SettingsDep,
    rate_limiter: RateLimiterDep,
) -> RedirectResponse:
    rate_limiter.check(OAUTH_CALLS_PER_ADDRESS, address)
    if START_SESSION_KEY not in request.session:
        raise NotFoundError("this browser has no sign-in in progress")
    start = OauthStart.model_validate(request.session.pop(START_SESSION_KEY))
    try:
        identity = await fetch_identity(provider, request)
    except AuthorizationError as error:
        return _redirect_to_app(start, error="cancelled" if error.is_cancelled else "failed")
    code = await run_in_threadpool(
        create_grant, database, settings, provider.name, identity, start.code_challenge
    )
    return _redirect_to_app(start, code=code)


@router.post("/oauth/exchange")
def exchange_oauth_code(
    body: OauthProof,
    address: ClientAddress,
    database: DatabaseDep,
    settings: SettingsDep,
    rate_limiter: RateLimiterDep,
) -> AuthSession:
    """Sign in with the identity behind the code, creating its account on first use."""
    rate_limiter.check(OAUTH_CALLS_PER_ADDRESS, address)
    grant = redeem_grant(database, settings, body)
    with database.write() as session:
        return open_session(session, settings, find_or_create_user(session, grant))


def _redirect_to_app(start: OauthStart, **params: str) -> RedirectResponse:
    return RedirectResponse(add_params_to_uri(start.redirect_uri, params), status_code=302)
