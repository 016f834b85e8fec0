import type { Payment } from '@rental/domain/tenancies';
import { useTranslation } from 'react-i18next';
import { DAY_AND_MONTH_OPTIONS, useFormat } from '../../../i18n/use-format';

export function usePaymentTitle(payment: Payment | null | undefined): string {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  if (!payment?.periodStart || !payment.periodEnd) {
    return payment?.note ?? '';
  }
  return t('tenancies.payments.rent', {
    start: formatDate(payment.periodStart, DAY_AND_MONTH_OPTIONS),
    end: formatDate(payment.periodEnd, DAY_AND_MONTH_OPTIONS),
  });
}
