from tests.builders import build_delete, build_upsert, build_workout


def build_import(import_key="2026-06-12T10:00"):
    return build_upsert("workout", build_workout(importId="import", importKey=import_key))


def list_statuses(response):
    return [result["status"] for result in response["results"]]


def test_two_phones_that_import_one_file_store_it_once(client, second_device):
    client.push(build_import())

    assert second_device.push(build_import())["status"] == "duplicate"
    assert len(client.pull_rows("workout")) == 1


def test_key_repeated_within_a_batch_is_a_duplicate(client):
    assert list_statuses(client.sync(build_import(), build_import())) == ["applied", "duplicate"]


def test_keys_are_scoped_to_their_user(client, create_client):
    create_client().push(build_import())

    assert client.push(build_import())["status"] == "applied"


def test_imported_workout_can_be_edited(client):
    operation = build_import()
    client.push(operation)

    assert client.save("workout", operation["row"] | {"name": "Edited"}) == 2


def test_undo_frees_the_key_within_the_same_batch(client):
    operation = build_import()
    client.push(operation)

    response = client.sync(build_delete("workout", operation["rowId"]), build_import())

    assert list_statuses(response) == ["applied", "applied"]


def test_two_workouts_can_swap_keys_in_one_batch(client):
    first, second = build_workout(importKey="a"), build_workout(importKey="b")
    client.sync(build_upsert("workout", first), build_upsert("workout", second))
    steps = [first | {"importKey": None}, second | {"importKey": "a"}, first | {"importKey": "b"}]

    response = client.sync(*[build_upsert("workout", row, baseVersion=9) for row in steps])

    assert list_statuses(response) == ["applied"] * 3
