import { parseDecimal } from '../numberInput';
import type { WeightUnit } from '../types';
import type { FileFormat } from './types';
import { findWeightUnit } from './unitNames';
import { toLookupKey } from './words';

/** Either 1.25 or 1250, and both are plausible loads. */
const AMBIGUOUS_WEIGHT = /^1,\d{3}$/;
const SCIENTIFIC_NUMBER = /^\d([.,]\d+)?e[+-]?\d+$/i;
const NUMBER_AND_UNIT = /^(.*\d)\s*(\D*)$/;
const TRUE_WORDS = new Set(['true', '1', 'yes', 'y', 'wahr', 'vrai', 'verdadero', 'verdadeiro']);
const UNFINISHED_STATUSES = new Set(['pending', 'planned', 'notstarted', 'notdone', 'skipped']);
/** The initials of "warm-up" in the app's languages. */
const TRANSLATED_WARMUP_LETTERS = new Set([
  ...'aceikopruрإวウ热',
  ...['준', '워', '웜'].map(toLookupKey),
]);

/** Returns the cell at `index`, or an empty string when the file or the row lacks that column. */
export function getCell(cells: string[], index: number | undefined): string {
  return index === undefined ? '' : (cells[index] ?? '');
}

/** Returns the text that the user typed, without the escapes that `format` adds. */
export function unescapeText(cell: string, format: FileFormat): string {
  // Ironline's export prefixes an apostrophe, so that a spreadsheet cannot run the text as a formula.
  if (format === 'ironline') return cell.replace(/^'/, '');
  return cell.replaceAll('\\n', '\n').trim();
}

export function parseBoolean(cell: string): boolean {
  return TRUE_WORDS.has(toLookupKey(cell));
}

export function isUnfinishedStatus(cell: string): boolean {
  return UNFINISHED_STATUSES.has(toLookupKey(cell));
}

export function parseChoice<Choice extends string>(
  cell: string,
  choices: readonly Choice[],
): Choice | null {
  return choices.find((choice) => toLookupKey(choice) === toLookupKey(cell)) ?? null;
}

/** An empty cell is 0. A spreadsheet may have written `102.5` as `1.025E+02`. */
export function parseAmount(cell: string): number | null {
  if (cell.trim() === '') return 0;
  return SCIENTIFIC_NUMBER.test(cell.trim()) ? Number(cell.replace(',', '.')) : parseDecimal(cell);
}

/** Parses `72.5`, `72,5` or `72.5 kg`. */
export function parseWeight(cell: string): { amount: number; unit: WeightUnit | null } | null {
  const [, amountText = cell, unitName = ''] = NUMBER_AND_UNIT.exec(cell.trim()) ?? [];
  const amount = AMBIGUOUS_WEIGHT.test(amountText) ? null : parseAmount(amountText);
  const unit = findWeightUnit(unitName);
  return amount === null || (unit === null && unitName !== '') ? null : { amount, unit };
}

/**
 * `annotation` is a rest timer or a note. `translatedWarmup` is a letter that means a warm-up only
 * before the working sets: the French É starts both "warm-up" and "failure".
 */
export type SetKind = 'working' | 'warmup' | 'translatedWarmup' | 'annotation';

/** Classifies Strong's Set Order or Hevy's set_type. */
export function parseSetKind(cell: string): SetKind {
  const key = toLookupKey(cell);
  if (key === 'w' || key === 'warmup') return 'warmup';
  if (TRANSLATED_WARMUP_LETTERS.has(key)) return 'translatedWarmup';
  const isWord = cell.trim().length > 1 && !/\d/.test(key);
  return isWord && !['normal', 'dropset', 'failure'].includes(key) ? 'annotation' : 'working';
}
