from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from ironline.auth.models import create_user_id_column
from ironline.database import Base
from ironline.sync.entities import Entity


class RowVersion(Base):
    """The owner and the latest version of a synced row. It outlives the row as its tombstone."""

    __tablename__ = "row_versions"
    __table_args__ = (UniqueConstraint("user_id", "version"), {"sqlite_with_rowid": False})

    row_id: Mapped[str] = mapped_column(primary_key=True)
    entity: Mapped[Entity] = mapped_column(primary_key=True)
    user_id: Mapped[str] = create_user_id_column()
    version: Mapped[int]
    is_deleted: Mapped[bool]


class AppliedOperation(Base):
    __tablename__ = "applied_operations"
    __table_args__ = ({"sqlite_with_rowid": False},)

    user_id: Mapped[str] = create_user_id_column(primary_key=True)
    operation_id: Mapped[str] = mapped_column(primary_key=True)
    version: Mapped[int]


class Epoch(Base):
    """A period of the database's history that began with a restore. The highest is current."""

    __tablename__ = "epochs"

    sequence_number: Mapped[int] = mapped_column(primary_key=True)
    id: Mapped[str]


class RestoredVersion(Base):
    """A user's version counter in the backup whose restore ended `epoch_id`."""

    __tablename__ = "restored_versions"

    user_id: Mapped[str] = create_user_id_column(primary_key=True)
    epoch_id: Mapped[str] = mapped_column(primary_key=True)
    version: Mapped[int]
