"""An identity is keyed by issuer and subject. An equal email never joins it to an account."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from ironline.auth.models import User
from ironline.auth.service import create_user
from ironline.errors import NotFoundError
from ironline.oauth.errors import (
    EmailNotVerifiedError,
    IdentityTakenError,
    LastSignInMethodError,
    ProviderAlreadyLinkedError,
)
from ironline.oauth.models import OAuthGrant, OAuthIdentity


def load_identities(session: Session, user_id: str) -> Sequence[OAuthIdentity]:
    query = select(OAuthIdentity).filter_by(user_id=user_id).order_by(OAuthIdentity.provider)
    return session.scalars(query).all()


def find_identity(session: Session, grant: OAuthGrant) -> OAuthIdentity | None:
    return session.get(OAuthIdentity, (grant.issuer, grant.subject))


def find_or_create_user(session: Session, grant: OAuthGrant) -> User:
    if identity := find_identity(session, grant):
        identity.refresh_token = grant.refresh_token or identity.refresh_token
        return session.get_one(User, identity.user_id)
    if grant.verified_email is None:
        raise EmailNotVerifiedError(f"provider {grant.provider} returned no verified email")
    user = create_user(session, grant.verified_email, password_hash=None)
    add_identity(session, user, grant)
    return user


def add_identity(session: Session, user: User, grant: OAuthGrant) -> None:
    if any(identity.provider == grant.provider for identity in load_identities(session, user.id)):
        raise ProviderAlreadyLinkedError(f"provider {grant.provider} is already linked")
    if find_identity(session, grant):
        raise IdentityTakenError("identity is linked to another account")
    session.add(
        OAuthIdentity(
            issuer=grant.issuer,
            subject=grant.subject,
            user_id=user.id,
            provider=grant.provider,
            has_account_email=grant.verified_email == user.email,
            refresh_token=grant.refresh_token,
        )
    )


def remove_identity(session: Session, user: User, provider_name: str) -> OAuthIdentity:
    identities = {identity.provider: identity for identity in load_identities(session, user.id)}
    if provider_name not in identities:
        raise NotFoundError(f"provider {provider_name} is not linked")
    if user.password_hash is None and len(identities) == 1:
        raise LastSignInMethodError(f"provider {provider_name} is the only way to sign in")
    session.delete(identities[provider_name])
    return identities[provider_name]


def remove_identities_of_other_emails(session: Session, user_id: str) -> list[OAuthIdentity]:
    """Unlink and return each identity that may belong to someone other than the email's owner.

    Sign-up does not verify the email, so whoever linked such an identity may not own the address.
    """
    identities = [
        identity for identity in load_identities(session, user_id) if not identity.has_account_email
    ]
    for identity in identities:
        session.delete(identity)
    return identities
