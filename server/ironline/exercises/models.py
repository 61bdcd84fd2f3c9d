from sqlalchemy.orm import Mapped

from ironline.auth.models import OwnedModel
from ironline.enums import Equipment, MuscleGroup, TrackedLift


class Exercise(OwnedModel):
    """A user's own exercise. Catalog exercises have no row, so no exercise id is a foreign key."""

    __tablename__ = "exercises"

    name: Mapped[str]
    muscle_group: Mapped[MuscleGroup]
    equipment: Mapped[Equipment]
    tracked_lift: Mapped[TrackedLift | None]
    is_assisted: Mapped[bool]
    is_custom: Mapped[bool]
    is_archived: Mapped[bool]
    merged_into_id: Mapped[str | None]
