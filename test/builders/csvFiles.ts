import { addDaysToDate } from '../../src/domain/dates';

export const STRONG_HEADER =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';

const EXERCISES = [
  { name: 'Squat (Barbell)', startWeight: 80 },
  { name: 'Bench Press (Barbell)', startWeight: 60 },
  { name: 'Deadlift (Barbell)', startWeight: 100 },
  { name: 'Safety Bar Squat', startWeight: 70 },
  { name: 'Landmine Row', startWeight: 30 },
];

/** Builds a Strong export that states no unit: a workout of 20 sets on every third day to 2025-12-31. */
export function buildStrongExport(workoutCount: number, extraLines: string[] = []): string {
  const lines = Array.from({ length: workoutCount }, (_, index) => {
    const date = addDaysToDate('2025-12-31', (index + 1 - workoutCount) * 3);
    return EXERCISES.flatMap(({ name, startWeight }) =>
      ['W', '1', '2', '3'].map((setOrder) => {
        const weight = startWeight + Math.floor(Math.sqrt(index)) * 2.5;
        return `${date} 18:00:00,"Full body",1h 5m,"${name}",${setOrder},${weight},5.0,0,0,,,`;
      }),
    );
  });
  return [STRONG_HEADER, ...lines.flat(), ...extraLines, ''].join('\n');
}

export function toCsvFile(text: string): { name: string; mimeType: string; buffer: Buffer } {
  return { name: 'workouts.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}
