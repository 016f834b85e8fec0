import type { Language } from '@rental/domain/accounts';
import { isolateText } from '@rental/domain/leases';
import { getDateFormat } from '@rental/domain/values';

const dateLocales: Record<Language, string> = { en: 'en-GB', de: 'de', es: 'es' };

/** Keeps a name on one line, and its writing direction away from the text around it. */
export function formatName(name: string): string {
  return isolateText(name.replace(/[\s\p{Cc}]+/gu, ' '));
}

export function formatZonedTime(instant: string, timeZone: string, language: Language): string {
  const format = getDateFormat(dateLocales[language], {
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

/** Formats a `YYYY-MM-DD` date. */
export function formatDate(date: string, language: Language): string {
  return getDateFormat(dateLocales[language], { dateStyle: 'medium', timeZone: 'UTC' }).format(new Date(date));
}
