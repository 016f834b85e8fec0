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
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { PasswordField } from '../../accounts/password-field';
import { useVaultLock } from './vault-lock-provider';
import { verifyVaultPassword } from './vault-password';

export function PasswordUnlock({ onNavigate }: { onNavigate?(): void }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const userId = useUser().id;
  const user = useRecord('users', userId);
  const { unlock } = useVaultLock();
  const form = useSchemaForm(VaultCredentials, { password: '' });
  const check = useMutation({
    mutationFn: (password: string) => verifyVaultPassword(runtime, userId, password),
    onSuccess: unlock,
  });
  const submitPassword = form.handleSubmit(({ password }) => {
    if (!check.isPending) {
      check.mutate(password);
    }
  });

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
      <PasswordField
        control={form.control}
        name="password"
        label={t('documents.lock.password')}
        autoComplete="current-password"
        onSubmit={submitPassword}
      />
      {getErrorCode(check.error) === 'CREDENTIALS_INVALID' ? (
        <Banner tone="danger" message={t('documents.lock.wrongPassword')} />
      ) : (
        <ErrorBanner error={check.error} />
      )}
      <Button label={t('documents.lock.unlock')} isBusy={check.isPending} onPress={submitPassword} />
      <Button variant="plain" label={t('documents.lock.forgotPassword')} onPress={openPasswordScreen} />
    </>
  );
}
