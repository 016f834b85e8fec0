import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useServices } from '../../data/use-runtime';
import { Field, type FieldProps } from './field';
import { PickerButton } from './input';

interface PickerFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  mode: 'date' | 'time';
  /** Says what is expected when the schema refuses the value. */
  invalidMessage?: string;
  formatValue(value: string): string;
  convertToDate(value: string | null): Date;
  convertFromDate(date: Date): string;
}

/** A field that opens the system's date or time picker. */
export function PickerField<Values extends FieldValues>(props: PickerFieldProps<Values>): ReactNode {
  const { control, name, mode, invalidMessage, formatValue, convertToDate, convertFromDate, ...fieldText } = props;
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Field {...fieldText} error={(fieldState.error?.type === 'invalid' && invalidMessage) || fieldState.error?.message}>
      <PickerButton
        label={fieldText.label}
        valueText={field.value ? formatValue(field.value) : undefined}
        placeholder={t('common.choose')}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        isInvalid={fieldState.invalid}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
      />
      {isOpen && (
        <DatePicker
          label={t('common.picker', { label: fieldText.label })}
          mode={mode}
          value={convertToDate(field.value)}
          onChange={(date) => {
            field.onChange(convertFromDate(date));
            field.onBlur();
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
