import { formatMoney, getNumberFormat } from '@rental/domain/values';
import { useServices } from '../data/use-runtime';
import { createDateFormat } from './date-format';
import { useLanguage } from './use-language';

export const DAY_AND_MONTH_OPTIONS: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short' };
export const TIME_OPTIONS: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };
const DATE_OPTIONS: Intl.DateTimeFormatOptions = { ...DAY_AND_MONTH_OPTIONS, year: 'numeric' };
const DATE_TIME_OPTIONS: Intl.DateTimeFormatOptions = { ...DATE_OPTIONS, ...TIME_OPTIONS };

interface Formatters {
  formatMoney(amount: number, currency: string): string;
  formatNumber(value: number, options?: Intl.NumberFormatOptions): string;
  /** Formats a `YYYY-MM-DD` date. */
  formatDate(date: string, options?: Intl.DateTimeFormatOptions): string;
  /** Formats a UTC instant, in the device's time zone unless `options` names another. */
  formatInstant(instant: string, options?: Intl.DateTimeFormatOptions): string;
  /** Formats the day of a UTC instant, in the device's time zone. */
  formatInstantDate(instant: string): string;
}

/** Returns formatters for the device's locale. Month and weekday names are in the app's language. */
export function useFormat(): Formatters {
  const { languageTag, timeZone } = useServices().locale;
  const language = useLanguage();
  const formatInstant = (instant: string, options = DATE_TIME_OPTIONS): string =>
    createDateFormat(language, languageTag, { ...options, timeZone: options.timeZone ?? timeZone }).format(
      new Date(instant),
    );
  return {
    formatMoney: (amount, currency) => formatMoney(amount, currency, languageTag),
    formatNumber: (value, options = {}) => getNumberFormat(languageTag, options).format(value),
    formatDate: (date, options = DATE_OPTIONS) => formatInstant(date, { ...options, timeZone: 'UTC' }),
    formatInstant,
    formatInstantDate: (instant) => formatInstant(instant, DATE_OPTIONS),
  };
}
