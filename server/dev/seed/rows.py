from collections.abc import Sequence
from datetime import date, datetime, time
from uuid import UUID, uuid5

from ironline.database import Database
from ironline.sync.entities import ROW_SCHEMAS, Row
from ironline.sync.push import push_operations
from ironline.sync.schemas import OPERATION_LIMIT, SyncOperation

ENTITIES_BY_SCHEMA = {schema: entity for entity, schema in ROW_SCHEMAS.items()}


def derive_id(user_id: str, name: str) -> str:
    """Return the same UUID on every run, so that seeding again adds only what is new."""
    return str(uuid5(UUID(user_id), name))


def to_timestamp_ms(day: date, hour: int, minute: int = 0) -> int:
    """Return that time of `day` in this machine's time zone."""
    return int(datetime.combine(day, time(hour, minute)).timestamp() * 1000)


def push_rows(database: Database, user_id: str, rows: Sequence[Row]) -> None:
    """Save `rows` as a phone would. A row that was seeded before keeps any later edit."""
    operations = [_build_operation(user_id, row) for row in rows]
    for start in range(0, len(operations), OPERATION_LIMIT.max):
        with database.write() as session:
            batch = operations[start : start + OPERATION_LIMIT.max]
            for result in push_operations(session, user_id, batch).results:
                if result.status == "rejected":
                    raise ValueError(f"a seed row was rejected: {result.error.message}")


def _build_operation(user_id: str, row: Row) -> SyncOperation:
    entity = ENTITIES_BY_SCHEMA[type(row)]
    return SyncOperation(
        id=derive_id(user_id, f"operation:{entity}:{row.id}"),
        entity=entity,
        row_id=row.id,
        row=row,
        base_version=0,
        base_operation_id=None,
    )
