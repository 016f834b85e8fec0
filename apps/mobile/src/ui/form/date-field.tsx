import { getCalendarDate } from '@rental/domain/values';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useServices } from '../../data/use-runtime';
import { useFormat } from '../../i18n/use-format';
import { Field, type FieldProps } from './field';
import { PickerButton } from './input';

interface DateFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Where the picker opens while the field is empty. Defaults to today. */
  initialDate?: string;
}

/** The form holds the date as `YYYY-MM-DD`. */
export function DateField<Values extends FieldValues>(props: DateFieldProps<Values>): ReactNode {
  const { control, name, initialDate, ...fieldText } = props;
  const { t } = useTranslation();
  const { DatePicker, clock, locale } = useServices();
  const { formatDate } = useFormat();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Field {...fieldText} error={fieldState.error?.message}>
      <PickerButton
        label={fieldText.label}
        valueText={field.value ? formatDate(field.value) : undefined}
        placeholder={t('common.choose')}
        icon="calendar-outline"
        isInvalid={fieldState.invalid}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
      />
      {isOpen && (
        <DatePicker
          label={t('common.picker', { label: fieldText.label })}
          mode="date"
          value={new Date(field.value ?? initialDate ?? getCalendarDate(clock.now(), locale.timeZone))}
          onChange={(date) => {
            field.onChange(date.toISOString().slice(0, 10));
            field.onBlur();
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
