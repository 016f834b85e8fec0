import { addDays, getCalendarDate, getDateFormat, MINUTE_MS } from '../values/index.ts';
import { VIEWING_DURATIONS, type SlotFields, type ViewingSlot } from './schemas.ts';

const DEFAULT_FIELDS = { time: '17:00', durationMinutes: 30, capacity: 1, videoUrl: '' } as const;

function getLocalTime(instant: Date, timeZone: string): string {
  return getDateFormat('en-GB', { timeZone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }).format(instant);
}

export function suggestFirstSlot(now: Date, timeZone: string): SlotFields {
  return { ...DEFAULT_FIELDS, date: addDays(getCalendarDate(now, timeZone), 1) };
}

/** Slots are usually added in a row, so the suggestion starts when the previous slot ends. */
export function suggestNextSlot({ startsAt, endsAt, timeZone, capacity, videoUrl }: ViewingSlot): SlotFields {
  const start = new Date(endsAt);
  const previousMinutes = (Date.parse(endsAt) - Date.parse(startsAt)) / MINUTE_MS;
  return {
    date: getCalendarDate(start, timeZone),
    time: getLocalTime(start, timeZone),
    durationMinutes: VIEWING_DURATIONS.find((minutes) => minutes === previousMinutes) ?? DEFAULT_FIELDS.durationMinutes,
    capacity,
    videoUrl,
  };
}
