import Papa from 'papaparse';

/** Small enough that one batch never delays a frame noticeably. */
const BATCH_CHARACTER_COUNT = 64_000;

export interface CsvRow {
  cells: string[];
  /** The 1-based line on which the row starts. */
  lineNumber: number;
  /** Whether `cells` is unreliable, because of an unbalanced quote or a file that ends mid-row. */
  isBroken: boolean;
}

export interface CsvPosition {
  offset: number;
  lineNumber: number;
}

export interface CsvBatch {
  rows: CsvRow[];
  /** Where the next batch starts. */
  end: CsvPosition;
}

function countLineBreaks(text: string, startOffset: number, endOffset: number): number {
  let count = 0;
  let offset = text.indexOf('\n', startOffset);
  while (offset !== -1 && offset < endOffset) {
    count += 1;
    offset = text.indexOf('\n', offset + 1);
  }
  return count;
}

/**
 * Reads the complete rows in the next BATCH_CHARACTER_COUNT characters of `text`, whose lines must
 * end with LF. A longer row is read as broken.
 */
export function readCsvBatch(text: string, delimiter: string, start: CsvPosition): CsvBatch {
  const lastLineBreak = text.indexOf('\n', start.offset + BATCH_CHARACTER_COUNT);
  const chunk = text.slice(start.offset, lastLineBreak === -1 ? undefined : lastLineBreak + 1);
  const rows: CsvRow[] = [];
  let offset = 0;
  let { lineNumber } = start;

  Papa.parse<string[]>(chunk, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors, meta }, parser) {
      if (offset === chunk.length) return;
      const lineBreakCount = countLineBreaks(chunk, offset, meta.cursor);
      const hasOpenQuote = errors.some(({ code }) => code === 'MissingQuotes');
      if (hasOpenQuote || (errors.length > 0 && lineBreakCount > 1)) {
        // The quote may close after this chunk, so the row is first retried at a batch's start.
        if (rows.length === 0) {
          // Resuming on the next line recovers the rows that the stray quote swallowed.
          offset = chunk.includes('\n') ? chunk.indexOf('\n') + 1 : chunk.length;
          rows.push({ cells: [chunk.slice(0, offset)], lineNumber: lineNumber++, isBroken: true });
        }
        parser.abort();
        return;
      }
      const isCutOff = lineBreakCount === 0 && cells.length < (rows.at(-1)?.cells.length ?? 0);
      rows.push({ cells, lineNumber, isBroken: isCutOff });
      offset = meta.cursor;
      lineNumber += lineBreakCount;
    },
  });
  return { rows, end: { offset: start.offset + offset, lineNumber } };
}

export function isEmptyRow(row: CsvRow): boolean {
  return row.cells.every((cell) => cell.trim() === '');
}
