import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import type { Command } from '../../data/use-command';
import { Sheet } from '../sheet';
import { SubmitButton } from './submit-button';
import { useConfirmDiscard } from './use-leave-guard';
import type { Form } from './use-schema-form';

interface FormSheetProps<Output extends FieldValues> {
  title: string;
  submitLabel: string;
  form: Form<Output>;
  command: Command<NoInfer<Output>>;
  onClose(): void;
  children: ReactNode;
}

/** A sheet with a short form. It asks before it discards changes. */
export function FormSheet<Output extends FieldValues>(props: FormSheetProps<Output>): ReactNode {
  const { title, submitLabel, form, command, onClose, children } = props;
  const confirmDiscard = useConfirmDiscard(useFormState({ control: form.control }).isDirty);
  return (
    <Sheet
      title={title}
      onClose={() => confirmDiscard(onClose)}
      footer={<SubmitButton label={submitLabel} form={form} command={command} />}
    >
      {children}
    </Sheet>
  );
}
