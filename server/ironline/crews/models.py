from datetime import date, datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ironline.auth.models import create_user_id_column
from ironline.database import Base
from ironline.ids import create_id


class Crew(Base):
    __tablename__ = "crews"

    id: Mapped[str] = mapped_column(primary_key=True, default=create_id)
    name: Mapped[str]
    invite_code: Mapped[str] = mapped_column(unique=True)
    owner_id: Mapped[str] = create_user_id_column(index=True)
    # An IANA name. It decides when the crew's week ends.
    time_zone: Mapped[str]


class CrewMember(Base):
    __tablename__ = "crew_members"

    crew_id: Mapped[str] = mapped_column(
        ForeignKey("crews.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[str] = create_user_id_column(primary_key=True, index=True)
    joined_at: Mapped[datetime]
    # The date of joined_at in the crew's time zone, for comparison with workout dates.
    joined_on: Mapped[date]


class PastCrewMembership(Base):
    """Keeps past weeks of the crew streak as they were after a member leaves."""

    __tablename__ = "past_crew_memberships"

    id: Mapped[str] = mapped_column(primary_key=True, default=create_id)
    crew_id: Mapped[str] = mapped_column(ForeignKey("crews.id", ondelete="CASCADE"), index=True)
    user_id: Mapped[str] = create_user_id_column(index=True)
    joined_on: Mapped[date]
    left_on: Mapped[date]
