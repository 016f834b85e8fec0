import type { Payment } from '@rental/domain/tenancies';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';

const DAY_AND_MONTH: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short' };

export function usePaymentTitle({ periodStart, periodEnd, note }: Payment): string {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  if (!periodStart || !periodEnd) {
    return note ?? '';
  }
  return t('tenancies.payments.rent', {
    start: formatDate(periodStart, DAY_AND_MONTH),
    end: formatDate(periodEnd, DAY_AND_MONTH),
  });
}
