from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from ironline.auth.models import OwnedModel


class JobKind(StrEnum):
    FOOD_ADJUSTMENT = "food_adjustment"
    PHOTO_NOTES = "photo_notes"
    FORM_CHECK = "form_check"


class JobStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"


class Job(OwnedModel):
    __tablename__ = "jobs"

    kind: Mapped[JobKind]
    # Stays PENDING after a timeout. Use service.describe_job for the effective status.
    status: Mapped[JobStatus]
    params: Mapped[dict[str, Any]] = mapped_column(JSON)
    result: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    error_code: Mapped[str | None]
    # The time of creation or of the latest retry. It also identifies the current attempt.
    queued_at: Mapped[datetime]
