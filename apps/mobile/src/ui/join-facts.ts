const NO_BREAK_SPACE = '\u00A0';

/** Joins short texts into a line that wraps only between them. */
export function joinFacts(facts: string[]): string {
  return facts.map((fact) => fact.replaceAll(' ', NO_BREAK_SPACE)).join(`${NO_BREAK_SPACE}· `);
}
