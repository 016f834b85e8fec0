import { summarizePayments, type Payment, type Tenancy } from '@rental/domain/tenancies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { Column } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';

interface BalanceCardProps {
  tenancy: Tenancy;
  payments: Payment[];
  now: Date;
}

/** Leads with the arrears if there are any, and otherwise with what is owed next. */
export function BalanceCard({ tenancy: { timeZone, currency }, payments, now }: BalanceCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const { arrears, nextDue } = summarizePayments(payments, { timeZone, now });
  const hasArrears = arrears > 0;
  const paidCount = payments.filter((payment) => payment.balance <= 0).length;
  const progressText = t('tenancies.balance.progress', { paidCount, count: payments.length });
  return (
    <Card>
      {hasArrears && (
        <Column accessible gap="none">
          <Text variant="label" color="danger">
            {t('tenancies.balance.arrears')}
          </Text>
          <Text variant="display" color="danger">
            {formatMoney(arrears, currency)}
          </Text>
        </Column>
      )}
      {hasArrears && nextDue && <Divider />}
      {nextDue && (
        <Column accessible gap="none">
          <Text variant="label" color="neutral">
            {t('tenancies.balance.next', { date: formatDate(nextDue.dueDate) })}
          </Text>
          <Text variant={hasArrears ? 'heading' : 'display'}>{formatMoney(nextDue.balance, currency)}</Text>
        </Column>
      )}
      {!hasArrears && !nextDue && <Text variant="title">{t('tenancies.balance.settled')}</Text>}
      <ProgressBar label={progressText} fraction={paidCount / Math.max(payments.length, 1)} />
      <Text aria-hidden variant="caption" color="neutral">
        {progressText}
      </Text>
    </Card>
  );
}
