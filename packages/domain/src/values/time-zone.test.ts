import { getPortableTimeZone, olderTimeZones } from './time-zone.ts';

function formatEachDayOf2027(timeZone) {
  const format = new Intl.DateTimeFormat('en', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  return Array.from({ length: 365 }, (_, index) => format.format(Date.UTC(2027, 0, index + 1)));
}

test('replaces a recent name by the former one', () => {
  expect(getPortableTimeZone('Europe/Kyiv')).toBe('Europe/Kiev');
});

test.each(Object.keys(olderTimeZones))('the replacement of %s shows the same times', (timeZone) => {
  expect(formatEachDayOf2027(getPortableTimeZone(timeZone))).toEqual(formatEachDayOf2027(timeZone));
});
