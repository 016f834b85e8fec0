import type { Tenancy } from '@rental/domain/tenancies';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../ui/list-row';
import { useIsOwner } from '../../leases/use-party';
import { MoveOutSheet } from './move-out-sheet';

export function MoveOutRow({ tenancy }: { tenancy: Tenancy }): ReactNode {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const [isOpen, setIsOpen] = useState(false);
  if (!isOwner && tenancy.status === 'ended') {
    return null;
  }
  const ownerTitle = t(tenancy.moveOutDate ? 'tenancies.moveOut.correct' : 'tenancies.moveOut.record.title');
  return (
    <>
      <ListRow
        icon="exit-outline"
        title={isOwner ? ownerTitle : t('tenancies.moveOut.request.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MoveOutSheet tenancy={tenancy} onClose={() => setIsOpen(false)} />}
    </>
  );
}
