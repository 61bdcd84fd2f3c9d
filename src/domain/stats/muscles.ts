import { MUSCLE_GROUPS, type LocalDate, type MuscleGroup, type WorkoutSession } from '../types';
import type { ExercisesById } from './lifts';
import { calculateMean } from './series';
import { sliceWindow } from './windows';

const MUSCLE_WINDOW_DAY_COUNT = 90;

export type Confidence = 'low' | 'medium' | 'high';

interface SampleSize {
  exerciseCount: number;
  setCount: number;
}

const MIN_SAMPLE_SIZES = {
  medium: { exerciseCount: 2, setCount: 10 },
  high: { exerciseCount: 3, setCount: 30 },
} satisfies Record<string, SampleSize>;

/** A `setCount` of 0 means that the group has no data. */
export interface MuscleScore extends SampleSize {
  muscleGroup: MuscleGroup;
  avgWorkingKg: number;
  confidence: Confidence;
}

/** The further exercises and sets that reach `nextConfidence`. */
interface ConfidenceGap extends SampleSize {
  nextConfidence: 'medium' | 'high';
}

function meetsMinimum(size: SampleSize, minimum: SampleSize): boolean {
  return size.exerciseCount >= minimum.exerciseCount && size.setCount >= minimum.setCount;
}

export function getConfidence(size: SampleSize): Confidence {
  if (meetsMinimum(size, MIN_SAMPLE_SIZES.high)) return 'high';
  return meetsMinimum(size, MIN_SAMPLE_SIZES.medium) ? 'medium' : 'low';
}

/** Returns what would raise the confidence by one level, or null when it is high. */
export function calculateConfidenceGap(size: SampleSize): ConfidenceGap | null {
  const confidence = getConfidence(size);
  if (confidence === 'high') return null;
  const nextConfidence = confidence === 'low' ? 'medium' : 'high';
  const minimum = MIN_SAMPLE_SIZES[nextConfidence];
  return {
    nextConfidence,
    exerciseCount: Math.max(0, minimum.exerciseCount - size.exerciseCount),
    setCount: Math.max(0, minimum.setCount - size.setCount),
  };
}

/** Returns six scores in the order of MUSCLE_GROUPS, from working sets above 0 kg. */
export function calculateMuscleScores(
  workouts: readonly WorkoutSession[],
  exercisesById: ExercisesById,
  today: LocalDate,
): MuscleScore[] {
  const countedSets = sliceWindow(workouts, today, MUSCLE_WINDOW_DAY_COUNT)
    .flatMap((workout) => workout.exercises)
    .flatMap(({ exerciseId, sets }) =>
      sets
        .filter((set) => !set.isWarmup && set.weightKg > 0)
        .map(({ weightKg }) => ({ exerciseId, weightKg })),
    );
  return MUSCLE_GROUPS.map((muscleGroup) => {
    const sets = countedSets.filter(
      ({ exerciseId }) => exercisesById.get(exerciseId)?.muscleGroup === muscleGroup,
    );
    const size = {
      exerciseCount: new Set(sets.map((set) => set.exerciseId)).size,
      setCount: sets.length,
    };
    const avgWorkingKg = sets.length === 0 ? 0 : calculateMean(sets.map((set) => set.weightKg));
    return { muscleGroup, avgWorkingKg, ...size, confidence: getConfidence(size) };
  });
}
