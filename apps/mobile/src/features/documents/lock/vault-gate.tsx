import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { ProtectedView } from './screen-protection';
import { UnlockPanel } from './unlock-panel';
import { useHasBeenUnlocked } from './use-has-been-unlocked';
import { useVaultLock } from './vault-lock-provider';

/** Shows the lock screen in place of `children`, which are a whole screen, while the Vault is locked. */
export function VaultGate({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { isUnlocked } = useVaultLock();
  const hasBeenUnlocked = useHasBeenUnlocked();
  const isFocused = useIsFocused();
  if (isUnlocked) {
    return <ProtectedView>{children}</ProtectedView>;
  }
  return (
    <Screen title={title ?? t('documents.vault.title')}>
      <Column justify="center" style={{ flexGrow: 1 }}>
        <UnlockPanel shouldPrompt={isFocused && !hasBeenUnlocked} />
      </Column>
    </Screen>
  );
}
