"""Loads the models."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path

from ironline.vision.detector import PersonDetector
from ironline.vision.landmarker import PoseLandmarker


@dataclass(frozen=True)
class PoseModels:
    detector: PersonDetector
    landmarker: PoseLandmarker


@cache
def load_pose_models(model_directory: Path) -> PoseModels:
    """Loads on first use, so that each forked worker process gets its own interpreters."""
    return PoseModels(PersonDetector(model_directory), PoseLandmarker(model_directory, "full"))
