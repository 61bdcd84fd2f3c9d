"""Turns the program into routines and a history of workouts."""

from collections.abc import Iterator
from datetime import date, timedelta
from itertools import cycle
from random import Random

import numpy as np

from dev.seed.program import PROGRAM, ProgramExercise
from dev.seed.rows import derive_id, to_timestamp_ms
from ironline.enums import TrainingPlan, WeightUnit
from ironline.routines.schemas import RoutineExerciseRow, RoutineRow
from ironline.workouts.schemas import SetRow, WorkoutExerciseRow, WorkoutRow

WEEKDAY_PATTERNS = ((0, 1, 3, 5), (0, 1, 3, 5), (0, 2, 4, 5), (1, 2, 4, 6))
MISSED_DAY_PROBABILITY = 0.35
VACATION_WEEKS = {27, 51, 52, 85}
DELOAD_WEEKS = {11, 23, 37, 47, 63, 75, 93}
DELOAD_WEIGHT_FRACTION = 0.8
BAR_KG = 20
WARMUP_STEPS = ((0.4, 8), (0.6, 5), (0.8, 2))
NOTES = ("Bar moved fast today.", "Short on sleep, kept it steady.", "Busy gym, long rests.")
NOTE_PROBABILITY = 0.1
MAX_E1RM_REPS = 12
MINUTE_MS = 60_000


def build_routines(user_id: str) -> list[RoutineRow]:
    return [
        RoutineRow(
            id=derive_id(user_id, f"routine:{name}"),
            name=name,
            position=position,
            exercises=[RoutineExerciseRow(notes="", **vars(exercise)) for exercise in exercises],
        )
        for position, (name, exercises) in enumerate(PROGRAM.items())
    ]


def build_workouts(user_id: str, first_monday: date, end_date: date) -> list[WorkoutRow]:
    """Return the workouts before `end_date`. A later `end_date` only appends to them."""
    days = _generate_training_days(first_monday, end_date)
    return [
        _build_workout(user_id, routine_name, day, (day - first_monday).days / 7)
        for day, routine_name in zip(days, cycle(PROGRAM))
    ]


def _generate_training_days(first_monday: date, end_date: date) -> Iterator[date]:
    for week in range((end_date - first_monday).days // 7 + 1):
        if week in VACATION_WEEKS:
            continue
        random = Random(week)
        weekdays = list(random.choice(WEEKDAY_PATTERNS))
        if random.random() < MISSED_DAY_PROBABILITY:
            weekdays.remove(random.choice(weekdays))
        for weekday in weekdays:
            day = first_monday + timedelta(weeks=week, days=weekday)
            if day < end_date:
                yield day


def _build_workout(user_id: str, routine_name: str, day: date, week: float) -> WorkoutRow:
    random = Random(str(week))
    is_deload = int(week) in DELOAD_WEEKS
    started_at_ms = to_timestamp_ms(day, 10 if day.weekday() >= 5 else 18, random.randrange(50))
    return WorkoutRow(
        id=derive_id(user_id, f"workout:{day}"),
        name=routine_name,
        date=day,
        started_at_ms=started_at_ms,
        ended_at_ms=started_at_ms + random.randint(52, 78) * MINUTE_MS,
        notes=random.choice(NOTES) if random.random() < NOTE_PROBABILITY else "",
        routine_id=derive_id(user_id, f"routine:{routine_name}"),
        plan=TrainingPlan.DELOAD if is_deload else None,
        import_id=None,
        import_key=None,
        exercises=[
            WorkoutExerciseRow(
                exercise_id=exercise.exercise_id,
                notes="",
                superset_group=exercise.superset_group,
                sets=_build_sets(exercise, week, random, is_deload=is_deload),
            )
            for exercise in PROGRAM[routine_name]
        ],
    )


def _build_sets(
    exercise: ProgramExercise, week: float, random: Random, *, is_deload: bool
) -> list[SetRow]:
    """Use double progression: reps rise at one weight until the next increment is in reach."""
    weeks, weights_kg = list(exercise.weights_kg), list(exercise.weights_kg.values())
    strength_kg = float(np.interp(week, weeks, weights_kg))
    if is_deload:
        strength_kg *= DELOAD_WEIGHT_FRACTION
    increment_count, progress = divmod(strength_kg / exercise.increment_kg, 1)
    weight_kg = increment_count * exercise.increment_kg

    sets = [
        _build_set(max(BAR_KG, round(weight_kg * fraction / 5) * 5), reps, is_warmup=True)
        for fraction, reps in WARMUP_STEPS[: exercise.warmup_count]
    ]
    reps = exercise.target_reps + round(progress + random.uniform(-0.3, 0.3))
    for _ in range(exercise.set_count - is_deload):
        sets.append(_build_set(weight_kg, reps, is_warmup=False))
        reps -= random.choice((0, 0, 1))
    return sets


def _build_set(weight_kg: float, reps: int, *, is_warmup: bool) -> SetRow:
    return SetRow(
        reps=reps,
        weight_kg=weight_kg,
        assistance_kg=0,
        entered_unit=WeightUnit.KG,
        is_warmup=is_warmup,
        rpe=None,
        e1rm_kg=weight_kg * (1 + reps / 30) if weight_kg and reps <= MAX_E1RM_REPS else None,
    )
