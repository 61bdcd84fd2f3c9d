from dataclasses import replace

import numpy as np
import pytest

from dev.synthetic_lifter.body import Posture
from dev.synthetic_lifter.motion import SHALLOW_SQUAT_BOTTOM, SQUAT_BOTTOM, SQUAT_TOP, build_reps
from ironline.enums import TrackedLift
from ironline.vision.form_analysis import analyze_poses
from ironline.vision.pose import Joint
from tests.vision.sets import (
    BENCH_BOTTOM,
    BENCH_TOP,
    DEADLIFT_BOTTOM,
    DEADLIFT_TOP,
    PRESS_BOTTOM,
    PRESS_TOP,
    ROW_BOTTOM,
    ROW_TOP,
    analyze_set,
    project_set,
)

SQUAT = TrackedLift.SQUAT
THREE_SQUATS = build_reps(SQUAT_TOP, [SQUAT_BOTTOM] * 3)


@pytest.mark.parametrize("yaw", [90, 45, 0, -90])
@pytest.mark.parametrize(
    ("lift", "start", "turn"),
    [
        (SQUAT, SQUAT_TOP, SQUAT_BOTTOM),
        (TrackedLift.DEADLIFT, DEADLIFT_BOTTOM, DEADLIFT_TOP),
        (TrackedLift.BENCH, BENCH_TOP, BENCH_BOTTOM),
        (TrackedLift.ROW, ROW_BOTTOM, ROW_TOP),
        (TrackedLift.OVERHEAD_PRESS, PRESS_BOTTOM, PRESS_TOP),
    ],
)
def test_five_reps_are_counted_from_any_direction(lift, start, turn, yaw):
    assert analyze_set(lift, build_reps(start, [turn] * 5), yaw).rep_count == 5


@pytest.mark.parametrize("frames_per_second", [6, 10])
def test_count_is_independent_of_the_frame_rate(frames_per_second):
    poses = project_set(THREE_SQUATS, frames_per_second=frames_per_second)

    assert analyze_poses(poses, SQUAT).rep_count == 3


def test_tempo_excludes_the_pauses():
    keyframes = build_reps(SQUAT_TOP, [SQUAT_BOTTOM] * 3, out_seconds=2, back_seconds=1)

    analysis = analyze_set(SQUAT, keyframes)

    assert analysis.lowering_seconds == pytest.approx(1.8, abs=0.25)
    assert analysis.lifting_seconds == pytest.approx(0.9, abs=0.15)


def test_ascent_alone_is_a_rep_without_a_lowering_time():
    analysis = analyze_set(TrackedLift.DEADLIFT, [(0, DEADLIFT_BOTTOM), (1.5, DEADLIFT_TOP)])

    assert (analysis.rep_count, analysis.lowering_seconds) == (1, None)


def test_rep_that_the_video_cuts_off_halfway_is_not_counted():
    poses = project_set(THREE_SQUATS)[:-11]

    assert analyze_poses(poses, SQUAT).rep_count == 2


def test_stall_during_the_ascent_is_one_rep():
    stalled = replace(BENCH_BOTTOM, upper_arm=105)
    ascent = [(0.5, stalled), (1.5, stalled), (0.8, BENCH_TOP), (0.5, BENCH_TOP)]

    analysis = analyze_set(TrackedLift.BENCH, [(0, BENCH_TOP), (1, BENCH_BOTTOM), *ascent])

    assert analysis.rep_count == 1


def test_bending_over_is_not_a_squat():
    keyframes = build_reps(Posture(), [Posture(trunk=85)])

    assert analyze_set(SQUAT, keyframes).unclear_reason == "no_reps"


def test_standing_press_is_not_a_bench_press():
    keyframes = build_reps(PRESS_BOTTOM, [PRESS_TOP] * 3)

    assert analyze_set(TrackedLift.BENCH, keyframes).unclear_reason == "no_reps"


def test_camera_shake_is_not_a_squat():
    poses = project_set([(0, SQUAT_TOP), (6, SQUAT_TOP)])
    for time_seconds, pose in poses:
        pose.points[:, 1] += 60 * np.sin(3 * time_seconds)

    assert analyze_poses(poses, SQUAT).unclear_reason == "no_reps"


def test_no_poses_mean_no_person():
    assert analyze_poses([], SQUAT).unclear_reason == "no_person"


def test_jumping_skeleton_is_unreliable_and_gets_no_fix():
    random = np.random.default_rng(seed=1)
    poses = project_set(THREE_SQUATS)
    for _, pose in poses:
        pose.points[Joint.SHOULDER.indices] += random.normal(scale=30, size=2)

    analysis = analyze_poses(poses, SQUAT)

    assert (analysis.unclear_reason, analysis.fixes) == ("unreliable_tracking", [])


def test_standing_up_after_a_deadlift_set_is_not_a_rep():
    keyframes = [*build_reps(DEADLIFT_BOTTOM, [DEADLIFT_TOP] * 2), (1, Posture()), (4, Posture())]

    assert analyze_set(TrackedLift.DEADLIFT, keyframes).rep_count == 2


def test_deadlift_video_that_ends_at_lockout_counts_that_rep():
    keyframes = [*build_reps(DEADLIFT_BOTTOM, [DEADLIFT_TOP] * 2), (1, Posture()), (1, Posture())]

    assert analyze_set(TrackedLift.DEADLIFT, keyframes).rep_count == 3


def test_dipping_under_the_bar_before_the_set_is_not_a_rep():
    keyframes = build_reps(SQUAT_TOP, [SHALLOW_SQUAT_BOTTOM, SQUAT_BOTTOM, SQUAT_BOTTOM])

    assert analyze_set(SQUAT, keyframes).rep_count == 2
