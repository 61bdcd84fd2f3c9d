import {
  EQUIPMENT_TYPES,
  EXPERIENCE_LEVELS,
  FOOD_GOALS,
  MODES,
  MUSCLE_GROUPS,
  SEXES,
  TRACKED_LIFTS,
  WEIGHT_UNITS,
} from '../../../domain/types';
import type { Entity, RowsByEntity } from '../../rows/entities';
import {
  allowNull,
  createArrayGuard,
  createEnumGuard,
  createObjectGuard,
  createRecordGuard,
  isBoolean,
  isNumber,
  isString,
} from './guards';
import { createTupleCodec } from './tupleCodec';
import type { Codec } from './tupleCodec';
import { workoutCodec } from './workoutCodec';

const isPlateInventory = createObjectGuard({
  barWeight: isNumber,
  plates: createArrayGuard(createObjectGuard({ weight: isNumber, pairCount: isNumber })),
});

const isRoutineExercise = createObjectGuard({
  exerciseId: isString,
  notes: isString,
  supersetGroup: allowNull(isNumber),
  setCount: isNumber,
  targetReps: isNumber,
});

export const ROW_CODECS: { [E in Entity]: Codec<RowsByEntity[E]> } = {
  workout: workoutCodec,
  activeWorkout: createTupleCodec({ id: isString, date: isString, startedAtMs: isNumber }),
  profile: createTupleCodec({
    id: isString,
    displayName: isString,
    sex: createEnumGuard(SEXES),
    birthYear: isNumber,
    experience: createEnumGuard(EXPERIENCE_LEVELS),
    units: createEnumGuard(WEIGHT_UNITS),
    language: isString,
    mode: createEnumGuard(MODES),
    preferredWeeklyDayCount: isNumber,
    weeklyTargets: createArrayGuard(createObjectGuard({ weekStart: isString, dayCount: isNumber })),
  }),
  trainingSettings: createTupleCodec({
    id: isString,
    defaultRestSeconds: isNumber,
    restSecondsByExerciseId: createRecordGuard(isNumber),
    isRpeEnabled: isBoolean,
    plateInventories: createObjectGuard({ kg: isPlateInventory, lb: isPlateInventory }),
  }),
  foodSettings: createTupleCodec({
    id: isString,
    goal: createEnumGuard(FOOD_GOALS),
    baseKcal: allowNull(isNumber),
    lastAdjustmentDate: allowNull(isString),
  }),
  exercise: createTupleCodec({
    id: isString,
    name: isString,
    muscleGroup: createEnumGuard(MUSCLE_GROUPS),
    equipment: createEnumGuard(EQUIPMENT_TYPES),
    trackedLift: allowNull(createEnumGuard(TRACKED_LIFTS)),
    isAssisted: isBoolean,
    isCustom: isBoolean,
    isArchived: isBoolean,
    mergedIntoId: allowNull(isString),
  }),
  routine: createTupleCodec({
    id: isString,
    name: isString,
    position: isNumber,
    exercises: createArrayGuard(isRoutineExercise),
  }),
  bodyEntry: createTupleCodec({
    id: isString,
    date: isString,
    weightKg: isNumber,
    bodyFatPct: allowNull(isNumber),
  }),
  recoveryCheckin: createTupleCodec({
    id: isString,
    date: isString,
    sleepHours: isNumber,
    sleepQuality: isNumber,
    soreness: isNumber,
    readiness: isNumber,
  }),
  meal: createTupleCodec({
    id: isString,
    date: isString,
    name: isString,
    kcal: isNumber,
    proteinG: isNumber,
    loggedAtMs: isNumber,
  }),
  plannedTrainingDay: createTupleCodec({ id: isString, date: isString, isPlanned: isBoolean }),
};
