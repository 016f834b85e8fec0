import { PasswordChange } from '@rental/domain/accounts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useServices } from '../../data/use-runtime';
import { EmptyState } from '../../ui/empty-state';
import { SubmitButton } from '../../ui/form/submit-button';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { useApplyNewPassword } from '../documents/lock/use-apply-new-password';
import { CodeConfirmationScreen } from './code-confirmation-screen';
import { CodeField, NewPasswordField } from './credential-fields';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { playSuccessHaptic } = useServices();
  const applyNewPassword = useApplyNewPassword();
  const form = useSchemaForm(PasswordChange, { code: '', password: '' });
  const save = useCommand(
    async (api, fields: PasswordChange) => {
      await api.accounts.changePassword(fields);
      await applyNewPassword(fields.password);
    },
    {
      onSuccess() {
        playSuccessHaptic();
        router.back();
      },
    },
  );
  return (
    <CodeConfirmationScreen
      title={t('accounts.password')}
      purpose="set_password"
      introduction={
        <EmptyState
          icon="key-outline"
          title={t('accounts.changePassword.title')}
          message={t('accounts.changePassword.message')}
        />
      }
      submitButton={<SubmitButton label={t('accounts.changePassword.submit')} form={form} command={save} />}
    >
      <CodeField control={form.control} name="code" />
      <NewPasswordField control={form.control} name="password" onSubmit={form.handleSubmit(save.run)} />
    </CodeConfirmationScreen>
  );
}
