import { PENDING_LEASE_STATUSES } from '@rental/domain/leases';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirstRecord } from '../../data/use-records';
import { Button } from '../../ui/button';

/** Opens the one first lease of an application that is not void. */
export function OpenLeaseButton({ applicationId }: { applicationId: string }): ReactNode {
  const { t } = useTranslation();
  const lease = useFirstRecord('leases', {
    where: { applicationId, previousLeaseId: null, status: [...PENDING_LEASE_STATUSES, 'fully_signed'] },
  });
  return lease ? <Button label={t('leases.review')} onPress={() => router.navigate(`/leases/${lease.id}`)} /> : null;
}
