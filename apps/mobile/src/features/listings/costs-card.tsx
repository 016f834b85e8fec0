import { calculateMonthlyTotal, calculateMoveInTotal, type Listing } from '@rental/domain/listings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Card } from '../../ui/card';
import { DetailRow } from '../../ui/detail-row';
import { Divider } from '../../ui/divider';
import { Text } from '../../ui/text';

export function CostsCard({ costs }: { costs: Pick<Listing, 'rent' | 'deposit' | 'fees' | 'currency'> }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const formatAmount = (amount: number): string => formatMoney(amount, costs.currency);
  const monthlyFees = costs.fees.filter((fee) => fee.frequency === 'monthly');
  const oneTimeFees = costs.fees.filter((fee) => fee.frequency === 'one_time');
  return (
    <Card>
      <DetailRow label={t('listings.fields.rent')} value={formatAmount(costs.rent)} />
      {monthlyFees.map(({ label, amount }, index) => (
        <DetailRow key={index} label={label} value={formatAmount(amount)} />
      ))}
      <DetailRow isTotal label={t('listings.fees.monthlyTotal')} value={formatAmount(calculateMonthlyTotal(costs))} />
      <Divider />
      <DetailRow label={t('listings.fields.deposit')} value={formatAmount(costs.deposit)} />
      {oneTimeFees.map(({ label, amount }, index) => (
        <DetailRow key={index} label={t('listings.fees.oneTimeLabel', { label })} value={formatAmount(amount)} />
      ))}
      <DetailRow isTotal label={t('listings.fees.moveInTotal')} value={formatAmount(calculateMoveInTotal(costs))} />
      <Text variant="caption" color="neutral">
        {t('listings.fees.moveInHint')}
      </Text>
    </Card>
  );
}
