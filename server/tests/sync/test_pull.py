from ironline.sync import pull
from tests.builders import build_meal, build_upsert, build_workout


def list_versions(response):
    return [change["version"] for change in response["changes"]]


def test_empty_account_is_at_version_zero(client):
    assert client.sync() == {
        "results": [],
        "changes": [],
        "cursor": {"epoch": "initial", "version": 0},
        "hasMore": False,
        "restoredVersion": None,
    }


def test_pull_returns_only_changes_after_the_cursor(client):
    client.save("meal", build_meal())
    cursor = client.sync()["cursor"]
    client.save("workout", build_workout())

    assert list_versions(client.sync(cursor=cursor)) == [2]


def test_versions_count_per_user(client, create_client):
    create_client().save("meal", build_meal())

    assert client.save("meal", build_meal()) == 1


def test_deleted_row_is_pulled_as_a_tombstone(client):
    meal = build_meal()
    client.save("meal", meal)

    client.remove("meal", meal["id"])

    assert client.sync()["changes"] == [
        {"entity": "meal", "rowId": meal["id"], "version": 2, "row": None}
    ]


def test_has_more_continues_the_pull_until_the_last_page(client, monkeypatch):
    monkeypatch.setattr(pull, "PAGE_ROW_COUNT", 2)

    first_page = client.sync(*[build_upsert("meal", build_meal()) for _ in range(4)])
    second_page = client.sync(cursor=first_page["cursor"])

    assert (list_versions(first_page), first_page["hasMore"]) == ([1, 2], True)
    assert (list_versions(second_page), second_page["hasMore"]) == ([3, 4], False)


def test_row_edited_between_pages_is_pulled_again(client, monkeypatch):
    monkeypatch.setattr(pull, "PAGE_ROW_COUNT", 2)
    meals = [build_meal() for _ in range(3)]
    cursor = client.sync(*[build_upsert("meal", meal) for meal in meals])["cursor"]

    client.save("meal", meals[0] | {"kcal": 900})

    changes = client.sync(cursor=cursor)["changes"]
    assert [change["row"]["kcal"] for change in changes] == [500, 900]


def test_two_devices_that_each_log_a_workout_both_hold_two(client, second_device):
    client.save("workout", build_workout())
    second_device.save("workout", build_workout())

    assert [len(device.pull_rows("workout")) for device in (client, second_device)] == [2, 2]


def test_cursor_of_an_unknown_epoch_applies_nothing(client):
    response = client.sync(build_upsert("meal", build_meal()), cursor={"epoch": "x", "version": 7})

    assert response == {
        "results": [],
        "changes": [],
        "cursor": {"epoch": "initial", "version": 0},
        "hasMore": True,
        "restoredVersion": 0,
    }
    assert client.pull_rows("meal") == []
