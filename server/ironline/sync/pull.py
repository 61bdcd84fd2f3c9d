from collections import defaultdict
from collections.abc import Mapping

from sqlalchemy import select
from sqlalchemy.orm import Session

from ironline.sync.entities import Entity, Row
from ironline.sync.models import RowVersion
from ironline.sync.schemas import SyncChange
from ironline.sync.storage import load_rows

PAGE_ROW_COUNT = 500


def pull_changes(
    session: Session, user_id: str, after_version: int, pushed_rows: Mapping[int, Row | None]
) -> list[SyncChange]:
    """Return one page of the rows that changed after `after_version`, oldest change first.

    `pushed_rows` holds what this request wrote, by version, which need not be read back.
    """
    states = session.execute(
        select(RowVersion.entity, RowVersion.row_id, RowVersion.version)
        .where(RowVersion.user_id == user_id, RowVersion.version > after_version)
        .order_by(RowVersion.version)
        .limit(PAGE_ROW_COUNT)
    ).all()

    versions_to_load: dict[Entity, dict[str, int]] = defaultdict(dict)
    for entity, row_id, version in states:
        if version not in pushed_rows:
            versions_to_load[entity][row_id] = version
    rows_by_version = dict(pushed_rows)
    for entity, versions_by_row_id in versions_to_load.items():
        for row in load_rows(session, entity, versions_by_row_id.keys()):
            rows_by_version[versions_by_row_id[row.id]] = row

    return [
        SyncChange(entity=entity, row_id=row_id, version=version, row=rows_by_version.get(version))
        for entity, row_id, version in states
    ]
