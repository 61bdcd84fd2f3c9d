from fastapi import APIRouter

from ironline.auth.dependencies import CurrentCaller
from ironline.auth.schemas import AuthSession, LoginRequest, SignupRequest
from ironline.auth.service import log_in_with_password, sign_up_with_password
from ironline.auth.sessions import extend_session, revoke_session
from ironline.dependencies import (
    ClientAddress,
    DatabaseDep,
    EventHubDep,
    RateLimiterDep,
    SettingsDep,
)
from ironline.rate_limits import RateLimit

SIGNUPS_PER_ADDRESS = RateLimit("sign-up per address", "20/hour")
LOGINS_PER_ADDRESS = RateLimit("sign-in per address", "30/minute")
LOGINS_PER_EMAIL = RateLimit("sign-in per email", "10/15 minutes")

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=201)
def sign_up(
    body: SignupRequest,
    address: ClientAddress,
    database: DatabaseDep,
    settings: SettingsDep,
    rate_limiter: RateLimiterDep,
) -> AuthSession:
    rate_limiter.check(SIGNUPS_PER_ADDRESS, address)
    return sign_up_with_password(database, settings, body.email, body.password)


@router.post("/login")
def log_in(
    body: LoginRequest,
    address: ClientAddress,
    database: DatabaseDep,
    settings: SettingsDep,
    rate_limiter: RateLimiterDep,
) -> AuthSession:
    rate_limiter.check(LOGINS_PER_ADDRESS, address)
    rate_limiter.check(LOGINS_PER_EMAIL, body.email)
    return log_in_with_password(database, settings, body.email, body.password)


@router.post("/refresh")
def refresh_session(
    caller: CurrentCaller, database: DatabaseDep, settings: SettingsDep
) -> AuthSession:
    """Issue a token with a later expiry. The previous one stays valid until its own."""
    with database.write() as session:
        return extend_session(session, settings, caller)


@router.post("/logout", status_code=204)
def log_out(caller: CurrentCaller, database: DatabaseDep, hub: EventHubDep) -> None:
    with database.write() as session:
        revoke_session(session, caller.session_id)
    hub.close_sessions([caller.session_id])
