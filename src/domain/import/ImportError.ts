import type { LocalDate } from '../types';
import { REQUIRED_FIELDS, type Columns, type DateOrder } from './types';

export interface UnknownColumnsProblem {
  code: 'unknown_columns';
  headers: string[];
  /** The cells of the first row under `headers`. */
  examples: string[];
  /** The columns that were identified. */
  columns: Columns;
}

export interface AmbiguousDatesProblem {
  code: 'ambiguous_dates';
  lineNumber: number;
  value: string;
  /** What `value` means in each order that fits the file. */
  readings: { order: DateOrder; date: LocalDate }[];
}

/** Why a whole file cannot be read. */
export type ImportProblem =
  | { code: 'empty_file' | 'not_text' | 'missing_header' | 'aggregated_sets' }
  | UnknownColumnsProblem
  | AmbiguousDatesProblem;

function describeProblem(problem: ImportProblem): string {
  switch (problem.code) {
    case 'empty_file':
      return 'text is empty';
    case 'not_text':
      return 'text contains NUL characters; expected a CSV file encoded as UTF-8';
    case 'missing_header':
      return 'no header row found; expected columns for date, exercise, weight and reps';
    case 'aggregated_sets':
      return 'the header has a "Sets" column; expected one row per set';
    case 'unknown_columns': {
      const missingFields = REQUIRED_FIELDS.filter((field) => problem.columns[field] === undefined);
      return `no column found for ${missingFields.join(', ')} in header "${problem.headers.join(',')}"; pass options.columns`;
    }
    case 'ambiguous_dates':
      return `date "${problem.value}" on line ${problem.lineNumber} can be ${problem.readings.map(({ date }) => date).join(' or ')}; pass options.dateOrder`;
  }
}

export class ImportError extends Error {
  override name = 'ImportError';

  constructor(readonly problem: ImportProblem) {
    super(describeProblem(problem));
  }
}
