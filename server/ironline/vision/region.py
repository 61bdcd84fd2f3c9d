"""The rotated square of an image that a model receives."""

import math
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from PIL import Image

from ironline.vision.pose import FloatArray

BODY_MARGIN_FACTOR = 1.25


@dataclass(frozen=True)
class Region:
    center_x: float
    center_y: float
    size: float
    rotation_radians: float = 0.0

    @classmethod
    def from_image(cls, image: Image.Image, rotation_radians: float = 0.0) -> "Region":
        return cls(image.width / 2, image.height / 2, max(image.size), rotation_radians)

    @classmethod
    def from_body_axis(cls, hip_center: FloatArray, body_top: FloatArray) -> "Region":
        """Returns the region in which the body is upright, with the hips at its center."""
        delta_x, delta_y = body_top - hip_center
        size = 2 * math.hypot(delta_x, delta_y) * BODY_MARGIN_FACTOR
        return cls(hip_center[0], hip_center[1], size, math.atan2(delta_x, -delta_y))

    def get_rotation_matrix(self) -> FloatArray:
        cosine, sine = math.cos(self.rotation_radians), math.sin(self.rotation_radians)
        return np.array([[cosine, -sine], [sine, cosine]])

    def project_points(self, unit_points: FloatArray) -> FloatArray:
        """Maps `unit_points`, from 0 to 1 across the region, to image pixels."""
        offsets = (unit_points - 0.5) * self.size @ self.get_rotation_matrix().T
        return np.add(offsets, (self.center_x, self.center_y))

    def normalize_points(self, points: FloatArray) -> FloatArray:
        """The inverse of `project_points`."""
        offsets: FloatArray = points - np.array([self.center_x, self.center_y])
        return offsets @ self.get_rotation_matrix() / self.size + 0.5

    def crop_image(self, image: Image.Image, output_size: int) -> NDArray[np.float32]:
        """Returns a batch of one RGB square with values from 0 to 1, black outside `image`."""
        matrix = self.get_rotation_matrix() * self.size / output_size
        origin = self.project_points(np.zeros(2))
        crop = image.transform(
            (output_size, output_size),
            Image.Transform.AFFINE,
            np.column_stack([matrix, origin]).ravel().tolist(),
            Image.Resampling.BILINEAR,
        )
        return np.asarray(crop, dtype=np.float32)[np.newaxis] / np.float32(255)
