from sqlalchemy import select
from sqlalchemy.orm import Session

from ironline.auth.errors import AccountDeletedError, EmailTakenError, InvalidCredentialsError
from ironline.auth.models import User
from ironline.auth.passwords import hash_password, verify_password
from ironline.auth.schemas import AuthSession
from ironline.auth.sessions import open_session
from ironline.config import Settings
from ironline.database import Database


def load_user(session: Session, user_id: str) -> User:
    """Return the caller's row, which another request can have deleted since authentication."""
    user = session.get(User, user_id)
    if user is None:
        raise AccountDeletedError("account was deleted")
    return user


def find_user_by_email(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def create_user(session: Session, email: str, password_hash: str | None) -> User:
    if find_user_by_email(session, email):
        raise EmailTakenError("email belongs to an existing account")
    user = User(email=email, password_hash=password_hash)
    session.add(user)
    session.flush()
    return user


def sign_up_with_password(
    database: Database, settings: Settings, email: str, password: str
) -> AuthSession:
    password_hash = hash_password(settings, password)
    with database.write() as session:
        return open_session(session, settings, create_user(session, email, password_hash))


def log_in_with_password(
    database: Database, settings: Settings, email: str, password: str
) -> AuthSession:
    with database.read() as session:
        password_hash = session.scalar(select(User.password_hash).where(User.email == email))
    if verify_password(settings, password, password_hash):
        with database.write() as session:
            user = find_user_by_email(session, email)
            # The password can have been reset while the hash was being verified.
            if user and user.password_hash == password_hash:
                return open_session(session, settings, user)
    raise InvalidCredentialsError("email or password is incorrect")
