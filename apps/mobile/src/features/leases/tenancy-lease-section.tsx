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

function SignedLeaseRow({ tenancy, lease }: { tenancy: Tenancy; lease: Lease }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const start = formatDate(tenancy.startDate);
  const dates = tenancy.endDate
    ? t('leases.dateRange', { start, end: formatDate(tenancy.endDate) })
    : t('tenancies.openEnded', { start });
  const rent = formatMoney(calculateMonthlyTotal(lease), lease.currency);
  const dueDay = t('leases.dueDayValue', { count: lease.dueDay, ordinal: true });
  return (
    <ListRow
      icon="document-text-outline"
      title={t('tenancies.lease')}
      subtitle={`${dates}\n${rent} · ${dueDay}`}
      onPress={() => router.navigate(`/leases/${lease.id}`)}
    />
  );
}

/** Leads from a tenancy to its lease, that lease's PDF and its renewal. */
export function TenancyLeaseSection({ tenancy }: { tenancy: Tenancy }): ReactNode {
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
        <SignedLeaseRow tenancy={tenancy} lease={lease} />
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
