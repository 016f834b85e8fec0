import { canApplyLeaseEvent, type Lease } from '@rental/domain/leases';
import { calculateMonthlyTotal } from '@rental/domain/listings';
import { canRenewTenancy, findCurrentLease, type Tenancy } from '@rental/domain/tenancies';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Card, RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { StatusChip } from '../../ui/status-chip';
import { usePropertyDate } from '../tenancies/use-property-date';
import { LeasePdfRow } from './pdf-row';
import { TermRows } from './term-rows';
import { useIsOwner, useParty } from './use-party';
import { useTenancyLeases } from './use-tenancy-leases';

function RenewalRow({ renewal, moveOutDate }: { renewal: Lease; moveOutDate: string | null }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const canSign = canApplyLeaseEvent(renewal.status, `${useParty()}Sign`);
  const isPending = renewal.status !== 'fully_signed';
  const pendingText = t(canSign ? 'leases.renewal.toSign' : 'leases.renewal.waiting');
  const rent = formatMoney(calculateMonthlyTotal(renewal), renewal.currency);
  const summary = t('leases.renewal.summary', { rent, start: formatDate(renewal.startDate) });
  const isAfterMoveOut = moveOutDate !== null && renewal.startDate > moveOutDate;

  return (
    <ListRow
      icon="refresh-outline"
      title={t(isPending ? 'leases.renewal.review' : 'leases.renewal.signed')}
      subtitle={isAfterMoveOut ? t('leases.renewal.afterMoveOut') : summary}
      statusText={isPending ? pendingText : undefined}
      onPress={() => router.navigate(`/leases/${renewal.id}`)}
    >
      {isPending && <StatusChip tone="warning" label={pendingText} />}
    </ListRow>
  );
}

/** Shows the terms that apply today, and leads to their lease, its PDF and its renewals. */
export function TenancyLeaseSection({ tenancy }: { tenancy: Tenancy }): ReactNode {
  const { startDate, endDate } = tenancy;
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const leases = useTenancyLeases(tenancy);
  const currentLease = findCurrentLease(leases, tenancy, usePropertyDate(tenancy));

  if (!currentLease) {
    return null;
  }
  const renewals = leases.filter((lease) => lease.startDate > currentLease.startDate);
  const hasPendingRenewal = renewals.some(({ status }) => status !== 'fully_signed');

  return (
    <Section title={t('leases.title')}>
      <Card>
        <TermRows lease={{ ...currentLease, startDate, endDate }} />
      </Card>
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          title={t('leases.signed')}
          onPress={() => router.navigate(`/leases/${currentLease.id}`)}
        />
        <LeasePdfRow lease={currentLease} />
        {renewals.map((renewal) => (
          <RenewalRow key={renewal.id} renewal={renewal} moveOutDate={tenancy.moveOutDate} />
        ))}
        {isOwner && !hasPendingRenewal && canRenewTenancy(tenancy) && (
          <ListRow
            icon="add"
            title={t('leases.renewal.offer')}
            subtitle={t('leases.renewal.offerHint')}
            onPress={() => router.navigate(`/renew/${tenancy.leaseId}`)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
