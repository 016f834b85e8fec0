import { getPaymentStatus, type Tenancy } from '@rental/domain/tenancies';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Avatar } from '../../ui/avatar';
import { ListRow } from '../../ui/list-row';
import { StatusChip } from '../../ui/status-chip';
import { useCounterpartName } from '../leases/use-party';
import { paymentStatusTones } from './ledger/use-payment-status';

function useMoveOutText({ status, requestedMoveOutDate, moveOutDate }: Tenancy): string | null {
  const { t } = useTranslation();
  const { formatDate } = useFormat();

  if (requestedMoveOutDate) {
    return t('tenancies.moveOut.requestedLabel');
  }
  return status === 'active' && moveOutDate ? t('tenancies.list.movingOut', { date: formatDate(moveOutDate) }) : null;
}

export function TenancyRow({ tenancy, now }: { tenancy: Tenancy; now: Date }): ReactNode {
  const { id, balance, nextDueDate, timeZone } = tenancy;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const name = useCounterpartName(tenancy);
  const moveOutText = useMoveOutText(tenancy);
  const status = getPaymentStatus({ dueDate: nextDueDate, balance, timeZone, now });
  const statusText = t(`tenancies.list.balance.${balance < 0 ? 'credit' : status}`, { date: formatDate(nextDueDate) });
  return (
    <ListRow
      title={name}
      subtitle={tenancy.address}
      leading={<Avatar name={name} />}
      statusText={[statusText, moveOutText].filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/tenancies/${id}`)}
    >
      <StatusChip label={statusText} tone={paymentStatusTones[status]} />
      {moveOutText !== null && <StatusChip label={moveOutText} tone="warning" />}
    </ListRow>
  );
}
