import { PENDING_LEASE_STATUSES } from '@rental/domain/leases';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirstRecord, useRecords } from '../../data/use-records';
import { useRuntime } from '../../data/use-runtime';
import { RowGroup } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { FallbackScreen } from '../../ui/fallback-screen';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useCurrentTime } from '../../ui/use-current-time';
import { ReportIssueButton } from '../conversations/report-issue-button';
import { VaultRow } from '../documents/vault-row';
import { NotificationsButton } from '../notifications/notifications-button';
import { TenancyOverview } from './tenancy-overview';
import { TenancyRow } from './tenancy-row';

function EmptyHome(): ReactNode {
  const { t } = useTranslation();
  const pendingLease = useFirstRecord('leases', { where: { status: PENDING_LEASE_STATUSES } });
  const action = pendingLease
    ? { label: t('leases.review'), onPress: () => router.navigate(`/leases/${pendingLease.id}`) }
    : { label: t('applications.empty.action'), onPress: () => router.navigate('/matches') };

  return (
    <>
      <EmptyState
        icon="home-outline"
        title={t('tenancies.home.emptyTitle')}
        message={t('tenancies.home.emptyMessage')}
        action={action}
      />
      <RowGroup>
        <VaultRow />
      </RowGroup>
    </>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useRuntime();
  const now = useCurrentTime();
  const tenancies = useRecords('tenancies', { orderBy: 'startDate' });

  if (!tenancies) {
    return <FallbackScreen title={t('navigation.tabs.home')} />;
  }
  // A renter who has signed for the next home still lives in the earlier one.
  const currentTenancy = tenancies.find(({ status }) => status === 'active') ?? tenancies.at(-1);
  const otherTenancies = tenancies.filter((tenancy) => tenancy !== currentTenancy);
  return (
    <Screen
      title={t('navigation.tabs.home')}
      headerAction={<NotificationsButton />}
      footer={currentTenancy?.status === 'active' && <ReportIssueButton listingId={currentTenancy.listingId} />}
      onRefresh={sync.pull}
    >
      {currentTenancy ? <TenancyOverview key={currentTenancy.id} tenancy={currentTenancy} now={now} /> : <EmptyHome />}
      {otherTenancies.length > 0 && (
        <Section title={t('tenancies.home.others')}>
          <RowGroup>
            {otherTenancies.map((tenancy) => (
              <TenancyRow key={tenancy.id} tenancy={tenancy} now={now} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
