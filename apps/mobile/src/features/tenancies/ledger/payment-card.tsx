import { getTransferredCredit } from '@rental/domain/tenancies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import { Card } from '../../../ui/card';
import { DetailRow } from '../../../ui/detail-row';
import { Divider } from '../../../ui/divider';
import { Figure } from '../../../ui/figure';
import { StatusChip } from '../../../ui/status-chip';
import { usePaymentStatus, type PaymentStatusProps } from './use-payment-status';
import { usePaymentTitle } from './use-payment-title';

/** Shows how a payment's amount leads to its balance. */
export function PaymentCard(props: PaymentStatusProps): ReactNode {
  const { payment } = props;
  const { amount, receivedAmount, balance, currency } = payment;
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const credit = getTransferredCredit(payment);
  return (
    <Card>
      <StatusChip {...usePaymentStatus(props)} />
      <Figure
        label={usePaymentTitle(payment)}
        value={formatMoney(amount, currency)}
        caption={t('tenancies.payments.dueOn', { date: formatDate(payment.dueDate) })}
      />
      <Divider />
      <DetailRow label={t('tenancies.payment.received')} value={formatMoney(receivedAmount, currency)} />
      {credit !== 0 && (
        <DetailRow
          label={t(credit > 0 ? 'tenancies.payment.creditIn' : 'tenancies.payment.creditOut')}
          value={formatMoney(Math.abs(credit), currency)}
        />
      )}
      <DetailRow
        isTotal
        label={t(balance < 0 ? 'tenancies.balance.credit' : 'tenancies.payment.remaining')}
        value={formatMoney(Math.abs(balance), currency)}
      />
    </Card>
  );
}
