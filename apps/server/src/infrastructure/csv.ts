/** Without it, Excel reads a CSV file in the system's legacy encoding. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** Matches text that a spreadsheet would run. Papa Parse's default pattern misses a formula with a line break. */
export const FORMULA_PATTERN = /^[=+\-@\t\r＝＋－＠]/;
