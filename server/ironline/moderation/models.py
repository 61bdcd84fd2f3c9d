from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from ironline.auth.models import create_user_id_column
from ironline.database import Base
from ironline.ids import create_id


class Block(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[str] = create_user_id_column(primary_key=True)
    blocked_id: Mapped[str] = create_user_id_column(primary_key=True, index=True)


class Report(Base):
    """Stored as well as emailed, so that a mail outage loses no report."""

    __tablename__ = "reports"

    id: Mapped[str] = mapped_column(primary_key=True, default=create_id)
    reporter_id: Mapped[str] = create_user_id_column(index=True)
    reported_id: Mapped[str] = create_user_id_column(index=True)
    reason: Mapped[str]
    details: Mapped[str]
    created_at: Mapped[datetime]
