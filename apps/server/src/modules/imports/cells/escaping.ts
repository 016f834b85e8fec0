import { FORMULA_PATTERN } from '../../../infrastructure/csv.ts';

const BLANK_PATTERN = /^(?:|null|nil|nan|n\/?a|#n\/a|\\n|k\. ?a\.|[-–—]+)$/i;

export function isBlank(text: string): boolean {
  return BLANK_PATTERN.test(text);
}

// Ignoring leading apostrophes makes escaping reversible for any text.
function shouldEscape(text: string): boolean {
  const bareText = text.replace(/^'+/, '');
  return bareText !== '' && (FORMULA_PATTERN.test(bareText) || isBlank(bareText));
}

/** Puts an apostrophe before text that a spreadsheet would run as a formula, or that an import would read as empty. */
export function escapeCell(text: string): string {
  return shouldEscape(text) ? `'${text}` : text;
}

export function unescapeCell(text: string): string {
  return text.startsWith("'") && shouldEscape(text) ? text.slice(1) : text;
}
