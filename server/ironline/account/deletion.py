from collections.abc import Sequence

from sqlalchemy import delete, or_, tuple_
from sqlalchemy.orm import Session

from ironline.auth.digests import compute_digest
from ironline.auth.models import DeletedAccount, User
from ironline.auth.service import load_user
from ironline.auth.sessions import revoke_user_sessions
from ironline.config import Settings
from ironline.crews.membership import leave_all_crews
from ironline.database import Database
from ironline.feed.visibility import load_audience_ids
from ironline.media.storage import delete_user_media
from ironline.oauth.identities import load_identities
from ironline.oauth.models import OAuthGrant, OAuthIdentity
from ironline.realtime.events import CREW_CHANGED
from ironline.realtime.hub import EventHub


def erase_account(
    database: Database, settings: Settings, hub: EventHub, user_id: str
) -> Sequence[OAuthIdentity]:
    """Delete every row and file of the user, and return the identities that were linked.

    Rows cascade from the user, jobs included: a worker discards the result of a deleted job.
    """
    with database.write() as session:
        user = load_user(session, user_id)
        identities = load_identities(session, user_id)
        audience_ids = load_audience_ids(session, user_id)
        leave_all_crews(session, user_id)
        _delete_unredeemed_grants(session, user, identities)
        revoked_session_ids = revoke_user_sessions(session, user_id)
        session.delete(user)
        session.add(DeletedAccount(user_id_digest=compute_digest(settings, user_id)))
    hub.close_sessions(revoked_session_ids)
    hub.publish(audience_ids, CREW_CHANGED)
    delete_user_media(settings, user_id)
    return identities


def _delete_unredeemed_grants(
    session: Session, user: User, identities: Sequence[OAuthIdentity]
) -> None:
    """A grant precedes its account, so it has no foreign key to cascade along."""
    identity_keys = [(identity.issuer, identity.subject) for identity in identities]
    session.execute(
        delete(OAuthGrant).where(
            or_(
                OAuthGrant.verified_email == user.email,
                tuple_(OAuthGrant.issuer, OAuthGrant.subject).in_(identity_keys),
            )
        )
    )
