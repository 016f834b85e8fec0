import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordCount } from '../../../data/use-records';
import { useUser } from '../../../data/use-user';
import { useFormat } from '../../../i18n/use-format';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { StatusChip } from '../../../ui/status-chip';
import { Text } from '../../../ui/text';
import { MarkReceivedButton } from './mark-received-button';
import { usePaymentStatus, type PaymentStatusProps } from './use-payment-status';
import { usePaymentTitle } from './use-payment-title';

export function PaymentRow(props: PaymentStatusProps): ReactNode {
  const { id, amount, balance, currency } = props.payment;
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const isOwner = useUser().role === 'professional';
  const title = usePaymentTitle(props.payment);
  const status = usePaymentStatus(props);
  const hasReceipt = Boolean(useRecordCount('receipts', { paymentId: id }));
  const isUnpaid = balance > 0;
  const date = formatDate(props.payment.dueDate);
  const amountText = formatMoney(isUnpaid ? balance : amount, currency);
  const paidAmounts = { paid: formatMoney(amount - balance, currency), total: formatMoney(amount, currency) };

  return (
    <Column gap="none">
      <ListRow
        title={title}
        subtitle={
          isUnpaid && balance < amount
            ? t('tenancies.payments.partlyPaid', { date, ...paidAmounts })
            : t('tenancies.payments.dueOn', { date })
        }
        statusText={`${amountText}, ${status.label}`}
        trailing={
          <Column gap="xs" align="flex-end">
            <Text variant="strong">{amountText}</Text>
            <StatusChip {...status} />
          </Column>
        }
        onPress={() => router.navigate(`/payments/${id}`)}
      >
        {isUnpaid && hasReceipt && <StatusChip tone="warning" icon="attach" label={t('tenancies.receipts.sent')} />}
      </ListRow>
      {isOwner && isUnpaid && (
        <MarkReceivedButton paymentId={id} label={t('tenancies.payments.markReceivedLabel', { title, date })} />
      )}
    </Column>
  );
}
