from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, select

from ironline.sync.batch import Batch
from ironline.workouts.models import SetEntry, WorkoutExercise, WorkoutSession
from tests.builders import (
    build_delete,
    build_exercise,
    build_meal,
    build_set,
    build_upsert,
    build_workout,
)


def test_retry_after_a_lost_response_returns_the_first_result(client):
    operation = build_upsert("workout", build_workout())
    first_result = client.push(operation)

    assert client.push(operation) == first_result
    assert len(client.pull_rows("workout")) == 1


def test_repeated_operation_does_not_undo_a_later_edit(client):
    meal = build_meal(kcal=500)
    operation = build_upsert("meal", meal)
    client.push(operation)
    client.save("meal", meal | {"kcal": 900})

    client.push(operation)

    assert client.pull_rows("meal")[0]["kcal"] == 900


def test_operation_repeated_within_a_batch_applies_once(client):
    operation = build_upsert("meal", build_meal())

    results = client.sync(operation, operation)["results"]

    assert [result["version"] for result in results] == [1, 1]


def test_concurrent_retries_apply_once(client):
    operation = build_upsert("meal", build_meal())

    with ThreadPoolExecutor(8) as executor:
        results = list(executor.map(client.push, [operation] * 8))

    assert [result["version"] for result in results] == [1] * 8


def test_operation_ids_are_scoped_to_their_user(client, create_client):
    create_client().push(build_upsert("meal", build_meal(), id="operation"))

    client.push(build_upsert("meal", build_meal(), id="operation"))

    assert len(client.pull_rows("meal")) == 1


def test_rejected_operation_can_succeed_later(client):
    exercise = build_exercise()
    workout = build_workout(sets_by_exercise_id={exercise["id"]: [build_set()]})
    operation = build_upsert("workout", workout)
    client.push(operation)
    client.save("exercise", exercise)

    assert client.push(operation)["status"] == "applied"


def test_later_arrival_wins_for_a_small_row(client, second_device):
    meal = build_meal()
    client.push(build_upsert("meal", meal | {"kcal": 600}))

    second_device.push(build_upsert("meal", meal | {"kcal": 700}))

    assert client.pull_rows("meal")[0]["kcal"] == 700


def test_row_created_and_deleted_in_one_batch_leaves_a_tombstone(client):
    workout = build_workout()

    response = client.sync(build_upsert("workout", workout), build_delete("workout", workout["id"]))

    assert [change["row"] for change in response["changes"]] == [None]


def test_deleted_id_stays_deleted_even_if_the_delete_came_first(client):
    meal = build_meal()
    client.remove("meal", meal["id"])

    assert client.push(build_upsert("meal", meal))["error"]["code"] == "row_deleted"


def test_second_delete_returns_the_version_of_the_tombstone(client):
    client.remove("meal", "meal-id")

    assert client.push(build_delete("meal", "meal-id"))["version"] == 1


@pytest.mark.parametrize("model", [WorkoutSession, WorkoutExercise, SetEntry])
def test_deleting_a_workout_erases_its_content(client, database, model):
    workout = build_workout()
    client.save("workout", workout)

    client.remove("workout", workout["id"])

    with database.read() as session:
        assert session.scalar(select(func.count()).select_from(model)) == 0


def test_server_computes_the_volume_from_every_set(client, database):
    sets = {"bench_press": [build_set(60, 10, isWarmup=True)] * 3, "squat": [build_set(100, 5)] * 2}

    client.save("workout", build_workout(sets_by_exercise_id=sets))

    with database.read() as session:
        assert session.scalar(select(WorkoutSession.volume_kg)) == 2800


def test_failed_write_acknowledges_and_stores_nothing(client, monkeypatch):
    def fail(_batch):
        raise OSError("disk full")

    monkeypatch.setattr(Batch, "_write_operations", fail)
    operations = [build_upsert("workout", build_workout())]

    response = client.post("/sync", json={"cursor": None, "operations": operations})

    assert (response.status_code, response.json()["code"]) == (500, "internal_server_error")
    assert client.pull_rows("workout") == []
