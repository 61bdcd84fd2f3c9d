import type {
  ActiveWorkoutMarker,
  BodyEntry,
  Exercise,
  FoodSettings,
  Meal,
  PlannedTrainingDay,
  Profile,
  RecoveryCheckin,
  Routine,
  TrainingSettings,
  WorkoutSession,
} from '../../domain/types';

export interface RowsByEntity {
  profile: Profile;
  trainingSettings: TrainingSettings;
  foodSettings: FoodSettings;
  exercise: Exercise;
  routine: Routine;
  workout: WorkoutSession;
  activeWorkout: ActiveWorkoutMarker;
  bodyEntry: BodyEntry;
  recoveryCheckin: RecoveryCheckin;
  meal: Meal;
  plannedTrainingDay: PlannedTrainingDay;
}

export type Entity = keyof RowsByEntity;
export type Row = RowsByEntity[Entity];
export type DeletableEntity = 'routine' | 'workout' | 'activeWorkout' | 'bodyEntry' | 'meal';

/** The state of one row. A null `row` is a deletion. */
export interface RowState {
  entity: Entity;
  rowId: string;
  row: Row | null;
}

/** Returns a string that identifies a row across entities, some of which share ids. */
export function getRowKey({ entity, rowId }: Pick<RowState, 'entity' | 'rowId'>): string {
  return `${entity}/${rowId}`;
}

export function isWorkout(row: Row | null): row is WorkoutSession {
  return row !== null && 'endedAtMs' in row;
}
