"""Splits a height signal into rising and falling phases."""

from dataclasses import dataclass
from itertools import pairwise

import numpy as np

from ironline.vision.pose import FloatArray
from ironline.vision.track import SAMPLES_PER_SECOND

# The share of a phase's travel, at each end, that counts as resting there.
REST_SHARE = 0.07
MIN_STEP_SHARE = 0.015
PAUSE_SAMPLE_COUNT = SAMPLES_PER_SECOND


@dataclass(frozen=True)
class Phase:
    """One movement. Its indices exclude the pauses before and after it."""

    start_index: int
    end_index: int
    travel: float
    """Positive when rising."""
    is_cut_off: bool
    """Whether the video starts or ends during the movement."""

    @property
    def duration_seconds(self) -> float:
        return (self.end_index - self.start_index) / SAMPLES_PER_SECOND

    @property
    def indices(self) -> slice:
        return slice(self.start_index, self.end_index + 1)


def find_turning_points(heights: FloatArray, min_travel: float) -> list[int]:
    """Returns the indices of alternating minima and maxima that are `min_travel` apart or more."""
    turning_points: list[int] = []
    low_index = high_index = direction = 0
    for index, height in enumerate(heights):
        if height < heights[low_index]:
            low_index = index
        if height > heights[high_index]:
            high_index = index
        if direction <= 0 and height - heights[low_index] >= min_travel:
            turning_points.append(low_index)
            direction, high_index = 1, index
        elif direction >= 0 and heights[high_index] - height >= min_travel:
            turning_points.append(high_index)
            direction, low_index = -1, index
    if direction != 0:
        turning_points.append(high_index if direction > 0 else low_index)
    return turning_points


def trim_after_pause(rise: FloatArray, min_travel: float) -> FloatArray:
    """Ends `rise` at its first pause, so that walking off afterwards is not part of it."""
    for index in np.flatnonzero(rise >= min_travel):
        pause = rise[index : index + PAUSE_SAMPLE_COUNT]
        if pause.max() - rise[index] <= REST_SHARE * rise[index]:
            return rise[: index + pause.argmax() + 1]
    return rise


def create_phase(rise: FloatArray, indices: range, sample_count: int) -> Phase:
    """`rise` is the height above the bottom at `indices`, which run from the bottom up."""
    travel = float(rise.max())
    top_offset = int(np.argmax(rise >= (1 - REST_SHARE) * travel))
    bottom_offset = int(np.flatnonzero(rise[:top_offset] <= REST_SHARE * travel)[-1])
    # A movement starts and ends slowly, so it extends into the rest zones while it continues.
    is_moving = np.diff(rise) > MIN_STEP_SHARE * travel
    while bottom_offset > 0 and is_moving[bottom_offset - 1]:
        bottom_offset -= 1
    while top_offset < len(is_moving) and is_moving[top_offset]:
        top_offset += 1
    start_index, end_index = sorted([indices[bottom_offset], indices[top_offset]])
    is_cut_off = start_index <= 1 or end_index >= sample_count - 2
    return Phase(start_index, end_index, indices.step * travel, is_cut_off)


def find_phases(heights: FloatArray, min_travel: float, *, ends_at_pause: bool) -> list[Phase]:
    phases = []
    for first_index, last_index in pairwise(find_turning_points(heights, min_travel)):
        direction = 1 if heights[last_index] > heights[first_index] else -1
        indices = range(first_index, last_index + 1)[::direction]
        rise = heights[list(indices)] - heights[indices[0]]
        if ends_at_pause:
            rise = trim_after_pause(rise, min_travel)
        phases.append(create_phase(rise, indices, len(heights)))
    return phases
