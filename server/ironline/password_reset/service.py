import secrets
from datetime import timedelta

from fastapi.concurrency import run_in_threadpool
from sqlalchemy.orm import Session

from ironline.auth.digests import compute_digest
from ironline.auth.passwords import hash_password
from ironline.auth.schemas import AuthSession
from ironline.auth.service import find_user_by_email
from ironline.auth.sessions import open_session, revoke_user_sessions
from ironline.clock import get_utc_now
from ironline.config import Settings
from ironline.database import Database
from ironline.emails.templates import EmailText, render_email
from ironline.errors import ApiError
from ironline.mailer import Mailer
from ironline.oauth.identities import remove_identities_of_other_emails
from ironline.oauth.models import OAuthIdentity
from ironline.password_reset.models import PasswordResetCode
from ironline.password_reset.schemas import (
    CODE_LENGTH,
    PasswordResetConfirmation,
    PasswordResetRequest,
)
from ironline.profiles.models import Profile
from ironline.realtime.hub import EventHub

CODE_LIFETIME_MINUTES = 15
MAX_FAILED_ATTEMPT_COUNT = 5


class InvalidResetCodeError(ApiError):
    code = "invalid_reset_code"


async def send_reset_code(
    database: Database, settings: Settings, mailer: Mailer, request: PasswordResetRequest
) -> None:
    if email := await run_in_threadpool(_issue_code, database, settings, request):
        await mailer.send(request.email, email.subject, email.body)


def reset_password(
    database: Database, settings: Settings, hub: EventHub, confirmation: PasswordResetConfirmation
) -> tuple[AuthSession, list[OAuthIdentity]]:
    """Set the new password and end everyone else's access.

    Return a new session, and the identities that were unlinked.
    """
    password_hash = hash_password(settings, confirmation.new_password)
    code_digest = compute_digest(settings, confirmation.code)
    with database.write() as session:
        user = find_user_by_email(session, confirmation.email)
        if user is None or not _redeem_code(session, user.id, code_digest):
            # The error would otherwise roll back the count of failed attempts.
            session.commit()
            raise InvalidResetCodeError("code is incorrect, expired or already used")
        user.password_hash = password_hash
        unlinked_identities = remove_identities_of_other_emails(session, user.id)
        revoked_session_ids = revoke_user_sessions(session, user.id)
        auth_session = open_session(session, settings, user)
    hub.close_sessions(revoked_session_ids)
    return auth_session, unlinked_identities


def _issue_code(
    database: Database, settings: Settings, request: PasswordResetRequest
) -> EmailText | None:
    """Replace the account's code and return its email, or None for an unknown address."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    with database.write() as session:
        user = find_user_by_email(session, request.email)
        if user is None:
            return None
        session.merge(
            PasswordResetCode(
                user_id=user.id,
                code_digest=compute_digest(settings, code),
                failed_attempt_count=0,
                expires_at=get_utc_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
            )
        )
        profile = session.get(Profile, user.id)
    language = profile.language if profile else request.language
    return render_email("passwordReset", language, code=code, minutes=CODE_LIFETIME_MINUTES)


def _redeem_code(session: Session, user_id: str, code_digest: str) -> bool:
    stored = session.get(PasswordResetCode, user_id)
    if (
        stored is None
        or stored.expires_at <= get_utc_now()
        or stored.failed_attempt_count >= MAX_FAILED_ATTEMPT_COUNT
    ):
        return False
    if not secrets.compare_digest(stored.code_digest, code_digest):
        stored.failed_attempt_count += 1
        return False
    session.delete(stored)
    return True
