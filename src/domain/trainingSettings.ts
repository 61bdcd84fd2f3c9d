import type { PlateInventory, TrainingSettings, WeightUnit } from './types';

const DEFAULT_REST_SECONDS = 120;

/** The durations that a user can choose. 0 disables the rest timer. */
export const REST_SECONDS_OPTIONS = [0, 30, 45, 60, 90, 120, 150, 180, 240, 300] as const;
export const RPE_OPTIONS = [6, 6.5, 7, 7.5, 8, 8.5, 9, 9.5, 10] as const;
export const MAX_PLATE_PAIR_COUNT = 10;
export const BAR_WEIGHT_STEPS: Record<WeightUnit, number> = { kg: 0.5, lb: 1 };

/** Lists every plate size that the settings offer, heaviest first, also those with no pairs. */
const DEFAULT_PLATE_INVENTORIES: Record<WeightUnit, PlateInventory> = {
  kg: {
    barWeight: 20,
    plates: [
      { weight: 25, pairCount: 6 },
      { weight: 20, pairCount: 2 },
      { weight: 15, pairCount: 1 },
      { weight: 10, pairCount: 2 },
      { weight: 5, pairCount: 2 },
      { weight: 2.5, pairCount: 2 },
      { weight: 1.25, pairCount: 1 },
      { weight: 0.5, pairCount: 0 },
      { weight: 0.25, pairCount: 0 },
    ],
  },
  lb: {
    barWeight: 45,
    plates: [
      { weight: 55, pairCount: 0 },
      { weight: 45, pairCount: 8 },
      { weight: 35, pairCount: 1 },
      { weight: 25, pairCount: 2 },
      { weight: 10, pairCount: 2 },
      { weight: 5, pairCount: 2 },
      { weight: 2.5, pairCount: 1 },
      { weight: 1.25, pairCount: 0 },
    ],
  },
};

export function createDefaultTrainingSettings(userId: string): TrainingSettings {
  return {
    id: userId,
    defaultRestSeconds: DEFAULT_REST_SECONDS,
    restSecondsByExerciseId: {},
    isRpeEnabled: false,
    plateInventories: DEFAULT_PLATE_INVENTORIES,
  };
}

export function getRestSeconds(settings: TrainingSettings, exerciseId: string): number {
  return settings.restSecondsByExerciseId[exerciseId] ?? settings.defaultRestSeconds;
}

/** A null `restSeconds` returns the exercise to the default duration. */
export function setExerciseRestSeconds(
  settings: TrainingSettings,
  exerciseId: string,
  restSeconds: number | null,
): TrainingSettings {
  const restSecondsByExerciseId = { ...settings.restSecondsByExerciseId };
  if (restSeconds === null) delete restSecondsByExerciseId[exerciseId];
  else restSecondsByExerciseId[exerciseId] = restSeconds;
  return { ...settings, restSecondsByExerciseId };
}

export function changePlateInventory(
  settings: TrainingSettings,
  unit: WeightUnit,
  changes: Partial<PlateInventory>,
): TrainingSettings {
  const inventory = { ...settings.plateInventories[unit], ...changes };
  return { ...settings, plateInventories: { ...settings.plateInventories, [unit]: inventory } };
}

export function setPlatePairCount(
  settings: TrainingSettings,
  unit: WeightUnit,
  plateWeight: number,
  pairCount: number,
): TrainingSettings {
  const plates = settings.plateInventories[unit].plates.map((plate) =>
    plate.weight === plateWeight ? { ...plate, pairCount } : plate,
  );
  return changePlateInventory(settings, unit, { plates });
}
