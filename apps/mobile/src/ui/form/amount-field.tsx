import { convertToMajorUnits, getCurrencyDecimalCount, parseAmount } from '@rental/domain/values';
import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useServices } from '../../data/use-runtime';
import { useFormat } from '../../i18n/use-format';
import type { FieldProps } from './field';
import { NumericField } from './numeric-field';

// The digits of a larger amount are hard to count, so the field repeats it with group separators.
const MIN_REPEATED_MAJOR_UNITS = 100_000;

/** The form holds the amount in minor units of `currency`. */
export function AmountField<Values extends FieldValues>(props: FieldProps<Values> & { currency: string }): ReactNode {
  const { currency, ...fieldProps } = props;
  const { languageTag } = useServices().locale;
  const { formatMoney, formatNumber } = useFormat();
  const value: number = useWatch({ control: props.control, name: props.name }) ?? 0;
  const isLarge = convertToMajorUnits(value, currency) >= MIN_REPEATED_MAJOR_UNITS;
  const decimalCount = getCurrencyDecimalCount(currency);

  function formatAmount(amount: number): string {
    const majorUnits = convertToMajorUnits(amount, currency);
    const minimumFractionDigits = Number.isInteger(majorUnits) ? 0 : decimalCount;
    return formatNumber(majorUnits, { useGrouping: false, minimumFractionDigits });
  }

  return (
    <NumericField
      {...fieldProps}
      hint={isLarge ? [formatMoney(value, currency), props.hint].filter(Boolean).join('\n') : props.hint}
      unit={currency}
      decimalCount={decimalCount}
      formatValue={formatAmount}
      parseText={(text) => parseAmount({ text, currency, locale: languageTag })}
    />
  );
}
