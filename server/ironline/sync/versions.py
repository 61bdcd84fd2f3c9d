"""The per-user version counter and the database epoch, which together form a cursor."""

from sqlalchemy import func, insert, literal, select
from sqlalchemy.orm import Session

from ironline.ids import create_id
from ironline.sync.models import Epoch, RestoredVersion, RowVersion

INITIAL_EPOCH_ID = "initial"


def get_latest_version(session: Session, user_id: str) -> int:
    query = select(func.max(RowVersion.version)).where(RowVersion.user_id == user_id)
    return session.scalar(query) or 0


def get_epoch_id(session: Session) -> str:
    query = select(Epoch.id).order_by(Epoch.sequence_number.desc()).limit(1)
    return session.scalar(query) or INITIAL_EPOCH_ID


def get_restored_version(session: Session, user_id: str, epoch_id: str) -> int:
    """Return the last version of `epoch_id` that the database holds, or 0 for an unknown epoch."""
    restored = session.get(RestoredVersion, (user_id, epoch_id))
    return restored.version if restored else 0


def start_epoch(session: Session) -> None:
    """End the current epoch, so that every phone uploads again what this database lacks."""
    counters = select(
        RowVersion.user_id, literal(get_epoch_id(session)), func.max(RowVersion.version)
    ).group_by(RowVersion.user_id)
    session.execute(
        insert(RestoredVersion).from_select(["user_id", "epoch_id", "version"], counters)
    )
    session.add(Epoch(id=create_id()))
