"""Checks of one operation beyond its schema. Each raises the ApiError that rejects it."""

from collections.abc import Mapping
from datetime import date, timedelta, timezone

from ironline.clock import get_utc_now
from ironline.errors import InvalidValueError
from ironline.exercises.catalog import load_catalog
from ironline.exercises.schemas import ExerciseRow
from ironline.profiles.schemas import AGE_LIMIT, ProfileRow
from ironline.routines.schemas import RoutineRow
from ironline.schemas import DatedRow
from ironline.sync.entities import PER_DATE_ENTITIES, PER_USER_ENTITIES, UNDELETABLE_ENTITIES
from ironline.sync.errors import (
    ForeignIdError,
    FutureDateError,
    NotDeletableError,
    UnknownExerciseError,
)
from ironline.sync.schemas import SyncOperation
from ironline.workouts.schemas import WorkoutRow

# No phone's date is later than the date in this time zone.
EASTERNMOST_TIME_ZONE = timezone(timedelta(hours=14))

MergeTargets = Mapping[str, str | None]
"""The user's custom exercise ids, each with the id that it was merged into."""


def validate_operation(operation: SyncOperation, user_id: str, merge_targets: MergeTargets) -> None:
    row = operation.row
    if row is None:
        if operation.entity in UNDELETABLE_ENTITIES:
            raise NotDeletableError(f"a {operation.entity} row cannot be deleted")
        return

    if row.id != operation.row_id:
        raise InvalidValueError(f"row.id must be {operation.row_id}, got {row.id}", field="id")
    _check_derived_id(operation, user_id)
    if isinstance(row, DatedRow) and row.date > _get_latest_date():
        raise FutureDateError(f"date must not be in the future, got {row.date}", field="date")
    if isinstance(row, ProfileRow):
        _check_birth_year(row.birth_year)
    if isinstance(row, ExerciseRow):
        _check_custom_exercise(row, merge_targets)
    if isinstance(row, WorkoutRow | RoutineRow):
        for entry in row.exercises:
            _check_exercise_exists(entry.exercise_id, merge_targets)


def _get_latest_date() -> date:
    return get_utc_now().astimezone(EASTERNMOST_TIME_ZONE).date()


def _check_derived_id(operation: SyncOperation, user_id: str) -> None:
    if operation.entity in PER_USER_ENTITIES:
        expected_id = user_id
    elif operation.entity in PER_DATE_ENTITIES and isinstance(operation.row, DatedRow):
        expected_id = f"{user_id}:{operation.row.date}"
    else:
        return
    if operation.row_id != expected_id:
        raise ForeignIdError(f"rowId must be {expected_id}, got {operation.row_id}")


def _check_birth_year(birth_year: int) -> None:
    # Only the minimum age is enforced, so that a profile stays editable as its user ages.
    latest_year = _get_latest_date().year - AGE_LIMIT.min
    if birth_year > latest_year:
        message = f"birthYear must be at most {latest_year}, got {birth_year}"
        raise InvalidValueError(message, field="birthYear", max=latest_year)


def _check_custom_exercise(exercise: ExerciseRow, merge_targets: MergeTargets) -> None:
    if exercise.id in load_catalog() or not exercise.is_custom:
        raise ForeignIdError(f"exercise {exercise.id} belongs to the catalog")
    target_id = exercise.merged_into_id
    while target_id is not None:
        if target_id == exercise.id:
            message = f"mergedIntoId must not lead back to exercise {exercise.id}"
            raise InvalidValueError(message, field="mergedIntoId")
        _check_exercise_exists(target_id, merge_targets)
        target_id = merge_targets.get(target_id)


def _check_exercise_exists(exercise_id: str, merge_targets: MergeTargets) -> None:
    if exercise_id not in load_catalog() and exercise_id not in merge_targets:
        message = f"exercise {exercise_id} is neither in the catalog nor the user's own"
        raise UnknownExerciseError(message, exerciseId=exercise_id)
