from fastapi import APIRouter, BackgroundTasks

from ironline.auth.schemas import AuthSession
from ironline.dependencies import (
    ClientAddress,
    DatabaseDep,
    EventHubDep,
    MailerDep,
    RateLimiterDep,
    SettingsDep,
)
from ironline.oauth.client import revoke_refresh_tokens
from ironline.oauth.dependencies import ProvidersDep
from ironline.password_reset.schemas import PasswordResetConfirmation, PasswordResetRequest
from ironline.password_reset.service import reset_password, send_reset_code
from ironline.rate_limits import RateLimit

RESET_CALLS_PER_ADDRESS = RateLimit("password reset per address", "30/hour")
# With the attempts per code, this bounds the guesses at one account's code.
CODES_PER_EMAIL = RateLimit("reset codes per email", "5/6 hours")

router = APIRouter(prefix="/auth/password-reset", tags=["auth"])


@router.post("", status_code=204)
def request_password_reset(
    body: PasswordResetRequest,
    address: ClientAddress,
    background_tasks: BackgroundTasks,
    database: DatabaseDep,
    settings: SettingsDep,
    mailer: MailerDep,
    rate_limiter: RateLimiterDep,
) -> None:
    """Email a code after responding, so that neither body nor timing reveals an account."""
    rate_limiter.check(RESET_CALLS_PER_ADDRESS, address)
    rate_limiter.check(CODES_PER_EMAIL, body.email)
    background_tasks.add_task(send_reset_code, database, settings, mailer, body)


@router.post("/confirm")
def confirm_password_reset(
    body: PasswordResetConfirmation,
    address: ClientAddress,
    background_tasks: BackgroundTasks,
    database: DatabaseDep,
    settings: SettingsDep,
    hub: EventHubDep,
    providers: ProvidersDep,
    rate_limiter: RateLimiterDep,
) -> AuthSession:
    rate_limiter.check(RESET_CALLS_PER_ADDRESS, address)
    auth_session, unlinked_identities = reset_password(database, settings, hub, body)
    background_tasks.add_task(revoke_refresh_tokens, providers, unlinked_identities)
    return auth_session
