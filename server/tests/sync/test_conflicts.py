import pytest

from tests.builders import build_delete, build_set, build_upsert, build_workout


@pytest.fixture
def workout(client):
    """A workout that is stored at version 1."""
    workout = build_workout(sets_by_exercise_id={"squat": [build_set(), build_set()]})
    client.save("workout", workout)
    return workout


def build_edit(workout, name, **fields):
    return build_upsert("workout", workout | {"name": name}, **{"baseVersion": 1} | fields)


def test_edit_of_the_current_version_replaces_the_sets(client, workout):
    edited = build_workout(id=workout["id"], sets_by_exercise_id={"deadlift": [build_set(180, 1)]})

    client.push(build_upsert("workout", edited, baseVersion=1))

    assert client.pull_rows("workout") == [edited]


def test_second_device_to_edit_gets_a_conflict_and_changes_nothing(client, second_device, workout):
    client.push(build_edit(workout, "First"))

    result = second_device.push(build_edit(workout, "Second"))

    assert result["error"]["code"] == "workout_conflict"
    assert client.pull_rows("workout")[0]["name"] == "First"


def test_conflict_is_resolved_by_an_edit_of_the_new_version(client, second_device, workout):
    client.push(build_edit(workout, "First"))

    result = second_device.push(build_edit(workout, "Second", baseVersion=2))

    assert result["version"] == 3


def test_equal_content_is_applied_with_the_stored_version(client, second_device, workout):
    client.push(build_edit(workout, "Same"))

    assert second_device.push(build_edit(workout, "Same"))["version"] == 2


def test_edit_builds_on_an_operation_in_the_same_batch(client, workout):
    first_edit = build_edit(workout, "First")
    second_edit = build_edit(workout, "Second", baseOperationId=first_edit["id"])

    results = client.sync(first_edit, second_edit)["results"]

    assert [result["version"] for result in results] == [2, 3]


def test_edit_builds_on_an_operation_of_an_earlier_request(client, workout):
    first_edit = build_edit(workout, "First")
    client.push(first_edit)

    result = client.push(build_edit(workout, "Second", baseOperationId=first_edit["id"]))

    assert result["version"] == 3


def test_edit_that_builds_on_a_rejected_operation_also_conflicts(client, second_device, workout):
    second_device.push(build_edit(workout, "Other device"))
    first_edit = build_edit(workout, "First")
    second_edit = build_edit(workout, "Second", baseOperationId=first_edit["id"])

    results = client.sync(first_edit, second_edit)["results"]

    assert [result["error"]["code"] for result in results] == ["workout_conflict"] * 2


def test_edit_of_a_deleted_workout_is_rejected(client, second_device, workout):
    second_device.remove("workout", workout["id"])

    assert client.push(build_edit(workout, "Edited"))["error"]["code"] == "row_deleted"


def test_delete_succeeds_despite_a_newer_edit(client, second_device, workout):
    second_device.push(build_edit(workout, "Edited"))

    assert client.push(build_delete("workout", workout["id"], baseVersion=1))["version"] == 3
