import { createTextSchema, Instant, type } from './schemas.ts';

test('an object schema drops undeclared keys at every depth', () => {
  const schema = type({ owner: { name: 'string' } });

  expect(schema.assert({ owner: { name: 'Ada', email: 'a@example.com' }, note: '' })).toEqual({
    owner: { name: 'Ada' },
  });
});

test('a text schema trims its input', () => {
  expect(createTextSchema(1, 3).assert('  Ada ')).toBe('Ada');
});

test('a text schema accepts characters outside the Basic Multilingual Plane', () => {
  expect(createTextSchema(1, 10).assert('𠮷田')).toBe('𠮷田');
});

test.each(['   ', 'a\0b', 'a\uD800b', 'longer than ten'])('a text schema rejects %j', (text) => {
  expect(() => createTextSchema(1, 10).assert(text)).toThrow();
});

test.each(['2027-02-30T00:00:00.000Z', '2027-13-01T00:00:00.000Z', '2027-01-01'])('Instant rejects %s', (text) => {
  expect(Instant.allows(text)).toBe(false);
});
