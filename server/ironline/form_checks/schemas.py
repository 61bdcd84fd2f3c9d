from ironline.enums import TrackedLift
from ironline.jobs.schemas import JobState
from ironline.schemas import ApiModel, Id, TimestampMs
from ironline.vision.results import CameraView, FaultCode, SkipReason, UnclearReason


class FormCheckUploadFields(ApiModel):
    exercise_id: Id


class FormCheckJobParams(ApiModel):
    form_check_id: str


class FrameView(ApiModel):
    rep_number: int
    time_seconds: float
    image_url: str
    """The frame with the skeleton drawn on it, relative to the API's address."""


class FixView(ApiModel):
    code: FaultCode
    rep_numbers: list[int]
    frame: FrameView


class SkippedCheckView(ApiModel):
    code: FaultCode
    reason: SkipReason


class FormCheckResult(ApiModel):
    unclear_reason: UnclearReason | None
    """When set, every other field is empty."""
    rep_count: int
    view: CameraView | None
    lowering_seconds: float | None
    lifting_seconds: float | None
    frame: FrameView | None
    fixes: list[FixView]
    passed_checks: list[FaultCode]
    skipped_checks: list[SkippedCheckView]


class FormCheckView(ApiModel):
    id: str
    exercise_id: str
    lift: TrackedLift
    created_at_ms: TimestampMs
    video_url: str
    """Relative to the API's address, as is `thumbnail_url`."""
    thumbnail_url: str
    job: JobState
    result: FormCheckResult | None
