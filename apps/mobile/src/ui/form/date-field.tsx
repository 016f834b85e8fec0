import { getCalendarDate } from '@rental/domain/values';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useServices } from '../../data/use-runtime';
import { useFormat } from '../../i18n/use-format';
import type { FieldProps } from './field';
import { PickerField } from './picker-field';

interface DateFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Where the picker opens while the field is empty. Defaults to today. */
  initialDate?: string;
  invalidMessage?: string;
}

/** The form holds the date as `YYYY-MM-DD`. */
export function DateField<Values extends FieldValues>({ initialDate, ...props }: DateFieldProps<Values>): ReactNode {
  const { clock, locale } = useServices();
  return (
    <PickerField
      {...props}
      mode="date"
      formatValue={useFormat().formatDate}
      convertToDate={(value) => new Date(value ?? initialDate ?? getCalendarDate(clock.now(), locale.timeZone))}
      convertFromDate={(date) => date.toISOString().slice(0, 10)}
    />
  );
}
