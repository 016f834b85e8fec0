import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../../ui/form/field';
import { TextField } from '../../ui/form/text-field';

type CredentialFieldProps<Values extends FieldValues> = Pick<FieldProps<Values>, 'control' | 'name'>;

export function CodeField<Values extends FieldValues>(props: CredentialFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      autoFocus
      label={t('accounts.code.label')}
      invalidMessage={t('accounts.code.invalid')}
      inputMode="numeric"
      autoComplete="one-time-code"
    />
  );
}

export function PasswordField<Values extends FieldValues>(
  props: CredentialFieldProps<Values> & { isNew?: boolean; onSubmit(): void },
): ReactNode {
  const { isNew, onSubmit, ...fieldProps } = props;
  const { t } = useTranslation();
  return (
    <TextField
      {...fieldProps}
      secureTextEntry
      label={t(isNew ? 'accounts.newPassword' : 'accounts.password')}
      hint={isNew ? t('accounts.newPasswordHint') : undefined}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      returnKeyType="go"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
