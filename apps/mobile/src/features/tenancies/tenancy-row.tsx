import { getPaymentStatus, type Tenancy } from '@rental/domain/tenancies';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../data/use-user';
import { useFormat } from '../../i18n/use-format';
import { Avatar } from '../../ui/avatar';
import { ListRow } from '../../ui/list-row';
import { StatusChip } from '../../ui/status-chip';
import { paymentStatusTones } from './ledger/use-payment-status';

export function TenancyRow({ tenancy, now }: { tenancy: Tenancy; now: Date }): ReactNode {
  const { id, balance, nextDueDate, timeZone } = tenancy;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const name = useUser().role === 'renter' ? tenancy.ownerName : tenancy.renterName;
  const status = getPaymentStatus({ dueDate: nextDueDate, balance, timeZone, now });
  const statusText = t(`tenancies.list.balance.${balance < 0 ? 'credit' : status}`, { date: formatDate(nextDueDate) });
  return (
    <ListRow
      title={name}
      subtitle={tenancy.address}
      leading={<Avatar name={name} />}
      statusText={statusText}
      onPress={() => router.navigate(`/tenancies/${id}`)}
    >
      <StatusChip label={statusText} tone={paymentStatusTones[status]} />
    </ListRow>
  );
}
