from collections import defaultdict

from sqlalchemy import select
from sqlalchemy.orm import Session

from ironline.sync.entities import Entity
from ironline.sync.models import RowVersion
from ironline.sync.schemas import SyncChange
from ironline.sync.storage import load_rows

PAGE_ROW_COUNT = 500


def pull_changes(session: Session, user_id: str, after_version: int) -> list[SyncChange]:
    """Return one page of the rows that changed after `after_version`, oldest change first."""
    states = session.execute(
        select(RowVersion.entity, RowVersion.row_id, RowVersion.version)
        .where(RowVersion.user_id == user_id, RowVersion.version > after_version)
        .order_by(RowVersion.version)
        .limit(PAGE_ROW_COUNT)
    ).all()

    row_ids_by_entity: dict[Entity, list[str]] = defaultdict(list)
    for entity, row_id, _ in states:
        row_ids_by_entity[entity].append(row_id)
    rows = {
        (entity, row.id): row
        for entity, row_ids in row_ids_by_entity.items()
        for row in load_rows(session, entity, row_ids)
    }
    return [
        SyncChange(entity=entity, row_id=row_id, version=version, row=rows.get((entity, row_id)))
        for entity, row_id, version in states
    ]
