"""A lifter's poses over time, and the distances and angles that rules read from them."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view

from ironline.vision.pose import MIN_VISIBILITY, BoolArray, FloatArray, Joint, Pose

SAMPLES_PER_SECOND = 10
MAX_INTERPOLATION_SECONDS = 0.2
# A limb is foreshortened in some frames and misplaced in a few; this percentile avoids both.
LIMB_LENGTH_PERCENTILE = 75
MAX_CONTINUOUS_TORSO_CHANGE = 0.3
EPSILON = 1e-6

TimedPose = tuple[float, Pose]


def apply_median_filter(values: FloatArray) -> FloatArray:
    """Removes one-sample outliers."""
    filtered: FloatArray = np.median(sliding_window_view(np.pad(values, 1, "edge"), 3), axis=1)
    return filtered


def resample_values(values: FloatArray, times: FloatArray, new_times: FloatArray) -> FloatArray:
    return np.apply_along_axis(lambda column: np.interp(new_times, times, column), 0, values)


@dataclass(frozen=True)
class PoseTrack:
    """The arrays of `Pose` with a leading time axis, at SAMPLES_PER_SECOND."""

    times_seconds: FloatArray
    points: FloatArray
    world_points: FloatArray
    visibility: FloatArray
    is_tracked: BoolArray

    @classmethod
    def from_poses(cls, timed_poses: Sequence[TimedPose]) -> "PoseTrack":
        times = np.array([time_seconds for time_seconds, _ in timed_poses])
        new_times = np.arange(times[0], times[-1] + EPSILON, 1 / SAMPLES_PER_SECOND)
        is_tracked = np.abs(new_times[:, None] - times).min(axis=1) <= MAX_INTERPOLATION_SECONDS

        def resample(values: list[FloatArray]) -> FloatArray:
            return resample_values(np.array(values), times, new_times)

        return cls(
            new_times,
            resample([pose.points for _, pose in timed_poses]),
            resample([pose.world_points for _, pose in timed_poses]),
            resample([pose.visibility for _, pose in timed_poses]) * is_tracked[:, None],
            is_tracked,
        )

    def get_pose(self, index: int) -> Pose:
        return Pose(self.points[index], self.world_points[index], self.visibility[index])

    def get_side_visibility(self, *joints: Joint) -> FloatArray:
        """Returns shape (samples, 2): the least visible of `joints` on the left and right."""
        visibility: FloatArray = np.min([self.visibility[:, joint.indices] for joint in joints], 0)
        return visibility

    def check_visibility(self, *joints: Joint) -> BoolArray:
        """Returns, per sample, whether all `joints` are visible on at least one side."""
        return np.asarray(self.get_side_visibility(*joints).max(axis=1) >= MIN_VISIBILITY)

    def combine_sides(self, values: FloatArray, *joints: Joint) -> FloatArray:
        """Averages left and right `values`. The model guesses a hidden side, so it weighs less."""
        weights = self.get_side_visibility(*joints) ** 4 + EPSILON
        return apply_median_filter(np.average(values, axis=1, weights=weights))

    def get_vectors(self, start: Joint, end: Joint) -> FloatArray:
        """Returns shape (samples, 2 sides, 2), in pixels."""
        return self.points[:, end.indices] - self.points[:, start.indices]

    def measure_position(self, joint: Joint, axis: int) -> FloatArray:
        return self.combine_sides(self.points[:, joint.indices, axis], joint)

    def measure_height(self, joint: Joint, above: Joint) -> FloatArray:
        """Returns how many pixels `joint` is higher than the joint `above`."""
        return self.combine_sides(self.get_vectors(joint, above)[:, :, 1], joint, above)

    def measure_length(self, start: Joint, end: Joint) -> FloatArray:
        return self.combine_sides(np.linalg.norm(self.get_vectors(start, end), axis=2), start, end)

    def measure_typical_length(self, start: Joint, end: Joint) -> float:
        lengths = self.measure_length(start, end)[self.is_tracked]
        return float(np.percentile(lengths, LIMB_LENGTH_PERCENTILE)) + EPSILON

    def measure_gap(self, joint: Joint) -> FloatArray:
        """Returns the pixels between the left and the right `joint`."""
        left_index, right_index = joint.indices
        gaps = np.linalg.norm(self.points[:, left_index] - self.points[:, right_index], axis=1)
        return apply_median_filter(gaps)

    def measure_angle_degrees(self, start: Joint, vertex: Joint, end: Joint) -> FloatArray:
        """Returns the angle at `vertex`; a straight limb has 180."""
        first, second = self.get_vectors(vertex, start), self.get_vectors(vertex, end)
        lengths = np.linalg.norm(first, axis=2) * np.linalg.norm(second, axis=2) + EPSILON
        angles = np.degrees(np.arccos((first * second).sum(axis=2) / lengths))
        return self.combine_sides(angles, start, vertex, end)

    def measure_tilt_degrees(self, lower: Joint, upper: Joint) -> FloatArray:
        """Returns the angle from vertical, positive when `upper` is to the image's right."""
        vectors = self.get_vectors(lower, upper)
        tilts = np.degrees(np.arctan2(vectors[:, :, 0], -vectors[:, :, 1]))
        return self.combine_sides(tilts, lower, upper)

    @cached_property
    def torso_length(self) -> float:
        return self.measure_typical_length(Joint.SHOULDER, Joint.HIP)

    @cached_property
    def arm_length(self) -> float:
        upper_arm_length = self.measure_typical_length(Joint.SHOULDER, Joint.ELBOW)
        return upper_arm_length + self.measure_typical_length(Joint.ELBOW, Joint.WRIST)

    @cached_property
    def torso_changes(self) -> FloatArray:
        """The change of the torso's length up to the next sample, in body sizes."""
        lengths = np.linalg.norm(self.get_vectors(Joint.HIP, Joint.SHOULDER).mean(axis=1), axis=1)
        # Filmed along a bench, the torso is too short to serve as the size.
        body_size = max(self.torso_length, self.arm_length)
        changes: FloatArray = np.abs(np.diff(lengths, append=lengths[-1])) / body_size
        return changes

    def is_continuous(self, indices: slice) -> bool:
        """Whether `indices` are free of tracking gaps, cuts and switches to another person."""
        has_jump = self.torso_changes[indices].max() > MAX_CONTINUOUS_TORSO_CHANGE
        return bool(self.is_tracked[indices].all() and not has_jump)
