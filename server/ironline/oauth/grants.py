"""Single-use codes that carry a verified identity from the browser to the app."""

import secrets
from dataclasses import asdict
from datetime import timedelta

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from sqlalchemy import delete

from ironline.auth.digests import compute_digest
from ironline.clock import get_utc_now
from ironline.config import Settings
from ironline.database import Database
from ironline.oauth.client import ProviderIdentity
from ironline.oauth.errors import InvalidOAuthCodeError
from ironline.oauth.models import OAuthGrant
from ironline.oauth.schemas import OauthProof

CODE_LIFETIME = timedelta(seconds=60)


def create_grant(
    database: Database,
    settings: Settings,
    provider_name: str,
    identity: ProviderIdentity,
    code_challenge: str,
) -> str:
    """Return the code for the deep link."""
    code = secrets.token_urlsafe()
    now = get_utc_now()
    grant = OAuthGrant(
        code_digest=compute_digest(settings, code),
        code_challenge=code_challenge,
        provider=provider_name,
        expires_at=now + CODE_LIFETIME,
        **asdict(identity),
    )
    with database.write() as session:
        session.execute(delete(OAuthGrant).where(OAuthGrant.expires_at <= now))
        session.add(grant)
    return code


def redeem_grant(database: Database, settings: Settings, proof: OauthProof) -> OAuthGrant:
    """Consume the code in its own transaction, so that a failed attempt also uses it up."""
    with database.write() as session:
        grant = session.get(OAuthGrant, compute_digest(settings, proof.code))
        if grant:
            session.delete(grant)
    if (
        grant is None
        or grant.expires_at <= get_utc_now()
        or grant.code_challenge != create_s256_code_challenge(proof.code_verifier)
    ):
        raise InvalidOAuthCodeError("code is unknown, expired or does not match codeVerifier")
    return grant
