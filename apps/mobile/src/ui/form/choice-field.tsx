import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChipGroup, type Option } from '../toggle-chip';
import { Field, type FieldProps } from './field';

export function ChoiceField<Values extends FieldValues>(
  props: FieldProps<Values> & { options: Option<unknown>[] },
): ReactNode {
  const { control, name, options, ...fieldText } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...fieldText} error={fieldState.error?.message}>
      <ChipGroup label={fieldText.label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
