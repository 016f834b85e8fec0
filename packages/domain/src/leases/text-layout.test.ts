import { isolateText, parseParagraphs } from './text-layout.ts';

test.each([
  ['4. RENT', true],
  ['§ 2 АРЕНДА', true],
  ['The rent is due.', false],
  ['1,400', false],
  ['賃料は JPY で支払う。', false],
])('%j is a heading: %s', (text, isHeading) => {
  expect(parseParagraphs(text)).toMatchObject([[{ isHeading }]]);
});

test.each([
  ['1. عقد إيجار', 'rtl'],
  [`${isolateText('Rita')} שוכרת`, 'rtl'],
  [`${isolateText('דוד')} rents the home`, 'ltr'],
])('%j runs %s', (text, direction) => {
  expect(parseParagraphs(text)).toMatchObject([[{ direction }]]);
});
