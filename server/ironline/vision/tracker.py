"""Follows the lifter from frame to frame."""

import math

import numpy as np
from PIL import Image

from ironline.vision.detector import PersonDetector
from ironline.vision.landmarker import PoseEstimate, PoseLandmarker
from ironline.vision.pose import Joint, Pose
from ironline.vision.region import Region
from ironline.vision.video import VideoFrame

SEARCH_INTERVAL_SECONDS = 1.5
LOST_SEARCH_INTERVAL_SECONDS = 0.35
SWITCH_SCORE_FACTOR = 1.25
UPRIGHT_SCORE_FACTOR_WHEN_LYING = 0.3
SAME_PERSON_DISTANCE_RATIO = 0.1
SCORED_JOINTS = (Joint.SHOULDER, Joint.ELBOW, Joint.WRIST, Joint.HIP, Joint.KNEE)


def score_subject(estimate: PoseEstimate, image: Image.Image, is_lying: bool) -> float:
    """Returns how likely `estimate` is the lifter, who is large, central and well visible."""
    pose = estimate.pose
    visibility = np.mean([pose.visibility[joint.indices].max() for joint in SCORED_JOINTS])
    size = min(estimate.next_region.size / max(image.size), 1)
    centrality = 1 - min(abs(pose.get_center(Joint.HIP)[0] / image.width - 0.5), 0.5)
    score = float(estimate.presence * visibility**2 * math.sqrt(size) * centrality)
    is_upright = abs(estimate.next_region.rotation_radians) < math.pi / 4
    return score * UPRIGHT_SCORE_FACTOR_WHEN_LYING if is_lying and is_upright else score


def is_same_region(first: Region, second: Region) -> bool:
    distance = math.hypot(first.center_x - second.center_x, first.center_y - second.center_y)
    return distance < SAME_PERSON_DISTANCE_RATIO * first.size


class LifterTracker:
    """Tracks one person, and searches periodically in case that person is a bystander."""

    def __init__(
        self, detector: PersonDetector, landmarker: PoseLandmarker, *, is_lying: bool
    ) -> None:
        self._detector = detector
        self._landmarker = landmarker
        self._is_lying = is_lying
        self._region: Region | None = None
        self._last_search_seconds = -math.inf

    def track_frame(self, frame: VideoFrame) -> Pose | None:
        estimate = (
            self._landmarker.estimate_pose(frame.image, self._region) if self._region else None
        )
        interval = SEARCH_INTERVAL_SECONDS if estimate else LOST_SEARCH_INTERVAL_SECONDS
        if frame.time_seconds - self._last_search_seconds >= interval:
            self._last_search_seconds = frame.time_seconds
            estimate = self._search_lifter(frame.image, estimate)
        if estimate is None:
            return None
        self._region = estimate.next_region
        return estimate.pose

    def _search_lifter(
        self, image: Image.Image, tracked: PoseEstimate | None
    ) -> PoseEstimate | None:
        best, best_score = tracked, 0.0
        if tracked:
            best_score = score_subject(tracked, image, self._is_lying) * SWITCH_SCORE_FACTOR
        for region in self._list_candidate_regions(image, tracked):
            estimate = self._landmarker.estimate_pose(image, region)
            # A second pass, in the region that the first one proposes, rejects most furniture.
            estimate = estimate and self._landmarker.estimate_pose(image, estimate.next_region)
            if estimate and (score := score_subject(estimate, image, self._is_lying)) > best_score:
                best, best_score = estimate, score
        return best

    def _list_candidate_regions(
        self, image: Image.Image, tracked: PoseEstimate | None
    ) -> list[Region]:
        # The detector needs a roughly upright face.
        rotations = (0, math.pi / 2, -math.pi / 2) if self._is_lying else (0,)
        search_regions = [Region.from_image(image, rotation) for rotation in rotations]
        regions = [
            region
            for search_region in search_regions
            for region in self._detector.detect_regions(image, search_region)
        ]
        if tracked:
            return [region for region in regions if not is_same_region(tracked.region, region)]
        # A plate can hide the face, and the landmark model copes without one.
        return regions + search_regions
