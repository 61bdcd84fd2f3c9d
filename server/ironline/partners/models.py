from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from ironline.auth.models import create_user_id_column
from ironline.database import Base
from ironline.ids import create_id


class LinkStatus(StrEnum):
    REQUESTED = "requested"
    ACCEPTED = "accepted"
    DECLINED = "declined"


class PartnerSettings(Base):
    """Never synced: a stale queued write must not make a user visible again."""

    __tablename__ = "partner_settings"
    __table_args__ = (
        # Covers the bounding-box query.
        Index(None, "discoverable", "gym_lat", "gym_lng", "user_id"),
    )

    user_id: Mapped[str] = create_user_id_column(primary_key=True)
    discoverable: Mapped[bool] = mapped_column(default=False)
    gym_lat: Mapped[float | None]
    gym_lng: Mapped[float | None]
    # Set when the coordinates are a city's center instead of a device position.
    gym_city_name: Mapped[str | None]
    contact_line: Mapped[str] = mapped_column(default="")


class PartnerLink(Base):
    """Two users have at most one link, in the direction of the latest request."""

    __tablename__ = "partner_links"
    __table_args__ = (UniqueConstraint("from_id", "to_id"),)

    id: Mapped[str] = mapped_column(primary_key=True, default=create_id)
    from_id: Mapped[str] = create_user_id_column()
    to_id: Mapped[str] = create_user_id_column(index=True)
    status: Mapped[LinkStatus]
    # At the time of the request. Screens show the current value.
    compatibility: Mapped[int | None]
    updated_at: Mapped[datetime]
