import { Registration } from '@rental/domain/accounts';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { Button } from '../../ui/button';
import { Field } from '../../ui/form/field';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Column } from '../../ui/layout';
import { RadioCard } from '../../ui/radio-card';
import { Screen } from '../../ui/screen';
import { SignInErrorBanner } from './sign-in-error-banner';

const roleOptions = [
  { role: 'renter', icon: 'home-outline' },
  { role: 'professional', icon: 'briefcase-outline' },
] as const;

interface RegistrationScreenProps {
  isBusy: boolean;
  error: unknown;
  onSubmit(registration: Registration): void;
}

export function RegistrationScreen({ isBusy, error, onSubmit }: RegistrationScreenProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control, handleSubmit } = useSchemaForm(Registration, { role: null, displayName: '', language });
  const { field, fieldState } = useController({ control, name: 'role' });

  const footer = (
    <>
      <SignInErrorBanner error={error} />
      <Button label={t('accounts.registration.submit')} isBusy={isBusy} onPress={handleSubmit(onSubmit)} />
    </>
  );
  return (
    <Screen title={t('accounts.registration.title')} footer={footer}>
      <Field label={t('accounts.registration.role')} error={fieldState.error?.message}>
        <Column role="radiogroup">
          {roleOptions.map(({ role, icon }) => (
            <RadioCard
              key={role}
              icon={icon}
              title={t(`accounts.registration.${role}`)}
              subtitle={t(`accounts.registration.${role}Hint`)}
              isSelected={field.value === role}
              onPress={() => field.onChange(role)}
            />
          ))}
        </Column>
      </Field>
      <TextField
        control={control}
        name="displayName"
        label={t('accounts.registration.name')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
      />
    </Screen>
  );
}
