"""The quantity behind each fault rule, measured on one rep."""

from collections.abc import Sequence
from dataclasses import dataclass
from statistics import fmean

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view

from ironline.vision.pose import NOSE_INDEX, FloatArray, Joint
from ironline.vision.reps import Rep
from ironline.vision.track import EPSILON, PoseTrack

SUSTAINED_SAMPLE_COUNT = 3
REFERENCE_REP_COUNT = 2
MAX_STANDING_THIGH_TILT_DEGREES = 45


@dataclass(frozen=True)
class Measurement:
    value: float
    index: int
    """The sample that shows `value`."""


@dataclass(frozen=True)
class RepContext:
    track: PoseTrack
    rep: Rep
    all_reps: Sequence[Rep]


def find_maximum(values: FloatArray, indices: slice, sample_count: int = 1) -> Measurement:
    """Returns the highest value within `indices` that lasts for `sample_count` samples."""
    selected = values[indices]
    sample_count = min(sample_count, len(selected))
    sustained = sliding_window_view(selected, sample_count).min(axis=1)
    offset = int(sustained.argmax())
    return Measurement(float(sustained[offset]), indices.start + offset + sample_count // 2)


def find_minimum(values: FloatArray, indices: slice, sample_count: int = 1) -> Measurement:
    maximum = find_maximum(-values, indices, sample_count)
    return Measurement(-maximum.value, maximum.index)


def measure_elbow_angles(track: PoseTrack) -> FloatArray:
    return track.measure_angle_degrees(Joint.SHOULDER, Joint.ELBOW, Joint.WRIST)


def measure_trunk_leans(track: PoseTrack) -> FloatArray:
    return np.abs(track.measure_tilt_degrees(Joint.HIP, Joint.SHOULDER))


def measure_thigh_elevation(context: RepContext) -> Measurement:
    """Degrees above horizontal at the deepest point."""
    elevations = 90 - np.abs(context.track.measure_tilt_degrees(Joint.KNEE, Joint.HIP))
    return find_minimum(elevations, context.rep.bottom_indices)


def measure_lean_increase(context: RepContext) -> Measurement:
    """Degrees by which the trunk tips forward after leaving the bottom."""
    leans = measure_trunk_leans(context.track)
    increases = leans - leans[context.rep.lifting.start_index]
    return find_maximum(increases, context.rep.lifting.indices, SUSTAINED_SAMPLE_COUNT)


def measure_knee_gap_ratio(context: RepContext) -> Measurement:
    """The knee gap as a share of the ankle gap, in the lower half of the rep."""
    track, rep = context.track, context.rep
    ratios = track.measure_gap(Joint.KNEE) / (track.measure_gap(Joint.ANKLE) + EPSILON)
    middle_index = (rep.lifting.start_index + rep.lifting.end_index) // 2
    indices = slice(rep.bottom_indices.start, middle_index + 1)
    return find_minimum(ratios, indices, SUSTAINED_SAMPLE_COUNT)


def measure_lockout_lean(context: RepContext) -> Measurement:
    return find_minimum(measure_trunk_leans(context.track), context.rep.top_indices)


def measure_pulling_elbow_angle(context: RepContext) -> Measurement:
    rep = context.rep
    indices = slice(rep.lifting.start_index, rep.top_indices.stop)
    return find_minimum(measure_elbow_angles(context.track), indices, SUSTAINED_SAMPLE_COUNT)


def measure_lockout_elbow_angle(context: RepContext) -> Measurement:
    return find_maximum(measure_elbow_angles(context.track), context.rep.top_indices)


def measure_row_elbow_angle(context: RepContext) -> Measurement:
    return find_minimum(measure_elbow_angles(context.track), context.rep.top_indices)


def measure_trunk_swing(context: RepContext) -> Measurement:
    """Degrees by which the trunk rises during the pull."""
    leans = measure_trunk_leans(context.track)
    return find_maximum(leans[context.rep.lifting.start_index] - leans, context.rep.lifting.indices)


def measure_backward_lean(context: RepContext) -> Measurement:
    track, indices = context.track, context.rep.lifting.indices
    nose_offsets = track.points[:, NOSE_INDEX, 0] - track.measure_position(Joint.EAR, 0)
    facing_sign = np.sign(np.median(nose_offsets[indices]))
    leans = -facing_sign * track.measure_tilt_degrees(Joint.HIP, Joint.SHOULDER)
    return find_maximum(leans, indices, SUSTAINED_SAMPLE_COUNT)


def measure_dip_knee_angle(context: RepContext) -> Measurement | None:
    """The smallest knee angle around the start of the press. None for a seated press."""
    track, lifting = context.track, context.rep.lifting
    thigh_tilt = abs(track.measure_tilt_degrees(Joint.KNEE, Joint.HIP)[lifting.end_index])
    if thigh_tilt > MAX_STANDING_THIGH_TILT_DEGREES:
        return None
    angles = track.measure_angle_degrees(Joint.HIP, Joint.KNEE, Joint.ANKLE)
    first_index = max(lifting.start_index - 2 * SUSTAINED_SAMPLE_COUNT, 0)
    return find_minimum(angles, slice(first_index, lifting.end_index), SUSTAINED_SAMPLE_COUNT)


def measure_travel_share(context: RepContext) -> Measurement | None:
    """The rep's travel as a share of the first reps'. None for those reps themselves."""
    rep = context.rep
    if rep.number <= REFERENCE_REP_COUNT or rep.lifting.is_cut_off:
        return None
    reference_reps = context.all_reps[:REFERENCE_REP_COUNT]
    reference_travel = fmean(reference.lifting.travel for reference in reference_reps)
    return Measurement(rep.lifting.travel / reference_travel, rep.lifting.start_index)


def measure_lowering_seconds(context: RepContext) -> Measurement | None:
    lowering = context.rep.lowering
    if lowering is None:
        return None
    return Measurement(lowering.duration_seconds, (lowering.start_index + lowering.end_index) // 2)
