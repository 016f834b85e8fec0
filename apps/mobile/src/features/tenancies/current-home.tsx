import type { Tenancy } from '@rental/domain/tenancies';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../data/use-records';
import { Card, RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { MessageRow } from '../conversations/message-row';
import { OpenIssuesSection } from '../conversations/open-issues-section';
import { VaultRow } from '../documents/vault-row';
import { TermRows } from '../leases/term-rows';
import { MoveOutRow } from './move-out/move-out-row';
import { TenancyOverview } from './tenancy-overview';

export function CurrentHome({ tenancy, now }: { tenancy: Tenancy; now: Date }): ReactNode {
  const { t } = useTranslation();
  const lease = useRecord('leases', tenancy.leaseId);
  return (
    <>
      <TenancyOverview tenancy={tenancy} now={now} />
      <OpenIssuesSection listingId={tenancy.listingId} />
      <Section title={t('tenancies.home.details')}>
        <RowGroup>
          <MessageRow thread={tenancy} recipientName={tenancy.ownerName} />
          <VaultRow />
          <ListRow
            icon="home-outline"
            title={t('tenancies.home.listing')}
            onPress={() => router.navigate(`/listings/${tenancy.listingId}`)}
          />
          <MoveOutRow tenancy={tenancy} />
        </RowGroup>
        {lease && (
          <Card>
            <TermRows lease={lease} />
          </Card>
        )}
      </Section>
    </>
  );
}
