"""Decides the result of each operation, in order."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from sqlalchemy import delete
from sqlalchemy.orm import Session

from ironline.enums import WorkoutStatus
from ironline.errors import ApiError
from ironline.sync.batch import Batch
from ironline.sync.entities import WORKOUT_ENTITIES, Entity, Row
from ironline.sync.errors import ForeignIdError, RowDeletedError, WorkoutConflictError
from ironline.sync.schemas import (
    AppliedResult,
    DuplicateResult,
    OperationResult,
    RejectedResult,
    SyncOperation,
)
from ironline.sync.validation import validate_operation
from ironline.workouts.models import WorkoutSession
from ironline.workouts.schemas import ActiveWorkoutRow, WorkoutRow

# An active workout is never pulled, so it takes no version from the counter.
ACTIVE_WORKOUT_VERSION = 0


@dataclass(frozen=True)
class PushOutcome:
    results: list[OperationResult]
    rows_by_version: Mapping[int, Row | None]


def push_operations(
    session: Session, user_id: str, operations: Sequence[SyncOperation | RejectedResult]
) -> PushOutcome:
    """Apply `operations`, in which a malformed one is already represented by its rejection."""
    batch = Batch(
        session, user_id, [item for item in operations if isinstance(item, SyncOperation)]
    )
    results = [
        _process_operation(batch, item) if isinstance(item, SyncOperation) else item
        for item in operations
    ]
    batch.write()
    return PushOutcome(results, batch.rows_by_version)


def _process_operation(batch: Batch, operation: SyncOperation) -> OperationResult:
    if operation.id not in batch.operation_versions:
        try:
            _check_ownership(batch, operation)
            validate_operation(operation, batch.user_id, batch.merge_targets)
            if _is_duplicate_import(batch, operation):
                return DuplicateResult(operation_id=operation.id, status="duplicate")
            batch.record_operation(operation.id, _apply_operation(batch, operation))
        except ApiError as error:
            return RejectedResult(operation_id=operation.id, status="rejected", error=error.body)
    version = batch.operation_versions[operation.id]
    return AppliedResult(operation_id=operation.id, status="applied", version=version)


def _check_ownership(batch: Batch, operation: SyncOperation) -> None:
    is_workout = operation.entity in WORKOUT_ENTITIES
    entity = Entity.WORKOUT if is_workout else operation.entity
    if state := batch.row_states.get((entity, operation.row_id)):
        owner_id = state.user_id
    elif is_workout:
        owner_id = batch.workout_owner_ids.get(operation.row_id, batch.user_id)
    else:
        return
    if owner_id != batch.user_id:
        raise ForeignIdError(f"rowId {operation.row_id} belongs to another user")


def _is_duplicate_import(batch: Batch, operation: SyncOperation) -> bool:
    row = operation.row
    if not isinstance(row, WorkoutRow) or row.import_key is None:
        return False
    return any(
        import_key == row.import_key and workout_id != row.id
        for workout_id, import_key in batch.import_keys_by_workout_id.items()
    )


def _apply_operation(batch: Batch, operation: SyncOperation) -> int:
    """Return the version that the row has after `operation`."""
    entity, row_id, row = operation.entity, operation.row_id, operation.row
    if entity is Entity.ACTIVE_WORKOUT:
        _apply_active_workout(batch, operation)
        return ACTIVE_WORKOUT_VERSION

    state = batch.row_states.get((entity, row_id))
    if state and state.is_deleted:
        if row is not None:
            raise RowDeletedError(f"{entity} {row_id} was deleted")
        return state.version
    if state and isinstance(row, WorkoutRow):
        if row == batch.get_row(entity, row_id):
            return state.version
        if state.version > _get_base_version(batch, operation):
            raise WorkoutConflictError(f"workout {row_id} was changed at version {state.version}")
    return batch.set_row(entity, row_id, row)


def _get_base_version(batch: Batch, operation: SyncOperation) -> int:
    """An edit can build on the same phone's earlier operation, whose version it did not know."""
    if operation.base_operation_id is None:
        return operation.base_version
    return max(operation.base_version, batch.operation_versions.get(operation.base_operation_id, 0))


def _apply_active_workout(batch: Batch, operation: SyncOperation) -> None:
    is_finished_or_deleted = (Entity.WORKOUT, operation.row_id) in batch.row_states
    if is_finished_or_deleted:
        return
    batch.session.execute(delete(WorkoutSession).where(WorkoutSession.id == operation.row_id))
    if isinstance(operation.row, ActiveWorkoutRow):
        fields = operation.row.model_dump(by_alias=False)
        batch.session.add(
            WorkoutSession(user_id=batch.user_id, status=WorkoutStatus.ACTIVE, **fields)
        )
