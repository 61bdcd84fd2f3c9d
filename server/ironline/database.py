"""The declarative base and the engines behind every transaction."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from enum import StrEnum
from importlib import import_module
from pathlib import Path
from sqlite3 import Connection as SqliteConnection
from typing import Any, ClassVar

from pydantic_core import to_json
from sqlalchemy import (
    Connection,
    DateTime,
    Dialect,
    Engine,
    Enum,
    MetaData,
    TypeDecorator,
    create_engine,
    event,
)
from sqlalchemy.orm import DeclarativeBase, Session

LOCK_TIMEOUT_SECONDS = 30
READ_POOL_SIZE = 10


class UtcDateTime(TypeDecorator[datetime]):
    """A timezone-aware timestamp. SQLite drops offsets, so it is stored as naive UTC."""

    impl = DateTime
    cache_ok = True

    def process_bind_param(self, value: datetime | None, _dialect: Dialect) -> datetime | None:
        return value and value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, _dialect: Dialect) -> datetime | None:
        return value and value.replace(tzinfo=UTC)


class Base(DeclarativeBase):
    # Alembic's batch mode can alter only named constraints.
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: UtcDateTime,
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def load_metadata() -> MetaData:
    """Import every feature's `models` module and return the complete schema."""
    for models_path in sorted(Path(__file__).parent.glob("*/models.py")):
        import_module(f"ironline.{models_path.parent.name}.models")
    return Base.metadata


def create_sqlite_engine(
    url: str, *, begin_statement: str, enforce_foreign_keys: bool = True, **pool_options: Any
) -> Engine:
    engine = create_engine(
        url,
        connect_args={"timeout": LOCK_TIMEOUT_SECONDS},
        json_serializer=lambda value: to_json(value).decode(),
        # Statement parameters would otherwise reach the logs through exception messages.
        hide_parameters=True,
        **pool_options,
    )

    @event.listens_for(engine, "connect")
    def configure_connection(connection: SqliteConnection, _record: object) -> None:
        # Disables the driver's implicit BEGIN, so that `begin_statement` opens each transaction.
        connection.isolation_level = None
        connection.execute("PRAGMA journal_mode = WAL")
        # The phone discards an acknowledged operation, so a commit must survive a power loss.
        connection.execute("PRAGMA synchronous = FULL")
        connection.execute("PRAGMA secure_delete = ON")
        connection.execute(f"PRAGMA foreign_keys = {int(enforce_foreign_keys)}")

    @event.listens_for(engine, "begin")
    def begin_transaction(connection: Connection) -> None:
        connection.exec_driver_sql(begin_statement)

    return engine


class Database:
    """One write connection, for which writers queue, and any number of snapshot readers."""

    def __init__(self, url: str) -> None:
        # A deferred BEGIN fails without waiting when it upgrades to a write lock under contention.
        self._write_engine = create_sqlite_engine(
            url,
            begin_statement="BEGIN IMMEDIATE",
            pool_size=1,
            max_overflow=0,
            pool_timeout=LOCK_TIMEOUT_SECONDS,
        )
        self._read_engine = create_sqlite_engine(
            url, begin_statement="BEGIN", pool_size=READ_POOL_SIZE, max_overflow=-1
        )

    @contextmanager
    def read(self) -> Iterator[Session]:
        """Open a transaction that sees one snapshot and is rolled back."""
        with Session(self._read_engine) as session:
            yield session

    @contextmanager
    def write(self) -> Iterator[Session]:
        """Open a transaction that commits when the block ends. Blocks must not be nested."""
        with Session(self._write_engine, expire_on_commit=False) as session, session.begin():
            yield session

    def close(self) -> None:
        self._write_engine.dispose()
        self._read_engine.dispose()
