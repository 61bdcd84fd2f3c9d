from pathlib import Path

from ironline.form_checks.frames import FrameName, get_frame_path, get_frame_url
from ironline.form_checks.models import FormCheck
from ironline.form_checks.schemas import (
    FixView,
    FormCheckJobParams,
    FormCheckResult,
    FrameView,
    SkippedCheckView,
)
from ironline.form_checks.videos import UnreadableVideoError
from ironline.jobs.runner import JobContext, JobFailedError
from ironline.media.records import load_record
from ironline.vision.pose_models import load_pose_models
from ironline.vision.results import FormAnalysis, KeyFrame
from ironline.vision.skeleton import render_key_frame
from ironline.vision.video import InvalidVideoError
from ironline.vision.video_analysis import analyze_video

JPEG_QUALITY = 88


def load_form_check(context: JobContext) -> tuple[FormCheck, Path]:
    """Return the job's form check and the path of its video."""
    params = FormCheckJobParams.model_validate(context.params)
    with context.database.read() as session:
        form_check, _ = load_record(session, FormCheck, context.user_id, params.form_check_id)
    return form_check, context.settings.media_directory / form_check.video_path


def render_result(form_check_id: str, video_path: Path, analysis: FormAnalysis) -> FormCheckResult:
    """Write the pictures beside the video. A repeated job overwrites them."""

    def write_frame(frame_name: FrameName, key_frame: KeyFrame) -> FrameView:
        image = render_key_frame(video_path, key_frame)
        image.save(get_frame_path(video_path, frame_name), quality=JPEG_QUALITY)
        return FrameView(
            rep_number=key_frame.rep_number,
            time_seconds=round(key_frame.time_seconds, 2),
            image_url=get_frame_url(form_check_id, frame_name),
        )

    return FormCheckResult(
        unclear_reason=analysis.unclear_reason,
        rep_count=analysis.rep_count,
        view=analysis.view,
        lowering_seconds=analysis.lowering_seconds,
        lifting_seconds=analysis.lifting_seconds,
        frame=write_frame("overview", analysis.key_frame) if analysis.key_frame else None,
        fixes=[
            FixView(
                code=fix.code,
                rep_numbers=fix.rep_numbers,
                frame=write_frame(fix.code, fix.key_frame),
            )
            for fix in analysis.fixes
        ],
        passed_checks=analysis.passed_checks,
        skipped_checks=[
            SkippedCheckView(code=check.code, reason=check.reason)
            for check in analysis.skipped_checks
        ],
    )


def run_form_check_job(context: JobContext) -> FormCheckResult:
    form_check, video_path = load_form_check(context)
    models = load_pose_models(context.settings.pose_model_directory)
    try:
        analysis = analyze_video(video_path, form_check.lift, models)
        return render_result(form_check.id, video_path, analysis)
    except InvalidVideoError as error:
        raise JobFailedError(UnreadableVideoError.code) from error
