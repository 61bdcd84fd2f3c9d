"""The demo lifter's push, pull and legs program, and how each lift develops over two years."""

from dataclasses import dataclass

HISTORY_WEEK_COUNT = 104


@dataclass(frozen=True)
class ProgramExercise:
    exercise_id: str
    set_count: int
    target_reps: int
    # The weight for `target_reps` by week of the history. Equal values are a plateau.
    weights_kg: dict[int, float]
    increment_kg: float = 2.5
    warmup_count: int = 0
    superset_group: int | None = None


BENCH_KG = {0: 62.5, 16: 75, 34: 85, 46: 85, 62: 92.5, 76: 90, 96: 97.5, 104: 105}
OVERHEAD_PRESS_KG = {0: 37.5, 20: 47.5, 44: 52.5, 62: 57.5, 76: 55, 92: 60, 104: 60}
DEADLIFT_KG = {0: 110, 18: 140, 40: 160, 50: 160, 64: 172.5, 76: 170, 96: 180, 104: 192.5}
ROW_KG = {0: 50, 24: 65, 56: 75, 76: 75, 92: 82.5, 104: 82.5}
SQUAT_KG = {0: 85, 16: 107.5, 30: 120, 42: 120, 62: 135, 76: 130, 96: 142.5, 104: 152.5}

PROGRAM = {
    "Push": [
        ProgramExercise("bench_press", 4, 5, BENCH_KG, warmup_count=2),
        ProgramExercise("overhead_press", 3, 6, OVERHEAD_PRESS_KG, warmup_count=1),
        ProgramExercise("dumbbell_incline_bench_press", 3, 10, {0: 20, 50: 30, 104: 34}, 2),
        ProgramExercise("lateral_raise", 3, 14, {0: 6, 104: 12}, 1, superset_group=1),
        ProgramExercise("triceps_rope_pushdown", 3, 12, {0: 20, 104: 35}, superset_group=1),
    ],
    "Pull": [
        ProgramExercise("deadlift", 2, 4, DEADLIFT_KG, warmup_count=3),
        ProgramExercise("barbell_row", 3, 8, ROW_KG, warmup_count=1),
        ProgramExercise("pull_up", 3, 8, {0: 0, 40: 0, 104: 15}),
        ProgramExercise("face_pull", 3, 15, {0: 15, 104: 27.5}),
        ProgramExercise("ez_bar_bicep_curl", 2, 10, {0: 25, 104: 40}),
        ProgramExercise("hammer_curl", 2, 12, {0: 10, 104: 18}, 2),
    ],
    "Legs": [
        ProgramExercise("squat", 4, 5, SQUAT_KG, warmup_count=3),
        ProgramExercise("romanian_deadlift", 3, 8, {0: 70, 50: 105, 104: 125}),
        ProgramExercise("leg_press", 3, 10, {0: 130, 50: 200, 104: 240}, 10),
        ProgramExercise("standing_calf_raise", 3, 12, {0: 50, 104: 90}, 5),
        ProgramExercise("cable_crunch", 3, 12, {0: 25, 104: 47.5}),
    ],
}
