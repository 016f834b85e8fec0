import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Command } from '../../data/use-command';
import { Banner } from '../banner';
import { Button } from '../button';
import { ErrorBanner } from '../error-banner';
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
  const { t } = useTranslation();
  const { isSubmitted, errors } = useFormState({ control: form.control });
  const hasInvalidFields = isSubmitted && Object.keys(errors).length > 0;
  return (
    <>
      {hasInvalidFields ? (
        <Banner tone="danger" message={t('common.validation.summary')} />
      ) : (
        <ErrorBanner error={command.error} />
      )}
      <Button
        label={label}
        isBusy={command.isRunning}
        isDisabled={isDisabled}
        onPress={form.handleSubmit((values) => command.run(values))}
      />
    </>
  );
}
