"""The pictures of a result: one for each fix, and an overview."""

from pathlib import Path
from typing import Literal

from ironline.vision.results import FaultCode

FrameName = FaultCode | Literal["overview"]


def get_frame_path(video_path: Path, frame_name: FrameName) -> Path:
    return video_path.with_name(f"{frame_name}.jpg")


def get_frame_url(form_check_id: str, frame_name: FrameName) -> str:
    return f"/formchecks/{form_check_id}/frames/{frame_name}"
