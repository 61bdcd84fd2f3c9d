"""Media files, at `<media_directory>/<user_id>/<record_id>/<file_name>`."""

import shutil
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path

from ironline.config import Settings
from ironline.errors import ApiError
from ironline.ids import create_id
from ironline.limits import Limit

BYTES_PER_MEGABYTE = 1_000_000
MEDIA_QUOTA = Limit("mediaBytes", 0, 2_000 * BYTES_PER_MEGABYTE)


class MediaQuotaExceededError(ApiError):
    status_code = 409
    code = "media_quota_exceeded"


def get_record_directory(settings: Settings, user_id: str, record_id: str) -> Path:
    return settings.media_directory / user_id / record_id


def count_user_bytes(settings: Settings, user_id: str) -> int:
    byte_count = 0
    for path in (settings.media_directory / user_id).glob("*/*"):
        # Another request can delete the file between the listing and this call.
        with suppress(FileNotFoundError):
            byte_count += path.stat().st_size
    return byte_count


def check_quota(settings: Settings, user_id: str) -> None:
    """Call it once the new files are written, so that concurrent uploads count each other."""
    byte_count = count_user_bytes(settings, user_id)
    if byte_count > MEDIA_QUOTA.max:
        raise MediaQuotaExceededError(
            f"media must total at most {MEDIA_QUOTA.max} bytes, got {byte_count}",
            maxMegabytes=MEDIA_QUOTA.max // BYTES_PER_MEGABYTE,
        )


@contextmanager
def create_record_directory(settings: Settings, user_id: str, record_id: str) -> Iterator[Path]:
    """Create the directory, and remove it with its files if the block raises or is cancelled."""
    directory = get_record_directory(settings, user_id, record_id)
    directory.mkdir(parents=True)
    try:
        yield directory
    except BaseException:
        remove_directory(directory)
        raise


def remove_directory(directory: Path) -> None:
    # After the rename, a job that is still running can no longer add a file.
    with suppress(FileNotFoundError):
        shutil.rmtree(directory.rename(directory.with_name(f"deleted-{create_id()}")))


def delete_user_media(settings: Settings, user_id: str) -> None:
    remove_directory(settings.media_directory / user_id)
