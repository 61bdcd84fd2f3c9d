"""Where the camera stood, and whether the tracking can be trusted."""

from collections.abc import Sequence

import numpy as np

from ironline.vision.pose import BoolArray, FloatArray, Joint
from ironline.vision.reps import Rep
from ironline.vision.results import CameraView
from ironline.vision.track import PoseTrack

# Shoulder width in torso lengths.
MAX_SIDE_SHOULDER_WIDTH = 0.35
MAX_FRONT_YAW_DEGREES = 20
# The median change of the torso's length from one sample to the next, in body sizes.
MAX_TORSO_JITTER = 0.045
JITTER_MARGIN_COUNT = 15


def select_lifting_samples(
    track: PoseTrack, reps: Sequence[Rep], margin_count: int = 0
) -> BoolArray:
    """Marks the lifting phases, each widened by `margin_count` samples at both ends."""
    is_selected = np.zeros_like(track.is_tracked)
    for rep in reps:
        first_index = max(rep.lifting.start_index - margin_count, 0)
        is_selected[first_index : rep.lifting.end_index + margin_count] = True
    return is_selected


def classify_shoulders(shoulder_width: float, world_points: FloatArray) -> CameraView:
    """`shoulder_width` is in torso lengths; `world_points` has shape (samples, 33, 3)."""
    if shoulder_width <= MAX_SIDE_SHOULDER_WIDTH:
        return CameraView.SIDE
    # Width does not separate front from oblique, but the model's depth estimate does.
    left_index, right_index = Joint.SHOULDER.indices
    axes = np.abs(world_points[:, left_index] - world_points[:, right_index])
    yaw_degrees = np.median(np.degrees(np.arctan2(axes[:, 2], axes[:, 0])))
    return CameraView.FRONT if yaw_degrees <= MAX_FRONT_YAW_DEGREES else CameraView.OBLIQUE


def classify_view(track: PoseTrack, reps: Sequence[Rep]) -> CameraView:
    is_lifting = select_lifting_samples(track, reps)
    shoulder_gap = float(np.median(track.measure_gap(Joint.SHOULDER)[is_lifting]))
    return classify_shoulders(shoulder_gap / track.torso_length, track.world_points[is_lifting])


def is_tracking_reliable(track: PoseTrack, reps: Sequence[Rep]) -> bool:
    """A misplaced skeleton can have a high confidence, but its torso keeps changing length."""
    is_selected = (
        select_lifting_samples(track, reps, JITTER_MARGIN_COUNT) if reps else track.is_tracked
    )
    return bool(np.median(track.torso_changes[is_selected]) <= MAX_TORSO_JITTER)
