import { countDaysBetween, getCalendarDate } from '@rental/domain/values';
import { useTranslation } from 'react-i18next';
import { useServices } from '../data/use-runtime';
import { TIME_OPTIONS, useFormat } from './use-format';

const DAYS_PER_WEEK = 7;

interface RecentTimeFormatters {
  formatTime(instant: string): string;
  /** Returns "Today", "Yesterday", a weekday within the last week, or the date. */
  formatDay(instant: string): string;
  /** Returns the time for an instant of today, and the day for any other. */
  formatTimeOrDay(instant: string): string;
}

export function useRecentTimeFormat(): RecentTimeFormatters {
  const { t } = useTranslation();
  const { clock, locale } = useServices();
  const { formatInstant, formatInstantDate } = useFormat();

  const countDaysSince = (instant: string): number =>
    countDaysBetween(
      getCalendarDate(new Date(instant), locale.timeZone),
      getCalendarDate(clock.now(), locale.timeZone),
    );
  const formatTime = (instant: string): string => formatInstant(instant, TIME_OPTIONS);

  function formatDay(instant: string): string {
    const dayCount = countDaysSince(instant);
    if (dayCount === 0 || dayCount === 1) {
      return t(dayCount === 0 ? 'conversations.today' : 'conversations.yesterday');
    }
    const isWithinLastWeek = dayCount > 0 && dayCount < DAYS_PER_WEEK;
    return isWithinLastWeek ? formatInstant(instant, { weekday: 'long' }) : formatInstantDate(instant);
  }

  return {
    formatTime,
    formatDay,
    formatTimeOrDay: (instant) => (countDaysSince(instant) === 0 ? formatTime(instant) : formatDay(instant)),
  };
}
