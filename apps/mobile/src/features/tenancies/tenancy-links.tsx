import type { Tenancy } from '@rental/domain/tenancies';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../data/use-user';
import { useFormat } from '../../i18n/use-format';
import { ListRow } from '../../ui/list-row';
import { MessageRow } from '../applications/message-row';

/** The rows that lead to the other party and to the lease. */
export function TenancyLinks({ tenancy }: { tenancy: Tenancy }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isRenter = useUser().role === 'renter';
  const start = formatDate(tenancy.startDate);
  return (
    <>
      <MessageRow thread={tenancy} recipientName={isRenter ? tenancy.ownerName : tenancy.renterName} />
      <ListRow
        icon="document-text-outline"
        title={t('tenancies.lease')}
        subtitle={
          tenancy.endDate
            ? t('leases.dateRange', { start, end: formatDate(tenancy.endDate) })
            : t('tenancies.openEnded', { start })
        }
        onPress={() => router.navigate(`/leases/${tenancy.leaseId}`)}
      />
    </>
  );
}
