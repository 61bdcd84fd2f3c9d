"""Draws a pose on the frame that it came from."""

from itertools import pairwise
from pathlib import Path

import numpy as np
from PIL import Image, ImageDraw, ImageEnhance, ImageFilter, ImageOps

from ironline.vision.pose import MIN_VISIBILITY, FloatArray, Joint, Pose
from ironline.vision.results import KeyFrame
from ironline.vision.video import read_frame_at
from ironline.vision.video_analysis import ANALYSIS_MAX_SIDE

SOURCE_MAX_SIDE = 1920
OUTPUT_SIZE = (1000, 800)
# Pillow draws without antialiasing, so the picture is drawn larger and then reduced.
SUPERSAMPLING_FACTOR = 2
CROP_MARGIN_FACTOR = 1.45
MIN_CROP_SCALE = 0.25
PADDING_BLUR_RADIUS = 40
PADDING_BRIGHTNESS = 0.45
BONE_WIDTH = 14
JOINT_RADIUS = 18
HIGHLIGHT_RADIUS = 30
BONE_COLOR = "#FFFFFF"
OUTLINE_COLOR = "#0D0D0F66"
HIGHLIGHT_COLOR = "#FF8A24"
HALO_COLOR = "#FF8A2455"

CHAIN = (Joint.WRIST, Joint.ELBOW, Joint.SHOULDER, Joint.HIP, Joint.KNEE, Joint.ANKLE)
BONES = [
    *((start + side, end + side) for start, end in pairwise(CHAIN) for side in (0, 1)),
    *(tuple(joint.indices) for joint in (Joint.SHOULDER, Joint.HIP)),
]


def calculate_crop_box(points: FloatArray, image: Image.Image) -> tuple[FloatArray, FloatArray]:
    """Returns the corner and size of a box around `points`, of the output's shape if it fits."""
    output_size, image_size = np.array(OUTPUT_SIZE), np.array(image.size)
    body_size = np.ptp(points, axis=0)
    scale = max((body_size * CROP_MARGIN_FACTOR / output_size).max(), MIN_CROP_SCALE)
    size = np.minimum(output_size * scale, image_size)
    corner = np.clip(points.min(axis=0) + (body_size - size) / 2, 0, image_size - size)
    return corner, size


def draw_skeleton(image: Image.Image, pose: Pose, highlighted_joint: Joint | None) -> None:
    draw = ImageDraw.Draw(image, "RGBA")
    is_visible = pose.visibility >= MIN_VISIBILITY
    bones = [bone for bone in BONES if is_visible[list(bone)].all()]
    for color, width in ((OUTLINE_COLOR, 2 * BONE_WIDTH), (BONE_COLOR, BONE_WIDTH)):
        for bone in bones:
            draw.line(pose.points[list(bone)].ravel().tolist(), color, width)
    for index in {index for bone in bones for index in bone}:
        center = pose.points[index].tolist()
        if highlighted_joint and index in highlighted_joint.indices:
            draw.circle(center, 2 * HIGHLIGHT_RADIUS, HALO_COLOR)
            draw.circle(center, HIGHLIGHT_RADIUS, HIGHLIGHT_COLOR)
        else:
            draw.circle(center, JOINT_RADIUS, BONE_COLOR)


def pad_to_output_size(image: Image.Image, frame: Image.Image) -> Image.Image:
    """Centers `image` on a dark blur of `frame`, so that every picture has the same shape."""
    blurred = ImageOps.fit(frame, OUTPUT_SIZE).filter(ImageFilter.GaussianBlur(PADDING_BLUR_RADIUS))
    padded = ImageEnhance.Brightness(blurred).enhance(PADDING_BRIGHTNESS)
    padded.paste(image, ((padded.width - image.width) // 2, (padded.height - image.height) // 2))
    return padded


def render_key_frame(video_path: Path, key_frame: KeyFrame) -> Image.Image:
    """Returns the frame, cropped around the lifter, with the skeleton drawn on it."""
    frame = read_frame_at(video_path, key_frame.time_seconds, SOURCE_MAX_SIDE)
    pose = key_frame.pose
    points = pose.points * max(frame.size) / min(max(frame.size), ANALYSIS_MAX_SIDE)
    corner, size = calculate_crop_box(np.clip(points, 0, frame.size), frame)
    scale = (np.array(OUTPUT_SIZE) / size).min() * SUPERSAMPLING_FACTOR
    width, height = (size * scale).round().astype(int).tolist()
    left, top = corner.tolist()
    right, bottom = np.minimum(corner + size, frame.size).tolist()
    image = frame.resize((width, height), Image.Resampling.BICUBIC, (left, top, right, bottom))
    scaled_pose = Pose((points - corner) * scale, pose.world_points, pose.visibility)
    draw_skeleton(image, scaled_pose, key_frame.highlighted_joint)
    return pad_to_output_size(image.reduce(SUPERSAMPLING_FACTOR), frame)
