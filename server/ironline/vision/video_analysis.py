"""The form check of one video file."""

from pathlib import Path

from ironline.enums import TrackedLift
from ironline.vision.form_analysis import analyze_poses
from ironline.vision.pose_models import PoseModels
from ironline.vision.prefetch import prefetch_items
from ironline.vision.results import FormAnalysis
from ironline.vision.track import SAMPLES_PER_SECOND, TimedPose
from ironline.vision.tracker import LifterTracker
from ironline.vision.video import read_frames, read_metadata

ANALYSIS_MAX_SIDE = 640
# Bounds the analysis time: a 60-second video is sampled at 6 frames per second.
MAX_FRAME_COUNT = 360
PREFETCH_FRAME_COUNT = 32


def estimate_poses(path: Path, lift: TrackedLift, models: PoseModels) -> list[TimedPose]:
    duration_seconds = max(read_metadata(path).duration_seconds, 1)
    frames_per_second = min(SAMPLES_PER_SECOND, MAX_FRAME_COUNT / duration_seconds)
    tracker = LifterTracker(models.detector, models.landmarker, is_lying=lift is TrackedLift.BENCH)
    frames = read_frames(path, frames_per_second, ANALYSIS_MAX_SIDE)
    # Decoding costs more than inference, and both release the GIL, so they overlap.
    return tracker.track_frames(prefetch_items(frames, PREFETCH_FRAME_COUNT))


def analyze_video(path: Path, lift: TrackedLift, models: PoseModels) -> FormAnalysis:
    """Raises InvalidVideoError when `path` cannot be decoded."""
    return analyze_poses(estimate_poses(path, lift, models), lift)
