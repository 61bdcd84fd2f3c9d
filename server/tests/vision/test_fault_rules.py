from dataclasses import replace

import pytest

from dev.synthetic_lifter.body import FRONT_YAW_DEGREES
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
    get_fault_reps,
    get_skip_reasons,
    project_set,
)

SQUAT, DEADLIFT, BENCH = TrackedLift.SQUAT, TrackedLift.DEADLIFT, TrackedLift.BENCH
ROW, PRESS = TrackedLift.ROW, TrackedLift.OVERHEAD_PRESS
CLEAN_SETS = {
    SQUAT: build_reps(SQUAT_TOP, [SQUAT_BOTTOM] * 3),
    DEADLIFT: build_reps(DEADLIFT_BOTTOM, [DEADLIFT_TOP] * 3),
    BENCH: build_reps(BENCH_TOP, [BENCH_BOTTOM] * 3),
    ROW: build_reps(ROW_BOTTOM, [ROW_TOP] * 3),
    PRESS: build_reps(PRESS_BOTTOM, [PRESS_TOP] * 3),
}
COMMON_CHECKS = ["shrinking_range", "uncontrolled_descent"]

both_directions = pytest.mark.parametrize("yaw", [90, -90], ids=["facing right", "facing left"])


@both_directions
@pytest.mark.parametrize(
    ("lift", "expected_checks"),
    [
        (SQUAT, ["shallow_depth", "hips_rise_first"]),
        (DEADLIFT, ["bent_arms", "no_hip_lockout", "hips_rise_first"]),
        (BENCH, ["no_elbow_lockout"]),
        (ROW, ["trunk_swing", "short_pull"]),
        (PRESS, ["no_elbow_lockout", "lean_back", "knee_dip"]),
    ],
)
def test_clean_set_passes_every_side_view_rule(lift, expected_checks, yaw):
    analysis = analyze_set(lift, CLEAN_SETS[lift], yaw)

    assert analysis.passed_checks == expected_checks + COMMON_CHECKS


def test_knees_over_the_feet_pass_from_the_front():
    analysis = analyze_set(SQUAT, CLEAN_SETS[SQUAT], FRONT_YAW_DEGREES)

    assert analysis.passed_checks == ["knees_inward", *COMMON_CHECKS]


def test_knees_inside_the_feet_are_reported():
    bottoms = [SQUAT_BOTTOM, replace(SQUAT_BOTTOM, knee_gap_meters=0.22), SQUAT_BOTTOM]

    analysis = analyze_set(SQUAT, build_reps(SQUAT_TOP, bottoms), FRONT_YAW_DEGREES)

    assert get_fault_reps(analysis) == {"knees_inward": [2]}


@both_directions
def test_shallow_squat_is_reported(yaw):
    keyframes = build_reps(SQUAT_TOP, [SQUAT_BOTTOM, SHALLOW_SQUAT_BOTTOM, SQUAT_BOTTOM])

    assert get_fault_reps(analyze_set(SQUAT, keyframes, yaw)) == {"shallow_depth": [2]}


@both_directions
def test_squat_hips_rising_first_is_reported(yaw):
    hips_up = replace(SQUAT_BOTTOM, shin=10, thigh=45, trunk=68)
    ascent = [(0.5, hips_up), (0.8, SQUAT_TOP), (1, SQUAT_TOP)]
    keyframes = [(0, SQUAT_TOP), (0.5, SQUAT_TOP), (1, SQUAT_BOTTOM), *ascent]

    assert get_fault_reps(analyze_set(SQUAT, keyframes, yaw)) == {"hips_rise_first": [1]}


def test_deadlift_hips_rising_first_is_reported():
    start = replace(DEADLIFT_BOTTOM, shin=25, thigh=75, trunk=48)
    hips_up = replace(start, shin=3, thigh=25, trunk=78)
    keyframes = [(0, start), (0.5, start), (0.6, hips_up), (1.2, DEADLIFT_TOP), (1, DEADLIFT_TOP)]

    assert get_fault_reps(analyze_set(DEADLIFT, keyframes)) == {"hips_rise_first": [1]}


def test_deadlift_that_ends_leaning_forward_is_reported():
    keyframes = build_reps(DEADLIFT_BOTTOM, [DEADLIFT_TOP, replace(DEADLIFT_TOP, trunk=38)])

    assert get_fault_reps(analyze_set(DEADLIFT, keyframes)) == {"no_hip_lockout": [2]}


def test_deadlift_with_bent_arms_is_reported():
    bent_top = replace(DEADLIFT_TOP, upper_arm=-40, forearm=35)

    analysis = analyze_set(DEADLIFT, build_reps(DEADLIFT_BOTTOM, [bent_top, DEADLIFT_TOP]))

    assert get_fault_reps(analysis) == {"bent_arms": [1]}


