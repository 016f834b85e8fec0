import { PdfPassword } from '@rental/domain/documents';
import { type } from '@rental/domain/values';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { PasswordField } from '../accounts/password-field';

const PasswordFields = type({ password: PdfPassword });

export function PdfPasswordForm({ onSubmit }: { onSubmit(password: string): void }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(PasswordFields, { password: '' });
  const submitPassword = form.handleSubmit(({ password }) => onSubmit(password));
  return (
    <>
      <PasswordField
        control={form.control}
        name="password"
        label={t('documents.upload.password')}
        hint={t('documents.upload.passwordHint')}
        autoComplete="off"
        onSubmit={submitPassword}
      />
      <Button variant="secondary" label={t('documents.upload.openPdf')} onPress={submitPassword} />
    </>
  );
}
