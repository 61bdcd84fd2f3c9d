import pytest

from tests import builders
from tests.sync.rows import ROW_BUILDERS


@pytest.mark.parametrize("entity", ROW_BUILDERS)
def test_another_device_pulls_the_row_as_it_was_pushed(client, second_device, entity):
    row = ROW_BUILDERS[entity](client.user_id)

    client.save(entity, row)

    assert second_device.sync()["changes"] == [
        {"entity": entity, "rowId": row["id"], "version": 1, "row": row}
    ]


@pytest.mark.parametrize("entity", ROW_BUILDERS)
def test_saving_a_row_again_leaves_one_row(client, entity):
    row = ROW_BUILDERS[entity](client.user_id)
    client.save(entity, row)

    client.save(entity, row)

    assert client.pull_rows(entity) == [row]


@pytest.mark.parametrize("entity", ROW_BUILDERS)
def test_another_user_pulls_nothing(client, create_client, entity):
    client.save(entity, ROW_BUILDERS[entity](client.user_id))

    assert create_client().sync()["changes"] == []


@pytest.mark.parametrize("entity", ROW_BUILDERS)
def test_another_user_cannot_overwrite_the_row(client, create_client, entity):
    row = ROW_BUILDERS[entity](client.user_id)
    client.save(entity, row)

    result = create_client().push(builders.build_upsert(entity, row, baseVersion=1))

    assert result["error"]["code"] == "foreign_id"


@pytest.mark.parametrize("entity", ROW_BUILDERS)
def test_another_user_cannot_delete_the_row(client, create_client, entity):
    row = ROW_BUILDERS[entity](client.user_id)
    client.save(entity, row)

    result = create_client().push(builders.build_delete(entity, row["id"]))

    assert result["error"]["code"] == "foreign_id"


def test_workout_keeps_its_decimals_order_and_repeated_exercises(client):
    exercises = [
        builders.build_workout_exercise("squat", [builders.build_set(102.5, 5, e1rmKg=119.58)]),
        builders.build_workout_exercise(
            "bench_press",
            [builders.build_set(61.23497, 8, enteredUnit="lb"), builders.build_set(20, rpe=7.5)],
            notes="Pause on the chest",
            supersetGroup=1,
        ),
        builders.build_workout_exercise("squat", [builders.build_set(60, 10, isWarmup=True)]),
    ]
    workout = builders.build_workout(exercises=exercises, plan="deload")

    client.save("workout", workout)

    assert client.pull_rows("workout") == [workout]


@pytest.mark.parametrize("entity", ROW_BUILDERS)
def test_pushing_device_receives_the_change_that_others_pull(client, second_device, entity):
    response = client.sync(builders.build_upsert(entity, ROW_BUILDERS[entity](client.user_id)))

    assert response["changes"] == second_device.sync()["changes"]
