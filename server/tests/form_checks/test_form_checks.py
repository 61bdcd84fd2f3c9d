from io import BytesIO

import pytest
from PIL import Image

from dev.synthetic_lifter.motion import SHALLOW_SQUAT_BOTTOM
from dev.synthetic_lifter.video import draw_squat_frames
from tests.builders import build_exercise
from tests.media.uploads import (
    build_blank_video,
    encode_image,
    encode_video,
    list_media_files,
    run_upload_job,
    upload_video,
)


@pytest.fixture(scope="module")
def shallow_squat_video():
    return encode_video(draw_squat_frames([SHALLOW_SQUAT_BOTTOM]))


@pytest.fixture
def check_form(client, database, settings):
    """Return a function that uploads a video, runs its job and returns the result."""

    def upload_and_analyze(content=None):
        response = upload_video(client, content)
        run_upload_job(database, settings, response)
        return client.get(f"/formchecks/{response.json()['id']}").json()["result"]

    return upload_and_analyze


def test_result_lists_fixes_passes_and_skipped_checks(check_form, shallow_squat_video):
    result = check_form(shallow_squat_video)

    assert [(fix["code"], fix["repNumbers"]) for fix in result["fixes"]] == [("shallow_depth", [1])]
    assert result["passedChecks"] == ["hips_rise_first", "uncontrolled_descent"]
    assert result["skippedChecks"] == [{"code": "knees_inward", "reason": "needs_front_view"}]


def test_fix_has_a_picture(client, check_form, shallow_squat_video):
    image_url = check_form(shallow_squat_video)["fixes"][0]["frame"]["imageUrl"]

    assert Image.open(BytesIO(client.get(image_url).content)).size == (1000, 800)


def test_video_without_a_person_gets_no_fixes(check_form):
    result = check_form()

    assert (result["unclearReason"], result["repCount"], result["fixes"]) == ("no_person", 0, [])


def test_video_is_served_in_ranges(client):
    response = client.get(upload_video(client).json()["videoUrl"], headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.content) == (206, b"ftyp")


def test_frame_that_was_not_drawn_returns_404(client):
    form_check_id = upload_video(client).json()["id"]

    assert client.get(f"/formchecks/{form_check_id}/frames/overview").status_code == 404


def test_video_of_61_seconds_is_accepted(client):
    assert upload_video(client, build_blank_video(duration_seconds=61)).status_code == 201


@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        (lambda: b"", "invalid_video"),
        (lambda: b"not a video", "invalid_video"),
        (lambda: build_blank_video()[:600], "invalid_video"),
        (lambda: encode_image(Image.new("RGB", (64, 48))), "invalid_video"),
        (lambda: build_blank_video(duration_seconds=62), "video_too_long"),
        (lambda: build_blank_video(size=(4400, 2200)), "video_resolution_too_high"),
    ],
    ids=["empty", "text", "truncated", "photo", "62 seconds", "over 4K"],
)
def test_bad_file_is_refused_and_not_kept(client, settings, build_content, expected_code):
    response = upload_video(client, build_content())

    assert (response.json()["code"], list_media_files(settings)) == (expected_code, [])


def test_declared_size_over_250_megabytes_is_refused(client):
    headers = {"Content-Length": "251000000", "Content-Type": "multipart/form-data; boundary=x"}

    error = client.post("/formchecks", content=b"", headers=headers).json()

    assert (error["code"], error["params"]) == ("file_too_large", {"maxMegabytes": 250})


@pytest.mark.parametrize("exercise_id", ["pull_up", "unknown"])
def test_exercise_that_is_no_tracked_lift_is_refused(client, exercise_id):
    assert upload_video(client, exerciseId=exercise_id).json()["code"] == "untracked_exercise"


def test_custom_exercise_uses_its_tracked_lift(client):
    exercise = build_exercise(trackedLift="row")
    client.save("exercise", exercise)

    assert upload_video(client, exerciseId=exercise["id"]).json()["lift"] == "row"
