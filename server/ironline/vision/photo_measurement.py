"""Measures the light, framing, pose and outline in a progress photo."""

from dataclasses import dataclass

import numpy as np
from PIL import Image, ImageStat

from ironline.vision.landmarker import INPUT_SIZE, PoseEstimate
from ironline.vision.pose import MIN_VISIBILITY, NOSE_INDEX, FloatArray, Joint, Pose
from ironline.vision.pose_models import PoseModels
from ironline.vision.region import Region
from ironline.vision.results import CameraView
from ironline.vision.view import classify_shoulders

ANALYSIS_MAX_SIDE = 768
# Shares of the way from the hips to the shoulders.
WAIST_LEVELS = (0.25, 0.3, 0.35)
HIP_LEVELS = (-0.05, 0.0, 0.05)
RAY_SAMPLE_COUNT = 200
# Nearer than this to the outline, in torso lengths, an arm merges with the trunk in the mask.
MIN_ARM_CLEARANCE = 0.14


@dataclass(frozen=True)
class BodyMeasurement:
    view: CameraView
    is_head_visible: bool
    are_feet_visible: bool
    torso_share: float
    """The torso's length as a share of the photo's height."""
    arm_angle_degrees: float
    """The mean angle between the trunk and the arms."""
    waist_width: float | None
    """In torso lengths. None when an arm or the photo's edge hides the outline."""
    hip_width: float | None


@dataclass(frozen=True)
class PhotoMeasurement:
    brightness: float
    """The mean luminance, from 0 to 1."""
    body: BodyMeasurement | None


def find_person(image: Image.Image, models: PoseModels) -> PoseEstimate | None:
    for region in models.detector.detect_regions(image, Region.from_image(image)):
        estimate = models.landmarker.estimate_converged_pose(image, region)
        if estimate and estimate.pose.is_visible(Joint.SHOULDER):
            return estimate
    return None


def measure_edge_distance(estimate: PoseEstimate, origin: FloatArray, ray: FloatArray) -> float:
    """Returns the share of `ray` from `origin` that lies on the person."""
    shares = np.linspace(0, 1, RAY_SAMPLE_COUNT)
    unit_points = estimate.region.normalize_points(origin + shares[:, None] * ray)
    columns, rows = np.clip(unit_points * INPUT_SIZE, 0, INPUT_SIZE - 1).astype(int).T
    return float(shares[np.argmax(estimate.mask_logits[rows, columns] < 0)])


def is_arm_touching(pose: Pose, edge: FloatArray) -> bool:
    """Whether an elbow, a forearm or a hand is on or next to the outline point `edge`."""
    shoulders, elbows, wrists = (
        pose.points[joint.indices] for joint in (Joint.SHOULDER, Joint.ELBOW, Joint.WRIST)
    )
    hands = wrists + (wrists - elbows) / 2
    arm_points = np.concatenate([np.linspace(shoulders, elbows), np.linspace(elbows, hands)])
    distance = np.linalg.norm(arm_points - edge, axis=2).min()
    return bool(distance < MIN_ARM_CLEARANCE * pose.torso_length)


def measure_width(estimate: PoseEstimate, levels: tuple[float, ...]) -> float | None:
    pose = estimate.pose
    if not pose.is_visible(Joint.HIP):
        return None
    hip_center = pose.get_center(Joint.HIP)
    axis = pose.get_center(Joint.SHOULDER) - hip_center
    across = np.array([-axis[1], axis[0]])
    half_widths = []
    for level in levels:
        origin = hip_center + level * axis
        for ray in (across, -across):
            half_width = measure_edge_distance(estimate, origin, ray)
            if half_width == 0 or is_arm_touching(pose, origin + half_width * ray):
                return None
            half_widths.append(half_width)
    return 2 * float(np.mean(half_widths))


def measure_arm_angle_degrees(pose: Pose) -> float:
    trunk = pose.get_center(Joint.HIP) - pose.get_center(Joint.SHOULDER)
    arms = pose.points[Joint.ELBOW.indices] - pose.points[Joint.SHOULDER.indices]
    cosines = arms @ trunk / np.linalg.norm(arms, axis=1) / pose.torso_length
    return float(np.degrees(np.arccos(np.clip(cosines, -1, 1))).mean())


def measure_body(estimate: PoseEstimate, image: Image.Image) -> BodyMeasurement:
    pose = estimate.pose
    shoulder_gap = np.linalg.norm(np.subtract(*pose.points[Joint.SHOULDER.indices]))
    return BodyMeasurement(
        view=classify_shoulders(float(shoulder_gap) / pose.torso_length, pose.world_points[None]),
        is_head_visible=bool(pose.visibility[NOSE_INDEX] >= MIN_VISIBILITY),
        are_feet_visible=pose.is_visible(Joint.ANKLE),
        torso_share=pose.torso_length / image.height,
        arm_angle_degrees=measure_arm_angle_degrees(pose),
        waist_width=measure_width(estimate, WAIST_LEVELS),
        hip_width=measure_width(estimate, HIP_LEVELS),
    )


def measure_photo(photo: Image.Image, models: PoseModels) -> PhotoMeasurement:
    image = photo.convert("RGB")
    image.thumbnail((ANALYSIS_MAX_SIDE, ANALYSIS_MAX_SIDE))
    estimate = find_person(image, models)
    return PhotoMeasurement(
        brightness=ImageStat.Stat(image.convert("L")).mean[0] / 255,
        body=measure_body(estimate, image) if estimate else None,
    )
