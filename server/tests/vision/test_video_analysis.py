"""Runs the real models on drawn videos."""

from functools import cache

import pytest
from PIL import Image

from dev.synthetic_lifter.motion import SHALLOW_SQUAT_BOTTOM, SQUAT_BOTTOM
from dev.synthetic_lifter.video import Encoding, draw_squat_frames, write_video
from ironline.enums import TrackedLift
from ironline.vision.pose_models import load_pose_models
from ironline.vision.video import VideoFrame
from ironline.vision.video_analysis import analyze_video
from tests.vision.sets import get_fault_reps

SECOND_REP_SHALLOW = (2, {"shallow_depth": [2]})


@cache
def draw_frames(yaw_degrees=90):
    return draw_squat_frames([SQUAT_BOTTOM, SHALLOW_SQUAT_BOTTOM], yaw_degrees)


@pytest.fixture
def analyze_frames(tmp_path, settings):
    def analyze(frames, file_name="set.mp4", **encoding):
        write_video(tmp_path / file_name, frames, Encoding(**encoding))
        models = load_pose_models(settings.pose_model_directory)
        return analyze_video(tmp_path / file_name, TrackedLift.SQUAT, models)

    return analyze


def summarize_analysis(analysis):
    return analysis.rep_count, get_fault_reps(analysis)


def test_lifter_facing_left_is_analyzed(analyze_frames):
    assert summarize_analysis(analyze_frames(draw_frames(-90))) == SECOND_REP_SHALLOW


@pytest.mark.parametrize("rotation_degrees", [-90, 90])
def test_rotation_metadata_is_applied(analyze_frames, rotation_degrees):
    analysis = analyze_frames(draw_frames(), rotation_degrees=rotation_degrees)

    assert summarize_analysis(analysis) == SECOND_REP_SHALLOW


def test_ten_bit_hevc_in_a_mov_file_is_analyzed(analyze_frames):
    analysis = analyze_frames(draw_frames(), "set.mov", codec="libx265", pixel_format="yuv420p10le")

    assert summarize_analysis(analysis) == SECOND_REP_SHALLOW


def test_variable_frame_rate_keeps_real_time(analyze_frames):
    frames = [frame for index, frame in enumerate(draw_frames()) if index > 30 or index % 2 == 0]

    key_frame = analyze_frames(frames).fixes[0].key_frame

    assert key_frame.time_seconds == pytest.approx(4.5, abs=0.2)


def test_empty_room_has_no_person(analyze_frames):
    frames = [VideoFrame(index / 10, Image.new("RGB", (320, 240), "gray")) for index in range(15)]

    assert analyze_frames(frames).unclear_reason == "no_person"
