import { Registration } from '@rental/domain/accounts';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { Field } from '../../ui/form/field';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Touchable } from '../../ui/touchable';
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
            <Touchable
              key={role}
              role="radio"
              label={t(`accounts.registration.${role}`)}
              aria-checked={field.value === role}
              onPress={() => field.onChange(role)}
            >
              <RowGroup>
                <ListRow
                  icon={icon}
                  title={t(`accounts.registration.${role}`)}
                  subtitle={t(`accounts.registration.${role}Hint`)}
                  trailing={
                    <Icon name={field.value === role ? 'radio-button-on' : 'radio-button-off'} color="accent" />
                  }
                />
              </RowGroup>
            </Touchable>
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
