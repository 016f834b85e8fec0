import { MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT } from '@rental/domain/imports';
import { MediaError } from '../../../infrastructure/media/media-error.ts';

/** How many rows of titles and notes may precede the data, the header included. */
export const MAX_LEADING_ROW_COUNT = 20;
/** The last row of an Excel sheet. Empty rows count toward this limit only. */
export const MAX_ROW_NUMBER = 1_048_576;

export interface TableRow {
  /** Counts from 1, as a spreadsheet does. */
  rowNumber: number;
  /** Trimmed, and without empty cells at the end. */
  cells: string[];
  /** Includes the empty cells at the end. */
  cellCount: number;
  /** Why the cells cannot be assigned to columns. */
  fault?: 'unclosed_quote' | 'extra_cells' | 'missing_cells';
}

export function assertRowCount(rowCount: number, maxRowCount = MAX_IMPORT_ROW_COUNT): void {
  if (rowCount > maxRowCount) {
    throw new MediaError('IMPORT_TOO_MANY_ROWS', `A table may have at most ${MAX_IMPORT_ROW_COUNT} rows`);
  }
}

export function assertColumnCount(columnCount: number): void {
  if (columnCount > MAX_IMPORT_COLUMN_COUNT) {
    throw new MediaError('IMPORT_TOO_MANY_COLUMNS', `A table may have at most ${MAX_IMPORT_COLUMN_COUNT} columns`);
  }
}

/** Adds `row` unless it is empty, and throws as soon as `rows` passes a limit. */
export function appendRow(rows: TableRow[], row: Omit<TableRow, 'cellCount'>): void {
  const columnCount = row.cells.findLastIndex((cell) => cell.trim() !== '') + 1;
  assertColumnCount(columnCount);
  assertRowCount(row.rowNumber, MAX_ROW_NUMBER);
  assertRowCount(rows.length - MAX_LEADING_ROW_COUNT);
  if (columnCount > 0) {
    const cells = row.cells.slice(0, columnCount).map((cell) => cell.trim().normalize());
    rows.push({ ...row, cells, cellCount: row.cells.length });
  }
}
