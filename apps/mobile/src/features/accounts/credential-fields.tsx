import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../../ui/form/field';
import { TextField } from '../../ui/form/text-field';
import { spacing, textVariants } from '../../ui/tokens';
import { PasswordField } from './password-field';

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
      style={{ fontSize: textVariants.title.fontSize, letterSpacing: spacing.sm, textAlign: 'center' }}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: CredentialFieldProps<Values> & { onSubmit(): void },
): ReactNode {
  const { t } = useTranslation();
  return (
    <PasswordField
      {...props}
      label={t('accounts.newPassword')}
      hint={t('accounts.newPasswordHint')}
      autoComplete="new-password"
    />
  );
}
