import { calculateReturnAmount, listDeductions } from '@rental/domain/tenancies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { DetailRow } from '../../../ui/detail-row';
import { Divider } from '../../../ui/divider';
import { StatusChip } from '../../../ui/status-chip';
import type { DepositProps } from './deposit-props';
import { useDepositSummary } from './use-deposit-summary';

export function DeductionsCard({ deposit, tenancy }: DepositProps): ReactNode {
  const { currency, renterName } = tenancy;
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { responseChip } = useDepositSummary(deposit, tenancy);
  if (!responseChip) {
    return null;
  }
  const deductions = listDeductions(deposit, t('tenancies.deductions.arrears'));

  return (
    <Card>
      <StatusChip {...responseChip} />
      <DetailRow label={t('tenancies.deposit.title')} value={formatMoney(deposit.heldAmount, currency)} />
      {deductions.map(({ label, amount }, index) => (
        <DetailRow key={index} label={label} value={formatMoney(-amount, currency)} />
      ))}
      <Divider />
      <DetailRow
        isTotal
        label={t('tenancies.deductions.remainder')}
        value={formatMoney(calculateReturnAmount(deposit), currency)}
      />
      {deposit.disputeReason !== null && (
        <Banner
          tone="neutral"
          icon="chatbubble-outline"
          message={t('tenancies.dispute.quote', { renterName, reason: deposit.disputeReason })}
        />
      )}
    </Card>
  );
}
