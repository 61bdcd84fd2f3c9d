from typing import Annotated

from ironline.limits import Limit
from ironline.schemas import Name, SyncedRow
from ironline.workouts.schemas import WORKOUT_SET_LIMIT, ExerciseEntry, Reps


class RoutineExerciseRow(ExerciseEntry):
    # A workout can be saved as a routine, so it must fit whatever its size.
    set_count: Annotated[int, Limit("routineSetCount", 1, WORKOUT_SET_LIMIT.max)]
    target_reps: Reps


class RoutineRow(SyncedRow):
    name: Name
    position: float
    exercises: Annotated[
        list[RoutineExerciseRow], Limit("routineExerciseCount", 0, WORKOUT_SET_LIMIT.max)
    ]
