import type { ViewingTime } from '@rental/domain/viewings';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';

const TIME_OPTIONS: Intl.DateTimeFormatOptions = {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
};

/** The title is the time at the property. The subtitle adds the viewer's own time to `details` where it differs. */
export function useViewingFormat(): (time: ViewingTime, details: string) => { title: string; subtitle: string } {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  return ({ startsAt, timeZone }, details) => {
    const propertyTime = formatInstant(startsAt, { ...TIME_OPTIONS, timeZone });
    const viewerTime = formatInstant(startsAt, TIME_OPTIONS);
    if (propertyTime === viewerTime) {
      return { title: propertyTime, subtitle: details };
    }
    return {
      title: t('viewings.atProperty', { time: propertyTime }),
      subtitle: `${t('viewings.yourTime', { time: viewerTime })}\n${details}`,
    };
  };
}
