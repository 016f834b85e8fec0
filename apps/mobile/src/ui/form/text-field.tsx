import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './field';
import { Input, type InputProps } from './input';

interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values>, InputProps {
  /** Says what is expected when the text has the wrong form. */
  invalidMessage?: string;
}

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  const { control, name, hint, isOptional, invalidMessage, ...inputProps } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const { error, invalid } = fieldState;
  const message = (error?.type === 'invalid' && invalidMessage) || error?.message;
  return (
    <Field label={props.label} hint={hint} isOptional={isOptional} error={message}>
      <Input
        {...inputProps}
        ref={ref}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={invalid}
      />
    </Field>
  );
}
