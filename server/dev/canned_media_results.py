"""What the canned job stand-in returns for a photo and a video, whatever they show."""

from ironline.form_checks.schemas import (
    FixView,
    FormCheckJobParams,
    FormCheckResult,
    FrameView,
    SkippedCheckView,
)
from ironline.jobs.runner import JobContext
from ironline.photos.future_you import project_future_you
from ironline.photos.schemas import PhotoJobParams, PhotoNoteView, StoredPhotoResult
from ironline.vision.photo_measurement import PhotoMeasurement
from ironline.vision.photo_notes import PhotoNoteCode
from ironline.vision.results import CameraView, FaultCode, SkipReason


def build_canned_photo_result(context: JobContext) -> StoredPhotoResult:
    codes = [PhotoNoteCode.FRONT_BASELINE, PhotoNoteCode.WELL_FRAMED, PhotoNoteCode.WELL_LIT]
    return StoredPhotoResult(
        notes=[PhotoNoteView(code=code, reference_date=None, change_pct=None) for code in codes],
        future_you=project_future_you(PhotoJobParams.model_validate(context.params).fields),
        measurement=PhotoMeasurement(brightness=0.5, body=None),
    )


def build_canned_form_check_result(context: JobContext) -> FormCheckResult:
    form_check_id = FormCheckJobParams.model_validate(context.params).form_check_id
    frame = FrameView(
        rep_number=4, time_seconds=0, image_url=f"/formchecks/{form_check_id}/thumbnail"
    )
    return FormCheckResult(
        unclear_reason=None,
        rep_count=5,
        view=CameraView.SIDE,
        lowering_seconds=1.8,
        lifting_seconds=1.1,
        frame=frame,
        fixes=[FixView(code=FaultCode.SHALLOW_DEPTH, rep_numbers=[4, 5], frame=frame)],
        passed_checks=[FaultCode.HIPS_RISE_FIRST, FaultCode.UNCONTROLLED_DESCENT],
        skipped_checks=[
            SkippedCheckView(code=FaultCode.KNEES_INWARD, reason=SkipReason.NEEDS_FRONT_VIEW)
        ],
    )
