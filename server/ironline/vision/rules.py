"""The fault rules of each lift."""

import math
from collections.abc import Callable
from dataclasses import dataclass

from ironline.enums import TrackedLift
from ironline.vision import measurements
from ironline.vision.measurements import Measurement, RepContext
from ironline.vision.pose import Joint
from ironline.vision.results import CameraView, FaultCode


@dataclass(frozen=True, kw_only=True)
class Rule:
    """A rep has the fault when its measurement is below `minimum` or above `maximum`."""

    code: FaultCode
    measure: Callable[[RepContext], Measurement | None]
    minimum: float = -math.inf
    maximum: float = math.inf
    view: CameraView | None = None
    """None when any view serves."""
    required_joints: tuple[Joint, ...]
    highlighted_joint: Joint | None = None
    needs_top_position: bool = False
    """Whether to skip a rep during which the video ends."""

    def calculate_excess(self, measurement: Measurement) -> float:
        """Returns how far `measurement` is outside the limits; positive means a fault."""
        return max(self.minimum - measurement.value, measurement.value - self.maximum)


ARM_JOINTS = (Joint.SHOULDER, Joint.ELBOW, Joint.WRIST)
LEG_JOINTS = (Joint.HIP, Joint.KNEE, Joint.ANKLE)
TRUNK_JOINTS = (Joint.SHOULDER, Joint.HIP)

SHALLOW_DEPTH = Rule(
    code=FaultCode.SHALLOW_DEPTH,
    measure=measurements.measure_thigh_elevation,
    maximum=25,
    view=CameraView.SIDE,
    required_joints=(Joint.HIP, Joint.KNEE),
    highlighted_joint=Joint.HIP,
)
HIPS_RISE_FIRST = Rule(
    code=FaultCode.HIPS_RISE_FIRST,
    measure=measurements.measure_lean_increase,
    maximum=15,
    view=CameraView.SIDE,
    required_joints=TRUNK_JOINTS,
    highlighted_joint=Joint.HIP,
)
KNEES_INWARD = Rule(
    code=FaultCode.KNEES_INWARD,
    measure=measurements.measure_knee_gap_ratio,
    minimum=0.9,
    view=CameraView.FRONT,
    required_joints=LEG_JOINTS,
    highlighted_joint=Joint.KNEE,
)
NO_HIP_LOCKOUT = Rule(
    code=FaultCode.NO_HIP_LOCKOUT,
    measure=measurements.measure_lockout_lean,
    maximum=30,
    view=CameraView.SIDE,
    required_joints=TRUNK_JOINTS,
    highlighted_joint=Joint.HIP,
    needs_top_position=True,
)
BENT_ARMS = Rule(
    code=FaultCode.BENT_ARMS,
    measure=measurements.measure_pulling_elbow_angle,
    minimum=135,
    view=CameraView.SIDE,
    required_joints=(Joint.SHOULDER, Joint.ELBOW),
    highlighted_joint=Joint.ELBOW,
)
NO_BENCH_LOCKOUT = Rule(
    code=FaultCode.NO_ELBOW_LOCKOUT,
    measure=measurements.measure_lockout_elbow_angle,
    minimum=135,
    view=CameraView.SIDE,
    required_joints=ARM_JOINTS,
    highlighted_joint=Joint.ELBOW,
    needs_top_position=True,
)
TRUNK_SWING = Rule(
    code=FaultCode.TRUNK_SWING,
    measure=measurements.measure_trunk_swing,
    maximum=25,
    view=CameraView.SIDE,
    required_joints=TRUNK_JOINTS,
    highlighted_joint=Joint.SHOULDER,
)
SHORT_PULL = Rule(
    code=FaultCode.SHORT_PULL,
    measure=measurements.measure_row_elbow_angle,
    maximum=110,
    view=CameraView.SIDE,
    required_joints=ARM_JOINTS,
    highlighted_joint=Joint.ELBOW,
    needs_top_position=True,
)
NO_PRESS_LOCKOUT = Rule(
    code=FaultCode.NO_ELBOW_LOCKOUT,
    measure=measurements.measure_lockout_elbow_angle,
    minimum=145,
    required_joints=ARM_JOINTS,
    highlighted_joint=Joint.ELBOW,
    needs_top_position=True,
)
LEAN_BACK = Rule(
    code=FaultCode.LEAN_BACK,
    measure=measurements.measure_backward_lean,
    maximum=20,
    view=CameraView.SIDE,
    required_joints=TRUNK_JOINTS,
    highlighted_joint=Joint.SHOULDER,
)
KNEE_DIP = Rule(
    code=FaultCode.KNEE_DIP,
    measure=measurements.measure_dip_knee_angle,
    minimum=150,
    view=CameraView.SIDE,
    required_joints=LEG_JOINTS,
    highlighted_joint=Joint.KNEE,
)
SHRINKING_RANGE = Rule(
    code=FaultCode.SHRINKING_RANGE,
    measure=measurements.measure_travel_share,
    minimum=0.75,
    required_joints=(Joint.SHOULDER,),
)
UNCONTROLLED_DESCENT = Rule(
    code=FaultCode.UNCONTROLLED_DESCENT,
    measure=measurements.measure_lowering_seconds,
    minimum=0.45,
    required_joints=(Joint.SHOULDER,),
)

COMMON_RULES = (SHRINKING_RANGE, UNCONTROLLED_DESCENT)
RULES = {
    TrackedLift.SQUAT: (SHALLOW_DEPTH, KNEES_INWARD, HIPS_RISE_FIRST, *COMMON_RULES),
    TrackedLift.DEADLIFT: (BENT_ARMS, NO_HIP_LOCKOUT, HIPS_RISE_FIRST, *COMMON_RULES),
    TrackedLift.BENCH: (NO_BENCH_LOCKOUT, *COMMON_RULES),
    TrackedLift.ROW: (TRUNK_SWING, SHORT_PULL, *COMMON_RULES),
    TrackedLift.OVERHEAD_PRESS: (NO_PRESS_LOCKOUT, LEAN_BACK, KNEE_DIP, *COMMON_RULES),
}
