import pytest

from ironline.backups import BackupError, create_backup, restore_backup
from ironline.migrate import migrate_database
from tests.builders import build_meal, build_upsert


@pytest.fixture(scope="module")
def empty_database_path(tmp_path_factory):
    """A restore migrates the backup, so the database needs its migration history."""
    path = tmp_path_factory.mktemp("migrated") / "empty.db"
    migrate_database(f"sqlite:///{path}")
    return path


@pytest.fixture
def backup_directory(tmp_path):
    return tmp_path / "backup"


@pytest.fixture
def restore(settings, database, backup_directory):
    def stop_and_restore():
        database.close()
        restore_backup(settings, backup_directory)

    return stop_and_restore


def test_restore_returns_to_the_rows_of_the_backup(client, settings, backup_directory, restore):
    meal = build_meal()
    client.save("meal", meal)
    create_backup(settings, backup_directory)
    client.save("meal", build_meal())

    restore()

    assert client.pull_rows("meal") == [meal]


def test_phone_learns_the_last_version_that_survived(client, settings, backup_directory, restore):
    client.save("meal", build_meal())
    create_backup(settings, backup_directory)
    cursor = client.sync(build_upsert("meal", build_meal()))["cursor"]

    restore()

    response = client.sync(cursor=cursor)
    assert (cursor["version"], response["restoredVersion"], response["hasMore"]) == (2, 1, True)


def test_phone_uploads_what_the_backup_lacks(client, settings, backup_directory, restore):
    create_backup(settings, backup_directory)
    operation = build_upsert("meal", build_meal())
    old_cursor = client.sync(operation)["cursor"]
    restore()

    client.sync(operation, cursor=client.sync(cursor=old_cursor)["cursor"])

    assert client.pull_rows("meal") == [operation["row"]]


def test_epoch_that_a_second_restore_lost_keeps_nothing(
    client, settings, backup_directory, restore
):
    client.save("meal", build_meal())
    create_backup(settings, backup_directory)
    restore()
    cursor = client.sync()["cursor"]

    restore()

    assert client.sync(cursor=cursor)["restoredVersion"] == 0


def test_restore_returns_to_the_media_of_the_backup(settings, backup_directory, restore):
    user_directory = settings.media_directory / "user"
    user_directory.mkdir(parents=True)
    (user_directory / "old.jpg").write_bytes(b"image")
    create_backup(settings, backup_directory)
    (user_directory / "old.jpg").rename(user_directory / "new.jpg")

    restore()

    assert [path.name for path in user_directory.iterdir()] == ["old.jpg"]


def test_restore_replaces_a_corrupt_database(
    client, settings, database, backup_directory, tmp_path
):
    create_backup(settings, backup_directory)
    database.close()
    (tmp_path / "ironline.db").write_bytes(b"corrupt" * 1_000)

    restore_backup(settings, backup_directory)

    assert client.get("/account").status_code == 200


def test_restore_is_refused_while_the_api_runs(client, settings, backup_directory):
    create_backup(settings, backup_directory)

    with pytest.raises(BackupError, match="stop the API"):
        restore_backup(settings, backup_directory)


def test_corrupt_backup_leaves_the_database_unchanged(client, settings, backup_directory, restore):
    create_backup(settings, backup_directory)
    (backup_directory / "ironline.db").write_bytes(b"corrupt" * 1_000)

    with pytest.raises(BackupError, match="cannot read"):
        restore()

    assert client.get("/account").status_code == 200


def test_backup_does_not_overwrite_an_earlier_one(settings, backup_directory):
    create_backup(settings, backup_directory)

    with pytest.raises(BackupError, match="already exists"):
        create_backup(settings, backup_directory)
