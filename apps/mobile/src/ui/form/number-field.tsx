import { parseFixedPoint } from '@rental/domain/values';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useServices } from '../../data/use-runtime';
import { useFormat } from '../../i18n/use-format';
import type { FieldProps } from './field';
import { NumericField } from './numeric-field';

interface NumberFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  decimalCount?: number;
  unit?: string;
  /** The form's value is the typed number times this factor. */
  unitFactor?: number;
}

export function NumberField<Values extends FieldValues>(props: NumberFieldProps<Values>): ReactNode {
  const { decimalCount = 0, unitFactor = 1, ...fieldProps } = props;
  const { languageTag } = useServices().locale;
  const { formatNumber } = useFormat();
  return (
    <NumericField
      {...fieldProps}
      decimalCount={decimalCount}
      formatValue={(value) =>
        formatNumber(value / unitFactor, { useGrouping: false, maximumFractionDigits: decimalCount })
      }
      parseText={(text) => {
        const result = parseFixedPoint(text, decimalCount, languageTag);
        return 'amount' in result ? { amount: (result.amount / 10 ** decimalCount) * unitFactor } : result;
      }}
    />
  );
}
