"""The export's CSV files. The app's importer reads `workouts.csv` back by these column names."""

import csv
from collections.abc import Iterable, Iterator, Mapping, Sequence
from datetime import UTC, datetime, timedelta
from io import StringIO
from operator import itemgetter

from ironline.exercises.catalog import load_catalog
from ironline.exercises.schemas import ExerciseDefinition, ExerciseRow
from ironline.logs.schemas import BodyEntryRow
from ironline.workouts.schemas import WorkoutRow

WORKOUT_COLUMNS = (
    "date",
    "workout_name",
    "exercise_name",
    "set_type",
    "weight_kg",
    "reps",
    "rpe",
    "assistance_kg",
    "entered_unit",
    "superset",
    "exercise_notes",
    "workout_notes",
    "start_time",
    "end_time",
    "plan",
    "muscle_group",
    "equipment",
    "tracked_lift",
    "is_assisted",
    "exercise_index",
    "exercise_id",
    "workout_id",
    "import_key",
)
BODY_COLUMNS = ("date", "weight_kg", "body_fat_pct")
# The apostrophe is escaped as well, so that the importer can always remove the first one.
ESCAPED_PREFIXES = ("=", "+", "-", "@", "'")
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)

Record = Mapping[str, object]


def write_workouts_csv(
    workouts: Iterable[WorkoutRow], custom_exercises: Sequence[ExerciseRow]
) -> bytes:
    exercises_by_id = load_catalog() | _resolve_merges(custom_exercises)
    records = (record for workout in workouts for record in _list_sets(workout, exercises_by_id))
    return _write_csv(WORKOUT_COLUMNS, records)


def write_body_csv(entries: Iterable[BodyEntryRow]) -> bytes:
    return _write_csv(BODY_COLUMNS, (_format_fields(vars(entry)) for entry in entries))


def _resolve_merges(custom_exercises: Sequence[ExerciseRow]) -> dict[str, ExerciseDefinition]:
    """Map each custom exercise's id to the exercise that the app shows in its place."""
    exercises_by_id = load_catalog() | {exercise.id: exercise for exercise in custom_exercises}
    targets = {exercise.id: exercise.merged_into_id for exercise in custom_exercises}

    def follow_merges(exercise_id: str) -> str:
        # Sync rejects a merge that would close a cycle.
        while (target_id := targets.get(exercise_id)) is not None:
            exercise_id = target_id
        return exercise_id

    return {exercise_id: exercises_by_id[follow_merges(exercise_id)] for exercise_id in targets}


def _list_sets(
    workout: WorkoutRow, exercises_by_id: Mapping[str, ExerciseDefinition]
) -> Iterator[Record]:
    workout_fields = {
        "date": workout.date,
        "workout_id": workout.id,
        "workout_name": workout.name,
        "workout_notes": workout.notes,
        "start_time": _format_instant(workout.started_at_ms),
        "end_time": _format_instant(workout.ended_at_ms),
        "plan": workout.plan,
        "import_key": workout.import_key,
    }
    for exercise_index, entry in enumerate(workout.exercises):
        exercise = exercises_by_id[entry.exercise_id]
        exercise_fields = vars(exercise) | {
            "exercise_index": exercise_index,
            "exercise_id": exercise.id,
            "exercise_name": exercise.name,
            "exercise_notes": entry.notes,
            "superset": entry.superset_group,
        }
        shared_cells = _format_fields(workout_fields | exercise_fields)
        for set_row in entry.sets:
            set_type = {"set_type": "warmup" if set_row.is_warmup else "normal"}
            yield shared_cells | _format_fields(vars(set_row)) | set_type


def _format_instant(timestamp_ms: int) -> str:
    instant = EPOCH + timedelta(milliseconds=timestamp_ms)
    return instant.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def _format_fields(fields: Record) -> dict[str, object]:
    return {name: _format_cell(value) for name, value in fields.items()}


def _format_cell(value: object) -> object:
    if isinstance(value, bool):
        return str(value).lower()
    if isinstance(value, float):
        return f"{value:.6f}".rstrip("0").rstrip(".")
    if isinstance(value, str) and value.lstrip().startswith(ESCAPED_PREFIXES):
        return f"'{value}"
    return value


def _write_csv(columns: Sequence[str], records: Iterable[Record]) -> bytes:
    output = StringIO()
    writer = csv.writer(output)
    writer.writerow(columns)
    writer.writerows(map(itemgetter(*columns), records))
    # Without a byte order mark, Excel does not read the file as UTF-8.
    return output.getvalue().encode("utf-8-sig")
