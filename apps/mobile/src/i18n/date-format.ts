import type { Language } from '@rental/domain/accounts';
import { getDateFormat } from '@rental/domain/values';

const LANGUAGE_AND_SCRIPT_PATTERN = /^[a-z]+(?:-[A-Z][a-z]{3})?/;

/** Writes dates in `language`, with the region and the 12- or 24-hour clock of `deviceLanguageTag`. */
export function createDateFormat(
  language: Language,
  deviceLanguageTag: string,
  options: Intl.DateTimeFormatOptions & { timeZone: string },
): Intl.DateTimeFormat {
  const locale = deviceLanguageTag.replace(LANGUAGE_AND_SCRIPT_PATTERN, language);
  if (locale === deviceLanguageTag || !options.hour) {
    return getDateFormat(locale, options);
  }
  // Intl ignores the region of a pair that it has no data for, such as de-US.
  const { hourCycle } = getDateFormat(deviceLanguageTag, options).resolvedOptions();
  return getDateFormat(locale, { ...options, hourCycle });
}
