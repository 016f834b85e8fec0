import { DocumentFields, type Document } from '@rental/domain/documents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { ChoiceField } from '../../ui/form/choice-field';
import { FormSheet } from '../../ui/form/form-sheet';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { useCategoryOptions } from './use-category-options';

export function EditDocumentSheet({ document, onClose }: { document: Document; onClose(): void }): ReactNode {
  const { id, name, category } = document;
  const { t } = useTranslation();
  const categoryOptions = useCategoryOptions();
  const form = useSchemaForm(DocumentFields, { name, category });
  const save = useCommand((api, fields: DocumentFields) => api.documents.update({ id, ...fields }), {
    onSuccess: onClose,
  });
  return (
    <FormSheet title={t('documents.edit')} submitLabel={t('common.save')} form={form} command={save} onClose={onClose}>
      <TextField control={form.control} name="name" label={t('documents.name')} returnKeyType="done" />
      <ChoiceField control={form.control} name="category" label={t('documents.category')} options={categoryOptions} />
    </FormSheet>
  );
}
