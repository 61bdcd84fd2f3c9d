import { createRoutineExercise } from './routines';
import type { RoutineExercise } from './types';

type Prescription = readonly [exerciseId: string, setCount: number, targetReps: number];

const STARTER_ROUTINES = {
  fullBodyA: [
    ['squat', 3, 5],
    ['bench_press', 3, 5],
    ['barbell_row', 3, 8],
    ['lateral_raise', 3, 12],
    ['cable_crunch', 3, 12],
  ],
  fullBodyB: [
    ['deadlift', 3, 5],
    ['overhead_press', 3, 5],
    ['lat_pulldown', 3, 10],
    ['dumbbell_lunge', 3, 10],
    ['dumbbell_bicep_curl', 3, 12],
  ],
  upper: [
    ['bench_press', 4, 6],
    ['barbell_row', 4, 8],
    ['overhead_press', 3, 8],
    ['lat_pulldown', 3, 10],
    ['dumbbell_bicep_curl', 3, 12],
    ['triceps_pushdown', 3, 12],
  ],
  lower: [
    ['squat', 4, 6],
    ['deadlift', 3, 5],
    ['leg_press', 3, 10],
    ['lying_leg_curl', 3, 12],
    ['hanging_leg_raise', 3, 12],
  ],
  push: [
    ['bench_press', 4, 6],
    ['overhead_press', 3, 8],
    ['dumbbell_incline_bench_press', 3, 10],
    ['lateral_raise', 3, 12],
    ['triceps_pushdown', 3, 12],
  ],
  pull: [
    ['deadlift', 3, 5],
    ['barbell_row', 3, 8],
    ['lat_pulldown', 3, 10],
    ['face_pull', 3, 12],
    ['hammer_curl', 3, 12],
  ],
  legs: [
    ['squat', 4, 6],
    ['romanian_deadlift', 3, 8],
    ['leg_press', 3, 10],
    ['standing_calf_raise', 3, 12],
    ['cable_crunch', 3, 12],
  ],
} as const satisfies Record<string, readonly Prescription[]>;

export type StarterRoutineId = keyof typeof STARTER_ROUTINES;

/** Each program trains all five tracked lifts, so that every chart fills. */
export const STARTER_PROGRAMS = [
  { id: 'fullBody', routineIds: ['fullBodyA', 'fullBodyB'] },
  { id: 'upperLower', routineIds: ['upper', 'lower'] },
  { id: 'pushPullLegs', routineIds: ['push', 'pull', 'legs'] },
] as const satisfies readonly { id: string; routineIds: readonly StarterRoutineId[] }[];

export type StarterProgram = (typeof STARTER_PROGRAMS)[number];

export function getStarterExercises(routineId: StarterRoutineId): RoutineExercise[] {
  return STARTER_ROUTINES[routineId].map(([exerciseId, setCount, targetReps]) => ({
    ...createRoutineExercise(exerciseId),
    setCount,
    targetReps,
  }));
}
