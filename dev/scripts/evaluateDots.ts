/** Compares calculateDots with published scores: `npm run evaluate:dots -- <reference.csv>`. */
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { array, number, object, string } from 'yup';

import { calculateDots } from '../../src/domain/dots';
import { SEXES } from '../../src/domain/types';

const TOLERANCE_POINTS = 0.01;

const referenceSchema = array(
  object({
    sex: string().oneOf(SEXES).required(),
    bodyweight_kg: number().required(),
    total_kg: number().required(),
    dots: number().required(),
  }),
)
  .min(1, 'the reference file must have at least 1 row')
  .required();

const csvPath = process.argv[2];
if (csvPath === undefined) {
  console.error('Usage: npm run evaluate:dots -- <CSV with sex,bodyweight_kg,total_kg,dots>');
  process.exit(2);
}

const { data } = Papa.parse(readFileSync(csvPath, 'utf8'), { header: true, skipEmptyLines: true });
const results = referenceSchema.validateSync(data).map((row, index) => {
  const score = calculateDots({
    sex: row.sex,
    bodyweightKg: row.bodyweight_kg,
    totalKg: row.total_kg,
  });
  return { rowNumber: index + 1, expected: row.dots, score, error: Math.abs(score - row.dots) };
});

const mismatches = results.filter(({ error }) => error > TOLERANCE_POINTS);
for (const { rowNumber, expected, score } of mismatches) {
  console.error(`Row ${rowNumber}: expected ${expected}, got ${score.toFixed(4)}`);
}
const maxError = Math.max(...results.map(({ error }) => error));
console.log(
  `${results.length - mismatches.length} of ${results.length} rows within ${TOLERANCE_POINTS}; ` +
    `maximum error ${maxError.toFixed(4)}`,
);
process.exitCode = mismatches.length === 0 ? 0 : 1;
