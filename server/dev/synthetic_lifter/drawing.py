"""Draws the figure with enough of a face and clothes for BlazePose to track it."""

import numpy as np
from PIL import Image, ImageDraw

from dev.synthetic_lifter.body import (
    FLOOR_Y,
    FRONT_YAW_DEGREES,
    IMAGE_SIZE,
    PIXELS_PER_METER,
    Posture,
    project_posture,
)
from ironline.vision.pose import NOSE_INDEX, FloatArray, Joint, Pose

SCALE = 2
PORTRAIT_MARGIN = 80
WALL, FLOOR, SHIRT, SHORTS = "#8D949C", "#4B4E54", "#2B6CB0", "#20242B"
SKIN, FAR_SKIN, HAIR, LIPS, SHOE = "#E2AE88", "#C8936F", "#35241A", "#A5524A", "#F2F2F2"


class Canvas:
    """Takes positions in landmark pixels and sizes in meters."""

    def __init__(self) -> None:
        self.image = Image.new("RGB", (IMAGE_SIZE * SCALE,) * 2, WALL)
        self._draw = ImageDraw.Draw(self.image)
        self._draw.rectangle((0, (FLOOR_Y - 40) * SCALE, *self.image.size), FLOOR)

    def draw_disc(self, center: FloatArray, diameter: float, color: str) -> None:
        self._draw.circle((center * SCALE).tolist(), diameter * PIXELS_PER_METER * SCALE / 2, color)

    def draw_limb(
        self, start: FloatArray, end: FloatArray, diameters: tuple[float, float], color: str
    ) -> None:
        for center, diameter in zip(np.linspace(start, end), np.linspace(*diameters), strict=True):
            self.draw_disc(center, diameter, color)


def offset_point(point: FloatArray, right_meters: float, down_meters: float) -> FloatArray:
    return np.add(point, (right_meters * PIXELS_PER_METER, down_meters * PIXELS_PER_METER))


def draw_leg(canvas: Canvas, pose: Pose, side: int, skin: str, facing: float) -> None:
    hip, knee, ankle = (pose.points[joint + side] for joint in (Joint.HIP, Joint.KNEE, Joint.ANKLE))
    canvas.draw_limb(knee, ankle, (0.125, 0.07), skin)
    canvas.draw_limb(hip, knee, (0.17, 0.115), skin)
    canvas.draw_limb(hip, hip + 0.55 * (knee - hip), (0.2, 0.16), SHORTS)
    toe = offset_point(ankle, 0.15 * facing, 0.04)
    canvas.draw_limb(offset_point(ankle, 0, 0.03), toe, (0.09, 0.07), SHOE)


def draw_arm(canvas: Canvas, pose: Pose, side: int, skin: str) -> None:
    shoulder, elbow, wrist = (
        pose.points[joint + side] for joint in (Joint.SHOULDER, Joint.ELBOW, Joint.WRIST)
    )
    canvas.draw_limb(shoulder, elbow, (0.11, 0.08), skin)
    canvas.draw_limb(elbow, wrist, (0.085, 0.055), skin)
    canvas.draw_limb(wrist, wrist + 0.35 * (wrist - elbow), (0.07, 0.06), skin)
    canvas.draw_limb(shoulder, shoulder + 0.3 * (elbow - shoulder), (0.125, 0.11), SHIRT)


def draw_head(canvas: Canvas, pose: Pose, facing: float) -> None:
    center = pose.get_center(Joint.EAR)
    canvas.draw_limb(
        (3 * pose.get_center(Joint.SHOULDER) + center) / 4, center, (0.1, 0.1), FAR_SKIN
    )
    canvas.draw_disc(offset_point(center, -0.015 * facing, -0.035), 0.19, HAIR)
    chin = offset_point(center, 0.035 * facing, 0.05)
    canvas.draw_limb(offset_point(center, 0.015 * facing, -0.01), chin, (0.16, 0.12), SKIN)
    canvas.draw_disc(offset_point(pose.points[NOSE_INDEX], 0, 0.02), 0.032, FAR_SKIN)
    for side_sign in (-1, 1):
        spread = side_sign * (1 - abs(facing))
        eye = offset_point(center, 0.062 * facing + 0.035 * spread, -0.012)
        canvas.draw_disc(eye, 0.026, SHOE)
        canvas.draw_disc(eye, 0.017, HAIR)
        brow_ends = offset_point(eye, -0.016, -0.022), offset_point(eye, 0.016, -0.022)
        canvas.draw_limb(*brow_ends, (0.008, 0.008), HAIR)
    mouth = offset_point(center, 0.072 * facing, 0.062)
    mouth_ends = offset_point(mouth, -0.018, 0), offset_point(mouth, 0.018, 0)
    canvas.draw_limb(*mouth_ends, (0.012, 0.012), LIPS)


def draw_lifter(posture: Posture, yaw_degrees: float) -> Image.Image:
    pose = project_posture(posture, yaw_degrees)
    facing = float(np.sin(np.radians(yaw_degrees)))
    far_side, near_side = (0, 1) if facing >= 0 else (1, 0)
    far_skin = FAR_SKIN if facing else SKIN
    hip, shoulder = pose.get_center(Joint.HIP), pose.get_center(Joint.SHOULDER)
    waist, chest = hip + 0.25 * (shoulder - hip), hip + 0.8 * (shoulder - hip)
    thickness = 1 - 0.25 * abs(facing)

    canvas = Canvas()
    draw_arm(canvas, pose, far_side, far_skin)
    draw_leg(canvas, pose, far_side, far_skin, facing)
    draw_leg(canvas, pose, near_side, SKIN, facing)
    canvas.draw_limb(pose.points[Joint.HIP], pose.points[Joint.HIP + 1], (0.2, 0.2), SHORTS)
    canvas.draw_limb(waist, chest, (posture.waist_meters * thickness, 0.34 * thickness), SHIRT)
    canvas.draw_limb(
        pose.points[Joint.SHOULDER], pose.points[Joint.SHOULDER + 1], (0.125, 0.125), SHIRT
    )
    draw_head(canvas, pose, facing)
    draw_arm(canvas, pose, near_side, SKIN)
    return canvas.image.reduce(SCALE)


def crop_to_portrait(image: Image.Image) -> Image.Image:
    return image.crop((PORTRAIT_MARGIN, 0, image.width - PORTRAIT_MARGIN, image.height))


def draw_standing_photo(waist_meters: float) -> Image.Image:
    """Return a front view with the arms clear of the trunk."""
    posture = Posture(elbow_gap_meters=0.75, waist_meters=waist_meters)
    return crop_to_portrait(draw_lifter(posture, FRONT_YAW_DEGREES))
