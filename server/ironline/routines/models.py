from typing import Any

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from ironline.auth.models import OwnedModel


class Routine(OwnedModel):
    __tablename__ = "routines"

    name: Mapped[str]
    position: Mapped[float]
    exercises: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
