import { DocumentFields, type Document } from '@rental/domain/documents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { ChoiceField } from '../../ui/form/choice-field';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useConfirmDiscard } from '../../ui/form/use-leave-guard';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Sheet } from '../../ui/sheet';
import { useCategoryOptions } from './use-category-options';

export function EditDocumentSheet({ document, onClose }: { document: Document; onClose(): void }): ReactNode {
  const { id, name, category } = document;
  const { t } = useTranslation();
  const categoryOptions = useCategoryOptions();
  const form = useSchemaForm(DocumentFields, { name, category });
  const confirmDiscard = useConfirmDiscard(form.formState.isDirty);
  const save = useCommand((api, fields: DocumentFields) => api.documents.update({ id, ...fields }), {
    onSuccess: onClose,
  });
  return (
    <Sheet title={t('documents.edit')} onClose={() => confirmDiscard(onClose)}>
      <TextField control={form.control} name="name" label={t('documents.name')} returnKeyType="done" />
      <ChoiceField control={form.control} name="category" label={t('documents.category')} options={categoryOptions} />
      <SubmitButton label={t('common.save')} form={form} command={save} />
    </Sheet>
  );
}
