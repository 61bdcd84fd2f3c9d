from ironline.enums import Equipment, MuscleGroup, TrackedLift
from ironline.schemas import Id, Name, SyncedRow


class ExerciseDefinition(SyncedRow):
    """The fields that catalog and custom exercises share."""

    name: Name
    muscle_group: MuscleGroup
    equipment: Equipment
    tracked_lift: TrackedLift | None
    is_assisted: bool


class ExerciseRow(ExerciseDefinition):
    is_custom: bool
    is_archived: bool
    merged_into_id: Id | None
