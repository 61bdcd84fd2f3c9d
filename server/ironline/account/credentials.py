from sqlalchemy import select, update

from ironline.account.schemas import PasswordChange, Reauthentication
from ironline.auth.errors import InvalidCredentialsError
from ironline.auth.models import User
from ironline.auth.passwords import hash_password, verify_password
from ironline.auth.sessions import Caller, revoke_user_sessions
from ironline.config import Settings
from ironline.database import Database
from ironline.oauth.grants import redeem_grant
from ironline.oauth.identities import find_identity
from ironline.realtime.hub import EventHub


def reauthenticate(
    database: Database, settings: Settings, user_id: str, proof: Reauthentication
) -> None:
    """Raise an ApiError unless `proof` shows that the account's owner holds the phone."""
    if proof.oauth is None:
        _check_password(database, settings, user_id, proof.password or "")
        return
    grant = redeem_grant(database, settings, proof.oauth)
    with database.read() as session:
        identity = find_identity(session, grant)
    if identity is None or identity.user_id != user_id:
        raise InvalidCredentialsError("identity is not linked to this account")


def replace_password(
    database: Database, settings: Settings, hub: EventHub, caller: Caller, change: PasswordChange
) -> None:
    """Set the new password and revoke every session except the caller's."""
    old_hash = _check_password(database, settings, caller.user_id, change.current_password)
    new_hash = hash_password(settings, change.new_password)
    with database.write() as session:
        # The password can have been reset while the hashes were being computed.
        is_unchanged = (User.id == caller.user_id) & (User.password_hash == old_hash)
        statement = update(User).where(is_unchanged).values(password_hash=new_hash)
        if session.scalar(statement.returning(User.id)) is None:
            raise InvalidCredentialsError("password was changed by another request")
        revoked_session_ids = revoke_user_sessions(session, caller.user_id, caller.session_id)
    hub.close_sessions(revoked_session_ids)


def _check_password(
    database: Database, settings: Settings, user_id: str, password: str
) -> str | None:
    """Return the hash that `password` matches."""
    with database.read() as session:
        password_hash = session.scalar(select(User.password_hash).where(User.id == user_id))
    if not verify_password(settings, password, password_hash):
        raise InvalidCredentialsError("password is incorrect")
    return password_hash
