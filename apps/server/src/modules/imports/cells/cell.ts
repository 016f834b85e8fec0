import type { ImportField, ImportProblem, ImportQuestion } from '@rental/domain/imports';

const MAX_QUOTED_LENGTH = 80;

/** Why one row is skipped, and the question whose answer would let it in. */
export interface Rejection extends Omit<ImportProblem, 'rowNumbers'> {
  rowNumber: number;
  question?: Omit<ImportQuestion, 'rowCount'>;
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
  readonly rejection: Omit<Rejection, 'rowNumber'>;

  constructor(cause: Rejection['cause'], { field, text }: Cell, question?: Rejection['question']) {
    super(`The ${field} cell was rejected as ${cause}`);
    this.rejection = { cause, field, text: shortenText(text), question };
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
