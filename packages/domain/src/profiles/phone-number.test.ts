import { formatPhoneNumber } from './phone-number.ts';

test.each([
  ['(212) 555-0142', 'US', '+1 212 555 0142'],
  ['020 7946 0018', 'GB', '+44 20 7946 0018'],
  ['0044 20 7946 0018', 'DE', '+44 20 7946 0018'],
  ['+44 (0)20 7946 0018', 'AQ', '+44 20 7946 0018'],
  ['+٤٤ ٢٠ ٧٩٤٦ ٠٠١٨', 'EG', '+44 20 7946 0018'],
])('reads %s in %s as %s', (text, country, expectedNumber) => {
  expect(formatPhoneNumber(text, country)).toBe(expectedNumber);
});

test.each(['+44 20', '020 7946 0018', 'ask me'])('refuses %s without a country', (text) => {
  expect(formatPhoneNumber(text)).toBeUndefined();
});
