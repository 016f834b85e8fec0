import { isolateText } from '@rental/domain/leases';

/** Keeps a name on one line, and its writing direction away from the text around it. */
export function formatName(name: string): string {
  return isolateText(name.replace(/[\s\p{Cc}]+/gu, ' '));
}

export function formatZonedTime(instant: string, timeZone: string, locale: string): string {
  const format = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
    timeZone,
    timeZoneName: 'longOffset',
  });
  return `${format.format(new Date(instant))} (${timeZone})`;
}

export function formatDate(date: string, locale: string): string {
  return new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeZone: 'UTC' }).format(new Date(date));
}
