import shutil
import sqlite3
from contextlib import closing
from pathlib import Path

import pytest
from alembic import command
from alembic.script import ScriptDirectory

from ironline.migrate import create_alembic_config, migrate_database

USER_WITH_SESSION_SQL = """
    INSERT INTO users (id, email, created_at) VALUES ('user', 'alex@example.com', '2026-01-01');
    INSERT INTO login_sessions (id, user_id, expires_at) VALUES ('session', 'user', '2026-04-01');
"""

TABLE_REBUILD_REVISION = """
from alembic import op

revision = "rebuild"
down_revision = "{head}"

def upgrade():
    with op.batch_alter_table("users", recreate="always"):
        pass
"""


@pytest.fixture
def database_path(tmp_path):
    return tmp_path / "migrated.db"


@pytest.fixture
def config(database_path):
    return create_alembic_config(f"sqlite:///{database_path}")


def insert_user_with_session(database_path):
    with closing(sqlite3.connect(database_path)) as connection:
        connection.executescript(USER_WITH_SESSION_SQL)


def run_query(database_path, sql):
    with closing(sqlite3.connect(database_path)) as connection:
        return connection.execute(sql).fetchall()


def test_migrations_produce_the_schema_of_the_models(config):
    command.upgrade(config, "head")

    command.check(config)


def test_every_migration_can_be_reverted(config, database_path):
    command.upgrade(config, "head")

    command.downgrade(config, "base")

    tables = run_query(database_path, "SELECT name FROM sqlite_schema WHERE type = 'table'")
    assert tables == [("alembic_version",)]


def test_upgrade_keeps_the_rows_of_the_first_revision(config, database_path):
    command.upgrade(config, "initial")
    insert_user_with_session(database_path)

    migrate_database(f"sqlite:///{database_path}")

    assert run_query(database_path, "SELECT id FROM login_sessions") == [("session",)]


def test_rebuilding_a_table_keeps_the_rows_that_cascade_from_it(config, database_path, tmp_path):
    command.upgrade(config, "head")
    insert_user_with_session(database_path)
    scripts = ScriptDirectory.from_config(config)
    script_copy = shutil.copytree(Path(scripts.dir), tmp_path / "migrations")
    revision = TABLE_REBUILD_REVISION.format(head=scripts.get_current_head())
    (script_copy / "versions" / "rebuild.py").write_text(revision)
    config.set_main_option("script_location", str(script_copy))

    command.upgrade(config, "rebuild")

    assert run_query(database_path, "SELECT id FROM login_sessions") == [("session",)]
