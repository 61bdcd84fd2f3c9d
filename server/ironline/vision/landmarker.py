"""BlazePose's landmark model, which locates the joints of the person in a region."""

from dataclasses import dataclass
from itertools import product
from pathlib import Path
from typing import Literal

import numpy as np
from PIL import Image

from ironline.vision.network import Network, apply_sigmoid
from ironline.vision.pose import LANDMARK_COUNT, FloatArray, Pose
from ironline.vision.region import Region

ModelVariant = Literal["full", "heavy"]

INPUT_SIZE = 256
MIN_PRESENCE = 0.5
HIP_CENTER_INDEX = 33
BODY_TOP_INDEX = 34
CONVERGENCE_PASS_COUNT = 4
HEATMAP_WINDOW_OFFSETS = np.array(list(product(range(-3, 4), repeat=2)))
MIN_HEATMAP_CONFIDENCE = 0.5


@dataclass(frozen=True)
class PoseEstimate:
    pose: Pose
    presence: float
    next_region: Region
    """Where to look for the same person in the next frame."""
    mask_logits: FloatArray
    """Shape (256, 256), across `region`; positive on the person."""
    region: Region


def refine_points(unit_points: FloatArray, heatmap_logits: FloatArray) -> FloatArray:
    """Moves each point to the centroid of its heatmap nearby, which is steadier."""
    heatmap_size = len(heatmap_logits)
    cells = (unit_points * heatmap_size).astype(int)
    # Shape (points, window cells, 2), as column and row.
    windows = cells[:, np.newaxis] + HEATMAP_WINDOW_OFFSETS
    is_inside = ((windows >= 0) & (windows < heatmap_size)).all(axis=2)
    columns, rows = np.clip(windows, 0, heatmap_size - 1).transpose(2, 0, 1)
    channels = np.arange(len(cells))[:, np.newaxis]
    weights = apply_sigmoid(heatmap_logits[rows, columns, channels]) * is_inside

    is_on_heatmap = ((cells >= 0) & (cells < heatmap_size)).all(axis=1)
    is_refined = is_on_heatmap & (weights.max(axis=1) >= MIN_HEATMAP_CONFIDENCE)
    shares = weights[is_refined] / weights[is_refined].sum(axis=1, keepdims=True)
    refined_points = unit_points.copy()
    centroids = (windows[is_refined] * shares[:, :, np.newaxis]).sum(axis=1)
    refined_points[is_refined] = centroids / heatmap_size
    return refined_points


class PoseLandmarker:
    def __init__(self, model_directory: Path, variant: ModelVariant) -> None:
        self._network = Network(model_directory / f"pose_landmark_{variant}.tflite")

    def estimate_pose(self, image: Image.Image, region: Region) -> PoseEstimate | None:
        """Returns None when `region` holds no person."""
        landmarks, presence, mask_logits, heatmap_logits, world_landmarks = (
            self._network.run_inference(region.crop_image(image, INPUT_SIZE))
        )
        if presence[0] < MIN_PRESENCE:
            return None

        # A landmark is x, y, z, visibility and presence.
        landmarks = landmarks.reshape(-1, 5)
        points = region.project_points(refine_points(landmarks[:, :2] / INPUT_SIZE, heatmap_logits))
        is_in_image = ((points >= 0) & (points <= image.size)).all(axis=1)
        visibility = apply_sigmoid(landmarks[:, 3]) * is_in_image
        world_points = world_landmarks.reshape(-1, 3)[:LANDMARK_COUNT]
        world_points[:, :2] = world_points[:, :2] @ region.get_rotation_matrix().T
        return PoseEstimate(
            pose=Pose(points[:LANDMARK_COUNT], world_points, visibility[:LANDMARK_COUNT]),
            presence=float(presence[0]),
            next_region=Region.from_body_axis(points[HIP_CENTER_INDEX], points[BODY_TOP_INDEX]),
            mask_logits=mask_logits[:, :, 0],
            region=region,
        )

    def estimate_converged_pose(self, image: Image.Image, region: Region) -> PoseEstimate | None:
        """For a `region` that is only a guess: each pass runs in the region that the last proposed.

        The extra passes also reject most furniture.
        """
        for _ in range(CONVERGENCE_PASS_COUNT):
            estimate = self.estimate_pose(image, region)
            if estimate is None:
                return None
            region = estimate.next_region
        return estimate
