import type { Tenancy } from '@rental/domain/tenancies';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { MessageRow } from '../conversations/message-row';
import { VaultRow } from '../documents/vault-row';
import { useCounterpartName, useParty } from '../leases/use-party';
import { MoveOutRow } from './move-out/move-out-row';
import { RelistRow } from './move-out/relist-row';

export function TenancyMenu({ tenancy }: { tenancy: Tenancy }): ReactNode {
  const { t } = useTranslation();
  const party = useParty();
  const counterpartName = useCounterpartName(tenancy);
  const listingPath = party === 'owner' ? `/my-listings/${tenancy.listingId}` : `/listings/${tenancy.listingId}`;

  return (
    <Section title={t(`tenancies.menu.title.${party}`)}>
      <RowGroup>
        <MessageRow thread={tenancy} recipientName={counterpartName} />
        {party === 'renter' && <VaultRow />}
        <ListRow icon="home-outline" title={t('tenancies.menu.listing')} onPress={() => router.navigate(listingPath)} />
        <MoveOutRow tenancy={tenancy} />
        {party === 'owner' && <RelistRow tenancy={tenancy} />}
      </RowGroup>
    </Section>
  );
}
