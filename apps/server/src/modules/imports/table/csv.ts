import { detect } from 'chardet';
import Papa from 'papaparse';
import { MediaError } from '../../../infrastructure/media/media-error.ts';
import { appendRow, type TableRow } from './table-rows.ts';

// The comma loses a tie, because addresses and numbers contain it too.
const DELIMITERS = ['\t', '|', ';', ','];
const SAMPLE_LENGTH = 64 * 1024;

function decodeText(content: Uint8Array): string {
  try {
    return new TextDecoder(detect(content) ?? 'utf-8').decode(content);
  } catch {
    throw new MediaError('IMPORT_UNREADABLE', 'The text encoding is not supported');
  }
}

/** Counts the rows that `delimiter` splits into the most frequent number of cells. */
function countRegularRows(sample: string, delimiter: string): number {
  const rows = Papa.parse<string[]>(sample, { delimiter }).data.filter((cells) => cells.length > 1);
  const groups = Map.groupBy(rows, (cells) => cells.length);
  return Math.max(0, ...[...groups.values()].map((group) => group.length));
}

// Papa Parse's own detection compares neighbouring rows, so a title row misleads it.
function findDelimiter(text: string): string | undefined {
  const rowCounts = DELIMITERS.map((delimiter) => countRegularRows(text.slice(0, SAMPLE_LENGTH), delimiter));
  return DELIMITERS[rowCounts.indexOf(Math.max(...rowCounts))];
}

export function readCsvRows(content: Uint8Array): TableRow[] {
  const text = decodeText(content).replace(/\r\n?/g, '\n');
  const options = { delimiter: findDelimiter(text), newline: '\n', fastMode: false } as const;
  const rows: TableRow[] = [];
  let rowNumber = 0;
  let rowOffset = 0;

  function addRow(cells: string[], hasUnclosedQuote: boolean): void {
    rowNumber += 1;
    appendRow(rows, { rowNumber, cells, hasUnclosedQuote });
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
