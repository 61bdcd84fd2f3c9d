"""Server-side sessions and the bearer tokens that refer to them."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import jwt
from sqlalchemy import delete
from sqlalchemy.orm import Session

from ironline.auth.digests import compute_digest
from ironline.auth.errors import AccountDeletedError, InvalidTokenError
from ironline.auth.models import DeletedAccount, LoginSession, User
from ironline.auth.schemas import AuthSession
from ironline.clock import get_utc_now
from ironline.config import Settings
from ironline.database import Database
from ironline.ids import create_id

TOKEN_LIFETIME = timedelta(days=90)
JWT_ALGORITHM = "HS256"


@dataclass(frozen=True)
class Caller:
    user_id: str
    session_id: str
    expires_at: datetime


def open_session(session: Session, settings: Settings, user: User) -> AuthSession:
    session.execute(
        delete(LoginSession).where(
            LoginSession.user_id == user.id, LoginSession.expires_at <= get_utc_now()
        )
    )
    login_session = LoginSession(id=create_id(), user_id=user.id)
    auth_session = _issue_token(settings, user, login_session)
    session.add(login_session)
    return auth_session


def load_login_session(session: Session, caller: Caller) -> LoginSession:
    """Return the caller's row, which another request can have revoked since authentication."""
    login_session = session.get(LoginSession, caller.session_id)
    if login_session is None:
        raise InvalidTokenError("session was revoked")
    return login_session


def extend_session(session: Session, settings: Settings, caller: Caller) -> AuthSession:
    login_session = load_login_session(session, caller)
    return _issue_token(settings, session.get_one(User, caller.user_id), login_session)


def revoke_session(session: Session, session_id: str) -> None:
    session.execute(delete(LoginSession).where(LoginSession.id == session_id))


def revoke_user_sessions(
    session: Session, user_id: str, kept_session_id: str | None = None
) -> list[str]:
    """Return the ids of the revoked sessions, whose sockets the caller closes after the commit."""
    statement = (
        delete(LoginSession)
        .where(LoginSession.user_id == user_id, LoginSession.id != kept_session_id)
        .returning(LoginSession.id)
    )
    return list(session.scalars(statement))


def authenticate_token(database: Database, settings: Settings, token: str) -> Caller:
    """Return who `token` belongs to, or raise InvalidTokenError or AccountDeletedError."""
    caller = _decode_token(settings, token)
    with database.read() as session:
        if session.get(LoginSession, caller.session_id) is None:
            if session.get(DeletedAccount, compute_digest(settings, caller.user_id)):
                raise AccountDeletedError("account was deleted")
            raise InvalidTokenError("session was revoked")
    if caller.expires_at <= get_utc_now():
        raise InvalidTokenError("token has expired")
    return caller


def _load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), JWT_ALGORITHM)


def _issue_token(settings: Settings, user: User, login_session: LoginSession) -> AuthSession:
    login_session.expires_at = get_utc_now() + TOKEN_LIFETIME
    claims = {"sub": user.id, "sid": login_session.id, "exp": login_session.expires_at}
    token = jwt.encode(claims, _load_key(settings), JWT_ALGORITHM)
    return AuthSession(token=token, user_id=user.id, email=user.email)


def _decode_token(settings: Settings, token: str) -> Caller:
    try:
        # The caller checks the expiry last, so that an old token still reports a deleted account.
        claims = jwt.decode(
            token,
            _load_key(settings),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["sub", "sid", "exp"], "verify_exp": False},
        )
    except (jwt.InvalidTokenError, UnicodeError) as error:
        raise InvalidTokenError("token is malformed or has an invalid signature") from error
    return Caller(claims["sub"], claims["sid"], datetime.fromtimestamp(claims["exp"], UTC))
