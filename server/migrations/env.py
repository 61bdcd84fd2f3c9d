from typing import Any, Literal

from alembic import context
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import NullPool

from ironline.database import UtcDateTime, create_sqlite_engine, load_metadata


class MigrationSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", extra="ignore")

    database_url: str


def render_item(item_type: str, item: Any, _context: Any) -> str | Literal[False]:
    """Keep application types out of revisions, which must not change with the application."""
    return "sa.DateTime()" if item_type == "type" and isinstance(item, UtcDateTime) else False


def run_migrations() -> None:
    url = context.config.attributes.get("database_url") or MigrationSettings().database_url
    # Batch mode recreates a table; with foreign keys on, dropping it deletes its child rows.
    engine = create_sqlite_engine(
        url, begin_statement="BEGIN IMMEDIATE", enforce_foreign_keys=False, poolclass=NullPool
    )
    with engine.begin() as connection:
        context.configure(
            connection=connection,
            target_metadata=load_metadata(),
            render_as_batch=True,
            render_item=render_item,
        )
        context.run_migrations()
        if violation := connection.exec_driver_sql("PRAGMA foreign_key_check").first():
            raise RuntimeError(f"migration violates a foreign key of table {violation[0]}")


run_migrations()
