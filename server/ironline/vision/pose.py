"""The data that pose estimation produces."""

from dataclasses import dataclass
from enum import IntEnum

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.float64]
BoolArray = NDArray[np.bool_]

LANDMARK_COUNT = 33
MIN_VISIBILITY = 0.5
NOSE_INDEX = 0


class Joint(IntEnum):
    """The BlazePose index of a left joint. The right joint has the next index."""

    EAR = 7
    SHOULDER = 11
    ELBOW = 13
    WRIST = 15
    HIP = 23
    KNEE = 25
    ANKLE = 27

    @property
    def indices(self) -> list[int]:
        return [self.value, self.value + 1]


@dataclass(frozen=True)
class Pose:
    """One person in one image."""

    points: FloatArray
    """Shape (33, 2), in pixels; y grows downward."""
    world_points: FloatArray
    """Shape (33, 3), in meters from the hips; z grows away from the camera."""
    visibility: FloatArray
    """Shape (33,), from 0 to 1; 0 for a landmark outside the image."""

    def get_center(self, joint: Joint) -> FloatArray:
        center: FloatArray = self.points[joint.indices].mean(axis=0)
        return center

    def is_visible(self, joint: Joint) -> bool:
        return bool(self.visibility[joint.indices].max() >= MIN_VISIBILITY)

    @property
    def torso_length(self) -> float:
        return float(np.linalg.norm(self.get_center(Joint.SHOULDER) - self.get_center(Joint.HIP)))
