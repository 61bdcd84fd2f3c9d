from sqlalchemy.orm import Mapped

from ironline.enums import TrackedLift
from ironline.media.records import MediaRecord


class FormCheck(MediaRecord):
    __tablename__ = "form_checks"

    exercise_id: Mapped[str]
    lift: Mapped[TrackedLift]
    """The exercise's tracked lift at the upload; the user can change it on a custom exercise."""
    video_path: Mapped[str]
    """Relative to the media directory."""
