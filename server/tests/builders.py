"""Valid rows in their wire format. Keyword arguments are camelCase field overrides."""

from datetime import datetime

from ironline.enums import MuscleGroup
from ironline.ids import create_id

HOUR_MS = 3_600_000


def build_operation(entity, row_id, row, **fields):
    return {
        "id": create_id(),
        "entity": entity,
        "rowId": row_id,
        "row": row,
        "baseVersion": 0,
        "baseOperationId": None,
    } | fields


def build_upsert(entity, row, **fields):
    return build_operation(entity, row["id"], row, **fields)


def build_delete(entity, row_id, **fields):
    return build_operation(entity, row_id, None, **fields)


def build_set(weight_kg=100, reps=5, **fields):
    return {
        "reps": reps,
        "weightKg": weight_kg,
        "assistanceKg": 0,
        "enteredUnit": "kg",
        "isWarmup": False,
        "rpe": None,
        "e1rmKg": None,
    } | fields


def build_workout_exercise(exercise_id, sets, **fields):
    return {"exerciseId": exercise_id, "notes": "", "supersetGroup": None, "sets": sets} | fields


def build_workout(date="2026-06-12", sets_by_exercise_id=None, **fields):
    """Build a one-hour workout that starts at 10:00 UTC on `date`."""
    started_at_ms = int(datetime.fromisoformat(f"{date}T10:00:00Z").timestamp() * 1000)
    sets_by_exercise_id = sets_by_exercise_id or {"bench_press": [build_set()]}
    return {
        "id": create_id(),
        "name": "",
        "date": str(date),
        "startedAtMs": started_at_ms,
        "endedAtMs": started_at_ms + HOUR_MS,
        "notes": "",
        "routineId": None,
        "plan": None,
        "importId": None,
        "importKey": None,
        "exercises": [build_workout_exercise(*item) for item in sets_by_exercise_id.items()],
    } | fields


def build_active_workout(workout):
    return {field: workout[field] for field in ("id", "date", "startedAtMs")}


def build_profile(user_id, **fields):
    return {
        "id": user_id,
        "displayName": "Alex",
        "sex": "m",
        "birthYear": 1994,
        "experience": "intermediate",
        "units": "kg",
        "language": "en",
        "mode": "consistency",
        "preferredWeeklyDayCount": 2,
        "weeklyTargets": [{"weekStart": "2024-01-01", "dayCount": 3}],
    } | fields


def build_training_settings(user_id, **fields):
    return {
        "id": user_id,
        "defaultRestSeconds": 120,
        "restSecondsByExerciseId": {"bench_press": 180},
        "isRpeEnabled": False,
        "plateInventories": {
            "kg": {"barWeight": 20, "plates": [{"weight": 1.25, "pairCount": 2}]},
            "lb": {"barWeight": 45, "plates": []},
        },
    } | fields


def build_food_settings(user_id, **fields):
    return {
        "id": user_id,
        "goal": "maintain",
        "baseKcal": None,
        "lastAdjustmentDate": None,
    } | fields


def build_exercise(**fields):
    return {
        "id": create_id(),
        "name": "Zercher Carry",
        "muscleGroup": "core",
        "equipment": "barbell",
        "trackedLift": None,
        "isAssisted": False,
        "isCustom": True,
        "isArchived": False,
        "mergedIntoId": None,
    } | fields


def build_routine(exercise_id="bench_press", **fields):
    exercise = {
        "exerciseId": exercise_id,
        "notes": "",
        "supersetGroup": None,
        "setCount": 3,
        "targetReps": 5,
    }
    return {"id": create_id(), "name": "Push day", "position": 0, "exercises": [exercise]} | fields


def build_body_entry(date="2026-06-12", **fields):
    return {"id": create_id(), "date": str(date), "weightKg": 83, "bodyFatPct": None} | fields


def build_meal(date="2026-06-12", **fields):
    return {
        "id": create_id(),
        "date": str(date),
        "name": "Oats",
        "kcal": 500,
        "proteinG": 30,
        "loggedAtMs": 1_781_258_400_000,
    } | fields


def build_recovery_checkin(user_id, date="2026-06-12", **fields):
    return {
        "id": f"{user_id}:{date}",
        "date": str(date),
        "sleepHours": 7.5,
        "sleepQuality": 4,
        "soreness": 2,
        "readiness": 65,
    } | fields


def build_planned_training_day(user_id, date="2026-06-12", **fields):
    return {"id": f"{user_id}:{date}", "date": str(date), "isPlanned": True} | fields


def build_personal_record():
    return {"exerciseId": "bench_press", "e1rmKg": 122.5, "setId": "w:0", "achievedAtMs": 1_000}


def build_dots_snapshot():
    return {
        "date": "2026-05-30",
        "squatKg": 206.7,
        "benchKg": 144.7,
        "deadliftKg": 248,
        "bodyweightKg": 83,
        "score": 404.6,
        "tier": "advanced",
    }


def build_stats(cursor, **fields):
    """Build a `PUT /stats` body in which every muscle group scores 60 kg at high confidence."""
    score = {"avgWorkingKg": 60, "exerciseCount": 3, "setCount": 30, "confidence": "high"}
    return {
        "cursor": cursor,
        "date": "2026-06-12",
        "personalRecords": [],
        "dotsSnapshots": [],
        "muscleScores": [{"muscleGroup": group, **score} for group in sorted(MuscleGroup)],
        "currentTier": None,
        "weeklyFrequency": 3,
    } | fields
