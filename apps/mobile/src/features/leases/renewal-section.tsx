import { canApplyLeaseEvent, getLeaseParty, PENDING_LEASE_STATUSES, type Lease } from '@rental/domain/leases';
import { calculateMonthlyTotal } from '@rental/domain/listings';
import { canRenewTenancy, type Tenancy } from '@rental/domain/tenancies';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord, useRecords } from '../../data/use-records';
import { useUser } from '../../data/use-user';
import { useFormat } from '../../i18n/use-format';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { StatusChip } from '../../ui/status-chip';
import { LeasePdfRow } from './pdf-row';

function PendingRenewalRow({ renewal }: { renewal: Lease }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const canSign = canApplyLeaseEvent(renewal.status, `${getLeaseParty(renewal, useUser().id)}Sign`);
  const statusText = t(canSign ? 'leases.renewal.toSign' : 'leases.renewal.waiting');
  const rent = formatMoney(calculateMonthlyTotal(renewal), renewal.currency);
  return (
    <ListRow
      icon="refresh-outline"
      title={t('leases.renewal.review')}
      subtitle={t('leases.renewal.summary', { rent, start: formatDate(renewal.startDate) })}
      statusText={statusText}
      onPress={() => router.navigate(`/leases/${renewal.id}`)}
    >
      <StatusChip tone="warning" label={statusText} />
    </ListRow>
  );
}

/** Leads from a tenancy to the PDF of its lease and to its renewal. */
export function RenewalSection({ tenancy }: { tenancy: Tenancy }): ReactNode {
  const { t } = useTranslation();
  const isOwner = useUser().id === tenancy.ownerId;
  const lease = useRecord('leases', tenancy.leaseId);
  const renewals = useRecords('leases', {
    where: { previousLeaseId: tenancy.leaseId, status: PENDING_LEASE_STATUSES },
    limit: 1,
  });
  if (!lease || !renewals) {
    return null;
  }
  const [renewal] = renewals;
  return (
    <Section title={t('leases.title')}>
      <RowGroup>
        <LeasePdfRow lease={lease} />
        {renewal && <PendingRenewalRow renewal={renewal} />}
        {!renewal && isOwner && canRenewTenancy(tenancy) && (
          <ListRow
            icon="refresh-outline"
            title={t('leases.renewal.offer')}
            subtitle={t('leases.renewal.offerHint')}
            onPress={() => router.navigate(`/renew/${lease.id}`)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
