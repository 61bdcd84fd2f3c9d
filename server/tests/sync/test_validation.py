import json

import pytest
import time_machine

from tests.builders import (
    build_body_entry,
    build_delete,
    build_meal,
    build_operation,
    build_profile,
    build_recovery_checkin,
    build_set,
    build_upsert,
    build_workout,
)


def build_workout_with_sets(*sets):
    return build_workout(sets_by_exercise_id={"squat": list(sets)})


def push_for_error(client, entity, row):
    return client.push(build_upsert(entity, row))["error"]


def test_invalid_operation_is_rejected_alone(client):
    meals = [build_meal(), build_meal(kcal=-1), build_meal()]

    results = client.sync(*[build_upsert("meal", meal) for meal in meals])["results"]

    assert [result["status"] for result in results] == ["applied", "rejected", "applied"]


def test_rejection_names_the_field_its_limits_and_the_value(client):
    assert push_for_error(client, "workout", build_workout_with_sets(build_set(reps=140))) == {
        "code": "invalid_value",
        "params": {"field": "reps", "min": 1, "max": 100},
        "message": "reps must be between 1 and 100, got 140",
    }


@pytest.mark.parametrize(
    ("entity", "row", "field"),
    [
        ("workout", build_workout_with_sets(build_set(reps=0)), "reps"),
        ("workout", build_workout_with_sets(build_set(reps=5.5)), "reps"),
        ("workout", build_workout_with_sets(build_set(500.01)), "weightKg"),
        ("workout", build_workout_with_sets(build_set(-1)), "weightKg"),
        ("workout", build_workout_with_sets(*[build_set()] * 501), "sets"),
        ("workout", build_workout(exercises=[]), "exercises"),
        ("workout", build_workout(name="x" * 101), "name"),
        ("workout", build_workout(notes="x" * 5_001), "notes"),
        ("bodyEntry", build_body_entry(weightKg=29.9), "weightKg"),
        ("bodyEntry", build_body_entry(weightKg=300.1), "weightKg"),
        ("bodyEntry", build_body_entry(bodyFatPct=2.9), "bodyFatPct"),
        ("bodyEntry", build_body_entry(bodyFatPct=60.1), "bodyFatPct"),
        ("bodyEntry", build_body_entry("2026-02-30"), "date"),
        ("meal", build_meal(kcal=10_001), "kcal"),
        ("meal", build_meal(proteinG=1_001), "proteinG"),
        ("meal", build_body_entry(), "name"),
        ("trophy", build_meal(), "entity"),
    ],
)
def test_value_past_a_limit_is_rejected(client, entity, row, field):
    assert push_for_error(client, entity, row)["params"]["field"] == field


@pytest.mark.parametrize(
    ("entity", "row"),
    [
        ("workout", build_workout_with_sets(build_set(0, 1), build_set(500, 100))),
        ("workout", build_workout_with_sets(*[build_set()] * 500)),
        ("workout", build_workout(name="x" * 100, notes="x" * 5_000)),
        ("bodyEntry", build_body_entry(weightKg=30, bodyFatPct=3)),
        ("bodyEntry", build_body_entry(weightKg=300, bodyFatPct=60)),
        ("meal", build_meal(kcal=0, proteinG=1_000)),
    ],
)
def test_value_at_a_limit_is_applied(client, entity, row):
    assert client.push(build_upsert(entity, row))["status"] == "applied"


def test_set_limit_counts_across_exercises(client):
    sets = {"squat": [build_set()] * 250, "deadlift": [build_set()] * 251}

    error = push_for_error(client, "workout", build_workout(sets_by_exercise_id=sets))

    assert error["params"] == {"field": "exercises", "min": 1, "max": 500}


@pytest.mark.parametrize("fields", [{"weightKg": float("nan")}, {"id": "\ud83d"}])
def test_value_that_cannot_be_stored_is_rejected(client, fields):
    operation = build_operation("bodyEntry", "entry", build_body_entry(id="entry") | fields)
    body = json.dumps({"cursor": None, "operations": [operation]})

    response = client.post("/sync", content=body, headers={"Content-Type": "application/json"})

    assert response.json()["results"][0]["status"] == "rejected"


@time_machine.travel("2026-06-11T19:00:00Z")
def test_early_morning_in_auckland_is_not_a_future_date(create_client):
    result = create_client().push(build_upsert("workout", build_workout("2026-06-12")))

    assert result["status"] == "applied"


@time_machine.travel("2026-06-11T09:59:00Z", tick=False)
def test_date_after_today_in_utc_plus_14_is_rejected(create_client):
    error = push_for_error(create_client(), "bodyEntry", build_body_entry("2026-06-12"))

    assert error["code"] == "future_date"


@time_machine.travel("2026-06-12T00:00:00Z")
def test_user_younger_than_13_is_rejected(create_client):
    client = create_client()

    error = push_for_error(client, "profile", build_profile(client.user_id, birthYear=2014))

    assert error["params"] == {"field": "birthYear", "max": 2013}


def test_row_id_must_match_the_operation(client):
    result = client.push(build_operation("meal", "another-id", build_meal()))

    assert result["error"]["params"] == {"field": "id"}


def test_profile_cannot_be_created_for_another_user(client, create_client):
    error = push_for_error(client, "profile", build_profile(create_client().user_id))

    assert error["code"] == "foreign_id"


def test_checkin_id_must_derive_from_its_date(client):
    checkin = build_recovery_checkin(client.user_id, "2026-06-12") | {"date": "2026-06-11"}

    assert push_for_error(client, "recoveryCheckin", checkin)["code"] == "foreign_id"


@pytest.mark.parametrize(
    "entity",
    [
        "exercise",
        "profile",
        "trainingSettings",
        "foodSettings",
        "recoveryCheckin",
        "plannedTrainingDay",
    ],
)
def test_entity_cannot_be_deleted(client, entity):
    assert client.push(build_delete(entity, client.user_id))["error"]["code"] == "not_deletable"


def test_operation_without_an_id_fails_the_request(client):
    response = client.post("/sync", json={"cursor": None, "operations": [{"entity": "meal"}]})

    assert (response.status_code, response.json()["params"]) == (422, {"field": "id"})
