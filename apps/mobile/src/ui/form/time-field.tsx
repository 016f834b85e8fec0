import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TIME_OPTIONS, useFormat } from '../../i18n/use-format';
import type { FieldProps } from './field';
import { PickerField } from './picker-field';

// The picker works on instants, so the time is put on an arbitrary day.
function convertToInstant(time: string): string {
  return `2000-01-01T${time}:00Z`;
}

/** The form holds the time as `HH:MM`. */
export function TimeField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { formatInstant } = useFormat();
  return (
    <PickerField
      {...props}
      mode="time"
      formatValue={(time) => formatInstant(convertToInstant(time), { ...TIME_OPTIONS, timeZone: 'UTC' })}
      convertToDate={(time) => new Date(convertToInstant(time ?? '12:00'))}
      convertFromDate={(date) => date.toISOString().slice(11, 16)}
    />
  );
}
