from pathlib import Path

from ironline.clock import get_utc_now
from ironline.config import Settings
from ironline.database import Database
from ironline.jobs.models import Job, JobKind
from ironline.jobs.schemas import JobState
from ironline.jobs.service import create_job
from ironline.media.storage import check_quota
from ironline.photos.images import IMAGE_FILE_NAME, reencode_photo
from ironline.photos.models import PhotoCheckin
from ironline.photos.schemas import PhotoJobParams, PhotoResult, PhotoView


def store_photo(
    database: Database, settings: Settings, user_id: str, params: PhotoJobParams, upload_path: Path
) -> tuple[PhotoCheckin, Job]:
    reencode_photo(upload_path)
    check_quota(settings, user_id)
    image_path = upload_path.with_name(IMAGE_FILE_NAME).relative_to(settings.media_directory)
    with database.write() as session:
        job = create_job(session, user_id, JobKind.PHOTO_NOTES, params.model_dump(mode="json"))
        photo = PhotoCheckin(
            id=params.photo_id,
            user_id=user_id,
            job_id=job.id,
            created_at=get_utc_now(),
            date=params.fields.date,
            image_path=image_path.as_posix(),
        )
        session.add(photo)
    return photo, job


def describe_photo(photo: PhotoCheckin, job: Job, job_state: JobState) -> PhotoView:
    return PhotoView(
        id=photo.id,
        date=photo.date,
        image_url=f"/photos/{photo.id}/image",
        thumbnail_url=f"/photos/{photo.id}/thumbnail",
        job=job_state,
        result=PhotoResult.model_validate(job.result) if job.result else None,
    )
