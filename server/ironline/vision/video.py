"""Video decoding. Frames come out upright and carry their own timestamps."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import av
from av.container import InputContainer
from PIL import Image

# Playlist formats such as HLS and concat would make FFmpeg open other files or addresses.
CONTAINER_OPTIONS = {"format_whitelist": "mov,matroska"}
# Each thread holds frames of its own, 25 MB apiece for 4K HDR.
DECODER_THREAD_COUNT = 3
# Encoders make at least a quarter of their frames reference frames. When that is enough for the
# sampling rate, the others need not be decoded.
MIN_SKIPPING_RATE_FACTOR = 4
TIMESTAMP_TOLERANCE_SECONDS = 0.005


class InvalidVideoError(Exception):
    pass


@dataclass(frozen=True)
class VideoMetadata:
    duration_seconds: float
    frame_count: int
    width: int
    height: int
    is_matroska: bool


@dataclass(frozen=True)
class VideoFrame:
    time_seconds: float
    image: Image.Image


@contextmanager
def open_video(path: Path) -> Iterator[tuple[InputContainer, av.VideoStream]]:
    try:
        with av.open(str(path), container_options=CONTAINER_OPTIONS) as container:
            if not container.streams.video or not container.streams.video[0].codec_context:
                raise InvalidVideoError(f"{path.name} has no video stream with a known codec")
            stream = container.streams.video[0]
            stream.cctx.thread_type = "AUTO"
            stream.cctx.thread_count = DECODER_THREAD_COUNT
            yield container, stream
    except av.FFmpegError as error:
        raise InvalidVideoError(f"{path.name} cannot be decoded: {error.strerror}") from error


def convert_frame(frame: av.VideoFrame, max_side: int) -> Image.Image:
    scale = min(1, max_side / max(frame.width, frame.height))
    pixels = frame.to_ndarray(
        width=round(frame.width * scale),
        height=round(frame.height * scale),
        format="rgb24",
        interpolation="AREA",
    )
    return Image.fromarray(pixels).rotate(frame.rotation, expand=True)


def read_frames(path: Path, frames_per_second: float, max_side: int) -> Iterator[VideoFrame]:
    """Yields the first frame of each 1 / `frames_per_second` interval that has one."""
    with open_video(path) as (container, stream):
        if (stream.average_rate or 0) >= MIN_SKIPPING_RATE_FACTOR * frames_per_second:
            stream.cctx.skip_frame = "NONREF"
        last_interval_index = -1
        for frame in container.decode(stream):
            if frame.time is None:
                continue
            interval_index = int((frame.time + TIMESTAMP_TOLERANCE_SECONDS) * frames_per_second)
            if interval_index > last_interval_index:
                last_interval_index = interval_index
                yield VideoFrame(frame.time, convert_frame(frame, max_side))


def read_frame_at(path: Path, time_seconds: float, max_side: int) -> Image.Image:
    """Returns the first frame at or after `time_seconds`, or the last one of the video."""
    with open_video(path) as (container, stream):
        container.seek(int(time_seconds * av.time_base))
        last_frame = None
        for last_frame in container.decode(stream):
            if (last_frame.time or 0) >= time_seconds - TIMESTAMP_TOLERANCE_SECONDS:
                break
        if last_frame is None:
            raise InvalidVideoError(f"{path.name} has no frame at time_seconds={time_seconds}")
        return convert_frame(last_frame, max_side)


def read_metadata(path: Path) -> VideoMetadata:
    """Takes the duration from the packets, because a header can omit or misstate it."""
    with open_video(path) as (container, stream):
        packet_times = [
            float((packet.pts + (packet.duration or 0)) * packet.time_base)
            for packet in container.demux(stream)
            if packet.pts is not None and not packet.is_discard
        ]
        if not packet_times:
            raise InvalidVideoError(f"{path.name} has no frames")
        return VideoMetadata(
            duration_seconds=max(packet_times) - max(min(packet_times), 0),
            frame_count=len(packet_times),
            width=stream.cctx.width,
            height=stream.cctx.height,
            is_matroska="matroska" in container.format.name,
        )
