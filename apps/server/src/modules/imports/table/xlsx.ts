import { MAX_IMPORT_ROW_COUNT } from '@rental/domain/imports';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { MediaError } from '../../../infrastructure/media/media-error.ts';
import { formatPlainNumber } from '../cells/numbers.ts';
import { appendRow, assertColumnCount, assertRowCount, MAX_ROW_NUMBER, type TableRow } from './table-rows.ts';

const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;
// Deflate expands at most 1,032 times, so one chunk overshoots the limit by less than 17 MB.
const CHUNK_BYTES = 16 * 1024;
// Leaves room for empty rows between the filled ones.
const MAX_FILLED_ROW_NUMBER = 3 * MAX_IMPORT_ROW_COUNT;
const EXCEL_PRECISION = 15;
const POSITION_PATTERN = /\sr\s*=\s*["'](?<letters>[A-Z]*)(?<digits>[^"']*)(?<rest>[^<>]*)/g;

/** Counts the bytes as they are unpacked, because the sizes that an archive declares can be false. */
function unpackArchive(content: Uint8Array): Record<string, Buffer> {
  const chunksByName = new Map<string, Uint8Array[]>();
  let byteCount = 0;
  const unzip = new Unzip((entry) => {
    const chunks: Uint8Array[] = [];
    chunksByName.set(entry.name, chunks);
    entry.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      byteCount += chunk.length;
      chunks.push(chunk);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
    unzip.push(content.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= content.length);
    if (byteCount > MAX_UNPACKED_BYTES) {
      throw new MediaError('IMPORT_TOO_LARGE', `A workbook may unpack to at most ${MAX_UNPACKED_BYTES} bytes`);
    }
  }
  return Object.fromEntries([...chunksByName].map(([name, chunks]) => [name, Buffer.concat(chunks)]));
}

/** The reader fills the rectangle up to the last value, so one distant cell could take gigabytes. */
function assertSheetSize(sheet: Buffer): void {
  for (const match of sheet.toString('latin1').matchAll(POSITION_PATTERN)) {
    const { letters = '', digits, rest = '' } = match.groups ?? {};
    const isFilledCell = letters !== '' && !rest.endsWith('/');
    assertRowCount(Number(digits), isFilledCell ? MAX_FILLED_ROW_NUMBER : MAX_ROW_NUMBER);
    if (isFilledCell) {
      // A is 10 in base 36, and column 1.
      assertColumnCount([...letters].reduce((total, letter) => total * 26 + parseInt(letter, 36) - 9, 0));
    }
  }
}

function formatCell(value: unknown): string {
  if (value instanceof Date) {
    return value.toJSON()?.slice(0, 10) ?? '';
  }
  return typeof value === 'number'
    ? formatPlainNumber(Number(value.toPrecision(EXCEL_PRECISION)))
    : String(value ?? '');
}

async function readFirstSheet(content: Uint8Array): Promise<unknown[][]> {
  const entries = unpackArchive(content);
  const sheets = Object.values(entries).filter((entry) => entry.includes('sheetData'));
  sheets.forEach(assertSheetSize);
  // The reader takes only an archive. A new one holds exactly the bytes that were checked.
  return readSheet(Buffer.from(zipSync(entries, { level: 0 }).buffer));
}

export async function readXlsxRows(content: Uint8Array): Promise<TableRow[]> {
  const sheet = await readFirstSheet(content).catch((error: unknown) => {
    throw error instanceof MediaError ? error : new MediaError('IMPORT_UNREADABLE', 'The workbook cannot be read');
  });
  const rows: TableRow[] = [];
  sheet.forEach((values, index) => appendRow(rows, { rowNumber: index + 1, cells: values.map(formatCell) }));
  return rows;
}
