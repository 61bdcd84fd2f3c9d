"""Workouts and operations in their wire format, for benchmarks and reliability checks."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any

from ironline.clock import get_utc_now
from ironline.ids import create_id
from ironline.sync.schemas import OPERATION_LIMIT

Json = dict[str, Any]

TEN_YEAR_WORKOUT_COUNT = 2_000
DAYS_PER_WORKOUT = 3_650 / TEN_YEAR_WORKOUT_COUNT
EXERCISE_IDS = ("squat", "bench_press", "barbell_row", "overhead_press", "deadlift")
SETS_PER_EXERCISE = 5
HOUR_MS = 3_600_000


def get_yesterday() -> date:
    return get_utc_now().date() - timedelta(days=1)


def build_workout(day: date) -> Json:
    """Return a workout of 25 sets in its wire format."""
    started_at_ms = (day - date(1970, 1, 1)) // timedelta(milliseconds=1)
    weight_kg = 60 + day.toordinal() % 20 * 2.5
    sets = [
        {
            "reps": reps,
            "weightKg": weight_kg,
            "assistanceKg": 0,
            "enteredUnit": "kg",
            "isWarmup": False,
            "rpe": None,
            "e1rmKg": weight_kg * (1 + reps / 30),
        }
        for reps in range(5, 5 + SETS_PER_EXERCISE)
    ]
    return {
        "id": create_id(),
        "name": "Evening workout",
        "date": day.isoformat(),
        "startedAtMs": started_at_ms,
        "endedAtMs": started_at_ms + HOUR_MS,
        "notes": "",
        "routineId": None,
        "plan": None,
        "importId": None,
        "importKey": None,
        "exercises": [
            {"exerciseId": exercise_id, "notes": "", "supersetGroup": None, "sets": sets}
            for exercise_id in EXERCISE_IDS
        ],
    }


def build_history(workout_count: int) -> list[Json]:
    last_day = get_yesterday()
    offsets = reversed(range(workout_count))
    return [build_workout(last_day - timedelta(offset * DAYS_PER_WORKOUT)) for offset in offsets]


def build_upsert(entity: str, row: Json) -> Json:
    return {
        "id": create_id(),
        "entity": entity,
        "rowId": row["id"],
        "row": row,
        "baseVersion": 0,
        "baseOperationId": None,
    }


def split_into_batches(operations: Sequence[Json]) -> list[Sequence[Json]]:
    size = OPERATION_LIMIT.max
    return [operations[start : start + size] for start in range(0, len(operations), size)]
