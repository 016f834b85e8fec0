import anyAscii from 'any-ascii';

/** Reduces a place name to a form in which letter case, accents, spaces and punctuation do not matter. */
export function createSearchKey(name: string): string {
  return (
    name
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      // Unicode decomposition does not fold letters such as ł, ø and ß.
      .replace(/\p{Script=Latin}+/gu, (letters) => anyAscii(letters))
      .toLowerCase()
      .replace(/[^\p{L}\p{M}\p{N}]/gu, '')
  );
}
