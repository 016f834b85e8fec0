// The blocks from Hebrew to Arabic Extended, their presentation forms, and the right-to-left control characters.
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u200F\u202B\u202E\u2067]/;
const ISOLATED_TEXT_PATTERN = /\u2068[^\u2068\u2069]*\u2069/g;

export interface TextLine {
  text: string;
  isHeading: boolean;
  direction: 'ltr' | 'rtl';
}

export function hasRightToLeftText(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(text);
}

/** Keeps `text` from reordering its neighbours, whichever direction each is written in. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

/** A line in capitals is a heading. The first letter outside isolated text sets the direction. */
function parseLine(text: string): TextLine {
  const firstLetter = /\p{L}/u.exec(text.replace(ISOLATED_TEXT_PATTERN, ''))?.[0] ?? '';
  return {
    text,
    isHeading: /\p{Lu}/u.test(text) && !/[\p{Ll}\p{Lo}]/u.test(text),
    direction: hasRightToLeftText(firstLetter) ? 'rtl' : 'ltr',
  };
}

/** Splits text without markup into paragraphs of lines, for the screen and the PDF alike. */
export function parseParagraphs(text: string): TextLine[][] {
  return text.split(/(?:\r?\n){2,}/).map((paragraph) => paragraph.split(/\r?\n/).map(parseLine));
}
