import pytest
from sqlalchemy import select

from ironline.workouts.models import WorkoutSession
from tests.builders import build_active_workout, build_delete, build_upsert, build_workout


@pytest.fixture
def workout():
    return build_workout()


@pytest.fixture
def start(workout):
    return build_upsert("activeWorkout", build_active_workout(workout))


def list_stored_statuses(database):
    with database.read() as session:
        return session.scalars(select(WorkoutSession.status)).all()


def test_active_workout_is_stored_without_a_version(client, database, start):
    assert client.push(start)["version"] == 0
    assert list_stored_statuses(database) == ["active"]


def test_active_workout_is_never_pulled(client, start):
    assert client.sync(start)["changes"] == []


def test_finishing_replaces_the_active_row(client, database, workout, start):
    client.push(start)

    client.push(build_upsert("workout", workout))

    assert list_stored_statuses(database) == ["finished"]


def test_start_and_finish_can_arrive_in_one_batch(client, workout, start):
    client.sync(start, build_upsert("workout", workout))

    assert client.pull_rows("workout") == [workout]


def test_discarding_leaves_neither_row_nor_tombstone(client, database, workout, start):
    response = client.sync(start, build_delete("activeWorkout", workout["id"]))

    assert (response["changes"], list_stored_statuses(database)) == ([], [])


def test_late_start_does_not_reopen_a_finished_workout(client, workout, start):
    client.sync(build_upsert("workout", workout), start)

    assert client.pull_rows("workout") == [workout]


def test_late_discard_does_not_delete_a_finished_workout(client, workout):
    client.save("workout", workout)

    client.remove("activeWorkout", workout["id"])

    assert client.pull_rows("workout") == [workout]


def test_late_start_does_not_revive_a_deleted_workout(client, database, workout, start):
    client.remove("workout", workout["id"])

    client.push(start)

    assert list_stored_statuses(database) == []


@pytest.mark.parametrize("entity", ["workout", "activeWorkout"])
def test_another_user_cannot_remove_an_active_workout(client, create_client, start, entity):
    client.push(start)

    result = create_client().push(build_delete(entity, start["rowId"]))

    assert result["error"]["code"] == "foreign_id"
