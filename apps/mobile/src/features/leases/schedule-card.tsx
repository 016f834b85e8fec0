import type { Lease } from '@rental/domain/leases';
import { calculateMonthlyTotal } from '@rental/domain/listings';
import { createPaymentSchedule, type ScheduledPayment } from '@rental/domain/tenancies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { AmountRow } from '../../ui/amount-row';
import { RowGroup } from '../../ui/card';

type ScheduleTerms = Pick<
  Lease,
  'startDate' | 'endDate' | 'rent' | 'dueDay' | 'deposit' | 'fees' | 'currency' | 'previousLeaseId'
>;

interface PaymentGroup extends ScheduledPayment {
  paymentCount: number;
  lastDueDate: string;
}

/** Merges consecutive rent payments of one amount, so that any schedule fits in a few rows. */
function groupEqualPayments(payments: ScheduledPayment[]): PaymentGroup[] {
  const groups: PaymentGroup[] = [];
  for (const payment of payments) {
    const group = groups.at(-1);
    if (group?.kind === 'rent' && payment.kind === 'rent' && group.amount === payment.amount) {
      group.paymentCount += 1;
      group.lastDueDate = payment.dueDate;
    } else {
      groups.push({ ...payment, paymentCount: 1, lastDueDate: payment.dueDate });
    }
  }
  return groups;
}

export function ScheduleCard({ terms }: { terms: ScheduleTerms }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const { currency } = terms;
  const formatDueDates = ({ paymentCount, dueDate, lastDueDate }: PaymentGroup): string =>
    paymentCount === 1
      ? formatDate(dueDate)
      : t('leases.dateRange', { start: formatDate(dueDate), end: formatDate(lastDueDate) });

  return (
    <RowGroup>
      {terms.deposit > 0 && terms.previousLeaseId === null && (
        <AmountRow
          title={t('listings.fields.deposit')}
          subtitle={formatDate(terms.startDate)}
          amountText={formatMoney(terms.deposit, currency)}
        />
      )}
      {groupEqualPayments(createPaymentSchedule(terms)).map((group, index) => (
        <AmountRow
          key={index}
          title={group.note ?? t('leases.rentPayments', { count: group.paymentCount })}
          subtitle={formatDueDates(group)}
          amountText={formatMoney(group.amount, currency)}
        />
      ))}
      {terms.endDate === null && (
        <AmountRow
          title={t('leases.laterPayments')}
          subtitle={t('leases.noEndDate')}
          amountText={formatMoney(calculateMonthlyTotal(terms), currency)}
        />
      )}
    </RowGroup>
  );
}
