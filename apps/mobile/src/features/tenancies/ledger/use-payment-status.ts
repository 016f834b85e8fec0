import { getPaymentStatus, type Payment, type PaymentStatus } from '@rental/domain/tenancies';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../../ui/tokens';

export const paymentStatusTones: Record<PaymentStatus, Tone> = { due: 'neutral', paid: 'accent', overdue: 'danger' };

export interface PaymentStatusProps {
  payment: Payment;
  timeZone: string;
  now: Date;
}

/** Returns the props of the payment's `StatusChip`. */
export function usePaymentStatus({ payment, timeZone, now }: PaymentStatusProps): { label: string; tone: Tone } {
  const { t } = useTranslation();
  const status = getPaymentStatus({ ...payment, timeZone, now });
  if (payment.isCancelled && status === 'paid') {
    return { label: t('tenancies.payments.status.cancelled'), tone: 'neutral' };
  }
  return { label: t(`tenancies.payments.status.${status}`), tone: paymentStatusTones[status] };
}
