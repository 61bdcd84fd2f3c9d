import datetime

from sqlalchemy.orm import Mapped

from ironline.media.records import MediaRecord


class PhotoCheckin(MediaRecord):
    __tablename__ = "photo_checkins"

    date: Mapped[datetime.date]
    """The user's local date at the upload."""
    image_path: Mapped[str]
    """Relative to the media directory."""
