"""The state that a batch of operations works on: loaded once, changed in memory, written once.

Statements per operation would make an import several times slower.
"""

from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple

from sqlalchemy import delete, insert, select
from sqlalchemy.orm import Session

from ironline.exercises.models import Exercise
from ironline.exercises.schemas import ExerciseRow
from ironline.sync.entities import Entity, Row
from ironline.sync.models import AppliedOperation, RowVersion
from ironline.sync.schemas import SyncOperation
from ironline.sync.storage import delete_rows, load_rows, save_rows
from ironline.sync.versions import get_latest_version
from ironline.workouts.models import WorkoutSession
from ironline.workouts.schemas import WorkoutRow


class RowState(NamedTuple):
    user_id: str
    version: int
    is_deleted: bool


class Batch:
    def __init__(self, session: Session, user_id: str, operations: Sequence[SyncOperation]) -> None:
        self.session = session
        self.user_id = user_id
        self._latest_version = get_latest_version(session, user_id)
        self._changed_rows: dict[Entity, dict[str, Row | None]] = defaultdict(dict)
        self._new_operation_ids: list[str] = []
        self.rows_by_version: dict[int, Row | None] = {}

        row_ids = {operation.row_id for operation in operations}
        self.row_states = self._load_row_states(row_ids)
        self.workout_owner_ids = self._load_workout_owner_ids(row_ids)
        self.operation_versions = self._load_operation_versions(operations)
        self.import_keys_by_workout_id = self._load_import_keys(operations)
        self.merge_targets = self._load_merge_targets()

    def get_row(self, entity: Entity, row_id: str) -> Row | None:
        if row_id in self._changed_rows[entity]:
            return self._changed_rows[entity][row_id]
        return next(iter(load_rows(self.session, entity, [row_id])), None)

    def set_row(self, entity: Entity, row_id: str, row: Row | None) -> int:
        """Replace or delete a row, and return its new version."""
        self._latest_version += 1
        self._changed_rows[entity][row_id] = row
        self.rows_by_version[self._latest_version] = row
        self.row_states[entity, row_id] = RowState(self.user_id, self._latest_version, row is None)
        if isinstance(row, ExerciseRow):
            self.merge_targets[row_id] = row.merged_into_id
        if entity is Entity.WORKOUT:
            import_key = row.import_key if isinstance(row, WorkoutRow) else None
            self.import_keys_by_workout_id[row_id] = import_key
        return self._latest_version

    def record_operation(self, operation_id: str, version: int) -> None:
        self.operation_versions[operation_id] = version
        self._new_operation_ids.append(operation_id)

    def write(self) -> None:
        for entity, rows_by_id in self._changed_rows.items():
            if deleted_ids := [row_id for row_id, row in rows_by_id.items() if row is None]:
                delete_rows(self.session, entity, deleted_ids)
            if saved_rows := [row for row in rows_by_id.values() if row is not None]:
                save_rows(self.session, self.user_id, entity, saved_rows)
            if rows_by_id:
                self._write_row_states(entity, list(rows_by_id))
        if self._new_operation_ids:
            self._write_operations()

    def _write_row_states(self, entity: Entity, row_ids: list[str]) -> None:
        self.session.execute(
            delete(RowVersion).where(RowVersion.row_id.in_(row_ids), RowVersion.entity == entity)
        )
        records = [
            {"entity": entity, "row_id": row_id, **self.row_states[entity, row_id]._asdict()}
            for row_id in row_ids
        ]
        self.session.execute(insert(RowVersion), records)

    def _write_operations(self) -> None:
        records = [
            {"operation_id": operation_id, "version": self.operation_versions[operation_id]}
            for operation_id in self._new_operation_ids
        ]
        self.session.execute(insert(AppliedOperation).values(user_id=self.user_id), records)

    def _load_row_states(self, row_ids: set[str]) -> dict[tuple[Entity, str], RowState]:
        records = self.session.scalars(select(RowVersion).where(RowVersion.row_id.in_(row_ids)))
        return {
            (record.entity, record.row_id): RowState(
                record.user_id, record.version, record.is_deleted
            )
            for record in records
        }

    def _load_workout_owner_ids(self, row_ids: set[str]) -> dict[str, str]:
        """An active workout has no row state, so its owner is read from the workout table."""
        query = select(WorkoutSession.id, WorkoutSession.user_id).where(
            WorkoutSession.id.in_(row_ids)
        )
        return dict(self.session.execute(query).all())

    def _load_operation_versions(self, operations: Sequence[SyncOperation]) -> dict[str, int]:
        operation_ids = {operation.id for operation in operations} | {
            operation.base_operation_id for operation in operations if operation.base_operation_id
        }
        query = select(AppliedOperation.operation_id, AppliedOperation.version).where(
            AppliedOperation.user_id == self.user_id,
            AppliedOperation.operation_id.in_(operation_ids),
        )
        return dict(self.session.execute(query).all())

    def _load_import_keys(self, operations: Sequence[SyncOperation]) -> dict[str, str | None]:
        import_keys = {
            operation.row.import_key
            for operation in operations
            if isinstance(operation.row, WorkoutRow) and operation.row.import_key
        }
        if not import_keys:
            return {}
        query = select(WorkoutSession.id, WorkoutSession.import_key).where(
            WorkoutSession.user_id == self.user_id, WorkoutSession.import_key.in_(import_keys)
        )
        return dict(self.session.execute(query).all())

    def _load_merge_targets(self) -> dict[str, str | None]:
        query = select(Exercise.id, Exercise.merged_into_id).where(Exercise.user_id == self.user_id)
        return dict(self.session.execute(query).all())
