import { fileTypeFromBuffer } from 'file-type';
import { MediaError } from '../../../infrastructure/media/media-error.ts';
import { readCsvRows } from './csv.ts';
import { hasNumber, isKnownHeader } from './header-names.ts';
import { assertRowCount, MAX_LEADING_ROW_COUNT, type TableRow } from './table-rows.ts';
import { readXlsxRows } from './xlsx.ts';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
// What people pick by mistake. `cfb` is the container of .xls files and of protected workbooks.
const REFUSED_FORMATS = ['cfb', 'pdf', 'jpg', 'png', 'heic'];

export interface Table {
  header: string[] | undefined;
  rows: TableRow[];
}

async function readTextRows(content: Uint8Array): Promise<TableRow[]> {
  const format = (await fileTypeFromBuffer(content))?.ext;
  if (format && REFUSED_FORMATS.includes(format)) {
    throw new MediaError('IMPORT_UNREADABLE', `The format must be CSV or XLSX, received ${format}`);
  }
  return readCsvRows(content);
}

function getMedianWidth(rows: TableRow[]): number {
  const widths = rows.map(({ cells }) => cells.length).sort((left, right) => left - right);
  return widths[Math.floor(widths.length / 2)] ?? 0;
}

/** In a tie it is the smaller count, because an unquoted delimiter adds a cell. */
function getMostFrequentCellCount(rows: TableRow[]): number {
  const groups = [...Map.groupBy(rows, ({ cellCount }) => cellCount)];
  const maxFrequency = Math.max(...groups.map(([, group]) => group.length));
  return Math.min(...groups.filter(([, group]) => group.length === maxFrequency).map(([cellCount]) => cellCount));
}

/** Marks the CSV rows whose values an unquoted or a missing delimiter may have moved into other columns. */
function markMisalignedRows(rows: TableRow[], headerRow: TableRow | undefined): TableRow[] {
  const expectedCellCount = Math.max(getMostFrequentCellCount(rows), headerRow?.cellCount ?? 0);
  // The last columns may have no name, if most rows of a longer table fill them.
  const maxWidth = headerRow ? Math.max(headerRow.cells.length, rows.length > 2 ? getMedianWidth(rows) : 0) : Infinity;

  function findFault({ cells, cellCount }: TableRow): TableRow['fault'] {
    if (cellCount > expectedCellCount || cells.length > maxWidth) {
      return 'extra_cells';
    }
    // Without a header, the longer rows can be the ones that have an unquoted delimiter.
    return !headerRow && cellCount < expectedCellCount ? 'missing_cells' : undefined;
  }

  return rows.map((row) => ({ ...row, fault: row.fault ?? findFault(row) }));
}

/** Skips the titles and notes above a table, which are much narrower than its rows. */
function findFirstRowIndex(rows: TableRow[]): number {
  const minWidth = getMedianWidth(rows.filter(({ cells }) => cells.length > 1)) / 2;
  const isWide = ({ cells }: TableRow): boolean => cells.length > minWidth;
  const headerIndex = rows.slice(0, MAX_LEADING_ROW_COUNT).findIndex((row) => isWide(row) && isKnownHeader(row.cells));
  return headerIndex === -1 ? Math.max(0, rows.slice(0, MAX_LEADING_ROW_COUNT).findIndex(isWide)) : headerIndex;
}

/** Reads a CSV file or a workbook's first sheet. Without `hasHeader`, a first row that has no number is the header. */
export async function readTable(content: Uint8Array, hasHeader?: boolean): Promise<Table> {
  const isWorkbook = ZIP_SIGNATURE.equals(content.subarray(0, ZIP_SIGNATURE.length));
  const fileRows = await (isWorkbook ? readXlsxRows(content) : readTextRows(content));
  const firstRowIndex = findFirstRowIndex(fileRows);
  const firstRow = fileRows[firstRowIndex];
  const headerRow = firstRow && (hasHeader ?? !hasNumber(firstRow.cells)) ? firstRow : undefined;
  const header = headerRow?.cells;
  // Without a header, a narrow first row can be a listing whose last cells are empty.
  const tableRows = fileRows.filter(
    ({ cells }, index) => index >= firstRowIndex || (!header && cells.length > 1 && hasNumber(cells)),
  );
  // Joined files and printed reports repeat their header.
  const rows = tableRows.filter(({ cells }) => !header?.every((name, index) => name === cells[index]));
  if (rows.length === 0) {
    throw new MediaError('IMPORT_EMPTY', 'The table has no rows');
  }
  assertRowCount(rows.length);
  return { header, rows: isWorkbook ? rows : markMisalignedRows(rows, headerRow) };
}
