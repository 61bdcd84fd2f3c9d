"""Every route that takes an id refuses one that the caller has no right to.

The ids inside `POST /sync` operations are covered in `tests/sync/`.
"""

import pytest

from tests.access.routes import ROUTES
from tests.builders import build_exercise, build_profile
from tests.full_account import create_full_account
from tests.media.uploads import upload_video
from tests.social.helpers import set_discoverable

ROUTES_WITH_IDS = [
    route
    for route in ROUTES
    if any(name.endswith(("_id", "Id")) for name in route.input_names)
    # A multipart upload, which has its own test below.
    and route.name != "create_form_check"
]


@pytest.fixture
def account(create_client, database):
    """A user whom nobody but a partner and crew member may see."""
    account = create_full_account(create_client, database)
    set_discoverable(account.client, False).raise_for_status()
    return account


@pytest.fixture
def stranger(create_client):
    """A discoverable user at the same gym, so that no earlier check causes the refusal."""
    client = create_client()
    client.save("profile", build_profile(client.user_id))
    client.put("/gym-location", json={"latitude": 38.72, "longitude": -9.14})
    set_discoverable(client, True).raise_for_status()
    return client


def send_request(client, route, account):
    """Send a valid request that is filled with the ids of `account`."""
    user_id = account.client.user_id
    path = route.path.format(
        blocked_id=account.blocked_user_id,
        crew_id=account.crew_id,
        form_check_id=account.form_check_id,
        frame_name="frame.jpg",
        job_id=account.job_id,
        member_id=user_id,
        partner_id=user_id,
        photo_id=account.photo_id,
        workout_id=account.workout_id,
    )
    fields = {
        "action": "request",
        "details": "",
        "name": "Renamed",
        "reason": "spam",
        "sessionId": account.workout_id,
        "userId": user_id,
    }
    body = {name: fields[name] for name in route.input_names if name in fields}
    return client.request(route.method, path, json=body or None)


@pytest.mark.parametrize("route", ROUTES_WITH_IDS, ids=lambda route: route.name)
def test_route_refuses_the_id_of_another_user(route, stranger, account):
    response = send_request(stranger, route, account)

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_form_check_refuses_the_exercise_of_another_user(client, stranger):
    exercise = build_exercise(trackedLift="squat")
    client.save("exercise", exercise)

    assert upload_video(client, exerciseId=exercise["id"]).is_success
    assert upload_video(stranger, exerciseId=exercise["id"]).json()["code"] == "untracked_exercise"
