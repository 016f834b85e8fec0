import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

/**
 * Returns `text` in international format, or undefined if it cannot be a phone number.
 * A number without a country code is read as one of `country`.
 */
export function formatPhoneNumber(text: string, country = ''): string | undefined {
  const phoneNumber = parsePhoneNumberFromString(text, isSupportedCountry(country) ? country : undefined);
  return phoneNumber?.isPossible() ? phoneNumber.formatInternational() : undefined;
}
