import { canApplyLeaseEvent, getLeaseParty, type Lease, type LeaseStatus } from '@rental/domain/leases';
import { calculateMonthlyTotal } from '@rental/domain/listings';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord, useRecords } from '../../data/use-records';
import { useRuntime } from '../../data/use-runtime';
import { useUser } from '../../data/use-user';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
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
import { LeaseActions } from './lease-actions';
import { LeaseTextCard } from './lease-text-card';
import { ScheduleCard } from './schedule-card';
import { SignatureCard } from './signature-card';
import { SignButton } from './signing/sign-button';
import { TermRows } from './term-rows';

const statusTones: Record<LeaseStatus, Tone> = {
  sent: 'warning',
  signed_by_renter: 'warning',
  fully_signed: 'accent',
  void: 'neutral',
};

function LeaseReview({ lease }: { lease: Lease }): ReactNode {
  const { id, status, renterName, ownerName } = lease;
  const { t } = useTranslation();
  const party = getLeaseParty(lease, useUser().id);
  const tenancy = useRecords('tenancies', { where: { leaseId: id }, limit: 1 })?.[0];
  useMarkViewed(!lease[`${party}ViewedAt`], (api) => api.leases.markViewed({ id }));

  const isRenewalToCountersign = lease.previousLeaseId !== null && party === 'owner' && status === 'signed_by_renter';
  const statusKey = isRenewalToCountersign
    ? 'leases.renewal.toCountersign'
    : (`leases.status.${party}.${status}` as const);
  const footer = canApplyLeaseEvent(status, `${party}Sign`) ? (
    <SignButton lease={lease} />
  ) : (
    tenancy && (
      <Button
        variant="secondary"
        label={t('leases.openTenancy')}
        onPress={() => router.navigate(`/tenancies/${tenancy.id}`)}
      />
    )
  );
  return (
    <Screen
      title={t(lease.previousLeaseId ? 'leases.renewal.title' : 'leases.title')}
      footer={footer}
      onRefresh={useRuntime().sync.pull}
    >
      <Banner tone={statusTones[status]} message={t(statusKey, { renterName, ownerName })} />
      <Card>
        <Column gap="none">
          <RentText rent={calculateMonthlyTotal(lease)} currency={lease.currency} />
          <Text color="neutral">{lease.address}</Text>
        </Column>
        <Divider />
        <TermRows lease={lease} />
        <Divider />
        <DetailRow label={t('leases.parties.owner')} value={ownerName} />
        <DetailRow label={t('leases.parties.renter')} value={renterName} />
      </Card>
      <Section title={t('leases.sections.schedule')}>
        <ScheduleCard terms={lease} />
      </Section>
      <LeaseActions lease={lease} party={party} />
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
