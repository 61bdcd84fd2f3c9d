from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Depends, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse

from ironline.auth.dependencies import CurrentUserId
from ironline.dependencies import DatabaseDep, RateLimiterDep, SettingsDep
from ironline.ids import create_id
from ironline.jobs.dependencies import JobPublisherDep
from ironline.jobs.service import describe_job, publish_job
from ironline.limits import Limit
from ironline.media.records import delete_record, load_record, select_records
from ironline.media.responses import build_media_response
from ironline.media.storage import BYTES_PER_MEGABYTE, create_record_directory
from ironline.media.uploads import UPLOADS_PER_USER, describe_upload, receive_upload
from ironline.photos.images import THUMBNAIL_FILE_NAME
from ironline.photos.models import PhotoCheckin
from ironline.photos.schemas import PhotoJobParams, PhotoUploadFields, PhotoView
from ironline.photos.service import describe_photo, store_photo

PHOTO_SIZE_LIMIT = Limit("photoBytes", 1, 15 * BYTES_PER_MEGABYTE)

router = APIRouter(prefix="/photos", tags=["photos"])


def locate_image(
    photo_id: str, user_id: CurrentUserId, database: DatabaseDep, settings: SettingsDep
) -> Path:
    with database.read() as session:
        photo, _ = load_record(session, PhotoCheckin, user_id, photo_id)
    return settings.media_directory / photo.image_path


@router.post(
    "", status_code=201, openapi_extra=describe_upload(PhotoUploadFields, PHOTO_SIZE_LIMIT)
)
async def create_photo(
    request: Request,
    user_id: CurrentUserId,
    database: DatabaseDep,
    settings: SettingsDep,
    publisher: JobPublisherDep,
    rate_limiter: RateLimiterDep,
) -> PhotoView:
    rate_limiter.check(UPLOADS_PER_USER, user_id)
    photo_id = create_id()
    with create_record_directory(settings, user_id, photo_id) as directory:
        upload_path = directory / "upload"
        fields = await receive_upload(request, PhotoUploadFields, PHOTO_SIZE_LIMIT, upload_path)
        params = PhotoJobParams(photo_id=photo_id, fields=fields)
        photo, job = await run_in_threadpool(
            store_photo, database, settings, user_id, params, upload_path
        )
    return describe_photo(
        photo, job, await run_in_threadpool(publish_job, database, publisher, job)
    )


@router.get("")
def list_photos(user_id: CurrentUserId, database: DatabaseDep) -> list[PhotoView]:
    """Newest first."""
    with database.read() as session:
        rows = session.execute(select_records(PhotoCheckin, user_id))
        return [describe_photo(photo, job, describe_job(job)) for photo, job in rows]


@router.get("/{photo_id}")
def get_photo(photo_id: str, user_id: CurrentUserId, database: DatabaseDep) -> PhotoView:
    with database.read() as session:
        photo, job = load_record(session, PhotoCheckin, user_id, photo_id)
    return describe_photo(photo, job, describe_job(job))


@router.get("/{photo_id}/image", response_class=FileResponse)
def get_photo_image(image_path: Annotated[Path, Depends(locate_image)]) -> FileResponse:
    return build_media_response(image_path)


@router.get("/{photo_id}/thumbnail", response_class=FileResponse)
def get_photo_thumbnail(image_path: Annotated[Path, Depends(locate_image)]) -> FileResponse:
    return build_media_response(image_path.with_name(THUMBNAIL_FILE_NAME))


@router.delete("/{photo_id}", status_code=204)
def delete_photo(
    photo_id: str, user_id: CurrentUserId, database: DatabaseDep, settings: SettingsDep
) -> None:
    delete_record(database, settings, PhotoCheckin, user_id, photo_id)
