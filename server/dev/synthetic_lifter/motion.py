"""Sets, as postures over time."""

from collections.abc import Sequence
from dataclasses import astuple, replace

import numpy as np

from dev.synthetic_lifter.body import Posture

Keyframe = tuple[float, Posture]
"""The seconds since the previous keyframe, and the posture that is then reached."""

PAUSE_SECONDS = 0.5
SQUAT_TOP = Posture(upper_arm=15, forearm=25)
SQUAT_BOTTOM = Posture(shin=32, thigh=92, trunk=35, upper_arm=70, forearm=85, knee_gap_meters=0.52)
SHALLOW_SQUAT_BOTTOM = replace(SQUAT_BOTTOM, shin=28, thigh=55, trunk=25)


def build_reps(
    start: Posture, turns: Sequence[Posture], out_seconds: float = 1, back_seconds: float = 1
) -> list[Keyframe]:
    """Return a set that moves from `start` to each of `turns` and back, with pauses between."""
    keyframes = [(0.0, start), (PAUSE_SECONDS, start)]
    for turn in turns:
        keyframes += [(out_seconds, turn), (back_seconds, start), (PAUSE_SECONDS, start)]
    return keyframes


def sample_postures(keyframes: Sequence[Keyframe], frames_per_second: float) -> list[Posture]:
    key_times = np.cumsum([seconds for seconds, _ in keyframes])
    times = np.arange(round(key_times[-1] * frames_per_second)) / frames_per_second
    columns = np.array([astuple(posture) for _, posture in keyframes]).T
    rows = np.array([np.interp(times, key_times, column) for column in columns]).T
    return [Posture(*row) for row in rows]
