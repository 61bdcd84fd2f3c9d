from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, MappedColumn, declared_attr, mapped_column, synonym

from ironline.clock import get_utc_now
from ironline.database import Base
from ironline.ids import create_id


class User(Base):
    __tablename__ = "users"

    id: Mapped[str] = mapped_column(primary_key=True, default=create_id)
    email: Mapped[str] = mapped_column(unique=True)
    # Null for an account that has only signed in through an OAuth provider.
    password_hash: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)


def create_user_id_column(*, primary_key: bool = False, index: bool = False) -> MappedColumn[str]:
    """Return a reference to a user. Account deletion relies on its cascade."""
    return mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=primary_key, index=index
    )


class OwnedModel(Base):
    """A table in which a user has any number of rows."""

    __abstract__ = True

    id: Mapped[str] = mapped_column(primary_key=True, sort_order=-1)
    user_id: Mapped[str] = create_user_id_column(index=True)


class PerUserModel(Base):
    """A table in which a user has one row, whose id is the user id."""

    __abstract__ = True

    id: Mapped[str] = create_user_id_column(primary_key=True)

    @declared_attr
    def user_id(self) -> Mapped[str]:
        return synonym("id")


class LoginSession(OwnedModel):
    """One signed-in device. Deleting the row revokes every token that was issued for it."""

    __tablename__ = "login_sessions"

    expires_at: Mapped[datetime]


class DeletedAccount(Base):
    """Distinguishes a deleted account from one that is missing because a backup was restored.

    A phone erases its unsynced data only for the former.
    """

    __tablename__ = "deleted_accounts"

    user_id_digest: Mapped[str] = mapped_column(primary_key=True)
