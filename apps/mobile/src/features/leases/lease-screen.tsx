import type { Lease, LeaseStatus } from '@rental/domain/leases';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../data/use-records';
import { useRuntime } from '../../data/use-runtime';
import { Banner } from '../../ui/banner';
import { FallbackScreen } from '../../ui/fallback-screen';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import type { Tone } from '../../ui/tokens';
import { useMarkViewed } from '../applications/use-mark-viewed';
import { LeaseMenu } from './lease-menu';
import { LeaseSummaryCard } from './lease-summary-card';
import { LeaseTextCard } from './lease-text-card';
import { ScheduleCard } from './schedule-card';
import { SignatureCard } from './signature-card';
import { useLeaseAction } from './use-lease-action';
import { useParty } from './use-party';

const statusTones: Record<LeaseStatus, Tone> = {
  sent: 'warning',
  signed_by_renter: 'warning',
  fully_signed: 'accent',
  void: 'neutral',
};

function LeaseReview({ lease }: { lease: Lease }): ReactNode {
  const { id, status, renterName, ownerName } = lease;
  const { t } = useTranslation();
  const { sync } = useRuntime();
  const party = useParty();
  const action = useLeaseAction(lease);
  useMarkViewed(!lease[`${party}ViewedAt`], (api) => api.leases.markViewed({ id }));

  const isRenewalToCountersign = lease.previousLeaseId !== null && party === 'owner' && status === 'signed_by_renter';
  const statusKey = isRenewalToCountersign
    ? 'leases.renewal.toCountersign'
    : (`leases.status.${party}.${status}` as const);
  const statusBanner = <Banner tone={statusTones[status]} message={t(statusKey, { renterName, ownerName })} />;
  // A void lease says so in the footer, where it shows however far the text is scrolled.
  const isVoid = status === 'void';

  return (
    <Screen
      title={t(lease.previousLeaseId ? 'leases.renewal.title' : 'leases.title')}
      footer={
        isVoid ? (
          <>
            {statusBanner}
            {action}
          </>
        ) : (
          action
        )
      }
      onRefresh={sync.pull}
    >
      {!isVoid && statusBanner}
      <LeaseSummaryCard lease={lease} />
      <Section title={t('leases.sections.schedule')}>
        <ScheduleCard terms={lease} />
      </Section>
      <LeaseMenu lease={lease} />
      <Section title={t('leases.sections.text')}>
        <LeaseTextCard body={lease.body} />
      </Section>
      <Section title={t('leases.sections.signatures')}>
        <SignatureCard lease={lease} party="renter" />
        <SignatureCard lease={lease} party="owner" />
      </Section>
    </Screen>
  );
}

export function LeaseScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const lease = useRecord('leases', id);
  return lease ? <LeaseReview lease={lease} /> : <FallbackScreen isMissing={lease === null} />;
}
