"""Sends an input past each size limit, and reports the refusal's time and memory. Linux only."""

import re
import sys
import time
from collections.abc import Callable, Iterator
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx2
from PIL import Image

from dev.processes import RunningApi, run_api
from dev.sample_workouts import Json, build_upsert, build_workout, get_yesterday
from dev.sync_client import SyncClient, connect_client
from dev.synthetic_lifter.video import write_video
from ironline.vision.video import VideoFrame

MEGABYTE = 1_000_000
MAX_GROWTH_MEGABYTES = 150
FILE_PART_HEAD = b'--part\r\nContent-Disposition: form-data; name="file"; filename="f"\r\n\r\n'

Send = Callable[[], httpx2.Response]


def prepare_stream(client: SyncClient, path: str, megabyte_count: int, *, has_length: bool) -> Send:
    def generate_body() -> Iterator[bytes]:
        yield FILE_PART_HEAD
        for _ in range(megabyte_count):
            yield bytes(MEGABYTE)

    headers = {"Content-Type": "multipart/form-data; boundary=part"}
    if has_length:
        headers["Content-Length"] = str(len(FILE_PART_HEAD) + megabyte_count * MEGABYTE)
    return lambda: client.http.post(path, content=generate_body(), headers=headers)


def prepare_sync(client: SyncClient, workout_count: int = 1, **fields: object) -> Send:
    workout: Json = build_workout(get_yesterday()) | fields
    body = {"cursor": None, "operations": [build_upsert("workout", workout)] * workout_count}
    return lambda: client.http.post("/sync", json=body)


def prepare_photo(client: SyncClient, size: tuple[int, int]) -> Send:
    buffer = BytesIO()
    Image.new("1", size).save(buffer, "PNG")
    files = {"file": buffer.getvalue()}
    return lambda: client.http.post("/photos", files=files, data={"date": str(get_yesterday())})


def prepare_video(client: SyncClient, size: tuple[int, int], seconds: int) -> Send:
    image = Image.new("RGB", size)
    with TemporaryDirectory() as directory:
        path = Path(directory) / "video.mp4"
        write_video(path, (VideoFrame(second, image) for second in range(seconds + 1)))
        files = {"file": path.read_bytes()}
    return lambda: client.http.post("/formchecks", files=files, data={"exerciseId": "squat"})


def prepare_full_quota(client: SyncClient, data_directory: Path) -> Send:
    record_directory = data_directory / "media" / client.user_id / "record"
    record_directory.mkdir(parents=True)
    with (record_directory / "sparse").open("wb") as sparse_file:
        sparse_file.truncate(2_000 * MEGABYTE)
    return prepare_photo(client, (64, 64))


def prepare_cases(api: RunningApi, data_directory: Path) -> dict[str, Send]:
    client = connect_client(api.url)
    exercise = build_workout(get_yesterday())["exercises"][0]
    return {
        "sync, 201 operations": prepare_sync(client, workout_count=201),
        "sync, 500 MB": prepare_stream(client, "/sync", 500, has_length=True),
        "sync, 500 MB chunked": prepare_stream(client, "/sync", 500, has_length=False),
        "workout, 505 sets": prepare_sync(client, exercises=[exercise] * 101),
        "workout, 250,000 empty sets": prepare_sync(
            client, exercises=[exercise | {"sets": [{}] * 500}] * 500
        ),
        "workout, 3 MB name": prepare_sync(client, name="x" * 3 * MEGABYTE),
        "workout, 3 MB notes": prepare_sync(client, notes="x" * 3 * MEGABYTE),
        "photo, 500 MB chunked": prepare_stream(client, "/photos", 500, has_length=False),
        "photo, 400 megapixels": prepare_photo(client, (20_000, 20_000)),
        "photo, 56 megapixels": prepare_photo(client, (8_000, 7_000)),
        "video, 500 MB": prepare_stream(client, "/formchecks", 500, has_length=True),
        "video, 500 MB chunked": prepare_stream(client, "/formchecks", 500, has_length=False),
        "video, 70 seconds": prepare_video(client, (64, 48), 70),
        "video, 5K": prepare_video(client, (5_120, 2_880), 1),
        "media, over 2 GB": prepare_full_quota(connect_client(api.url), data_directory),
    }


def read_peak_megabytes(api: RunningApi) -> int:
    status = Path(f"/proc/{api.process.pid}/status").read_text()
    return int(re.findall(r"VmHWM:\s+(\d+) kB", status)[0]) // 1_000


def find_refusal(response: httpx2.Response) -> Json | None:
    """A limit on one sync operation is refused in its result, not by the status code."""
    if response.is_client_error:
        return dict(response.json())
    results = response.json().get("results", [{}])
    return results[0].get("error")  # type: ignore[no-any-return]


def main() -> None:
    has_failed = False
    with TemporaryDirectory() as directory, run_api(Path(directory)) as api:
        cases = prepare_cases(api, Path(directory))
        initial_megabytes = read_peak_megabytes(api)
        for name, send in cases.items():
            start_time = time.perf_counter()
            refusal = find_refusal(send())
            elapsed_ms = (time.perf_counter() - start_time) * 1000
            growth_megabytes = read_peak_megabytes(api) - initial_megabytes
            reason = f"{refusal['code']} {refusal['params']}" if refusal else "NOT REFUSED"
            print(f"{name:28} {elapsed_ms:6.0f} ms  peak +{growth_megabytes:3} MB  {reason}")
            has_failed |= refusal is None or growth_megabytes > MAX_GROWTH_MEGABYTES
    sys.exit(has_failed)


if __name__ == "__main__":
    main()
