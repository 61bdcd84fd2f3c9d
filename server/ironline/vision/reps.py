"""Rep counting. A rep is one completed lifting phase."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from ironline.vision.movements import Movement
from ironline.vision.phases import Phase, find_phases
from ironline.vision.pose import FloatArray
from ironline.vision.track import SAMPLES_PER_SECOND, PoseTrack

MIN_LIFTING_SECONDS = 0.2
MIN_VISIBLE_SHARE = 0.4
MIN_LAST_REP_DURATION_SHARE = 0.65
MAX_LOCKOUT_HOLD_SECONDS = 2.5
MAX_SHORT_REP_GAP_SECONDS = 5
# Shares of the set's typical travel.
MIN_TRAVEL_SHARE = 0.35
MIN_FULL_TRAVEL_SHARE = 0.6
MAX_LOWERING_TRAVEL_SHARE = 1.4


@dataclass(frozen=True)
class Rep:
    number: int
    lifting: Phase
    lowering: Phase | None
    """None when the video does not show all of it."""
    bottom_indices: slice
    """The turn or pause before the lifting phase."""
    top_indices: slice
    """The turn or pause after the lifting phase."""


def is_lifting_phase(track: PoseTrack, movement: Movement, phase: Phase) -> bool:
    visible_share = track.check_visibility(*movement.tracked_joints)[phase.indices].mean()
    return (
        phase.travel > 0
        and phase.duration_seconds >= MIN_LIFTING_SECONDS
        and visible_share >= MIN_VISIBLE_SHARE
        and movement.is_rep(track, phase)
    )


def measure_typical_travel(track: PoseTrack, movement: Movement, heights: FloatArray) -> float:
    phases = find_phases(heights, movement.min_travel, ends_at_pause=movement.includes_walking)
    travels = [phase.travel for phase in phases if is_lifting_phase(track, movement, phase)]
    return float(np.percentile(travels, 60, method="higher")) if travels else 0


def is_matching_lowering(track: PoseTrack, lowering: Phase, lifting: Phase) -> bool:
    travel_share = -lowering.travel / lifting.travel
    is_similar = MIN_FULL_TRAVEL_SHARE <= travel_share <= MAX_LOWERING_TRAVEL_SHARE
    return is_similar and not lowering.is_cut_off and track.is_continuous(lowering.indices)


def is_within_set(phase: Phase, earlier_reps: Sequence[Rep]) -> bool:
    """A short phase is a rep only soon after another; otherwise it is unracking or unfinished."""
    if not earlier_reps or phase.is_cut_off:
        return False
    gap_sample_count = phase.start_index - earlier_reps[-1].lifting.end_index
    return gap_sample_count / SAMPLES_PER_SECOND <= MAX_SHORT_REP_GAP_SECONDS


def is_last_rep_empty_handed(reps: Sequence[Rep]) -> bool:
    """Standing up after the set looks like a deadlift, and no landmark shows the bar.

    It differs in that no lowering follows, and it is quick or the lifter stays up for long.
    """
    if len(reps) < 2 or reps[-1].lowering:
        return False
    *earlier_reps, last_rep = reps
    fastest_seconds = min(rep.lifting.duration_seconds for rep in earlier_reps)
    hold_seconds = (last_rep.top_indices.stop - last_rep.top_indices.start) / SAMPLES_PER_SECOND
    is_quick = last_rep.lifting.duration_seconds < MIN_LAST_REP_DURATION_SHARE * fastest_seconds
    return is_quick or hold_seconds > MAX_LOCKOUT_HOLD_SECONDS


def find_reps(track: PoseTrack, movement: Movement) -> list[Rep]:
    heights = movement.measure_heights(track)
    typical_travel = measure_typical_travel(track, movement, heights)
    # The second pass ignores movements that are small for this set, such as a sticking point.
    min_travel = max(movement.min_travel, MIN_TRAVEL_SHARE * typical_travel)
    phases = find_phases(heights, min_travel, ends_at_pause=movement.includes_walking)

    reps: list[Rep] = []
    for index, phase in enumerate(phases):
        is_short = phase.travel < MIN_FULL_TRAVEL_SHARE * typical_travel
        if is_short and not is_within_set(phase, reps):
            continue
        if not is_lifting_phase(track, movement, phase):
            continue
        previous = phases[index - 1] if index > 0 else None
        following = phases[index + 1] if index + 1 < len(phases) else None
        lowering = previous if movement.starts_with_lowering else following
        if lowering and not is_matching_lowering(track, lowering, phase):
            lowering = None
        reps.append(
            Rep(
                number=len(reps) + 1,
                lifting=phase,
                lowering=lowering,
                bottom_indices=slice(previous.end_index if previous else 0, phase.start_index + 1),
                top_indices=slice(
                    phase.end_index, following.start_index + 1 if following else len(heights)
                ),
            )
        )
    if movement.starts_from_floor and is_last_rep_empty_handed(reps):
        return reps[:-1]
    return reps
