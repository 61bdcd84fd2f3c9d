from PIL import Image

from ironline.jobs.models import Job, JobStatus
from ironline.jobs.runner import JobContext
from ironline.media.records import load_record, select_records
from ironline.photos.future_you import project_future_you
from ironline.photos.models import PhotoCheckin
from ironline.photos.schemas import PhotoJobParams, PhotoNoteView, StoredPhotoResult
from ironline.vision.photo_measurement import measure_photo
from ironline.vision.photo_notes import write_photo_notes
from ironline.vision.pose_models import load_pose_models


def run_photo_notes_job(context: JobContext) -> StoredPhotoResult:
    params = PhotoJobParams.model_validate(context.params)
    with context.database.read() as session:
        photo, _ = load_record(session, PhotoCheckin, context.user_id, params.photo_id)
        query = select_records(PhotoCheckin, context.user_id).where(
            PhotoCheckin.created_at < photo.created_at, Job.status == JobStatus.DONE
        )
        earlier_rows = session.execute(query).all()[::-1]
    earlier_dates = [earlier_photo.date for earlier_photo, _ in earlier_rows]
    earlier_measurements = [
        StoredPhotoResult.model_validate(job.result).measurement for _, job in earlier_rows
    ]

    with Image.open(context.settings.media_directory / photo.image_path) as image:
        measurement = measure_photo(image, load_pose_models(context.settings.pose_model_directory))
    notes = [
        PhotoNoteView(
            code=note.code,
            reference_date=None
            if note.reference_index is None
            else earlier_dates[note.reference_index],
            change_pct=note.change_pct,
        )
        for note in write_photo_notes(measurement, earlier_measurements)
    ]
    return StoredPhotoResult(
        notes=notes, future_you=project_future_you(params.fields), measurement=measurement
    )
