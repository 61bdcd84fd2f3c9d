"""Encodes pictures as a video, in the ways that phones do."""

from collections.abc import Iterable
from dataclasses import dataclass
from fractions import Fraction
from pathlib import Path

import av

from dev.synthetic_lifter.body import SIDE_YAW_DEGREES, Posture
from dev.synthetic_lifter.drawing import crop_to_portrait, draw_lifter
from dev.synthetic_lifter.motion import SQUAT_TOP, build_reps, sample_postures
from ironline.vision.video import VideoFrame

TIME_BASE = Fraction(1, 600)
SQUAT_FRAMES_PER_SECOND = 10
ENCODER_OPTIONS = {
    "libx264": {"preset": "veryfast"},
    "libx265": {"preset": "ultrafast", "x265-params": "log-level=none"},
    # The threads of libvpx busy-wait, which makes it ten times slower on a loaded machine.
    "libvpx": {"deadline": "realtime", "cpu-used": "4", "threads": "1", "b": "1M"},
}


@dataclass(frozen=True)
class Encoding:
    codec: str = "libx264"
    pixel_format: str = "yuv420p"
    rotation_degrees: int = 0
    """What a player must turn the stored frames by, counterclockwise."""
    bit_rate: int | None = None


DEFAULT_ENCODING = Encoding()


def write_video(
    path: Path, frames: Iterable[VideoFrame], encoding: Encoding = DEFAULT_ENCODING
) -> None:
    """The suffix of `path` selects the container."""
    with av.open(str(path), "w") as container:
        stream = container.add_stream(encoding.codec, options=ENCODER_OPTIONS[encoding.codec])
        assert isinstance(stream, av.VideoStream)
        stream.cctx.pix_fmt = encoding.pixel_format
        stream.cctx.time_base = TIME_BASE
        if encoding.bit_rate:
            stream.cctx.bit_rate = encoding.bit_rate
        stream.set_display_rotation(encoding.rotation_degrees)
        for index, frame in enumerate(frames):
            image = frame.image.rotate(-encoding.rotation_degrees, expand=True)
            if index == 0:
                stream.cctx.width, stream.cctx.height = image.size
            encoded_frame = av.VideoFrame.from_image(image)
            encoded_frame.pts = round(frame.time_seconds / TIME_BASE)
            encoded_frame.time_base = TIME_BASE
            container.mux(stream.encode(encoded_frame))
        container.mux(stream.encode())


def draw_squat_frames(
    bottoms: list[Posture], yaw_degrees: float = SIDE_YAW_DEGREES
) -> list[VideoFrame]:
    """Return a set with one rep down to each of `bottoms`."""
    keyframes = build_reps(SQUAT_TOP, bottoms, out_seconds=1.3, back_seconds=0.9)
    return [
        VideoFrame(
            index / SQUAT_FRAMES_PER_SECOND, crop_to_portrait(draw_lifter(posture, yaw_degrees))
        )
        for index, posture in enumerate(sample_postures(keyframes, SQUAT_FRAMES_PER_SECOND))
    ]
