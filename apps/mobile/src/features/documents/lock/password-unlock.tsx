import { getErrorCode } from '@rental/contract';
import { VaultCredentials } from '@rental/domain/documents';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../../data/use-records';
import { useRuntime } from '../../../data/use-runtime';
import { useUser } from '../../../data/use-user';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { ErrorBanner } from '../../../ui/error-banner';
import { TextField } from '../../../ui/form/text-field';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { useVaultLock } from './vault-lock-provider';
import { verifyVaultPassword } from './vault-password';

export function PasswordUnlock({ onNavigate }: { onNavigate?(): void }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const userId = useUser().id;
  const user = useRecord('users', userId);
  const form = useSchemaForm(VaultCredentials, { password: '' });
  const check = useMutation({
    mutationFn: (password: string) => verifyVaultPassword(runtime, userId, password),
    onSuccess: useVaultLock().unlock,
  });
  const submitPassword = form.handleSubmit(({ password }) => check.isPending || check.mutate(password));

  function openPasswordScreen(): void {
    onNavigate?.();
    router.navigate('/change-password');
  }

  if (user && !user.hasPassword) {
    return (
      <>
        <Banner tone="neutral" message={t('documents.lock.noPassword')} />
        <Button label={t('documents.lock.setPassword')} onPress={openPasswordScreen} />
      </>
    );
  }
  return (
    <>
      <TextField
        control={form.control}
        name="password"
        label={t('documents.lock.password')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submitPassword()}
      />
      {getErrorCode(check.error) === 'CREDENTIALS_INVALID' ? (
        <Banner tone="danger" message={t('documents.lock.wrongPassword')} />
      ) : (
        <ErrorBanner error={check.error} />
      )}
      <Button label={t('documents.lock.unlock')} isBusy={check.isPending} onPress={submitPassword} />
    </>
  );
}
