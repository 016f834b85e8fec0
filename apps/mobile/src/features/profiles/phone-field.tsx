import { formatPhoneNumber } from '@rental/domain/profiles';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from '../../ui/form/field';
import { Input } from '../../ui/form/input';
import { useDeviceCountry } from '../cities/use-device-country';

/** The form holds the number with its country code, and the field shows that form once it loses focus. */
export function PhoneField<Values extends FieldValues>({ control, name, label }: FieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const country = useDeviceCountry();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const { error, invalid } = fieldState;
  const [typedText, setTypedText] = useState<string>();

  return (
    <Field label={label} error={error?.type === 'invalid' ? t('profiles.phoneInvalid') : error?.message}>
      <Input
        ref={ref}
        label={label}
        inputMode="tel"
        autoComplete="tel"
        value={typedText ?? value}
        isInvalid={invalid}
        onChangeText={(text) => {
          setTypedText(text);
          onChange(formatPhoneNumber(text, country) ?? text);
        }}
        onBlur={() => {
          setTypedText(undefined);
          onBlur();
        }}
      />
    </Field>
  );
}
