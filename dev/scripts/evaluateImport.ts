// Usage: evaluateImport.ts DIRECTORY
// Parses every export that DIRECTORY/manifest.csv lists, and exits with 1 if a figure differs.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

import { parseWorkoutCsv } from '../../src/domain/import/parseWorkoutCsv';
import type { WeightUnit } from '../../src/domain/types';
import { convertFromKg } from '../../src/domain/units';

/** Weights are stored to six decimals, so a volume in pounds differs by a rounding error. */
const RELATIVE_VOLUME_TOLERANCE = 1e-6;

interface ManifestEntry {
  file: string;
  workout_count: number;
  set_count: number;
  /** In `weight_unit`, or in `assumed_unit` when the file states none. */
  total_volume: number;
  weight_unit: string;
  assumed_unit: WeightUnit | null;
  first_date: string;
  last_date: string;
}

function listMismatches(directory: string, entry: ManifestEntry): string[] {
  const unit = entry.assumed_unit ?? (entry.weight_unit.startsWith('lb') ? 'lb' : 'kg');
  const text = readFileSync(path.join(directory, entry.file), 'utf8');
  const { format, workouts, skippedRows } = parseWorkoutCsv(text, { fallbackUnit: unit });
  const sets = workouts.flatMap((workout) => workout.sets);
  const volumeKg = sets.reduce((sum, { reps, weightKg }) => sum + reps * weightKg, 0);
  const volume = convertFromKg(volumeKg, unit);
  console.log(
    `${entry.file}: ${format}, ${workouts.length} workouts, ${sets.length} sets,`,
    `${volume.toFixed(2)} ${unit}, ${skippedRows.length} skipped rows`,
  );

  const matchesByColumn = {
    workout_count: workouts.length === entry.workout_count,
    set_count: sets.length === entry.set_count,
    total_volume: Math.abs(volume / entry.total_volume - 1) <= RELATIVE_VOLUME_TOLERANCE,
    first_date: workouts[0]?.date === entry.first_date,
    last_date: workouts.at(-1)?.date === entry.last_date,
  };
  return Object.entries(matchesByColumn)
    .filter(([, isMatch]) => !isMatch)
    .map(([column]) => `${entry.file}: expected ${column} ${entry[column as keyof ManifestEntry]}`);
}

const directory = process.argv[2];
if (directory === undefined) throw new Error('Usage: evaluateImport.ts DIRECTORY');
const manifest = Papa.parse<ManifestEntry>(
  readFileSync(path.join(directory, 'manifest.csv'), 'utf8'),
  {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  },
);
const mismatches = manifest.data.flatMap((entry) => listMismatches(directory, entry));
mismatches.forEach((mismatch) => console.error(mismatch));
process.exitCode = mismatches.length === 0 ? 0 : 1;
