"""Where the camera stood, and whether the tracking can be trusted."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

from ironline.vision.pose import FloatArray, Joint
from ironline.vision.reps import Rep
from ironline.vision.results import CameraView
from ironline.vision.track import PoseTrack

# Shoulder width in torso lengths.
MAX_SIDE_SHOULDER_WIDTH = 0.35
MAX_FRONT_YAW_DEGREES = 20
# The change of the torso's length from one sample to the next, in body sizes.
MAX_TORSO_JITTER = 0.08
JITTER_PERCENTILE = 75


def list_lifting_indices(track: PoseTrack, reps: Sequence[Rep]) -> NDArray[np.intp]:
    """Returns the indices of the lifting phases, or every tracked index if there are none."""
    if not reps:
        return np.flatnonzero(track.is_tracked)
    return np.concatenate(
        [np.arange(rep.lifting.start_index, rep.lifting.end_index) for rep in reps]
    )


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
    indices = list_lifting_indices(track, reps)
    shoulder_gap = float(np.median(track.measure_gap(Joint.SHOULDER)[indices]))
    return classify_shoulders(shoulder_gap / track.torso_length, track.world_points[indices])


def is_tracking_reliable(track: PoseTrack, reps: Sequence[Rep]) -> bool:
    """A misplaced skeleton can have a high confidence, but its torso keeps changing length."""
    changes = track.torso_changes[list_lifting_indices(track, reps)]
    return bool(np.percentile(changes, JITTER_PERCENTILE) <= MAX_TORSO_JITTER)
