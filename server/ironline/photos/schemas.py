from enum import StrEnum, auto

from ironline.jobs.schemas import JobState
from ironline.schemas import ApiModel, LocalDate
from ironline.vision.photo_measurement import PhotoMeasurement
from ironline.vision.photo_notes import PhotoNoteCode


class PhotoUploadFields(ApiModel):
    """The forecast fields are absent when the phone has no body forecast."""

    date: LocalDate
    forecast_date: LocalDate | None = None
    forecast_weight_kg: float | None = None
    forecast_body_fat_pct: float | None = None
    weekly_rate_kg: float | None = None


class PhotoJobParams(ApiModel):
    photo_id: str
    fields: PhotoUploadFields


class WeightDirection(StrEnum):
    LOSING = auto()
    STEADY = auto()
    GAINING = auto()


class FutureYou(ApiModel):
    direction: WeightDirection
    date: LocalDate
    weight_kg: float
    weekly_rate_kg: float
    body_fat_pct: float | None


class PhotoNoteView(ApiModel):
    code: PhotoNoteCode
    reference_date: LocalDate | None
    """The date of the earlier photo that the note compares with."""
    change_pct: int | None


class PhotoResult(ApiModel):
    notes: list[PhotoNoteView]
    future_you: FutureYou | None


class StoredPhotoResult(PhotoResult):
    measurement: PhotoMeasurement
    """Kept for the comparison with later photos, and never sent."""


class PhotoView(ApiModel):
    id: str
    date: LocalDate
    image_url: str
    """Relative to the API's address, as is `thumbnail_url`."""
    thumbnail_url: str
    job: JobState
    result: PhotoResult | None
