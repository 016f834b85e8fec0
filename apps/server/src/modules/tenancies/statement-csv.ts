import { convertToMajorUnits } from '@rental/domain/values';
import Papa from 'papaparse';
import { BYTE_ORDER_MARK, FORMULA_PATTERN } from '../../infrastructure/csv.ts';
import type { Statement } from './load-statement.ts';
import { statementTexts } from './texts.ts';

/** Amounts are numbers in major units. Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export function formatStatementCsv({ tenancy: { currency }, lines, today, language }: Statement): string {
  const { columns, kinds, posted, upcoming } = statementTexts[language];
  const rows = lines.map((line) => ({
    [columns.date]: line.date,
    [columns.status]: line.date > today ? upcoming : posted,
    [columns.description]: kinds[line.kind],
    [columns.periodStart]: line.periodStart,
    [columns.periodEnd]: line.periodEnd,
    [columns.note]: line.note,
    [columns.charged]: convertToMajorUnits(line.chargedAmount, currency),
    [columns.received]: convertToMajorUnits(line.receivedAmount, currency),
    [columns.balance]: convertToMajorUnits(line.balance, currency),
    [columns.currency]: currency,
  }));
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN });
}
