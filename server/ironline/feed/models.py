from datetime import datetime

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from ironline.auth.models import create_user_id_column
from ironline.database import Base
from ironline.ids import create_id


class Heart(Base):
    __tablename__ = "hearts"
    __table_args__ = (UniqueConstraint("session_id", "from_id"),)

    id: Mapped[str] = mapped_column(primary_key=True, default=create_id)
    from_id: Mapped[str] = create_user_id_column(index=True)
    session_id: Mapped[str] = mapped_column(ForeignKey("workout_sessions.id", ondelete="CASCADE"))
    created_at: Mapped[datetime]
