import type { Tenancy } from '@rental/domain/tenancies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../ui/card';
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

  return (
    <Section title={t(`tenancies.menuTitle.${party}`)}>
      <RowGroup>
        <MessageRow thread={tenancy} recipientName={counterpartName} />
        {party === 'renter' && <VaultRow />}
        <MoveOutRow tenancy={tenancy} />
        {party === 'owner' && <RelistRow tenancy={tenancy} />}
      </RowGroup>
    </Section>
  );
}
