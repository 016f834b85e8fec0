import { canApplyLeaseEvent, type Lease, type LeaseParty } from '@rental/domain/leases';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { RowGroup } from '../../ui/card';
import { ErrorBanner } from '../../ui/error-banner';
import { ListRow } from '../../ui/list-row';
import { useConfirm } from '../../ui/use-confirm';
import { MessageRow } from '../conversations/message-row';
import { LeasePdfRow } from './pdf-row';

export function LeaseActions({ lease, party }: { lease: Lease; party: LeaseParty }): ReactNode {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const cancelAction = party === 'renter' ? 'decline' : 'void';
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
        <MessageRow thread={lease} recipientName={party === 'renter' ? lease.ownerName : lease.renterName} />
        {canApplyLeaseEvent(lease.status, 'void') && (
          <ListRow
            isDestructive
            icon="close-circle-outline"
            title={question.confirmLabel}
            trailing={null}
            onPress={() => confirmAction(question, cancel.run)}
          />
        )}
      </RowGroup>
      <ErrorBanner error={cancel.error} />
    </>
  );
}
