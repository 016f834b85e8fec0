import { summarizePayments, type Payment, type Tenancy } from '@rental/domain/tenancies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { Figure } from '../../ui/figure';
import { Column } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';

interface BalanceCardProps {
  tenancy: Tenancy;
  payments: Payment[];
  now: Date;
}

function PaymentProgress({ payments }: { payments: Payment[] }): ReactNode {
  const { t } = useTranslation();
  const paidCount = payments.filter((payment) => payment.balance <= 0).length;
  const progressText = t('tenancies.balance.progress', { paidCount, count: payments.length });
  return (
    <Column gap="sm">
      <ProgressBar label={progressText} fraction={paidCount / Math.max(payments.length, 1)} />
      <Text aria-hidden variant="caption" color="neutral">
        {progressText}
      </Text>
    </Column>
  );
}

/** Leads with the arrears if there are any, and otherwise with what is owed next or with the credit. */
export function BalanceCard({ tenancy, payments, now }: BalanceCardProps): ReactNode {
  const { timeZone, currency, balance, ownerName, renterName } = tenancy;
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const { arrears, nextDue } = summarizePayments(payments, { timeZone, now });
  const hasArrears = arrears > 0;
  return (
    <Card>
      {hasArrears && (
        <Figure
          tone="danger"
          label={t('tenancies.balance.arrears')}
          value={formatMoney(arrears, currency)}
          caption={t('tenancies.balance.since', { date: formatDate(tenancy.nextDueDate) })}
        />
      )}
      {hasArrears && nextDue && <Divider />}
      {nextDue && (
        <Figure
          isSecondary={hasArrears}
          label={t('tenancies.balance.next', { date: formatDate(nextDue.dueDate) })}
          value={formatMoney(nextDue.balance, currency)}
        />
      )}
      {balance < 0 && (
        <Figure
          tone="accent"
          label={t('tenancies.balance.credit')}
          value={formatMoney(-balance, currency)}
          caption={t('tenancies.balance.creditCaption', { ownerName, renterName })}
        />
      )}
      {balance === 0 && <Text variant="title">{t('tenancies.balance.settled')}</Text>}
      {tenancy.endDate !== null && <PaymentProgress payments={payments.filter(({ isCancelled }) => !isCancelled)} />}
    </Card>
  );
}
