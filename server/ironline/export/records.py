"""Loads everything that the server stores about one user."""

from dataclasses import dataclass
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, or_, select
from sqlalchemy.orm import Session

from ironline.auth.models import User
from ironline.crews.models import Crew, CrewMember, PastCrewMembership
from ironline.feed.models import Heart
from ironline.form_checks.models import FormCheck
from ironline.jobs.models import Job
from ironline.moderation.models import Block, Report
from ironline.oauth.models import OAuthIdentity
from ironline.partners.models import PartnerLink, PartnerSettings
from ironline.photos.models import PhotoCheckin
from ironline.stats.models import StatsSummary
from ironline.stats.schemas import Stats
from ironline.stats.service import load_stats
from ironline.sync.entities import MODELS, Entity
from ironline.sync.storage import load_rows
from ironline.workouts.models import WorkoutSession

# Below SQLite's limit on the parameters of one statement.
IDS_PER_QUERY = 500

Record = dict[str, Any]


@dataclass(frozen=True)
class UserData:
    # The rows of each entity have its schema in `ROW_SCHEMAS`.
    rows: dict[Entity, list[Any]]
    # None before the phone's first upload.
    stats: Stats | None
    records: dict[str, list[Record]]


def load_user_data(session: Session, user_id: str) -> UserData:
    return UserData(
        rows={entity: _load_synced_rows(session, user_id, entity) for entity in MODELS},
        stats=load_stats(session, user_id) if session.get(StatsSummary, user_id) else None,
        records={
            name: _fetch_records(session, query) for name, query in build_queries(user_id).items()
        },
    )


def build_queries(user_id: str) -> dict[str, Select[*tuple[Any, ...]]]:
    """Return the queries for what is not synced.

    They omit credentials, and the blocks and reports that other users made about this one.
    """
    return {
        "account": select(User.id, User.email, User.created_at).where(User.id == user_id),
        "linkedIdentity": select(OAuthIdentity.provider, OAuthIdentity.subject).where(
            OAuthIdentity.user_id == user_id
        ),
        "partnerSettings": select(PartnerSettings).where(PartnerSettings.user_id == user_id),
        "partnerLink": select(PartnerLink).where(
            or_(PartnerLink.from_id == user_id, PartnerLink.to_id == user_id)
        ),
        "crewMembership": select(CrewMember, Crew.name, Crew.owner_id)
        .join(Crew)
        .where(CrewMember.user_id == user_id),
        "pastCrewMembership": select(PastCrewMembership).where(
            PastCrewMembership.user_id == user_id
        ),
        "heartGiven": select(Heart).where(Heart.from_id == user_id),
        "heartReceived": select(Heart)
        .join(WorkoutSession)
        .where(WorkoutSession.user_id == user_id),
        "block": select(Block).where(Block.blocker_id == user_id),
        "report": select(Report).where(Report.reporter_id == user_id),
        "photoCheckin": select(PhotoCheckin).where(PhotoCheckin.user_id == user_id),
        "formCheck": select(FormCheck).where(FormCheck.user_id == user_id),
        "job": select(Job).where(Job.user_id == user_id),
    }


def _load_synced_rows(session: Session, user_id: str, entity: Entity) -> list[Any]:
    model = MODELS[entity]
    row_ids = session.scalars(select(model.id).where(model.user_id == user_id)).all()
    rows = [
        row
        for index in range(0, len(row_ids), IDS_PER_QUERY)
        for row in load_rows(session, entity, row_ids[index : index + IDS_PER_QUERY])
    ]
    return sorted(rows, key=lambda row: (getattr(row, "date", 0), getattr(row, "started_at_ms", 0)))


def _fetch_records(session: Session, query: Select[*tuple[Any, ...]]) -> list[Record]:
    records = session.connection().execute(query).mappings()
    return [{to_camel(name): value for name, value in record.items()} for record in records]
