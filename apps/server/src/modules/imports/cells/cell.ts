import type { ImportField, ImportProblem, ImportQuestion } from '@rental/domain/imports';

const MAX_QUOTED_LENGTH = 80;

export type Question = Omit<ImportQuestion, 'rowCount'>;

/** Why a cell cannot be read, and the question whose answer would change that. */
export interface CellFault extends Omit<ImportProblem, 'rowNumbers'> {
  question?: Question;
}

/** The first reason why a row is skipped, and all questions that the row raises. */
export interface Rejection extends Omit<ImportProblem, 'rowNumbers'> {
  rowNumber: number;
  questions?: Question[];
}

export interface Column {
  field: ImportField;
  answers: Record<string, string>;
  /** What the column's unambiguous cells agree on, if anything. */
  decimalSeparator: string | undefined;
  dateOrder: string | undefined;
}

export interface Cell extends Column {
  /** Empty if the file has nothing there, or a placeholder such as `null`. */
  text: string;
}

export class CellError extends Error {
  readonly fault: CellFault;

  constructor(cause: CellFault['cause'], { field, text }: Cell, question?: Question) {
    super(`The ${field} cell was rejected as ${cause}`);
    this.fault = { cause, field, text: shortenText(text), question };
  }
}

/** Returns the start of `text`, in a form that PostgreSQL can store. */
export function shortenText(text: string): string {
  return text.slice(0, MAX_QUOTED_LENGTH).toWellFormed().replaceAll('\0', '\uFFFD');
}

/** Returns the user's answer, or throws the question. A `value` question is asked per text, and the others per column. */
export function requireAnswer(cell: Cell, kind: ImportQuestion['kind']): string {
  const text = shortenText(cell.text);
  const id = kind === 'value' ? `value:${cell.field}:${text.toLowerCase()}` : `${kind}:${cell.field}`;
  const answer = cell.answers[id];
  if (answer === undefined) {
    throw new CellError('unanswered', cell, { id, kind, field: cell.field, text });
  }
  return answer;
}

/** Parses the cell or, if `parseCell` does not know its text, the text that the user gave in its place. */
export function parseOrAsk<Value>(cell: Cell, parseCell: (cell: Cell) => Value | undefined): Value {
  const value = parseCell(cell) ?? parseCell({ ...cell, text: requireAnswer(cell, 'value') });
  if (value === undefined) {
    throw new CellError('invalid', cell);
  }
  return value;
}

/** Returns the one value that occurs in `values`, apart from undefined. */
export function findConsensus<Value>(values: (Value | undefined)[]): Value | undefined {
  const [firstValue, ...otherValues] = new Set(values.filter((value) => value !== undefined));
  return otherValues.length === 0 ? firstValue : undefined;
}
