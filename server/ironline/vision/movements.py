"""For each lift: the height that rises during a rep, and what tells a rep from other movement."""

from collections.abc import Callable
from dataclasses import dataclass

import numpy as np

from ironline.enums import TrackedLift
from ironline.vision.phases import Phase
from ironline.vision.pose import FloatArray, Joint
from ironline.vision.track import PoseTrack

# In torso lengths.
MAX_HIP_DRIFT = 1.0
MIN_STANDING_HIP_HEIGHT = 0.35
MAX_DEADLIFT_START_HAND_HEIGHT = 0.35
# In arm lengths above the shoulders.
MIN_PRESS_HAND_HEIGHT = 0.5
RACK_POSITION_HAND_HEIGHT = -0.25
MAX_ROW_HAND_HEIGHT = -0.1
# In arm lengths above the knees; a standing person has about 1.7.
MAX_LYING_SHOULDER_HEIGHT = 1.3
# Without a unit.
MIN_LEG_EXTENSION_SHARE = 0.3
MAX_SIZE_FACTOR = 1.6
MAX_SHRINK_FACTOR = 1.3
MIN_FORESHORTENING_FACTOR = 0.25

MIN_ROW_LEAN_DEGREES = 15


@dataclass(frozen=True, kw_only=True)
class Movement:
    measure_heights: Callable[[PoseTrack], FloatArray]
    min_travel: float
    """In the unit of `measure_heights`."""
    is_rep: Callable[[PoseTrack, Phase], bool]
    tracked_joints: tuple[Joint, ...] = (Joint.SHOULDER, Joint.WRIST)
    starts_with_lowering: bool = False
    includes_walking: bool = False
    """Whether the heights are image positions, which also change as the lifter walks."""
    starts_from_floor: bool = False


def measure_trunk_heights(track: PoseTrack) -> FloatArray:
    """Returns the height of the middle of the trunk, in torso lengths."""
    y = (track.measure_position(Joint.SHOULDER, 1) + track.measure_position(Joint.HIP, 1)) / 2
    return -y / track.torso_length


def measure_shoulder_heights(track: PoseTrack) -> FloatArray:
    return -track.measure_position(Joint.SHOULDER, 1) / track.torso_length


def measure_hand_heights(track: PoseTrack) -> FloatArray:
    """Returns the height of the wrists above the shoulders, in arm lengths."""
    return np.clip(track.measure_height(Joint.WRIST, Joint.SHOULDER) / track.arm_length, -1, 1)


def measure_press_heights(track: PoseTrack) -> FloatArray:
    # The floor keeps raising the bar to the shoulders out of the first rep.
    return np.maximum(measure_hand_heights(track), RACK_POSITION_HAND_HEIGHT)


def is_standing_up(track: PoseTrack, phase: Phase) -> bool:
    """Tells standing up on the spot from walking and from a moving camera."""
    ends = [phase.start_index, phase.end_index]
    extension = np.diff(track.measure_height(Joint.SHOULDER, Joint.KNEE)[ends])[0]
    end_hip_height = track.measure_height(Joint.HIP, Joint.KNEE)[phase.end_index]
    hip_drift = np.ptp(track.measure_position(Joint.HIP, 0)[phase.indices])
    start_size, end_size = track.measure_length(Joint.SHOULDER, Joint.HIP)[ends]
    return bool(
        extension / track.torso_length >= MIN_LEG_EXTENSION_SHARE * phase.travel
        and end_hip_height / track.torso_length >= MIN_STANDING_HIP_HEIGHT
        and hip_drift / track.torso_length <= MAX_HIP_DRIFT
        and 1 / MAX_SIZE_FACTOR <= end_size / track.torso_length <= MAX_SIZE_FACTOR
        and start_size >= MIN_FORESHORTENING_FACTOR * end_size
    )


def is_squat(track: PoseTrack, phase: Phase) -> bool:
    ends = [phase.start_index, phase.end_index]
    start_y, end_y = track.measure_position(Joint.HIP, 1)[ends] / track.torso_length
    start_size, end_size = track.measure_length(Joint.SHOULDER, Joint.HIP)[ends]
    return is_standing_up(track, phase) and bool(
        # Bending over moves the shoulders and leaves the hips where they are.
        start_y - end_y >= phase.travel / 2
        # Walking away from the camera also rises in the image, but the body shrinks.
        and start_size <= MAX_SHRINK_FACTOR * end_size
    )


def is_deadlift(track: PoseTrack, phase: Phase) -> bool:
    start_height = track.measure_height(Joint.WRIST, Joint.KNEE)[phase.start_index]
    return (
        bool(start_height / track.torso_length <= MAX_DEADLIFT_START_HAND_HEIGHT)
        and bool(measure_hand_heights(track)[phase.end_index] < 0)
        and is_standing_up(track, phase)
    )


def is_press(track: PoseTrack, phase: Phase) -> bool:
    return bool(measure_hand_heights(track)[phase.end_index] >= MIN_PRESS_HAND_HEIGHT)


def is_bench_press(track: PoseTrack, phase: Phase) -> bool:
    shoulder_height = np.median(track.measure_height(Joint.SHOULDER, Joint.KNEE)[phase.indices])
    is_lying = shoulder_height / track.arm_length <= MAX_LYING_SHOULDER_HEIGHT
    starts_above_chest = measure_hand_heights(track)[phase.start_index] > RACK_POSITION_HAND_HEIGHT
    return bool(is_lying and starts_above_chest) and is_press(track, phase)


def is_row(track: PoseTrack, phase: Phase) -> bool:
    # World coordinates show the lean from any direction, though less exactly.
    world_points = track.world_points[phase.indices]
    x, y, z = world_points[:, Joint.SHOULDER.indices].mean(axis=(0, 1))
    lean_degrees = np.degrees(np.arctan2(np.hypot(x, z), -y))
    hand_height = measure_hand_heights(track)[phase.end_index]
    return bool(lean_degrees >= MIN_ROW_LEAN_DEGREES and hand_height <= MAX_ROW_HAND_HEIGHT)


MOVEMENTS = {
    TrackedLift.SQUAT: Movement(
        measure_heights=measure_trunk_heights,
        min_travel=0.25,
        is_rep=is_squat,
        tracked_joints=(Joint.SHOULDER, Joint.HIP),
        starts_with_lowering=True,
        includes_walking=True,
    ),
    TrackedLift.DEADLIFT: Movement(
        measure_heights=measure_shoulder_heights,
        min_travel=0.35,
        is_rep=is_deadlift,
        tracked_joints=(Joint.HIP,),
        starts_from_floor=True,
        includes_walking=True,
    ),
    TrackedLift.BENCH: Movement(
        measure_heights=measure_hand_heights,
        min_travel=0.22,
        is_rep=is_bench_press,
        starts_with_lowering=True,
    ),
    TrackedLift.ROW: Movement(measure_heights=measure_hand_heights, min_travel=0.17, is_rep=is_row),
    TrackedLift.OVERHEAD_PRESS: Movement(
        measure_heights=measure_press_heights, min_travel=0.3, is_rep=is_press
    ),
}
