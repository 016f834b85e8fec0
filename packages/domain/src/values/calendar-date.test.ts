import { addDays, CalendarDate, countDaysBetween, getCalendarDate } from './calendar-date.ts';

test.each(['2027', '2027-02-30', '2027-02-29', '2027-13-01', '0000-01-01', '2027-1-1'])(
  'CalendarDate rejects %s',
  (text) => {
    expect(CalendarDate.allows(text)).toBe(false);
  },
);

test('CalendarDate accepts a leap day', () => {
  expect(CalendarDate.allows('2028-02-29')).toBe(true);
});

test('addDays crosses a year boundary', () => {
  expect(addDays('2027-12-15', 30)).toBe('2028-01-14');
});

test('countDaysBetween is not affected by daylight saving time', () => {
  expect(countDaysBetween('2027-03-01', '2027-04-01')).toBe(31);
});

test.each([
  ['Pacific/Auckland', '2027-01-09'],
  ['Europe/Berlin', '2027-01-08'],
  ['America/Los_Angeles', '2027-01-08'],
])('getCalendarDate returns the date in %s', (timeZone, expectedDate) => {
  expect(getCalendarDate(new Date('2027-01-08T12:00:00Z'), timeZone)).toBe(expectedDate);
});
