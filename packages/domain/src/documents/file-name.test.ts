import * as fc from 'fast-check';
import { getBaseName, getDocumentFileName } from './file-name.ts';

test.each([
  ['Payslip.PDF', 'Payslip'],
  ['IMG_2041.HEIC', 'IMG_2041'],
  ['Payslip 01.2027', 'Payslip 01.2027'],
])('the base name of %s is %s', (fileName, expected) => {
  expect(getBaseName(fileName)).toBe(expected);
});

test('a file name takes its extension from the content', () => {
  expect(getDocumentFileName({ name: 'Passport.jpg', mime: 'image/heic' })).toBe('Passport.heic');
});

test('a file name has no path separator', () => {
  expect(getDocumentFileName({ name: 'Payslip 01/2027', mime: 'application/pdf' })).toBe('Payslip 01-2027.pdf');
});

test('a file name has no square brackets', () => {
  expect(getDocumentFileName({ name: 'Payslip[1]', mime: 'application/pdf' })).toBe('Payslip-1-.pdf');
});

test('a file name has at most 255 bytes', async () => {
  const names = fc.string({ unit: 'binary', minLength: 100, maxLength: 200 });
  const property = fc.property(names, (name) => {
    expect(Buffer.byteLength(getDocumentFileName({ name, mime: 'image/heic' }))).toBeLessThanOrEqual(255);
  });

  await fc.assert(property, { seed: 1 });
});
