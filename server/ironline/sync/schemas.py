from typing import Annotated, Any, Literal

from pydantic import Field, PlainValidator, ValidationError, ValidationInfo, field_validator

from ironline.errors import ErrorBody, convert_validation_error
from ironline.limits import Limit
from ironline.schemas import ApiModel, Id
from ironline.sync.entities import ROW_SCHEMAS, Entity, Row

OPERATION_LIMIT = Limit("syncOperationCount", 0, 200)

# The largest integer that JavaScript represents exactly.
Version = Annotated[int, Field(ge=0, le=2**53 - 1)]


class SyncCursor(ApiModel):
    epoch: Id
    version: Version


class IdentifiedOperation(ApiModel):
    id: Id


class SyncOperation(IdentifiedOperation):
    """An upsert of a whole row, or its deletion when `row` is null."""

    entity: Entity
    row_id: Id
    row: Row | None
    base_version: Version
    base_operation_id: Id | None

    @field_validator("row", mode="plain", json_schema_input_type=Row | None)
    @classmethod
    def parse_row(cls, row: Any, info: ValidationInfo) -> Row | None:
        # `entity` is absent when it has failed validation, and that error is reported first.
        if row is None or "entity" not in info.data:
            return None
        return ROW_SCHEMAS[info.data["entity"]].model_validate(row)


class AppliedResult(ApiModel):
    operation_id: str
    status: Literal["applied"]
    version: int


class DuplicateResult(ApiModel):
    """Another of the user's workouts has the same import key."""

    operation_id: str
    status: Literal["duplicate"]


class RejectedResult(ApiModel):
    operation_id: str
    status: Literal["rejected"]
    error: ErrorBody


OperationResult = AppliedResult | DuplicateResult | RejectedResult


def parse_operation(value: Any) -> SyncOperation | RejectedResult:
    """Reject a malformed operation alone. Only one without a usable id fails the whole request."""
    try:
        return SyncOperation.model_validate(value)
    except ValidationError as error:
        return RejectedResult(
            operation_id=IdentifiedOperation.model_validate(value).id,
            status="rejected",
            error=convert_validation_error(error.errors()[0]).body,
        )


ParsedOperation = Annotated[
    SyncOperation | RejectedResult,
    PlainValidator(parse_operation, json_schema_input_type=SyncOperation),
]


class SyncRequest(ApiModel):
    cursor: SyncCursor | None
    operations: Annotated[list[ParsedOperation], OPERATION_LIMIT]


class SyncChange(ApiModel):
    """The current state of a row. A null `row` is a tombstone."""

    entity: Entity
    row_id: str
    version: int
    row: Row | None


class SyncResponse(ApiModel):
    results: list[OperationResult]
    changes: list[SyncChange]
    cursor: SyncCursor
    has_more: bool
    restored_version: int | None
