"""Small media files and the requests that upload them."""

from functools import cache
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory

from PIL import Image

from dev.synthetic_lifter.video import write_video
from ironline.jobs.runner import run_job
from ironline.vision.video import VideoFrame
from ironline.worker import JOB_HANDLERS


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def encode_video(frames):
    with TemporaryDirectory() as directory:
        path = Path(directory) / "video.mp4"
        write_video(path, frames)
        return path.read_bytes()


@cache
def build_blank_video(duration_seconds=1, size=(64, 48)):
    image = Image.new("RGB", size, "gray")
    return encode_video(VideoFrame(index / 4, image) for index in range(4 * duration_seconds))


def upload_photo(client, content=None, **fields):
    content = encode_image(Image.new("RGB", (48, 64), "gray")) if content is None else content
    files = {"file": ("photo.jpg", content, "image/jpeg")}
    return client.post("/photos", files=files, data={"date": "2026-06-01"} | fields)


def upload_video(client, content=None, **fields):
    files = {"file": ("set.mp4", build_blank_video() if content is None else content, "video/mp4")}
    return client.post("/formchecks", files=files, data={"exerciseId": "squat"} | fields)


def run_upload_job(database, settings, upload_response):
    run_job(database, settings, JOB_HANDLERS, upload_response.json()["job"]["id"])


def list_media_files(settings):
    return sorted(path.name for path in settings.media_directory.rglob("*") if path.is_file())
