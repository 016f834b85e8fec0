import type { Language } from '@rental/domain/accounts';

const LANGUAGE_AND_SCRIPT_PATTERN = /^[a-z]+(?:-[A-Z][a-z]{3})?/;

/** Writes dates in `language`, with the region and the 12- or 24-hour clock of `deviceLanguageTag`. */
export function createDateFormat(
  language: Language,
  deviceLanguageTag: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const locale = deviceLanguageTag.replace(LANGUAGE_AND_SCRIPT_PATTERN, language);
  if (locale === deviceLanguageTag || !options.hour) {
    return new Intl.DateTimeFormat(locale, options);
  }
  // Intl ignores the region of a pair that it has no data for, such as de-US.
  const { hourCycle } = new Intl.DateTimeFormat(deviceLanguageTag, options).resolvedOptions();
  return new Intl.DateTimeFormat(locale, { ...options, hourCycle });
}
