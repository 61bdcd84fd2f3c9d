"""Reasons for which one operation is rejected. They appear in its result, not as a status code."""

from ironline.errors import ApiError


class FutureDateError(ApiError):
    code = "future_date"


class WorkoutConflictError(ApiError):
    code = "workout_conflict"


class RowDeletedError(ApiError):
    code = "row_deleted"


class UnknownExerciseError(ApiError):
    code = "unknown_exercise"


class ForeignIdError(ApiError):
    code = "foreign_id"


class NotDeletableError(ApiError):
    code = "not_deletable"
