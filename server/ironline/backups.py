"""Backs up and restores the database and the media files."""

import argparse
import os
import shutil
import sqlite3
from contextlib import closing, suppress
from pathlib import Path

from sqlalchemy import make_url

from ironline.config import Settings, load_settings
from ironline.database import Database
from ironline.migrate import migrate_database
from ironline.sync.versions import start_epoch

DATABASE_FILE_NAME = "ironline.db"
MEDIA_DIRECTORY_NAME = "media"


class BackupError(Exception):
    pass


def create_backup(settings: Settings, backup_directory: Path) -> None:
    """Copy a consistent snapshot into the new `backup_directory`. The API may keep running."""
    database_path = _get_database_path(settings)
    if not database_path.is_file():
        raise BackupError(f"database {database_path} does not exist")
    if backup_directory.exists():
        raise BackupError(f"backup_directory {backup_directory} already exists")

    # The directory gets its name last, so that an interrupted backup cannot pass for a whole one.
    partial_directory = backup_directory.with_name(f"{backup_directory.name}.partial")
    shutil.rmtree(partial_directory, ignore_errors=True)
    partial_directory.mkdir(mode=0o700, parents=True)
    with closing(sqlite3.connect(database_path)) as connection:
        connection.execute("VACUUM INTO ?", [str(partial_directory / DATABASE_FILE_NAME)])
    _copy_files(settings.media_directory, partial_directory / MEDIA_DIRECTORY_NAME)
    partial_directory.rename(backup_directory)


def restore_backup(settings: Settings, backup_directory: Path) -> None:
    """Replace the database and the media files, and start a new sync epoch."""
    database_path = _get_database_path(settings)
    _check_integrity(backup_directory / DATABASE_FILE_NAME)
    database_path.parent.mkdir(parents=True, exist_ok=True)
    _check_not_in_use(database_path)

    # The live path must never hold the old rows under the old epoch, even after an interruption.
    staged_path = database_path.with_name(f"{database_path.name}.restoring")
    _delete_database(staged_path)
    shutil.copyfile(backup_directory / DATABASE_FILE_NAME, staged_path)
    staged_url = f"sqlite:///{staged_path}"
    migrate_database(staged_url)
    with closing(Database(staged_url)) as database, database.write() as session:
        start_epoch(session)

    _delete_database(database_path)
    staged_path.rename(database_path)
    shutil.rmtree(settings.media_directory, ignore_errors=True)
    _copy_files(backup_directory / MEDIA_DIRECTORY_NAME, settings.media_directory)


def _get_database_path(settings: Settings) -> Path:
    return Path(make_url(settings.database_url).database or "")


def _check_integrity(path: Path) -> None:
    try:
        with closing(sqlite3.connect(f"{path.resolve().as_uri()}?mode=ro", uri=True)) as connection:
            (verdict,) = connection.execute("PRAGMA integrity_check").fetchone()
    except sqlite3.DatabaseError as error:
        raise BackupError(f"cannot read {path}: {error}") from error
    if verdict != "ok":
        raise BackupError(f"{path} is corrupt: {verdict}")


def _check_not_in_use(path: Path) -> None:
    with closing(sqlite3.connect(path, timeout=0)) as connection:
        try:
            connection.execute("PRAGMA locking_mode = EXCLUSIVE")
            connection.execute("BEGIN EXCLUSIVE")
        except sqlite3.DatabaseError as error:
            # Any other error means a corrupt file, which is a reason to restore.
            if error.sqlite_errorcode == sqlite3.SQLITE_BUSY:
                raise BackupError(f"{path} is in use: stop the API and the workers") from error


def _delete_database(path: Path) -> None:
    for suffix in ("", "-wal", "-shm"):
        path.with_name(path.name + suffix).unlink(missing_ok=True)


def _copy_files(source_directory: Path, target_directory: Path) -> None:
    """Copy a directory tree, skipping the files that a user deletes meanwhile."""
    target_directory.mkdir(parents=True, exist_ok=True)
    for parent, _, file_names in os.walk(source_directory):
        target_parent = target_directory / Path(parent).relative_to(source_directory)
        target_parent.mkdir(exist_ok=True)
        for file_name in file_names:
            with suppress(FileNotFoundError):
                shutil.copy2(Path(parent, file_name), target_parent)


def main() -> None:
    commands = {"create": create_backup, "restore": restore_backup}
    parser = argparse.ArgumentParser(prog="python -m ironline.backups", description=__doc__)
    parser.add_argument("command", choices=commands)
    parser.add_argument("backup_directory", type=Path)
    arguments = parser.parse_args()
    try:
        commands[arguments.command](load_settings(), arguments.backup_directory)
    except BackupError as error:
        parser.exit(1, f"{error}\n")


if __name__ == "__main__":
    main()
