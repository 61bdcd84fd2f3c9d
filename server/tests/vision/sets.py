"""Fault-free postures of each lift, and the analysis of synthetic landmarks."""

from dataclasses import replace

from dev.synthetic_lifter.body import SIDE_YAW_DEGREES, Posture, project_posture
from dev.synthetic_lifter.motion import sample_postures
from ironline.vision.form_analysis import analyze_poses

DEADLIFT_BOTTOM = Posture(shin=15, thigh=62, trunk=62)
DEADLIFT_TOP = Posture()
BENCH_TOP = Posture(thigh=90, trunk=-90, upper_arm=180, forearm=180)
BENCH_BOTTOM = replace(BENCH_TOP, upper_arm=70)
ROW_BOTTOM = Posture(shin=10, thigh=30, trunk=65)
ROW_TOP = replace(ROW_BOTTOM, upper_arm=-85)
PRESS_BOTTOM = Posture(upper_arm=25, forearm=175)
PRESS_TOP = Posture(upper_arm=178, forearm=180)


def project_set(keyframes, yaw_degrees=SIDE_YAW_DEGREES, frames_per_second=10):
    return [
        (index / frames_per_second, project_posture(posture, yaw_degrees))
        for index, posture in enumerate(sample_postures(keyframes, frames_per_second))
    ]


def analyze_set(lift, keyframes, yaw_degrees=SIDE_YAW_DEGREES):
    return analyze_poses(project_set(keyframes, yaw_degrees), lift)


def get_fault_reps(analysis):
    return {fix.code: fix.rep_numbers for fix in analysis.fixes}


def get_skip_reasons(analysis):
    return {check.code: check.reason for check in analysis.skipped_checks}
