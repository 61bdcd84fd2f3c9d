import re

from tests.builders import (
    build_body_entry,
    build_profile,
    build_set,
    build_workout_exercise,
)
from tests.social.helpers import (
    block_user,
    create_crew,
    give_heart,
    link_partners,
    list_candidate_names,
    log_workout,
    post_link,
    set_discoverable,
)

UUID_PATTERN = re.compile(r"[0-9a-f-]{32,36}")
PRIVATE_VALUES = ["38.77", "-9.19", "@example", "87.65", "23.45", "1961", "private note"]


def collect_status_codes_by_id(viewer, other, workout_id):
    """Call every route that takes another user's id or workout id."""
    report = {"userId": other.user_id, "reason": "spam", "details": ""}
    responses = [
        viewer.get(f"/partners/{other.user_id}"),
        viewer.get(f"/partners/{other.user_id}/workouts"),
        viewer.get(f"/shared-workouts/{workout_id}"),
        give_heart(viewer, workout_id),
        post_link(viewer, "request", other),
        post_link(viewer, "accept", other),
        viewer.post("/reports", json=report),
        viewer.post("/blocks", json={"userId": other.user_id}),
    ]
    return {response.status_code for response in responses}


def test_no_response_reveals_coordinates_email_body_data_or_notes(ana, create_lifter):
    ben = create_lifter("Ben", gym=(38.77, -9.19))
    ben.save("profile", build_profile(ben.user_id, birthYear=1961))
    ben.save("bodyEntry", build_body_entry(weightKg=87.65, bodyFatPct=23.45))
    exercise = build_workout_exercise("squat", [build_set()], notes="private note")
    workout_id = log_workout(ben, notes="private note", exercises=[exercise])
    responses = [ana.get("/partners")]
    link_partners(ana, ben)
    crew_id = create_crew(ana, ben)

    responses += [
        ana.get("/partner-links"),
        ana.get(f"/partners/{ben.user_id}"),
        ana.get(f"/partners/{ben.user_id}/workouts"),
        ana.get("/crews"),
        ana.get(f"/crews/{crew_id}"),
        ana.get(f"/crews/{crew_id}/workouts"),
        ana.get(f"/shared-workouts/{workout_id}"),
    ]
    block_user(ana, ben)
    responses.append(ana.get("/blocks"))

    assert all(ben.user_id in response.text for response in responses)
    text = UUID_PATTERN.sub("", "".join(response.text for response in responses))
    assert [value for value in PRIVATE_VALUES if value in text] == []


def test_hidden_user_is_not_listed(ana, ben):
    set_discoverable(ben, False)

    assert list_candidate_names(ana) == []


def test_hidden_user_cannot_be_reached_by_id(ana, ben):
    set_discoverable(ben, False)

    assert collect_status_codes_by_id(ana, ben, log_workout(ben)) == {404}


def test_distant_user_cannot_be_reached_by_id(ana, create_lifter):
    distant = create_lifter("In Porto", gym=(41.15, -8.61))

    assert collect_status_codes_by_id(ana, distant, log_workout(distant)) == {404}


def test_blocker_cannot_be_reached_by_id_even_from_a_shared_crew(ana, ben):
    link_partners(ana, ben)
    create_crew(ana, ben)

    block_user(ben, ana)

    assert collect_status_codes_by_id(ana, ben, log_workout(ben)) == {404}


def test_blocked_user_cannot_be_viewed_by_the_blocker(ana, ben):
    block_user(ana, ben)

    assert ana.get(f"/partners/{ben.user_id}").status_code == 404
