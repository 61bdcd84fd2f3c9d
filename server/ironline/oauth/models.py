from datetime import datetime

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from ironline.auth.models import create_user_id_column
from ironline.database import Base


class OAuthIdentity(Base):
    __tablename__ = "oauth_identities"
    __table_args__ = (UniqueConstraint("user_id", "provider"),)

    issuer: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[str] = create_user_id_column()
    provider: Mapped[str]
    # Whether the provider verified the account's own email when the identity was linked.
    has_account_email: Mapped[bool]
    # Kept only for a provider that requires revocation when the account is deleted.
    refresh_token: Mapped[str | None]


class OAuthGrant(Base):
    """A provider's verified answer, held until the app redeems its single-use code."""

    __tablename__ = "oauth_grants"

    code_digest: Mapped[str] = mapped_column(primary_key=True)
    code_challenge: Mapped[str]
    provider: Mapped[str]
    issuer: Mapped[str]
    subject: Mapped[str]
    verified_email: Mapped[str | None]
    refresh_token: Mapped[str | None]
    expires_at: Mapped[datetime]
