import { canApplyLeaseEvent, type Lease } from '@rental/domain/leases';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { RowGroup } from '../../ui/card';
import { DestructiveRow } from '../../ui/destructive-action';
import { ErrorBanner } from '../../ui/error-banner';
import { ListRow } from '../../ui/list-row';
import { MessageRow } from '../conversations/message-row';
import { LeasePdfRow } from './pdf-row';
import { useCounterpartName, useIsOwner } from './use-party';

export function LeaseMenu({ lease }: { lease: Lease }): ReactNode {
  const { t } = useTranslation();
  const counterpartName = useCounterpartName(lease);
  const cancelAction = useIsOwner() ? 'void' : 'decline';
  const cancel = useCommand((api) => api.leases[cancelAction]({ id: lease.id }));
  const question = t(lease.previousLeaseId ? `leases.renewal.${cancelAction}` : `leases.${cancelAction}`, {
    returnObjects: true,
  });
  return (
    <>
      <RowGroup>
        <LeasePdfRow lease={lease} />
        {lease.previousLeaseId !== null && (
          <ListRow
            icon="time-outline"
            title={t('leases.renewal.previous')}
            onPress={() => router.push(`/leases/${lease.previousLeaseId}`)}
          />
        )}
        <MessageRow thread={lease} recipientName={counterpartName} />
        {canApplyLeaseEvent(lease.status, 'void') && (
          <DestructiveRow icon="close-circle-outline" question={question} command={cancel} />
        )}
      </RowGroup>
      <ErrorBanner error={cancel.error} />
    </>
  );
}
