"""The entities that `POST /sync` carries, with the schema and the table of each."""

from enum import StrEnum

from ironline.auth.models import OwnedModel, PerUserModel
from ironline.exercises.models import Exercise
from ironline.exercises.schemas import ExerciseRow
from ironline.logs.models import BodyEntry, Meal, PlannedTrainingDay, RecoveryCheckin
from ironline.logs.schemas import BodyEntryRow, MealRow, PlannedTrainingDayRow, RecoveryCheckinRow
from ironline.profiles.models import FoodSettings, Profile, TrainingSettings
from ironline.profiles.schemas import FoodSettingsRow, ProfileRow, TrainingSettingsRow
from ironline.routines.models import Routine
from ironline.routines.schemas import RoutineRow
from ironline.workouts.models import WorkoutSession
from ironline.workouts.schemas import ActiveWorkoutRow, WorkoutRow


class Entity(StrEnum):
    PROFILE = "profile"
    TRAINING_SETTINGS = "trainingSettings"
    FOOD_SETTINGS = "foodSettings"
    EXERCISE = "exercise"
    ROUTINE = "routine"
    WORKOUT = "workout"
    BODY_ENTRY = "bodyEntry"
    RECOVERY_CHECKIN = "recoveryCheckin"
    MEAL = "meal"
    PLANNED_TRAINING_DAY = "plannedTrainingDay"
    ACTIVE_WORKOUT = "activeWorkout"


Row = (
    ProfileRow
    | TrainingSettingsRow
    | FoodSettingsRow
    | ExerciseRow
    | RoutineRow
    | WorkoutRow
    | BodyEntryRow
    | RecoveryCheckinRow
    | MealRow
    | PlannedTrainingDayRow
    | ActiveWorkoutRow
)

ROW_SCHEMAS: dict[Entity, type[Row]] = {
    Entity.PROFILE: ProfileRow,
    Entity.TRAINING_SETTINGS: TrainingSettingsRow,
    Entity.FOOD_SETTINGS: FoodSettingsRow,
    Entity.EXERCISE: ExerciseRow,
    Entity.ROUTINE: RoutineRow,
    Entity.WORKOUT: WorkoutRow,
    Entity.BODY_ENTRY: BodyEntryRow,
    Entity.RECOVERY_CHECKIN: RecoveryCheckinRow,
    Entity.MEAL: MealRow,
    Entity.PLANNED_TRAINING_DAY: PlannedTrainingDayRow,
    Entity.ACTIVE_WORKOUT: ActiveWorkoutRow,
}

MODELS: dict[Entity, type[OwnedModel | PerUserModel | WorkoutSession]] = {
    Entity.PROFILE: Profile,
    Entity.TRAINING_SETTINGS: TrainingSettings,
    Entity.FOOD_SETTINGS: FoodSettings,
    Entity.EXERCISE: Exercise,
    Entity.ROUTINE: Routine,
    Entity.WORKOUT: WorkoutSession,
    Entity.BODY_ENTRY: BodyEntry,
    Entity.RECOVERY_CHECKIN: RecoveryCheckin,
    Entity.MEAL: Meal,
    Entity.PLANNED_TRAINING_DAY: PlannedTrainingDay,
}

WORKOUT_ENTITIES = {Entity.WORKOUT, Entity.ACTIVE_WORKOUT}
# The row id is the user id.
PER_USER_ENTITIES = {Entity.PROFILE, Entity.TRAINING_SETTINGS, Entity.FOOD_SETTINGS}
# The row id is `{user id}:{date}`.
PER_DATE_ENTITIES = {Entity.RECOVERY_CHECKIN, Entity.PLANNED_TRAINING_DAY}
# A deleted id stays deleted, so a row whose id is derived or referenced cannot be deleted.
UNDELETABLE_ENTITIES = {Entity.EXERCISE, *PER_USER_ENTITIES, *PER_DATE_ENTITIES}
