import { canApplyApplicationEvent } from '@rental/domain/applications';
import { canApplyLeaseEvent, type Lease } from '@rental/domain/leases';
import { canRenewTenancy } from '@rental/domain/tenancies';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirstRecord, useRecord } from '../../data/use-records';
import { Button } from '../../ui/button';
import { SignButton } from './signing/sign-button';
import { useParty } from './use-party';

/** Returns the main action of the lease's screen, or null if it has none. */
export function useLeaseAction(lease: Lease): ReactNode {
  const { id, status, applicationId, previousLeaseId } = lease;
  const { t } = useTranslation();
  const party = useParty();
  const application = useRecord('applications', applicationId);
  // A tenancy stays on its previous lease if the renewal is void.
  const leaseId = status === 'void' ? (previousLeaseId ?? id) : id;
  const tenancy = useFirstRecord('tenancies', { where: { leaseId } });
  const isOwnVoidLease = status === 'void' && party === 'owner';

  if (canApplyLeaseEvent(status, `${party}Sign`)) {
    return <SignButton lease={lease} />;
  }
  if (isOwnVoidLease && application && canApplyApplicationEvent(application.status, 'offer')) {
    return <Button label={t('leases.offer.again')} onPress={() => router.replace(`/offer/${applicationId}`)} />;
  }
  if (isOwnVoidLease && tenancy && canRenewTenancy(tenancy)) {
    return <Button label={t('leases.offer.again')} onPress={() => router.replace(`/renew/${leaseId}`)} />;
  }
  if (tenancy) {
    return (
      <Button
        variant="secondary"
        label={t('leases.openTenancy')}
        onPress={() => router.navigate(`/tenancies/${tenancy.id}`)}
      />
    );
  }
  return null;
}
