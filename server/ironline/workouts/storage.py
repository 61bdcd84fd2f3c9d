"""Reads and writes whole workouts with a fixed number of statements per batch."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from typing import Any

from sqlalchemy import Select, delete, insert, select, update
from sqlalchemy.orm import Session

from ironline.enums import WorkoutStatus
from ironline.workouts.models import SetEntry, WorkoutExercise, WorkoutSession
from ironline.workouts.schemas import WorkoutRow

Record = dict[str, Any]


def load_workouts(session: Session, workout_ids: Collection[str]) -> list[WorkoutRow]:
    """Return the finished workouts among `workout_ids`, in no particular order."""
    sets_by_exercise: dict[tuple[str, int], list[Record]] = defaultdict(list)
    for record in _fetch_records(
        session,
        select(SetEntry)
        .where(SetEntry.workout_id.in_(workout_ids))
        .order_by(SetEntry.workout_id, SetEntry.order),
    ):
        sets_by_exercise[record["workout_id"], record["exercise_position"]].append(record)

    exercises_by_workout_id: dict[str, list[Record]] = defaultdict(list)
    for record in _fetch_records(
        session,
        select(WorkoutExercise)
        .where(WorkoutExercise.workout_id.in_(workout_ids))
        .order_by(WorkoutExercise.workout_id, WorkoutExercise.position),
    ):
        record["sets"] = sets_by_exercise[record["workout_id"], record["position"]]
        exercises_by_workout_id[record["workout_id"]].append(record)

    workouts = select(WorkoutSession).where(
        WorkoutSession.id.in_(workout_ids), WorkoutSession.status == WorkoutStatus.FINISHED
    )
    return [
        WorkoutRow.model_validate(record | {"exercises": exercises_by_workout_id[record["id"]]})
        for record in _fetch_records(session, workouts)
    ]


def save_workouts(session: Session, user_id: str, workouts: Sequence[WorkoutRow]) -> None:
    """Insert or replace `workouts`. An existing row is updated in place, which keeps its hearts."""
    records = [_to_workout_record(user_id, workout) for workout in workouts]
    is_saved = WorkoutSession.id.in_([workout.id for workout in workouts])
    existing_ids = set(session.scalars(select(WorkoutSession.id).where(is_saved)))
    if existing_ids:
        session.execute(delete(SetEntry).where(SetEntry.workout_id.in_(existing_ids)))
        session.execute(delete(WorkoutExercise).where(WorkoutExercise.workout_id.in_(existing_ids)))
        # A key can move between two of these rows, and uniqueness is checked row by row.
        session.execute(update(WorkoutSession).where(is_saved).values(import_key=None))
        session.execute(
            update(WorkoutSession), [record for record in records if record["id"] in existing_ids]
        )

    connection = session.connection()
    if new_records := [record for record in records if record["id"] not in existing_ids]:
        connection.execute(insert(WorkoutSession), new_records)
    connection.execute(
        insert(WorkoutExercise),
        [record for workout in workouts for record in _to_exercise_records(workout)],
    )
    connection.execute(
        insert(SetEntry), [record for workout in workouts for record in _to_set_records(workout)]
    )


def _fetch_records(session: Session, statement: Select[Any]) -> list[Record]:
    """Run `statement` without the ORM, whose objects would cost more than the query."""
    result = session.connection().execute(statement)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


def _to_workout_record(user_id: str, workout: WorkoutRow) -> Record:
    sets = [set_row for exercise in workout.exercises for set_row in exercise.sets]
    return workout.model_dump(by_alias=False, exclude={"exercises"}) | {
        "user_id": user_id,
        "status": WorkoutStatus.FINISHED,
        "volume_kg": sum(set_row.reps * set_row.weight_kg for set_row in sets),
        "set_count": len(sets),
    }


def _to_exercise_records(workout: WorkoutRow) -> list[Record]:
    return [
        {
            "workout_id": workout.id,
            "position": position,
            "exercise_id": exercise.exercise_id,
            "notes": exercise.notes,
            "superset_group": exercise.superset_group,
        }
        for position, exercise in enumerate(workout.exercises)
    ]


def _to_set_records(workout: WorkoutRow) -> list[Record]:
    records: list[Record] = []
    for position, exercise in enumerate(workout.exercises):
        for set_row in exercise.sets:
            keys = {"workout_id": workout.id, "order": len(records), "exercise_position": position}
            records.append(vars(set_row) | keys)
    return records
