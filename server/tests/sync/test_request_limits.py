import pytest
from pydantic import ValidationError

from ironline.workouts.schemas import WorkoutRow
from tests.builders import (
    build_meal,
    build_set,
    build_upsert,
    build_workout,
    build_workout_exercise,
)

MEBIBYTE = 1024 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}


def build_operations(count):
    return [build_upsert("meal", build_meal()) for _ in range(count)]


def test_200_operations_are_applied(client):
    assert client.sync(*build_operations(200))["cursor"]["version"] == 200


def test_201_operations_are_refused_with_the_limit(client):
    response = client.post("/sync", json={"cursor": None, "operations": build_operations(201)})

    assert response.json()["params"] == {"field": "operations", "max": 200}


def test_body_of_4_mebibytes_is_accepted(client):
    body = b'{"cursor": null, "operations": []}'.ljust(4 * MEBIBYTE)

    assert client.post("/sync", content=body, headers=JSON_HEADERS).status_code == 200


def test_larger_body_is_refused_with_the_limit(client):
    response = client.post("/sync", content=b" " * (4 * MEBIBYTE + 1), headers=JSON_HEADERS)

    assert (response.status_code, response.json()["params"]) == (413, {"max": 4_194_304})


def test_larger_body_without_a_declared_length_is_refused(client):
    chunks = (b" " * MEBIBYTE for _ in range(5))

    assert client.post("/sync", content=chunks, headers=JSON_HEADERS).status_code == 413


def test_deeply_nested_json_is_refused(client):
    assert client.post("/sync", content=b"[" * 100_000, headers=JSON_HEADERS).status_code == 400


def test_validation_stops_at_the_first_invalid_set():
    exercise = build_workout_exercise("squat", [build_set(reps=0)] * 500)

    with pytest.raises(ValidationError) as error:
        WorkoutRow.model_validate(build_workout(exercises=[exercise] * 500))

    assert error.value.error_count() == 1
