import { addMonths, getCalendarDate } from '@rental/domain/values';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordCount } from '../../../data/use-records';
import { useFormat } from '../../../i18n/use-format';
import { AmountRow } from '../../../ui/amount-row';
import { Column } from '../../../ui/layout';
import { StatusChip } from '../../../ui/status-chip';
import { useIsOwner } from '../../leases/use-party';
import { MarkReceivedButton } from './mark-received-button';
import { usePaymentStatus, type PaymentStatusProps } from './use-payment-status';
import { usePaymentTitle } from './use-payment-title';

export function PaymentRow(props: PaymentStatusProps): ReactNode {
  const { id, amount, balance, currency, dueDate, isCancelled } = props.payment;
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const isOwner = useIsOwner();
  const title = usePaymentTitle(props.payment);
  const status = usePaymentStatus(props);
  const hasReceipt = Boolean(useRecordCount('receipts', { paymentId: id }));
  const isUnpaid = balance > 0;
  const isDueWithinMonth = dueDate <= addMonths(getCalendarDate(props.now, props.timeZone), 1);
  const date = formatDate(dueDate);
  const amountText = formatMoney(isUnpaid ? balance : amount, currency);
  const paidAmounts = { paid: formatMoney(amount - balance, currency), total: formatMoney(amount, currency) };

  return (
    <Column gap="none">
      <AmountRow
        title={title}
        subtitle={
          isUnpaid && balance < amount
            ? t('tenancies.payments.partlyPaid', { date, ...paidAmounts })
            : t('tenancies.payments.dueOn', { date })
        }
        amountText={amountText}
        isCancelled={isCancelled}
        status={status}
        onPress={() => router.navigate(`/payments/${id}`)}
      >
        {isUnpaid && hasReceipt && <StatusChip tone="warning" icon="attach" label={t('tenancies.receipts.attached')} />}
      </AmountRow>
      {isOwner && isUnpaid && isDueWithinMonth && (
        <MarkReceivedButton paymentId={id} label={t('tenancies.payments.markReceivedLabel', { title, date })} />
      )}
    </Column>
  );
}
