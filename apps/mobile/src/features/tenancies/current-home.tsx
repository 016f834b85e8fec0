import type { Payment, Tenancy } from '@rental/domain/tenancies';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../data/use-records';
import { Banner } from '../../ui/banner';
import { Card, RowGroup } from '../../ui/card';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { LoadingState } from '../../ui/loading-state';
import { Section } from '../../ui/section';
import { OpenIssuesSection } from '../conversations/open-issues-section';
import { ConditionReportsSection } from '../inspections/condition-reports-section';
import { RenewalSection } from '../leases/renewal-section';
import { TermRows } from '../leases/term-rows';
import { ListingRow } from '../listings/listing-row';
import { BalanceCard } from './balance-card';
import { PaymentRow } from './payment-row';
import { TenancyLinks } from './tenancy-links';
import { usePayments } from './use-payments';
import { VaultRow } from './vault-row';

const UNPAID_PREVIEW_COUNT = 3;

/** Keeps the last paid payment and the first few unpaid ones, in their order. */
function selectPreviewPayments(payments: Payment[]): Payment[] {
  const lastPaidPayment = payments.findLast((payment) => payment.balance <= 0);
  const unpaidPayments = payments.filter((payment) => payment.balance > 0).slice(0, UNPAID_PREVIEW_COUNT);
  return payments.filter((payment) => payment === lastPaidPayment || unpaidPayments.includes(payment));
}

export function CurrentHome({ tenancy, now }: { tenancy: Tenancy; now: Date }): ReactNode {
  const { t } = useTranslation();
  const listing = useRecord('listings', tenancy.listingId);
  const lease = useRecord('leases', tenancy.leaseId);
  const payments = usePayments(tenancy.id);

  if (!listing || !lease || !payments) {
    return <LoadingState />;
  }
  return (
    <>
      <Column>
        {tenancy.status === 'ended' && <Banner tone="neutral" message={t('tenancies.ended')} />}
        <BalanceCard tenancy={tenancy} payments={payments} now={now} />
        <RowGroup>
          <ListingRow
            listing={listing}
            title={tenancy.address}
            subtitle={listing.title}
            onPress={() => router.navigate(`/listings/${listing.id}`)}
          />
          <TenancyLinks tenancy={tenancy} />
          <VaultRow />
        </RowGroup>
      </Column>
      <RenewalSection tenancy={tenancy} />
      <ConditionReportsSection tenancy={tenancy} />
      <OpenIssuesSection listingId={tenancy.listingId} />
      <Section title={t('tenancies.payments.title')}>
        <RowGroup>
          {selectPreviewPayments(payments).map((payment) => (
            <PaymentRow key={payment.id} payment={payment} timeZone={tenancy.timeZone} now={now} />
          ))}
          <ListRow
            icon="list-outline"
            title={t('tenancies.payments.all')}
            onPress={() => router.navigate(`/tenancies/${tenancy.id}`)}
          />
        </RowGroup>
      </Section>
      <Section title={t('tenancies.home.terms')}>
        <Card>
          <TermRows lease={lease} />
        </Card>
      </Section>
    </>
  );
}
