import fc from 'fast-check';

import { buildStrongExport } from '../../../../test/builders/csvFiles';
import { ImportError } from '../ImportError';
import { parseWorkoutCsv } from '../parseWorkoutCsv';
import type { ParsedFile, ParseOptions } from '../types';

const HEADER = 'Date,Exercise,Weight (kg),Reps,Comment';
const ROW = '2025-03-14,Squat,102.5,5,';
const TEXT = `${HEADER}\n${ROW}\n`;

function parse(text: string, options: Partial<ParseOptions> = {}): ParsedFile {
  return parseWorkoutCsv(text, { fallbackUnit: 'kg', ...options });
}

function countSets({ workouts }: ParsedFile): number {
  return workouts.flatMap(({ sets }) => sets).length;
}

test.each([
  ['semicolons and decimal commas', TEXT.replaceAll(',', ';').replace('.', ',')],
  ['tabs', TEXT.replaceAll(',', '\t')],
  ['an uppercase header', TEXT.replace(HEADER, HEADER.toUpperCase())],
  ['CRLF', TEXT.replaceAll('\n', '\r\n')],
  ['CR', TEXT.replaceAll('\n', '\r')],
  ['a byte order mark', `\ufeff${TEXT}`],
  ['empty rows', `\n${HEADER}\n,,,,\n\n${ROW}\n\n`],
  ['a title row', `My training,,,,\nsep=,\n${TEXT}`],
  ['spaces around values', TEXT.replaceAll(',', ' , ')],
  ['another column order', 'Reps,Weight (kg),Exercise,Date\n5,102.5,Squat,2025-03-14'],
  ['a unit after the weight', TEXT.replace('102.5', '102.5 kg')],
  ['scientific notation', TEXT.replace('102.5', '1.025E+02')],
  ['another date spelling', TEXT.replace('2025-03-14', '14.03.2025')],
])('a file with %s gives the same result', (_description, text) => {
  expect(parse(text)).toEqual(parse(TEXT));
});

test.each([
  ['2025-03-14,Squat (High, Paused),100,5,', 'malformed_row'],
  ['2025-03-14,Squat,72,5,5,', 'malformed_row'],
  ['2025-03-14,Squat', 'malformed_row'],
  ['2025-02-30,Squat,100,5,', 'invalid_date'],
  ['2030-01-01,Squat,100,5,', 'future_date'],
  ['2025-03-14,,100,5,', 'missing_exercise'],
  ['2025-03-14,Plank,,,', 'no_reps'],
  ['2025-03-14,Squat,100,101,', 'invalid_reps'],
  ['2025-03-14,Squat,100,7.5,', 'invalid_reps'],
  ['2025-03-14,Squat,500.5,5,', 'invalid_weight'],
  ['2025-03-14,Squat,-20,5,', 'invalid_weight'],
  ['2025-03-14,Squat,"1,000",5,', 'invalid_weight'],
  ['2025-03-14,Squat,10 stone,5,', 'invalid_weight'],
])('the row %s is skipped as %s', (row, reason) => {
  const result = parse(`${TEXT}${row}\n`, { today: '2026-01-01' });

  expect(result.skippedRows).toMatchObject([{ lineNumber: 3, reason }]);
  expect(countSets(result)).toBe(1);
});

test('line numbers count title rows and line breaks inside quotes', () => {
  const { skippedRows } = parse(`Title\n${HEADER}\n${ROW}"a\nb"\n2025-03-14,Plank,,,`);

  expect(skippedRows).toEqual([{ lineNumber: 5, reason: 'no_reps', value: 'Plank' }]);
});

test('an unclosed quote costs only its own row', () => {
  const result = parse(`${HEADER}\n${ROW}"open\n${ROW}\n${ROW}"closed"\n${ROW}\n`);

  expect(result.skippedRows).toMatchObject([{ lineNumber: 2, reason: 'malformed_row' }]);
  expect(countSets(result)).toBe(3);
});

test('a file that ends inside a number reports its last row', () => {
  const { skippedRows } = parse(`${TEXT}2025-03-14,Squat,100,1`);

  expect(skippedRows).toMatchObject([{ lineNumber: 3, reason: 'malformed_row' }]);
});

test('multi-line notes survive the boundaries between batches', () => {
  const rows = Array.from({ length: 400 }, () => `${ROW}"${'note\n'.repeat(100)}"`);

  const result = parse([HEADER, ...rows].join('\n'));

  expect([countSets(result), result.skippedRows]).toEqual([400, []]);
});

test('sets beyond the 500th of a workout are reported', () => {
  const { skippedRows } = parse(`${HEADER}\n${`${ROW}\n`.repeat(501)}`);

  expect(skippedRows).toMatchObject([{ lineNumber: 502, reason: 'too_many_sets' }]);
});

test('one unambiguous date decides the order of all', () => {
  const { workouts } = parse(`${HEADER}\n03/04/2025,Squat,100,5,\n03/14/2025,Squat,100,5,`);

  expect(workouts.map(({ date }) => date)).toEqual(['2025-03-04', '2025-03-14']);
});

test('a date with dots has the day first', () => {
  expect(parse(`${HEADER}\n03.04.2025,Squat,100,5,`).workouts[0]?.date).toBe('2025-04-03');
});

test('another spelling of its name does not split a workout', () => {
  const { workouts } = parse(`Workout Name,${HEADER}\nLeg day,${ROW}\nLEG\u00a0DAY,${ROW}`);

  expect(workouts).toHaveLength(1);
});

test('dateOrder resolves ambiguous dates', () => {
  const { workouts } = parse(`${HEADER}\n03/04/2025,Squat,100,5,`, { dateOrder: 'dayFirst' });

  expect(workouts[0]?.date).toBe('2025-04-03');
});

test('columns resolves an unknown header', () => {
  const text = 'Date,Movement,Kilos,Count\n2025-03-14,Squat,102.5,5';

  expect(parse(text, { columns: { exercise: 1, reps: 3 } })).toEqual(parse(TEXT));
});

test.each([
  [' \n', 'text is empty'],
  ['PK\0\0', 'expected a CSV file encoded as UTF-8'],
  [ROW, 'no header row found'],
  ['Date,Exercise,Sets,Reps,Weight\n2025-03-14,Squat,3,5,100', 'expected one row per set'],
  ['Date,Movement,Kilos,Count\n2025-03-14,Squat,100,5', 'no column found for exercise, reps'],
  [
    `${HEADER}\n03/04/2025,Squat,100,5,`,
    'date "03/04/2025" on line 2 can be 2025-04-03 or 2025-03-04',
  ],
])('the file %j is refused with "%s"', (text, message) => {
  expect(() => parse(text)).toThrow(message);
});

test('a damaged export parses or raises an ImportError, and never gains sets', () => {
  const text = buildStrongExport(2);
  const edits = fc.array(fc.tuple(fc.nat(text.length), fc.constantFrom('"', ',', '\n', ';', '')), {
    maxLength: 8,
  });

  fc.assert(
    fc.property(edits, (replacements) => {
      const characters = [...text];
      replacements.forEach(([index, replacement]) => (characters[index] = replacement));
      try {
        return countSets(parse(characters.join(''))) <= 40;
      } catch (error) {
        return error instanceof ImportError;
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});
