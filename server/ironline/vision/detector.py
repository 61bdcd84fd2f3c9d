"""BlazePose's detector, which finds the region of each person in an image."""

from pathlib import Path

import numpy as np
from PIL import Image

from ironline.vision.network import Network, apply_sigmoid
from ironline.vision.pose import FloatArray
from ironline.vision.region import Region

# The npm package stores the detector under this name; the content is a plain TFLite file.
MODEL_FILE_NAME = "pose_solution_packed_assets.data"
INPUT_SIZE = 224
ANCHOR_COUNT_BY_STRIDE = {8: 2, 16: 2, 32: 6}
MIN_SCORE = 0.5
MAX_PERSON_COUNT = 3


def create_anchor_centers() -> FloatArray:
    centers: list[tuple[float, float]] = []
    for stride, anchor_count in ANCHOR_COUNT_BY_STRIDE.items():
        cell_count = INPUT_SIZE // stride
        for row, column in np.ndindex(cell_count, cell_count):
            centers += [((column + 0.5) / cell_count, (row + 0.5) / cell_count)] * anchor_count
    return np.array(centers)


class PersonDetector:
    def __init__(self, model_directory: Path) -> None:
        self._network = Network(model_directory / MODEL_FILE_NAME)
        self._anchor_centers = create_anchor_centers()

    def detect_regions(self, image: Image.Image, search_region: Region) -> list[Region]:
        """Returns a region for each person in `search_region`, most confident first."""
        boxes, logits = self._network.run_inference(
            search_region.crop_image(image, INPUT_SIZE) * 2 - 1
        )
        scores = apply_sigmoid(logits[:, 0])
        # A box is six pairs: face center, face size, hip center, body top and two unused points.
        pairs = boxes.reshape(-1, 6, 2) / INPUT_SIZE
        points = pairs + self._anchor_centers[:, np.newaxis]

        regions: list[Region] = []
        while scores.max() >= MIN_SCORE and len(regions) < MAX_PERSON_COUNT:
            best_index = scores.argmax()
            face_distances = np.linalg.norm(points[:, 0] - points[best_index, 0], axis=1)
            is_same_face = face_distances <= np.abs(pairs[best_index, 1]).max()
            weights = scores * (is_same_face & (scores >= MIN_SCORE))
            body_axis = np.average(points[:, 2:4], axis=0, weights=weights)
            regions.append(Region.from_body_axis(*search_region.project_points(body_axis)))
            scores[is_same_face] = 0
        return regions
