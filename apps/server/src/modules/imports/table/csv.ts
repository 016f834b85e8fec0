import { detect } from 'chardet';
import Papa from 'papaparse';
import { MediaError } from '../../../infrastructure/media/media-error.ts';
import { isKnownHeader } from './header-names.ts';
import { appendRow, assertColumnCount, MAX_LEADING_ROW_COUNT, type TableRow } from './table-rows.ts';

// The comma comes last, because addresses and numbers contain it too.
const DELIMITERS = ['\t', '|', ';', ','];
const MIN_REGULAR_SHARE = 0.7;
const SAMPLE_LENGTH = 64 * 1024;
const LONG_LINE_PATTERN = /^.{1000000}/gm;

function decodeText(content: Uint8Array): string {
  // Detection takes seconds on a large file, and learns nothing from the ASCII at its start.
  const nonAsciiIndex = Math.max(
    0,
    content.findIndex((byte) => byte > 0x7f),
  );
  const sampleOffset = nonAsciiIndex - (nonAsciiIndex % SAMPLE_LENGTH);
  const sample = content.subarray(sampleOffset, nonAsciiIndex + SAMPLE_LENGTH);
  try {
    return new TextDecoder(detect(sample) ?? 'utf-8').decode(content);
  } catch {
    throw new MediaError('IMPORT_UNREADABLE', 'The text encoding is not supported');
  }
}

/** Counts the rows that have the most frequent number of cells, if that is more than one. */
function countRegularRows(rows: string[][]): number {
  const groups = Map.groupBy(rows, (cells) => cells.length);
  groups.delete(1);
  return Math.max(0, ...[...groups.values()].map((group) => group.length));
}

// Papa Parse's own detection picks the comma after a title row, and where addresses and numbers have commas.
function findDelimiter(text: string): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), { delimiter }).data;
    const hasKnownHeader = rows.slice(0, MAX_LEADING_ROW_COUNT).some(isKnownHeader);
    return { delimiter, hasKnownHeader, rowCount: countRegularRows(rows) };
  });
  const minRowCount = MIN_REGULAR_SHARE * Math.max(...candidates.map(({ rowCount }) => rowCount));
  const candidate =
    candidates.find(({ hasKnownHeader }) => hasKnownHeader) ??
    candidates.find(({ rowCount }) => rowCount > minRowCount);
  return candidate?.delimiter ?? ',';
}

/** The parser holds a whole row in memory, and a line of nothing but delimiters has millions of cells. */
function assertLongLinesAreNarrow(text: string, delimiter: string): void {
  for (const [line] of text.matchAll(LONG_LINE_PATTERN)) {
    assertColumnCount(Papa.parse<string[]>(line, { delimiter }).data[0]?.length ?? 0);
  }
}

export function readCsvRows(content: Uint8Array): TableRow[] {
  const text = decodeText(content).replace(/\r\n?/g, '\n');
  const options = { delimiter: findDelimiter(text), newline: '\n', fastMode: false } as const;
  assertLongLinesAreNarrow(text, options.delimiter);
  const rows: TableRow[] = [];
  let rowNumber = 0;
  let rowOffset = 0;

  function addRow(cells: string[], hasUnclosedQuote: boolean): void {
    rowNumber += 1;
    appendRow(rows, { rowNumber, cells, fault: hasUnclosedQuote ? 'unclosed_quote' : undefined });
  }

  Papa.parse<string[]>(text, {
    ...options,
    step({ data, errors, meta }) {
      if (errors.length === 0) {
        addRow(data, false);
      } else {
        // An unclosed quote makes one row of all lines up to the next quote. Only one of them is at fault.
        for (const line of text.slice(rowOffset, meta.cursor).replace(/\n$/, '').split('\n')) {
          const result = Papa.parse<string[]>(line, options);
          addRow(result.data[0] ?? [], result.errors.length > 0);
        }
      }
      rowOffset = meta.cursor;
    },
  });
  return rows;
}

export function formatCsvRows(rows: string[][]): string {
  return `${Papa.unparse(rows, { quotes: true })}\r\n`;
}
