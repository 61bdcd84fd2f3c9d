"""Notes on a progress photo. They cover only what a picture shows: never fat, muscle or size."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from ironline.vision.photo_measurement import BodyMeasurement, PhotoMeasurement
from ironline.vision.results import CameraView

MIN_BRIGHTNESS = 0.22
MAX_BRIGHTNESS = 0.88
MIN_TORSO_SHARE = 0.15
MAX_ARM_ANGLE_DIFFERENCE_DEGREES = 12
# Perspective changes proportions, so the camera's distance has to be similar too.
MAX_TORSO_SHARE_FACTOR = 1.3
# Noise alone moves a width by up to 4.5%.
MIN_WIDTH_CHANGE_PCT = 5


class PhotoNoteCode(StrEnum):
    NO_PERSON = "no_person"
    TOO_DARK = "too_dark"
    TOO_BRIGHT = "too_bright"
    WELL_LIT = "well_lit"
    TOO_FAR = "too_far"
    CROPPED = "cropped"
    WELL_FRAMED = "well_framed"
    TURNED = "turned"
    OUTLINE_HIDDEN = "outline_hidden"
    FRONT_BASELINE = "front_baseline"
    SIDE_BASELINE = "side_baseline"
    POSE_DIFFERS = "pose_differs"
    POSE_MATCHES = "pose_matches"
    WAIST_NARROWER = "waist_narrower"
    WAIST_WIDER = "waist_wider"
    HIPS_NARROWER = "hips_narrower"
    HIPS_WIDER = "hips_wider"
    OUTLINE_UNCHANGED = "outline_unchanged"


@dataclass(frozen=True)
class PhotoNote:
    code: PhotoNoteCode
    reference_index: int | None = None
    """The index of the earlier photo that the note compares with."""
    change_pct: int | None = None


def assess_light(brightness: float) -> PhotoNote:
    if brightness < MIN_BRIGHTNESS:
        return PhotoNote(PhotoNoteCode.TOO_DARK)
    if brightness > MAX_BRIGHTNESS:
        return PhotoNote(PhotoNoteCode.TOO_BRIGHT)
    return PhotoNote(PhotoNoteCode.WELL_LIT)


def assess_framing(body: BodyMeasurement) -> PhotoNote:
    if body.torso_share < MIN_TORSO_SHARE:
        return PhotoNote(PhotoNoteCode.TOO_FAR)
    if not (body.is_head_visible and body.are_feet_visible):
        return PhotoNote(PhotoNoteCode.CROPPED)
    return PhotoNote(PhotoNoteCode.WELL_FRAMED)


def is_same_pose(body: BodyMeasurement, other: BodyMeasurement) -> bool:
    arm_difference = abs(body.arm_angle_degrees - other.arm_angle_degrees)
    smaller_share, larger_share = sorted([body.torso_share, other.torso_share])
    return (
        arm_difference <= MAX_ARM_ANGLE_DIFFERENCE_DEGREES
        and larger_share <= MAX_TORSO_SHARE_FACTOR * smaller_share
    )


def compare_widths(
    body: BodyMeasurement, reference: BodyMeasurement, reference_index: int
) -> list[PhotoNote]:
    comparisons = [
        (
            body.waist_width,
            reference.waist_width,
            PhotoNoteCode.WAIST_NARROWER,
            PhotoNoteCode.WAIST_WIDER,
        ),
        (
            body.hip_width,
            reference.hip_width,
            PhotoNoteCode.HIPS_NARROWER,
            PhotoNoteCode.HIPS_WIDER,
        ),
    ]
    changes = [
        (100 * (width / reference_width - 1), narrower_code, wider_code)
        for width, reference_width, narrower_code, wider_code in comparisons
        if width and reference_width
    ]
    notes = [
        PhotoNote(narrower_code if pct < 0 else wider_code, reference_index, round(abs(pct)))
        for pct, narrower_code, wider_code in changes
        if abs(pct) > MIN_WIDTH_CHANGE_PCT
    ]
    if changes and not notes:
        return [PhotoNote(PhotoNoteCode.OUTLINE_UNCHANGED, reference_index)]
    return notes


def compare_with_earlier(
    body: BodyMeasurement, earlier_photos: Sequence[PhotoMeasurement]
) -> list[PhotoNote]:
    if body.view is CameraView.OBLIQUE:
        return [PhotoNote(PhotoNoteCode.TURNED)]
    same_view = [
        (index, photo.body)
        for index, photo in enumerate(earlier_photos)
        if photo.body and photo.body.view is body.view
    ]
    if not same_view:
        is_front = body.view is CameraView.FRONT
        return [
            PhotoNote(PhotoNoteCode.FRONT_BASELINE if is_front else PhotoNoteCode.SIDE_BASELINE)
        ]
    same_pose = [(index, other) for index, other in same_view if is_same_pose(body, other)]
    if not same_pose:
        return [PhotoNote(PhotoNoteCode.POSE_DIFFERS, same_view[-1][0])]
    # A week's change is below the noise, so the reference is the oldest comparable photo.
    index, reference = next((pair for pair in same_pose if pair[1].waist_width), same_pose[0])
    return [*compare_widths(body, reference, index), PhotoNote(PhotoNoteCode.POSE_MATCHES, index)]


def write_photo_notes(
    photo: PhotoMeasurement, earlier_photos: Sequence[PhotoMeasurement]
) -> list[PhotoNote]:
    """`earlier_photos` are oldest first."""
    light_note = assess_light(photo.brightness)
    if photo.body is None:
        is_well_lit = light_note.code is PhotoNoteCode.WELL_LIT
        return [PhotoNote(PhotoNoteCode.NO_PERSON), *([] if is_well_lit else [light_note])]
    notes = compare_with_earlier(photo.body, earlier_photos)
    if photo.body.waist_width is None:
        notes.append(PhotoNote(PhotoNoteCode.OUTLINE_HIDDEN))
    return [*notes, assess_framing(photo.body), light_note]
