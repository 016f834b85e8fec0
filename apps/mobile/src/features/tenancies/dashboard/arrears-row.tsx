import { summarizePayments, type Tenancy } from '@rental/domain/tenancies';
import { countDaysBetween, getCalendarDate } from '@rental/domain/values';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../data/use-records';
import { useFormat } from '../../../i18n/use-format';
import { AmountRow } from '../../../ui/amount-row';

export function ArrearsRow({ tenancy, now }: { tenancy: Tenancy; now: Date }): ReactNode {
  const { id, timeZone, currency, nextDueDate } = tenancy;
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const payments = useRecords('payments', { where: { tenancyId: id, paidAt: null, isCancelled: false } });
  const amountText = payments ? formatMoney(summarizePayments(payments, { timeZone, now }).arrears, currency) : '';
  const ageText = t('tenancies.arrears.age', { count: countDaysBetween(nextDueDate, getCalendarDate(now, timeZone)) });
  return (
    <AmountRow
      title={tenancy.renterName}
      subtitle={tenancy.address}
      amountText={amountText}
      status={{ label: ageText, tone: 'danger' }}
      onPress={() => router.navigate(`/tenancies/${id}`)}
    />
  );
}
