import type { Lease } from '@rental/domain/leases';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../../data/use-records';
import { useIsOnline } from '../../../data/use-runtime';
import { useUser } from '../../../data/use-user';
import { Button } from '../../../ui/button';
import { OfflineNotice } from '../../../ui/offline-notice';
import { SignSheet } from './sign-sheet';

export function SignButton({ lease }: { lease: Lease }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const savedSignature = useRecord('savedSignatures', useUser().id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <OfflineNotice />
      <Button
        icon="create-outline"
        label={t('leases.signing.action')}
        isDisabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && savedSignature !== undefined && (
        <SignSheet lease={lease} savedSignature={savedSignature} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
