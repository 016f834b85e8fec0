import { getPaymentStatus, type Payment, type PaymentStatus } from '@rental/domain/tenancies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useServices } from '../../data/use-runtime';
import { useUser } from '../../data/use-user';
import { useFormat } from '../../i18n/use-format';
import { ErrorBanner } from '../../ui/error-banner';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { StatusChip } from '../../ui/status-chip';
import { Text } from '../../ui/text';
import { spacing, type Tone } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const DAY_AND_MONTH: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short' };

export const paymentStatusTones: Record<PaymentStatus, Tone> = { due: 'neutral', paid: 'accent', overdue: 'danger' };

function MarkReceivedButton({ paymentId, label }: { paymentId: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const { createId, playSuccessHaptic } = useServices();
  const markReceived = useCommand((api) => api.tenancies.markReceived({ id: createId(), paymentId }), {
    onSuccess: () => playSuccessHaptic(),
  });
  const color = markReceived.isRunning ? 'neutral' : 'accent';
  return (
    <>
      <Touchable
        label={label}
        disabled={markReceived.isRunning}
        onPress={markReceived.run}
        style={{ alignSelf: 'flex-start', marginTop: -spacing.md }}
      >
        <Row gap="xs">
          <Icon name="checkmark-circle-outline" color={color} size={20} />
          <Text variant="label" color={color}>
            {t('tenancies.payments.markReceived')}
          </Text>
        </Row>
      </Touchable>
      <ErrorBanner error={markReceived.error} />
    </>
  );
}

export function PaymentRow({ payment, timeZone, now }: { payment: Payment; timeZone: string; now: Date }): ReactNode {
  const { periodStart, periodEnd, paidAt } = payment;
  const { t } = useTranslation();
  const { formatDate, formatInstantDate, formatMoney } = useFormat();
  const isOwner = useUser().role === 'professional';
  const status = getPaymentStatus({ ...payment, timeZone, now });
  const dueDate = formatDate(payment.dueDate);
  const title =
    periodStart && periodEnd
      ? t('tenancies.payments.rent', {
          start: formatDate(periodStart, DAY_AND_MONTH),
          end: formatDate(periodEnd, DAY_AND_MONTH),
        })
      : (payment.note ?? '');

  return (
    <Column gap="none">
      <ListRow
        title={title}
        subtitle={
          paidAt
            ? t('tenancies.payments.receivedOn', { date: formatInstantDate(paidAt) })
            : t('tenancies.payments.dueOn', { date: dueDate })
        }
        trailing={
          <Column gap="xs" align="flex-end">
            <Text variant="strong">{formatMoney(payment.amount, payment.currency)}</Text>
            <StatusChip label={t(`tenancies.payments.status.${status}`)} tone={paymentStatusTones[status]} />
          </Column>
        }
      />
      {isOwner && status !== 'paid' && (
        <MarkReceivedButton
          paymentId={payment.id}
          label={t('tenancies.payments.markReceivedLabel', { title, date: dueDate })}
        />
      )}
    </Column>
  );
}