def test_bench_press_without_lockout_is_reported():
    keyframes = build_reps(replace(BENCH_TOP, upper_arm=120), [BENCH_BOTTOM] * 2)

    assert get_fault_reps(analyze_set(BENCH, keyframes)) == {"no_elbow_lockout": [1, 2]}


def test_row_with_a_rising_trunk_is_reported():
    keyframes = build_reps(ROW_BOTTOM, [ROW_TOP, replace(ROW_TOP, trunk=28)])

    assert get_fault_reps(analyze_set(ROW, keyframes)) == {"trunk_swing": [2]}


def test_short_row_is_reported():
    keyframes = build_reps(ROW_BOTTOM, [ROW_TOP, replace(ROW_TOP, upper_arm=-62)])

    assert get_fault_reps(analyze_set(ROW, keyframes)) == {"short_pull": [2]}


def test_press_without_lockout_is_reported():
    keyframes = build_reps(PRESS_BOTTOM, [PRESS_TOP, replace(PRESS_TOP, upper_arm=125)])

    assert get_fault_reps(analyze_set(PRESS, keyframes)) == {"no_elbow_lockout": [2]}


@both_directions
def test_press_leaning_back_is_reported(yaw):
    keyframes = build_reps(PRESS_BOTTOM, [PRESS_TOP, replace(PRESS_TOP, trunk=-35)])

    assert get_fault_reps(analyze_set(PRESS, keyframes, yaw)) == {"lean_back": [2]}


@both_directions
def test_press_leaning_forward_is_not_a_lean_back(yaw):
    keyframes = build_reps(PRESS_BOTTOM, [replace(PRESS_TOP, trunk=35)])

    assert "lean_back" in analyze_set(PRESS, keyframes, yaw).passed_checks


def test_press_with_a_knee_dip_is_reported():
    dip = replace(PRESS_BOTTOM, shin=25, thigh=25)
    keyframes = [(0, PRESS_BOTTOM), (0.5, dip), (0.2, dip), (0.7, PRESS_TOP), (1, PRESS_TOP)]

    assert get_fault_reps(analyze_set(PRESS, keyframes)) == {"knee_dip": [1]}


def test_seated_press_has_no_knee_dip():
    seated_bottom, seated_top = replace(PRESS_BOTTOM, thigh=90), replace(PRESS_TOP, thigh=90)

    assert analyze_set(PRESS, build_reps(seated_bottom, [seated_top])).fixes == []


def test_shrinking_range_is_reported():
    bottoms = [BENCH_BOTTOM] * 3 + [replace(BENCH_BOTTOM, upper_arm=105)]

    analysis = analyze_set(BENCH, build_reps(BENCH_TOP, bottoms))

    assert get_fault_reps(analysis) == {"shrinking_range": [4]}


def test_dropping_into_the_squat_is_reported():
    keyframes = build_reps(SQUAT_TOP, [SQUAT_BOTTOM] * 2, out_seconds=0.3)

    assert get_fault_reps(analyze_set(SQUAT, keyframes)) == {"uncontrolled_descent": [1, 2]}


def test_fault_in_a_single_frame_is_ignored():
    poses = project_set(CLEAN_SETS[DEADLIFT])
    poses[10][1].points[Joint.ELBOW.indices, 0] -= 80

    assert analyze_poses(poses, DEADLIFT).fixes == []


def test_fix_shows_the_bottom_of_its_worst_rep():
    bottoms = [SHALLOW_SQUAT_BOTTOM, replace(SHALLOW_SQUAT_BOTTOM, thigh=45)]

    key_frame = analyze_set(SQUAT, build_reps(SQUAT_TOP, bottoms)).fixes[0].key_frame

    assert (key_frame.rep_number, key_frame.time_seconds) == (2, pytest.approx(4, abs=0.15))


def test_oblique_view_skips_side_and_front_rules():
    analysis = analyze_set(SQUAT, build_reps(SQUAT_TOP, [SHALLOW_SQUAT_BOTTOM]), yaw_degrees=45)

    assert get_skip_reasons(analysis) == {
        "shallow_depth": "needs_side_view",
        "knees_inward": "needs_front_view",
        "hips_rise_first": "needs_side_view",
    }


def test_hidden_joints_skip_their_rule():
    poses = project_set(CLEAN_SETS[SQUAT], FRONT_YAW_DEGREES)
    for _, pose in poses:
        pose.visibility[Joint.ANKLE.indices] = 0

    assert get_skip_reasons(analyze_poses(poses, SQUAT))["knees_inward"] == "joints_hidden"
