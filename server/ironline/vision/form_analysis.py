"""Turns the poses of one set into a rep count, a tempo and the outcome of each rule."""

from collections.abc import Sequence
from statistics import median

from ironline.enums import TrackedLift
from ironline.vision.measurements import Measurement, RepContext
from ironline.vision.movements import MOVEMENTS
from ironline.vision.reps import Rep, find_reps
from ironline.vision.results import (
    CameraView,
    FaultCode,
    Fix,
    FormAnalysis,
    KeyFrame,
    SkippedCheck,
    SkipReason,
    UnclearReason,
)
from ironline.vision.rules import RULES, Rule
from ironline.vision.track import PoseTrack, TimedPose
from ironline.vision.view import classify_view, is_tracking_reliable

MIN_POSE_COUNT = 5
# A pass needs this share of the measured reps to be visible; a fix needs only its own rep.
MIN_VISIBLE_REP_SHARE = 0.5
VIEW_SKIP_REASONS = {
    CameraView.SIDE: SkipReason.NEEDS_SIDE_VIEW,
    CameraView.FRONT: SkipReason.NEEDS_FRONT_VIEW,
}


def measure_reps(rule: Rule, track: PoseTrack, reps: Sequence[Rep]) -> dict[int, Measurement]:
    """Returns the measurement of each rep that `rule` applies to, by rep number."""
    last_index = len(track.times_seconds) - 1
    return {
        rep.number: measurement
        for rep in reps
        if not (rule.needs_top_position and rep.lifting.end_index >= last_index - 1)
        and (measurement := rule.measure(RepContext(track, rep, reps)))
    }


def apply_rule(
    rule: Rule, track: PoseTrack, reps: Sequence[Rep], view: CameraView
) -> Fix | SkippedCheck | FaultCode | None:
    """Returns the rule's code when it passes, and None when it applies to no rep."""
    if rule.view not in (None, view):
        return SkippedCheck(rule.code, VIEW_SKIP_REASONS[rule.view])
    measurements = measure_reps(rule, track, reps)
    if not measurements:
        return None

    is_visible = track.check_visibility(*rule.required_joints)
    excesses = {
        rep_number: rule.calculate_excess(measurement)
        for rep_number, measurement in measurements.items()
        if is_visible[measurement.index]
        and track.is_continuous(reps[rep_number - 1].lifting.indices)
    }
    if rep_numbers := [rep_number for rep_number, excess in excesses.items() if excess > 0]:
        worst_number = max(rep_numbers, key=excesses.__getitem__)
        index = measurements[worst_number].index
        time_seconds = float(track.times_seconds[index])
        key_frame = KeyFrame(
            worst_number, time_seconds, track.get_pose(index), rule.highlighted_joint
        )
        return Fix(rule.code, rep_numbers, key_frame)
    if len(excesses) < MIN_VISIBLE_REP_SHARE * len(measurements):
        return SkippedCheck(rule.code, SkipReason.JOINTS_HIDDEN)
    return rule.code


def analyze_poses(timed_poses: Sequence[TimedPose], lift: TrackedLift) -> FormAnalysis:
    if len(timed_poses) < MIN_POSE_COUNT:
        return FormAnalysis(UnclearReason.NO_PERSON)
    track = PoseTrack.from_poses(timed_poses)
    reps = find_reps(track, MOVEMENTS[lift])
    if not is_tracking_reliable(track, reps):
        return FormAnalysis(UnclearReason.UNRELIABLE_TRACKING)
    if not reps:
        return FormAnalysis(UnclearReason.NO_REPS)

    view = classify_view(track, reps)
    outcomes = [apply_rule(rule, track, reps, view) for rule in RULES[lift]]
    lowering_durations = [rep.lowering.duration_seconds for rep in reps if rep.lowering]
    middle_rep = reps[(len(reps) - 1) // 2]
    index = middle_rep.lifting.start_index
    return FormAnalysis(
        rep_count=len(reps),
        view=view,
        lowering_seconds=round(median(lowering_durations), 1) if lowering_durations else None,
        lifting_seconds=round(median(rep.lifting.duration_seconds for rep in reps), 1),
        key_frame=KeyFrame(
            middle_rep.number, float(track.times_seconds[index]), track.get_pose(index)
        ),
        fixes=[outcome for outcome in outcomes if isinstance(outcome, Fix)],
        passed_checks=[outcome for outcome in outcomes if isinstance(outcome, FaultCode)],
        skipped_checks=[outcome for outcome in outcomes if isinstance(outcome, SkippedCheck)],
    )
