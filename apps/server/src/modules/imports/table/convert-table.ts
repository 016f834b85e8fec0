import type { ImportField, ImportSettings } from '@rental/domain/imports';
import { findConsensus, shortenText, type Cell, type Column, type Rejection } from '../cells/cell.ts';
import { findDateOrder } from '../cells/dates.ts';
import { isBlank, unescapeCell } from '../cells/escaping.ts';
import { findDecimalSeparator } from '../cells/numbers.ts';
import { convertRow, type ConvertedRow, type RowContext } from './convert-row.ts';
import { readTable } from './read-table.ts';
import type { TableRow } from './table-rows.ts';

export type NumberedRow = ConvertedRow & { rowNumber: number };

type Columns = Map<ImportField, Column & { index: number }>;
type ConversionInput = ImportSettings & RowContext & { content: Uint8Array };

function describeColumns(rows: TableRow[], { mapping, answers }: ImportSettings): Columns {
  const columns: Columns = new Map();
  for (const [index, field] of mapping.entries()) {
    if (field) {
      const texts = [...new Set(rows.map(({ cells }) => shortenText(cells[index] ?? '')))];
      const decimalSeparator = findConsensus(texts.map(findDecimalSeparator));
      const dateOrder = findConsensus(texts.map(findDateOrder));
      columns.set(field, { index, field, answers, decimalSeparator, dateOrder });
    }
  }
  return columns;
}

function findCell(columns: Columns, { cells }: TableRow, field: ImportField): Cell | undefined {
  const column = columns.get(field);
  if (!column) {
    return undefined;
  }
  const text = cells[column.index] ?? '';
  const isNamibia = field === 'country' && text === 'NA';
  return { ...column, text: isBlank(text) && !isNamibia ? '' : unescapeCell(text) };
}

/** Converts every row that can be read without the database, and says why each other row cannot. */
export async function convertTable(input: ConversionInput): Promise<{ rows: NumberedRow[]; rejections: Rejection[] }> {
  const table = await readTable(input.content, input.hasHeader);
  const columns = describeColumns(table.rows, input);
  const rows: NumberedRow[] = [];
  const rejections: Rejection[] = [];

  for (const row of table.rows) {
    const { rowNumber, fault } = row;
    if (fault) {
      rejections.push({ rowNumber, cause: fault, field: null, text: '' });
    } else {
      rows.push({ rowNumber, ...convertRow((field) => findCell(columns, row, field), input) });
    }
  }
  return { rows, rejections };
}
