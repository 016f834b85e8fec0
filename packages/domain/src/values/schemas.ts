import './configure-arktype.ts';
import { type, type Out, type Type } from 'arktype';

// Every schema imports `type` from here, so that the configuration above is loaded first.
export { type };

/** Lower case only, because ids are compared as strings and used in file keys. */
export const Id = type(/^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/).describe('a lower-case UUID');

/** A UTC instant as `Date.prototype.toISOString` writes it. */
export const Instant = type(/^[12]\d{3}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/).narrow(
  (text, context) => new Date(text).toJSON() === text || context.mustBe('an existing instant'),
);

// PostgreSQL stores neither NUL nor lone surrogates. With the `u` flag, the range skips surrogate pairs.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

/** Creates the schema of text that a user types. It trims the text before it checks the length. */
export function createTextSchema(minLength: number, maxLength: number): Type<(text: string) => Out<string>> {
  return type.string.pipe(
    (text) => text.trim(),
    type.string
      .atLeastLength(minLength)
      .atMostLength(maxLength)
      .narrow((text, context) => !UNSTORABLE_CHARACTER_PATTERN.test(text) || context.mustBe('valid Unicode text')),
  );
}
