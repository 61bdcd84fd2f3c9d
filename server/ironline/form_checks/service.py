from pathlib import Path

from sqlalchemy import select

from ironline.clock import get_utc_now
from ironline.config import Settings
from ironline.database import Database
from ironline.enums import TrackedLift
from ironline.errors import ApiError
from ironline.exercises.catalog import load_catalog
from ironline.exercises.models import Exercise
from ironline.form_checks.models import FormCheck
from ironline.form_checks.schemas import FormCheckJobParams, FormCheckResult, FormCheckView
from ironline.form_checks.videos import accept_video
from ironline.jobs.models import Job, JobKind
from ironline.jobs.schemas import JobState
from ironline.jobs.service import create_job
from ironline.media.storage import check_quota


class UntrackedExerciseError(ApiError):
    status_code = 422
    code = "untracked_exercise"


def load_tracked_lift(database: Database, user_id: str, exercise_id: str) -> TrackedLift:
    with database.read() as session:
        exercise = load_catalog().get(exercise_id) or session.scalar(
            select(Exercise).where(Exercise.id == exercise_id, Exercise.user_id == user_id)
        )
    if exercise is None or exercise.tracked_lift is None:
        raise UntrackedExerciseError(f"exerciseId must be a tracked lift, got {exercise_id}")
    return exercise.tracked_lift


def store_form_check(
    database: Database,
    settings: Settings,
    *,
    user_id: str,
    form_check_id: str,
    exercise_id: str,
    upload_path: Path,
) -> tuple[FormCheck, Job]:
    lift = load_tracked_lift(database, user_id, exercise_id)
    video_path = accept_video(upload_path)
    check_quota(settings, user_id)
    params = FormCheckJobParams(form_check_id=form_check_id)
    with database.write() as session:
        job = create_job(session, user_id, JobKind.FORM_CHECK, params.model_dump())
        form_check = FormCheck(
            id=form_check_id,
            user_id=user_id,
            job_id=job.id,
            created_at=get_utc_now(),
            exercise_id=exercise_id,
            lift=lift,
            video_path=video_path.relative_to(settings.media_directory).as_posix(),
        )
        session.add(form_check)
    return form_check, job


def describe_form_check(form_check: FormCheck, job: Job, job_state: JobState) -> FormCheckView:
    return FormCheckView(
        id=form_check.id,
        exercise_id=form_check.exercise_id,
        lift=form_check.lift,
        created_at_ms=round(form_check.created_at.timestamp() * 1000),
        video_url=f"/formchecks/{form_check.id}/video",
        thumbnail_url=f"/formchecks/{form_check.id}/thumbnail",
        job=job_state,
        result=FormCheckResult.model_validate(job.result) if job.result else None,
    )
