import type { Lease, LeaseStatus } from '@rental/domain/leases';
import { calculateMonthlyTotal } from '@rental/domain/listings';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../data/use-records';
import { useRuntime } from '../../data/use-runtime';
import { useFormat } from '../../i18n/use-format';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { DetailRow } from '../../ui/detail-row';
import { Divider } from '../../ui/divider';
import { FallbackScreen } from '../../ui/fallback-screen';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/tokens';
import { useMarkViewed } from '../applications/use-mark-viewed';
import { RentText } from '../listings/rent-text';
import { LeaseMenu } from './lease-menu';
import { LeaseTextCard } from './lease-text-card';
import { ScheduleCard } from './schedule-card';
import { SignatureCard } from './signature-card';
import { TermRows } from './term-rows';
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
  const { formatMoney } = useFormat();
  const { sync } = useRuntime();
  const party = useParty();
  const action = useLeaseAction(lease);
  useMarkViewed(!lease[`${party}ViewedAt`], (api) => api.leases.markViewed({ id }));

  const isRenewalToCountersign = lease.previousLeaseId !== null && party === 'owner' && status === 'signed_by_renter';
  const statusKey = isRenewalToCountersign
    ? 'leases.renewal.toCountersign'
    : (`leases.status.${party}.${status}` as const);
  return (
    <Screen
      title={t(lease.previousLeaseId ? 'leases.renewal.title' : 'leases.title')}
      footer={action}
      onRefresh={sync.pull}
    >
      <Banner tone={statusTones[status]} message={t(statusKey, { renterName, ownerName })} />
      <Card>
        <Column gap="none">
          <RentText rent={calculateMonthlyTotal(lease)} currency={lease.currency} />
          <Text color="neutral">{lease.address}</Text>
        </Column>
        <Divider />
        <TermRows lease={lease} />
        <DetailRow
          label={t(lease.previousLeaseId ? 'leases.renewal.deposit' : 'listings.fields.deposit')}
          value={formatMoney(lease.deposit, lease.currency)}
        />

        <Divider />
        <DetailRow label={t('leases.parties.owner')} value={ownerName} />
        <DetailRow label={t('leases.parties.renter')} value={renterName} />
      </Card>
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
