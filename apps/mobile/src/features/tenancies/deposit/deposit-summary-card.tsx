import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import { Card } from '../../../ui/card';
import { Divider } from '../../../ui/divider';
import { Figure } from '../../../ui/figure';
import { Timeline, type TimelineStep } from '../../../ui/timeline';
import type { DepositProps } from './deposit-props';
import { useDepositSummary } from './use-deposit-summary';

export function DepositSummaryCard({ deposit, tenancy }: DepositProps): ReactNode {
  const { receivedDate, returnedDate } = deposit;
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const { label, amountText } = useDepositSummary(deposit, tenancy);
  const heldAmount = formatMoney(deposit.heldAmount, tenancy.currency);
  const steps: TimelineStep[] = [
    {
      label: t('tenancies.deposit.steps.agreed'),
      detail: formatMoney(deposit.amount, tenancy.currency),
      state: 'done',
    },
    {
      label: t('tenancies.deposit.steps.received', { ownerName: tenancy.ownerName }),
      detail: receivedDate
        ? t('tenancies.deposit.steps.receivedOn', { amount: heldAmount, date: formatDate(receivedDate) })
        : t('tenancies.deposit.steps.notYet'),
      state: receivedDate ? 'done' : 'pending',
    },
    {
      label: t('tenancies.deposit.steps.returned', { renterName: tenancy.renterName }),
      detail: returnedDate ? formatDate(returnedDate) : t('tenancies.deposit.steps.afterMoveOut'),
      state: returnedDate ? 'done' : 'pending',
    },
  ];
  return (
    <Card>
      <Figure label={label} value={amountText} caption={tenancy.address} />
      <Divider />
      <Timeline steps={steps} />
    </Card>
  );
}
