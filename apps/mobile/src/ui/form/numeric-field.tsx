import type { AmountError } from '@rental/domain/values';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from './field';
import { Input } from './input';

interface NumericFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  unit?: string;
  decimalCount: number;
  parseText(text: string): { amount: number } | { error: AmountError };
  formatValue(value: number): string;
}

/** Keeps the text as typed. The form holds its number: null while it is empty, and NaN while it is not a number. */
export function NumericField<Values extends FieldValues>(props: NumericFieldProps<Values>): ReactNode {
  const { control, name, unit, decimalCount, parseText, formatValue, ...fieldText } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, onChange, onBlur } = field;
  const value: number | null = field.value ?? null;
  const formattedValue = value === null || Number.isNaN(value) ? '' : formatValue(value);
  const [text, setText] = useState(formattedValue);

  function convertToValue(typedText: string): number | null {
    const result = parseText(typedText);
    if ('amount' in result) {
      return result.amount;
    }
    return result.error === 'empty' ? null : NaN;
  }

  function changeText(typedText: string): void {
    setText(typedText);
    onChange(convertToValue(typedText));
  }

  // Show a value that the form set by itself, as on a reset.
  const [previousValue, setPreviousValue] = useState<number | null>(value);
  if (!Object.is(value, previousValue)) {
    setPreviousValue(value);
    setText(Object.is(value, convertToValue(text)) ? text : formattedValue);
  }

  // The same digits are another value in another unit, as 1400 is in euros and in yen.
  const previousUnitRef = useRef(unit);
  useEffect(() => {
    // Text that is not a number is lost when the field unmounts.
    const hasLostText = Number.isNaN(value) && text === '';
    if (previousUnitRef.current !== unit || hasLostText) {
      previousUnitRef.current = unit;
      onChange(convertToValue(text));
    }
  });

  const parseMessages: Record<AmountError, string> = {
    empty: t('common.validation.required'),
    invalid: t('common.validation.number'),
    too_large: t('common.validation.tooLarge'),
    too_many_decimals:
      decimalCount === 0
        ? t('common.validation.wholeNumber')
        : t('common.validation.decimals', { count: decimalCount }),
  };

  function getErrorMessage(): string | undefined {
    const result = parseText(text);
    if ('error' in result) {
      return parseMessages[result.error];
    }
    return result.amount === 0 ? t('common.validation.positive') : fieldState.error?.message;
  }

  return (
    <Field {...fieldText} error={fieldState.invalid ? getErrorMessage() : undefined}>
      <Input
        ref={ref}
        label={fieldText.label}
        unit={unit}
        inputMode={decimalCount === 0 ? 'numeric' : 'decimal'}
        value={text}
        onChangeText={changeText}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
      />
    </Field>
  );
}
