"""Validates an uploaded video. Its name and declared type are ignored."""

from pathlib import Path

from ironline.errors import ApiError
from ironline.form_checks.remux import copy_video_stream
from ironline.limits import Limit
from ironline.vision.video import InvalidVideoError, VideoMetadata, read_frame_at, read_metadata

VIDEO_DURATION_LIMIT = Limit("videoSeconds", 0, 60)
# A camera that is told to stop at 60 seconds records a little more.
DURATION_TOLERANCE_SECONDS = 1
MAX_PIXEL_COUNT = 4096 * 2304
MIN_FRAME_COUNT = 2
THUMBNAIL_FILE_NAME = "thumbnail.jpg"
THUMBNAIL_MAX_SIDE = 640


class UnreadableVideoError(ApiError):
    status_code = 422
    code = "invalid_video"


class VideoTooLongError(ApiError):
    status_code = 422
    code = "video_too_long"


class VideoResolutionError(ApiError):
    status_code = 422
    code = "video_resolution_too_high"


def check_limits(metadata: VideoMetadata) -> None:
    max_seconds = VIDEO_DURATION_LIMIT.max
    if metadata.frame_count < MIN_FRAME_COUNT:
        raise UnreadableVideoError("file must be a video, got a single frame")
    if metadata.duration_seconds > max_seconds + DURATION_TOLERANCE_SECONDS:
        raise VideoTooLongError(
            f"file must last at most {max_seconds} s, got {metadata.duration_seconds:.1f} s",
            maxSeconds=max_seconds,
        )
    if metadata.width * metadata.height > MAX_PIXEL_COUNT:
        raise VideoResolutionError(
            f"file must be at most 4K, got {metadata.width}x{metadata.height}"
        )


def accept_video(upload_path: Path) -> Path:
    """Replace `upload_path` with a thumbnail and the video without metadata; return its path."""
    try:
        metadata = read_metadata(upload_path)
        check_limits(metadata)
        thumbnail = read_frame_at(upload_path, metadata.duration_seconds / 2, THUMBNAIL_MAX_SIDE)
        video_path = upload_path.with_name("video.webm" if metadata.is_matroska else "video.mp4")
        copy_video_stream(upload_path, video_path, is_matroska=metadata.is_matroska)
    except InvalidVideoError as error:
        message = f"file must be an intact MP4, MOV or WebM video: {error}"
        raise UnreadableVideoError(message) from error
    thumbnail.save(upload_path.with_name(THUMBNAIL_FILE_NAME))
    upload_path.unlink()
    return video_path
