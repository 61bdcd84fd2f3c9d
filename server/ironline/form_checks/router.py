from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Depends, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse

from ironline.auth.dependencies import CurrentUserId
from ironline.dependencies import DatabaseDep, RateLimiterDep, SettingsDep
from ironline.form_checks.frames import FrameName, get_frame_path
from ironline.form_checks.models import FormCheck
from ironline.form_checks.schemas import FormCheckUploadFields, FormCheckView
from ironline.form_checks.service import describe_form_check, store_form_check
from ironline.form_checks.videos import THUMBNAIL_FILE_NAME, VIDEO_DURATION_LIMIT
from ironline.ids import create_id
from ironline.jobs.dependencies import JobPublisherDep
from ironline.jobs.service import describe_job, publish_job
from ironline.limits import Limit
from ironline.media.records import delete_record, load_record, select_records
from ironline.media.responses import build_media_response
from ironline.media.storage import BYTES_PER_MEGABYTE, create_record_directory
from ironline.media.uploads import UPLOADS_PER_USER, describe_upload, receive_upload

VIDEO_SIZE_LIMIT = Limit("videoBytes", 1, 250 * BYTES_PER_MEGABYTE)

router = APIRouter(prefix="/formchecks", tags=["formChecks"])


def locate_video(
    form_check_id: str, user_id: CurrentUserId, database: DatabaseDep, settings: SettingsDep
) -> Path:
    with database.read() as session:
        form_check, _ = load_record(session, FormCheck, user_id, form_check_id)
    return settings.media_directory / form_check.video_path


@router.post(
    "",
    status_code=201,
    openapi_extra=describe_upload(FormCheckUploadFields, VIDEO_SIZE_LIMIT, VIDEO_DURATION_LIMIT),
)
async def create_form_check(
    request: Request,
    user_id: CurrentUserId,
    database: DatabaseDep,
    settings: SettingsDep,
    publisher: JobPublisherDep,
    rate_limiter: RateLimiterDep,
) -> FormCheckView:
    rate_limiter.check(UPLOADS_PER_USER, user_id)
    form_check_id = create_id()
    with create_record_directory(settings, user_id, form_check_id) as directory:
        upload_path = directory / "upload"
        fields = await receive_upload(request, FormCheckUploadFields, VIDEO_SIZE_LIMIT, upload_path)
        form_check, job = await run_in_threadpool(
            store_form_check,
            database,
            settings,
            user_id=user_id,
            form_check_id=form_check_id,
            exercise_id=fields.exercise_id,
            upload_path=upload_path,
        )
    job_state = await run_in_threadpool(publish_job, database, publisher, job)
    return describe_form_check(form_check, job, job_state)


@router.get("")
def list_form_checks(user_id: CurrentUserId, database: DatabaseDep) -> list[FormCheckView]:
    """Newest first."""
    with database.read() as session:
        rows = session.execute(select_records(FormCheck, user_id))
        return [describe_form_check(form_check, job, describe_job(job)) for form_check, job in rows]


@router.get("/{form_check_id}")
def get_form_check(
    form_check_id: str, user_id: CurrentUserId, database: DatabaseDep
) -> FormCheckView:
    with database.read() as session:
        form_check, job = load_record(session, FormCheck, user_id, form_check_id)
    return describe_form_check(form_check, job, describe_job(job))


@router.get("/{form_check_id}/video", response_class=FileResponse)
def get_form_check_video(video_path: Annotated[Path, Depends(locate_video)]) -> FileResponse:
    return build_media_response(video_path)


@router.get("/{form_check_id}/thumbnail", response_class=FileResponse)
def get_form_check_thumbnail(video_path: Annotated[Path, Depends(locate_video)]) -> FileResponse:
    return build_media_response(video_path.with_name(THUMBNAIL_FILE_NAME))


@router.get("/{form_check_id}/frames/{frame_name}", response_class=FileResponse)
def get_form_check_frame(
    video_path: Annotated[Path, Depends(locate_video)], frame_name: FrameName
) -> FileResponse:
    return build_media_response(get_frame_path(video_path, frame_name))


@router.delete("/{form_check_id}", status_code=204)
def delete_form_check(
    form_check_id: str, user_id: CurrentUserId, database: DatabaseDep, settings: SettingsDep
) -> None:
    delete_record(database, settings, FormCheck, user_id, form_check_id)
