"""Turns joint angles into landmarks."""

import math
from dataclasses import dataclass

import numpy as np

from ironline.vision.pose import LANDMARK_COUNT, NOSE_INDEX, FloatArray, Joint, Pose

SIDE_YAW_DEGREES = 90
FRONT_YAW_DEGREES = 0
PIXELS_PER_METER = 260
IMAGE_SIZE = 640
FLOOR_Y = 610


@dataclass(frozen=True)
class Posture:
    """Angles are in degrees from vertical, with 0 for standing with the arms down.

    A positive angle moves the knee, the shoulder, the elbow or the wrist forward.
    """

    shin: float = 0
    thigh: float = 0
    trunk: float = 0
    upper_arm: float = 0
    forearm: float = 0
    knee_gap_meters: float = 0.36
    elbow_gap_meters: float = 0.56
    waist_meters: float = 0.3


def locate_joints(posture: Posture) -> FloatArray:
    """Return shape (33, 3): meters to the lifter's left, upward and forward."""

    def step(length: float, degrees: float, vertical_sign: int = 1) -> FloatArray:
        radians = math.radians(degrees)
        return np.multiply(length, [0, vertical_sign * math.cos(radians), math.sin(radians)])

    ankle = np.array([0, 0.07, 0])
    knee = ankle + step(0.42, posture.shin)
    hip = knee + step(0.43, -posture.thigh)
    shoulder = hip + step(0.52, posture.trunk)
    elbow = shoulder + step(0.3, posture.upper_arm, -1)
    wrist = elbow + step(0.27, posture.forearm, -1)
    ear = shoulder + step(0.21, posture.trunk / 2)

    joints = np.tile(ear, (LANDMARK_COUNT, 1))
    joints[NOSE_INDEX] = ear + np.array([0, 0, 0.1])
    for joint, center, gap in [
        (Joint.ANKLE, ankle, 0.4),
        (Joint.KNEE, knee, posture.knee_gap_meters),
        (Joint.HIP, hip, 0.2),
        (Joint.SHOULDER, shoulder, 0.37),
        (Joint.ELBOW, elbow, posture.elbow_gap_meters),
        (Joint.WRIST, wrist, 1.5 * posture.elbow_gap_meters - 0.2),
        (Joint.EAR, ear, 0.16),
    ]:
        joints[joint.indices] = center + np.outer([gap / 2, -gap / 2], [1, 0, 0])
    return joints


def project_posture(posture: Posture, yaw_degrees: float) -> Pose:
    """Return what a camera sees. At a `yaw_degrees` of 90 the lifter faces right, at -90 left."""
    left, up, forward = locate_joints(posture).T
    cosine, sine = math.cos(math.radians(yaw_degrees)), math.sin(math.radians(yaw_degrees))
    world_points = np.column_stack(
        [left * cosine + forward * sine, -up, left * sine - forward * cosine]
    )
    return Pose(
        points=world_points[:, :2] * PIXELS_PER_METER + np.array([IMAGE_SIZE / 2, FLOOR_Y]),
        world_points=world_points - world_points[Joint.HIP.indices].mean(axis=0),
        visibility=np.ones(LANDMARK_COUNT),
    )
