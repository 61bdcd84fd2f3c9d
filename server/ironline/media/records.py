"""What photo check-ins and form checks share: an owner, a directory of files and a job."""

from datetime import datetime
from typing import TypeVar

from sqlalchemy import ForeignKey, Select, select
from sqlalchemy.orm import Mapped, Session, mapped_column

from ironline.auth.models import OwnedModel
from ironline.config import Settings
from ironline.database import Database
from ironline.errors import NotFoundError
from ironline.jobs.models import Job
from ironline.media.storage import get_record_directory, remove_directory


class MediaRecord(OwnedModel):
    """The status and the analysis result are those of the job."""

    __abstract__ = True

    job_id: Mapped[str] = mapped_column(ForeignKey("jobs.id", ondelete="CASCADE"), unique=True)
    created_at: Mapped[datetime]


RecordT = TypeVar("RecordT", bound=MediaRecord)


def select_records(model: type[RecordT], user_id: str) -> Select[RecordT, Job]:
    """Select the user's records with their jobs, newest first."""
    return (
        select(model, Job)
        .join(Job, Job.id == model.job_id)
        .where(model.user_id == user_id)
        .order_by(model.created_at.desc())
    )


def load_record(
    session: Session, model: type[RecordT], user_id: str, record_id: str
) -> tuple[RecordT, Job]:
    row = session.execute(select_records(model, user_id).where(model.id == record_id)).first()
    if row is None:
        raise NotFoundError(f"{model.__name__} id {record_id} does not exist")
    record, job = row
    return record, job


def delete_record(
    database: Database, settings: Settings, model: type[MediaRecord], user_id: str, record_id: str
) -> None:
    with database.write() as session:
        _, job = load_record(session, model, user_id, record_id)
        # The record goes with its job, by cascade.
        session.delete(job)
    remove_directory(get_record_directory(settings, user_id, record_id))
