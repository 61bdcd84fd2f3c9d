import type { Columns, Field } from './types';

/** Distances and seconds, which are not imported, are null. */
type Layout = (Field | null)[];

const NOTES: Layout = ['exerciseNotes', 'workoutNotes'];
const SET: Layout = ['exercise', 'setOrder', 'weight', 'reps'];
const SET_WITH_UNIT: Layout = ['exercise', 'setOrder', 'weight', 'weightUnit', 'reps'];

/** The column orders of Strong's versions. They are the same in every language. */
const LAYOUTS: Layout[] = [
  ['date', 'workoutName', ...SET, null, null, 'exerciseNotes'],
  ['date', 'workoutName', ...SET, null, null, ...NOTES],
  ['date', 'workoutName', ...SET, null, null, ...NOTES, 'rpe'],
  ['date', 'workoutName', 'duration', ...SET, null, null, 'rpe'],
  ['date', 'workoutName', 'duration', ...SET, null, null, ...NOTES, 'rpe'],
  ['date', 'workoutName', ...SET_WITH_UNIT, 'rpe', null, null, null, ...NOTES],
  ['date', 'workoutName', ...SET_WITH_UNIT, 'rpe', null, null, null, ...NOTES, 'duration'],
  ['workoutId', 'date', 'workoutName', 'duration', ...SET, 'rpe', null, null, ...NOTES],
];

const NUMBER_OR_EMPTY = /^-?[\d.,]*$/;
/** What a field looks like in the first row, whose set is the first of its exercise. */
const FIRST_ROW_PATTERNS: Partial<Record<Field, RegExp>> = {
  date: /\d\D+\d/,
  exercise: /[^\d.,\s]/,
  setOrder: /^([01]|\D+)$/,
  weight: NUMBER_OR_EMPTY,
  weightUnit: /^\D*$/,
  reps: NUMBER_OR_EMPTY,
};

function fitsLayout(layout: Layout, namedColumns: Columns, firstRow: string[]): boolean {
  const namedEntries = Object.entries(namedColumns) as [Field, number][];
  return (
    layout.length === firstRow.length &&
    namedEntries.every(([field, index]) => layout[index] === field) &&
    firstRow.every((cell, index) => {
      const field = layout[index];
      return !field || (FIRST_ROW_PATTERNS[field]?.test(cell.trim()) ?? true);
    })
  );
}

/** Returns the columns of the Strong layout that agrees with `namedColumns` and `firstRow`. */
export function findStrongColumns(namedColumns: Columns, firstRow: string[]): Columns | null {
  const layout = LAYOUTS.find((candidate) => fitsLayout(candidate, namedColumns, firstRow));
  if (layout === undefined) return null;
  return Object.fromEntries(layout.flatMap((field, index) => (field ? [[field, index]] : [])));
}
