import type { ColumnMapping, ImportField, TableSummary } from '@rental/domain/imports';
import { isBlank } from '../cells/escaping.ts';
import { findAreaUnit, findRentPeriod } from '../cells/vocabulary.ts';
import { findHeaderField } from './header-names.ts';
import { readTable } from './read-table.ts';

const INSPECTED_ROW_COUNT = 200;
const SAMPLE_COUNT = 3;
const SAMPLE_LENGTH = 80;
const MIN_MATCHING_SHARE = 0.7;

interface Column {
  name: string;
  values: string[];
}

// Each field goes to the first free column whose values mostly match.
const VALUE_PATTERNS: [ImportField, RegExp][] = [
  ['availableFrom', /^(?:\d{4}[-/]\d\d[-/]\d\d|\d\d?[./-]\d\d?[./-]\d{2,4}$|immediate|sofort)/i],
  ['availableFrom', /^(?:\d\d?\.? \p{L}{3,}\.?|\p{L}{3,}\.? \d\d?,) 20\d\d$/u],
  ['furnished', /furnished$|möbliert$|amueblado$|meublé$/i],
  ['beds', /^(?:studio|\d ?(?:bed(?:room)?s?|br|bhk))$/i],
  ['size', /^[\d., ]+(?:m²|m2|qm|sq)/i],
  ['rent', /^\p{Sc} ?\d|^[\d.,\s]+(?:\p{Sc}|pcm|pw)/iu],
  ['rent', /^(?:[2-9]\d\d|\d\d?[.,\s]?\d{3})(?:[.,]\d\d?)?$/],
  ['size', /^[1-9]\d\d?(?:[.,]\d\d?)?$/],
  ['beds', /^\d(?:[.,]0)?$/],
  // Rooms are counted in halves, and bedrooms are not.
  ['rooms', /^[1-9](?:[.,]\d)?$/],
  ['addressLine', /^\d+\w?,? \p{L}+\.? \p{L}|\p{L}{3}\.?,? \d+ ?\w?(?:,|$)/u],
];

function suggestFromValues(columns: Column[]): ColumnMapping {
  const mapping: ColumnMapping = columns.map(() => null);
  for (const [field, pattern] of VALUE_PATTERNS) {
    const minShare = field === 'beds' ? 1 : MIN_MATCHING_SHARE;
    const isMatch = ({ values }: Column): boolean =>
      values.filter((value) => pattern.test(value)).length / values.length >= minShare;
    const columnIndex = columns.findIndex((column, index) => mapping[index] === null && isMatch(column));
    const isMapped = mapping.includes(field) || (field === 'rooms' && mapping.includes('beds'));
    if (columnIndex !== -1 && !isMapped) {
      mapping[columnIndex] = field;
    }
  }
  return mapping;
}

function suggestField({ name, values }: Column, columnIndex: number): ImportField | undefined {
  const isKey = columnIndex === 0 && /[ _]id$/i.test(name) && new Set(values).size === values.length;
  return findHeaderField(name) ?? (isKey ? 'reference' : undefined);
}

function suggestMapping(columns: Column[]): ColumnMapping {
  const fields = columns.map(suggestField);
  if (!fields.some(Boolean)) {
    return suggestFromValues(columns);
  }
  return fields.map((field, index) => (field && fields.indexOf(field) === index ? field : null));
}

export async function inspectTable(input: { content: Uint8Array; hasHeader?: boolean }): Promise<TableSummary> {
  const { header, rows } = await readTable(input.content, input.hasHeader);
  const alignedRows = rows.filter(({ fault }) => !fault);
  const columnCount = Math.max(header?.length ?? 0, ...alignedRows.map(({ cells }) => cells.length));
  const inspectedRows = alignedRows.slice(0, INSPECTED_ROW_COUNT);
  const columns = Array.from({ length: columnCount }, (_, index) => ({
    name: header?.[index]?.slice(0, SAMPLE_LENGTH) ?? '',
    values: inspectedRows
      .map(({ cells }) => cells[index]?.slice(0, SAMPLE_LENGTH) ?? '')
      .filter((text) => !isBlank(text)),
  }));
  const mapping = suggestMapping(columns);
  const getColumnName = (field: ImportField): string => columns[mapping.indexOf(field)]?.name ?? '';
  return {
    rowCount: rows.length,
    hasHeader: header !== undefined,
    columns: columns.map(({ name, values }) => ({ name, samples: [...new Set(values)].slice(0, SAMPLE_COUNT) })),
    mapping,
    rentPeriod: findRentPeriod(getColumnName('rent'))?.unit ?? null,
    areaUnit: findAreaUnit(getColumnName('size'))?.unit ?? null,
  };
}
