from ironline.auth.service import load_user
from ironline.database import Database
from ironline.sync.entities import WORKOUT_ENTITIES
from ironline.sync.pull import pull_changes
from ironline.sync.push import PushOutcome, push_operations
from ironline.sync.schemas import (
    SyncCursor,
    SyncOperation,
    SyncRequest,
    SyncResponse,
)
from ironline.sync.versions import get_epoch_id, get_latest_version, get_restored_version


def run_sync(database: Database, user_id: str, request: SyncRequest) -> SyncResponse:
    # The epoch changes only while the API is stopped, so it is the same in all three transactions.
    with database.read() as session:
        epoch_id = get_epoch_id(session)
        if request.cursor and request.cursor.epoch != epoch_id:
            return SyncResponse(
                results=[],
                changes=[],
                cursor=SyncCursor(epoch=epoch_id, version=0),
                has_more=True,
                restored_version=get_restored_version(session, user_id, request.cursor.epoch),
            )

    pushed = PushOutcome(results=[], rows_by_version={})
    if request.operations:
        with database.write() as session:
            user = load_user(session, user_id)
            pushed = push_operations(session, user.id, request.operations)

    after_version = request.cursor.version if request.cursor else 0
    with database.read() as session:
        changes = pull_changes(session, user_id, after_version, pushed.rows_by_version)
        latest_version = get_latest_version(session, user_id)
    version = changes[-1].version if changes else after_version
    return SyncResponse(
        results=pushed.results,
        changes=changes,
        cursor=SyncCursor(epoch=epoch_id, version=version),
        has_more=version < latest_version,
        restored_version=None,
    )


def has_applied_workout_operation(request: SyncRequest, response: SyncResponse) -> bool:
    applied_ids = {result.operation_id for result in response.results if result.status == "applied"}
    return any(
        operation.entity in WORKOUT_ENTITIES and operation.id in applied_ids
        for operation in request.operations
        if isinstance(operation, SyncOperation)
    )
