from dataclasses import replace

import pytest

from ironline.vision.photo_measurement import BodyMeasurement, PhotoMeasurement
from ironline.vision.photo_notes import PhotoNote, write_photo_notes
from ironline.vision.results import CameraView

BODY = BodyMeasurement(
    view=CameraView.FRONT,
    is_head_visible=True,
    are_feet_visible=True,
    torso_share=0.22,
    arm_angle_degrees=30,
    waist_width=0.6,
    hip_width=0.7,
)


def build_photo(brightness=0.5, **body_changes):
    return PhotoMeasurement(brightness, replace(BODY, **body_changes))


def list_codes(photo, *earlier_photos):
    return [note.code for note in write_photo_notes(photo, earlier_photos)]


def test_first_photo_is_the_baseline():
    assert list_codes(build_photo()) == ["front_baseline", "well_framed", "well_lit"]


def test_photo_without_a_person_gets_no_other_note():
    assert list_codes(PhotoMeasurement(0.5, None), build_photo()) == ["no_person"]


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"brightness": 0.1}, "too_dark"),
        ({"brightness": 0.95}, "too_bright"),
        ({"torso_share": 0.1}, "too_far"),
        ({"are_feet_visible": False}, "cropped"),
        ({"view": CameraView.OBLIQUE}, "turned"),
        ({"waist_width": None}, "outline_hidden"),
    ],
)
def test_flaw_of_the_picture_is_noted(changes, expected_code):
    assert expected_code in list_codes(build_photo(**changes))


@pytest.mark.parametrize(
    ("changes", "expected_note"),
    [
        ({"waist_width": 0.558}, PhotoNote("waist_narrower", 0, 7)),
        ({"waist_width": 0.66}, PhotoNote("waist_wider", 0, 10)),
        ({"hip_width": 0.644}, PhotoNote("hips_narrower", 0, 8)),
        ({"hip_width": 0.742}, PhotoNote("hips_wider", 0, 6)),
    ],
)
def test_change_above_5_percent_is_reported(changes, expected_note):
    assert write_photo_notes(build_photo(**changes), [build_photo()])[0] == expected_note


def test_change_within_the_noise_is_not_reported():
    assert list_codes(build_photo(waist_width=0.573), build_photo())[0] == "outline_unchanged"


@pytest.mark.parametrize("changes", [{"arm_angle_degrees": 10}, {"torso_share": 0.35}])
def test_different_pose_is_not_compared(changes):
    codes = list_codes(build_photo(waist_width=0.5, **changes), build_photo())

    assert codes == ["pose_differs", "well_framed", "well_lit"]


def test_side_photo_is_not_compared_with_a_front_photo():
    assert list_codes(build_photo(view=CameraView.SIDE), build_photo())[0] == "side_baseline"


def test_reference_is_the_oldest_photo_in_the_same_pose():
    earlier_photos = [build_photo(arm_angle_degrees=80), build_photo(), build_photo()]

    assert write_photo_notes(build_photo(), earlier_photos)[0].reference_index == 1
