import type { Lease } from '@rental/domain/leases';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { DetailRow } from '../../ui/detail-row';

export function TermRows({ lease }: { lease: Lease }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const monthlyFees = lease.fees.filter((fee) => fee.frequency === 'monthly');
  return (
    <>
      <DetailRow label={t('leases.fields.startDate')} value={formatDate(lease.startDate)} />
      <DetailRow
        label={t('leases.fields.endDate')}
        value={lease.endDate ? formatDate(lease.endDate) : t('leases.noEndDate')}
      />
      <DetailRow label={t('listings.fields.rent')} value={formatMoney(lease.rent, lease.currency)} />
      {monthlyFees.map(({ label, amount }, index) => (
        <DetailRow key={index} label={label} value={formatMoney(amount, lease.currency)} />
      ))}
      <DetailRow
        label={t('leases.fields.dueDay')}
        value={t('leases.dueDayValue', { count: lease.dueDay, ordinal: true })}
      />
    </>
  );
}
