import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../data/use-runtime';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { ErrorBanner } from '../../../ui/error-banner';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { PasswordUnlock } from './password-unlock';
import { useVaultLock } from './vault-lock-provider';

function BiometricUnlock({ shouldPrompt }: { shouldPrompt: boolean }): ReactNode {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const { unlock } = useVaultLock();
  const prompt = useMutation({
    mutationFn: () =>
      biometrics.authenticate({ promptMessage: t('documents.lock.prompt'), cancelLabel: t('common.cancel') }),
    onSuccess: (isAuthenticated) => isAuthenticated && unlock(),
  });
  const showPrompt = prompt.mutate;

  useEffect(() => {
    if (shouldPrompt) {
      showPrompt();
    }
  }, [shouldPrompt, showPrompt]);

  return (
    <>
      <ErrorBanner error={prompt.error} />
      <Button icon="finger-print" label={t('documents.lock.unlock')} isBusy={prompt.isPending} onPress={showPrompt} />
    </>
  );
}

interface UnlockPanelProps {
  /** Shows the system prompt without a tap. */
  shouldPrompt: boolean;
  /** For a panel that shares its screen with other content. */
  isCompact?: boolean;
  /** Runs before another screen opens, so that a sheet can close itself. */
  onNavigate?(): void;
}

export function UnlockPanel({ shouldPrompt, isCompact, onNavigate }: UnlockPanelProps): ReactNode {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const { data: isEnrolled, isPending } = useQuery({
    queryKey: ['biometrics'],
    queryFn: () => biometrics.isEnrolled(),
  });
  const title = t('documents.lock.title');
  const message = t('documents.lock.message');
  return (
    <Column>
      {isCompact ? (
        <ListRow icon="lock-closed-outline" title={title} subtitle={message} />
      ) : (
        <EmptyState icon="lock-closed-outline" title={title} message={message} />
      )}
      {isEnrolled && <BiometricUnlock shouldPrompt={shouldPrompt} />}
      {!isEnrolled && !isPending && <PasswordUnlock onNavigate={onNavigate} />}
    </Column>
  );
}
