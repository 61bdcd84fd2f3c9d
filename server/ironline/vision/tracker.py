"""Follows the lifter from frame to frame."""

import math
from collections.abc import Iterable, Iterator
from itertools import islice

import numpy as np
from PIL import Image

from ironline.vision.detector import PersonDetector
from ironline.vision.landmarker import PoseEstimate, PoseLandmarker
from ironline.vision.movements import MAX_LYING_SHOULDER_HEIGHT
from ironline.vision.pose import Joint, Pose
from ironline.vision.region import Region
from ironline.vision.track import TimedPose
from ironline.vision.video import VideoFrame

OPENING_FRAME_COUNT = 30
SEARCH_INTERVAL_SECONDS = 1.5
LOST_SEARCH_INTERVAL_SECONDS = 0.35
SWITCH_SCORE_FACTOR = 1.25
BACKWARD_VISIBILITY_FACTOR = 1.08
SPOTTER_SCORE_FACTOR = 0.3
SAME_PERSON_DISTANCE_RATIO = 0.1
SCORED_JOINTS = (Joint.SHOULDER, Joint.ELBOW, Joint.WRIST, Joint.HIP, Joint.KNEE)


def measure_visibility(pose: Pose) -> float:
    return float(np.mean([pose.visibility[joint.indices].max() for joint in SCORED_JOINTS]))


def is_standing(pose: Pose) -> bool:
    """Also false for a lifter filmed from the foot of a bench, whose torso looks upright."""
    arms = np.array(
        [pose.points[joint.indices] for joint in (Joint.SHOULDER, Joint.ELBOW, Joint.WRIST)]
    )
    arm_length = np.linalg.norm(np.diff(arms, axis=0), axis=2).sum(axis=0).max()
    shoulder_height = pose.get_center(Joint.KNEE)[1] - pose.get_center(Joint.SHOULDER)[1]
    return bool(shoulder_height > MAX_LYING_SHOULDER_HEIGHT * arm_length)


def score_subject(estimate: PoseEstimate, image: Image.Image, is_lying: bool) -> float:
    """Returns how likely `estimate` is the lifter, who is large, central and well visible."""
    pose = estimate.pose
    size = min(estimate.next_region.size / max(image.size), 1)
    centrality = 1 - min(abs(pose.get_center(Joint.HIP)[0] / image.width - 0.5), 0.5)
    score = float(estimate.presence * measure_visibility(pose) ** 2 * math.sqrt(size) * centrality)
    return score * SPOTTER_SCORE_FACTOR if is_lying and is_standing(pose) else score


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

    def track_frames(self, frames: Iterator[VideoFrame]) -> list[TimedPose]:
        """Returns the pose in each of `frames` that shows the lifter."""
        opening_frames = list(islice(frames, OPENING_FRAME_COUNT))
        poses = self._track_forward(opening_frames)
        # A first pose is often wrong when the lifter starts crouched, and takes frames to recover.
        backward_poses = self._track_backward(opening_frames)
        backward_visibility = sum(map(measure_visibility, backward_poses.values()))
        forward_visibility = sum(
            measure_visibility(poses[time]) for time in backward_poses.keys() & poses.keys()
        )
        if backward_visibility > BACKWARD_VISIBILITY_FACTOR * forward_visibility:
            poses |= backward_poses
        poses |= self._track_forward(frames)
        return [(time_seconds, poses[time_seconds]) for time_seconds in sorted(poses)]

    def _track_forward(self, frames: Iterable[VideoFrame]) -> dict[float, Pose]:
        return {frame.time_seconds: pose for frame in frames if (pose := self._track_frame(frame))}

    def _track_backward(self, frames: list[VideoFrame]) -> dict[float, Pose]:
        """Follows the current person from the last of `frames` back, until they are lost."""
        poses = {}
        region = self._region
        for frame in reversed(frames):
            estimate = self._landmarker.estimate_pose(frame.image, region) if region else None
            if estimate is None:
                break
            poses[frame.time_seconds], region = estimate.pose, estimate.next_region
        return poses

    def _track_frame(self, frame: VideoFrame) -> Pose | None:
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
            estimate = self._landmarker.estimate_converged_pose(image, region)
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
