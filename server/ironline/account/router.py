from fastapi import APIRouter, BackgroundTasks

from ironline.account.credentials import reauthenticate, replace_password
from ironline.account.deletion import erase_account
from ironline.account.schemas import Account, PasswordChange, Reauthentication
from ironline.auth.dependencies import CurrentCaller, CurrentUserId
from ironline.auth.service import load_user
from ironline.auth.sessions import load_login_session
from ironline.dependencies import DatabaseDep, EventHubDep, RateLimiterDep, SettingsDep
from ironline.oauth.client import revoke_refresh_tokens
from ironline.oauth.dependencies import ProvidersDep
from ironline.oauth.grants import redeem_grant
from ironline.oauth.identities import add_identity, load_identities, remove_identity
from ironline.oauth.schemas import OauthProof
from ironline.rate_limits import RateLimit

REAUTHENTICATIONS_PER_USER = RateLimit("re-authentication per user", "10/15 minutes")

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
def get_account(user_id: CurrentUserId, database: DatabaseDep) -> Account:
    with database.read() as session:
        user = load_user(session, user_id)
        identities = load_identities(session, user_id)
    return Account(
        email=user.email,
        has_password=user.password_hash is not None,
        linked_providers=[identity.provider for identity in identities],
    )


@router.delete("", status_code=204)
def delete_account(
    body: Reauthentication,
    user_id: CurrentUserId,
    background_tasks: BackgroundTasks,
    database: DatabaseDep,
    settings: SettingsDep,
    hub: EventHubDep,
    providers: ProvidersDep,
    rate_limiter: RateLimiterDep,
) -> None:
    rate_limiter.check(REAUTHENTICATIONS_PER_USER, user_id)
    reauthenticate(database, settings, user_id, body)
    identities = erase_account(database, settings, hub, user_id)
    background_tasks.add_task(revoke_refresh_tokens, providers, identities)


@router.put("/password", status_code=204)
def change_password(
    body: PasswordChange,
    caller: CurrentCaller,
    database: DatabaseDep,
    settings: SettingsDep,
    hub: EventHubDep,
    rate_limiter: RateLimiterDep,
) -> None:
    rate_limiter.check(REAUTHENTICATIONS_PER_USER, caller.user_id)
    replace_password(database, settings, hub, caller, body)


@router.post("/identities", status_code=204)
def link_identity(
    body: OauthProof, caller: CurrentCaller, database: DatabaseDep, settings: SettingsDep
) -> None:
    grant = redeem_grant(database, settings, body)
    with database.write() as session:
        # A password reset since authentication must not be followed by a new identity.
        load_login_session(session, caller)
        add_identity(session, load_user(session, caller.user_id), grant)


@router.delete("/identities/{provider}", status_code=204)
def unlink_identity(
    provider: str,
    user_id: CurrentUserId,
    background_tasks: BackgroundTasks,
    database: DatabaseDep,
    providers: ProvidersDep,
) -> None:
    with database.write() as session:
        identity = remove_identity(session, load_user(session, user_id), provider)
    background_tasks.add_task(revoke_refresh_tokens, providers, [identity])
