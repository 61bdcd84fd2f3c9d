"""What a form analysis reports. Everything is a code or a number; the app supplies the words."""

from dataclasses import dataclass, field
from enum import StrEnum

from ironline.vision.pose import Joint, Pose


class CameraView(StrEnum):
    SIDE = "side"
    FRONT = "front"
    """From straight ahead or straight behind."""
    OBLIQUE = "oblique"


class FaultCode(StrEnum):
    SHALLOW_DEPTH = "shallow_depth"
    HIPS_RISE_FIRST = "hips_rise_first"
    KNEES_INWARD = "knees_inward"
    NO_HIP_LOCKOUT = "no_hip_lockout"
    BENT_ARMS = "bent_arms"
    NO_ELBOW_LOCKOUT = "no_elbow_lockout"
    TRUNK_SWING = "trunk_swing"
    SHORT_PULL = "short_pull"
    LEAN_BACK = "lean_back"
    KNEE_DIP = "knee_dip"
    SHRINKING_RANGE = "shrinking_range"
    UNCONTROLLED_DESCENT = "uncontrolled_descent"


class UnclearReason(StrEnum):
    NO_PERSON = "no_person"
    NO_REPS = "no_reps"
    UNRELIABLE_TRACKING = "unreliable_tracking"


class SkipReason(StrEnum):
    NEEDS_SIDE_VIEW = "needs_side_view"
    NEEDS_FRONT_VIEW = "needs_front_view"
    JOINTS_HIDDEN = "joints_hidden"


@dataclass(frozen=True)
class KeyFrame:
    """A moment of the video to show with its skeleton."""

    rep_number: int
    time_seconds: float
    pose: Pose
    highlighted_joint: Joint | None = None


@dataclass(frozen=True)
class Fix:
    code: FaultCode
    rep_numbers: list[int]
    key_frame: KeyFrame


@dataclass(frozen=True)
class SkippedCheck:
    code: FaultCode
    reason: SkipReason


@dataclass(frozen=True)
class FormAnalysis:
    unclear_reason: UnclearReason | None = None
    """When set, every other field is empty."""
    rep_count: int = 0
    view: CameraView | None = None
    lowering_seconds: float | None = None
    lifting_seconds: float | None = None
    key_frame: KeyFrame | None = None
    fixes: list[Fix] = field(default_factory=list)
    passed_checks: list[FaultCode] = field(default_factory=list)
    skipped_checks: list[SkippedCheck] = field(default_factory=list)
