import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import type { Command } from '../../data/use-command';
import { Button } from '../button';
import { FormErrorBanner } from './form-error-banner';
import type { Form } from './use-schema-form';

interface SubmitButtonProps<Output extends FieldValues> {
  label: string;
  form: Form<Output>;
  command: Command<NoInfer<Output>>;
  isDisabled?: boolean;
}

/** Validates `form` and runs `command` with its values. Shows above the button why either failed. */
export function SubmitButton<Output extends FieldValues>(props: SubmitButtonProps<Output>): ReactNode {
  const { label, form, command, isDisabled } = props;
  const { isSubmitted, errors } = useFormState({ control: form.control });
  const hasInvalidFields = isSubmitted && Object.keys(errors).length > 0;
  return (
    <>
      <FormErrorBanner hasInvalidFields={hasInvalidFields} error={command.error} />
      <Button
        label={label}
        isBusy={command.isRunning}
        isDisabled={isDisabled}
        onPress={form.handleSubmit((values) => command.run(values))}
      />
    </>
  );
}
