import pytest

from tests.builders import build_dots_snapshot, build_meal, build_personal_record, build_stats

RECORD = build_personal_record()
SNAPSHOT = build_dots_snapshot()


def put_stats(client, **fields):
    return client.put("/stats", json=build_stats(client.sync()["cursor"], **fields))


def test_uploaded_statistics_are_returned(client):
    cursor = client.sync()["cursor"]
    stats = build_stats(
        cursor, personalRecords=[RECORD], dotsSnapshots=[SNAPSHOT], currentTier="advanced"
    )

    client.put("/stats", json=stats)

    assert client.get("/stats").json() | {"cursor": cursor} == stats


def test_upload_replaces_a_stale_record(client):
    put_stats(client, personalRecords=[RECORD])

    put_stats(client, personalRecords=[RECORD | {"e1rmKg": 116.7}])

    assert [record["e1rmKg"] for record in client.get("/stats").json()["personalRecords"]] == [
        116.7
    ]


def test_upload_removes_snapshots_that_it_lacks(client):
    put_stats(client, dotsSnapshots=[SNAPSHOT])

    put_stats(client, dotsSnapshots=[])

    assert client.get("/stats").json()["dotsSnapshots"] == []


def test_upload_leaves_other_users_unchanged(client, create_client):
    put_stats(client, personalRecords=[RECORD])

    put_stats(create_client())

    assert client.get("/stats").json()["personalRecords"] == [RECORD]


def test_cursor_behind_another_device_returns_409(client, second_device):
    cursor = client.sync()["cursor"]
    second_device.save("meal", build_meal())

    response = client.put("/stats", json=build_stats(cursor))

    assert (response.status_code, response.json()["code"]) == (409, "stale_cursor")


def test_cursor_of_another_epoch_returns_409(client):
    assert client.put("/stats", json=build_stats({"epoch": "x", "version": 0})).status_code == 409


@pytest.mark.parametrize(
    "fields",
    [
        {"personalRecords": [RECORD, RECORD]},
        {"dotsSnapshots": [SNAPSHOT, SNAPSHOT | {"date": "2026-05-01"}]},
        {"muscleScores": build_stats(None)["muscleScores"][:1] * 6},
        {"muscleScores": []},
    ],
)
def test_repeated_or_missing_keys_are_refused(client, fields):
    assert put_stats(client, **fields).status_code == 422


def test_statistics_are_not_found_before_the_first_upload(client):
    assert client.get("/stats").status_code == 404
