import { getStarterTemplate, TemplateFields, type LeaseTemplate } from '@rental/domain/leases';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { useRecord } from '../../../data/use-records';
import { useServices } from '../../../data/use-runtime';
import { useLanguage } from '../../../i18n/use-language';
import { IconButton } from '../../../ui/button';
import { ErrorBanner } from '../../../ui/error-banner';
import { FallbackScreen } from '../../../ui/fallback-screen';
import { SubmitButton } from '../../../ui/form/submit-button';
import { TextField } from '../../../ui/form/text-field';
import { useLeaveGuard } from '../../../ui/form/use-leave-guard';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { Column } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { useConfirm } from '../../../ui/use-confirm';
import { LocaleField } from './locale-field';
import { TemplateTextField } from './template-text-field';

interface TemplateEditorProps {
  template: LeaseTemplate;
  isNew?: boolean;
}

function TemplateEditor({ template: { id, ...fields }, isNew }: TemplateEditorProps): ReactNode {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const form = useSchemaForm(TemplateFields, fields);
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  function closeEditor(): void {
    allowLeaving();
    router.dismissTo('/lease-templates');
  }

  const save = useCommand((api, values: TemplateFields) => api.leases.saveTemplate({ ...values, id }), {
    onSuccess: closeEditor,
  });
  const deletion = useCommand((api) => api.leases.deleteTemplate({ id }), { onSuccess: closeEditor });
  const question = t('leases.templates.delete', { returnObjects: true });
  return (
    <Screen
      title={t(isNew ? 'leases.templates.create' : 'leases.templates.edit')}
      headerAction={
        !isNew && (
          <IconButton
            icon="trash-outline"
            label={question.confirmLabel}
            onPress={() => confirmAction(question, deletion.run)}
          />
        )
      }
      footer={<SubmitButton label={t('common.save')} form={form} command={save} />}
    >
      <ErrorBanner error={deletion.error} />
      <Column>
        <TextField control={form.control} name="name" label={t('leases.templates.name')} />
        <LocaleField control={form.control} />
        <TemplateTextField form={form} />
      </Column>
    </Screen>
  );
}

/** Starts from the default template's text. */
export function NewTemplateScreen(): ReactNode {
  const [id] = useState(useServices().createId);
  const template = { ...getStarterTemplate(useLanguage()), id, name: '' };
  return <TemplateEditor isNew template={template} />;
}

export function EditTemplateScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const template = useRecord('leaseTemplates', id);
  return template ? <TemplateEditor key={id} template={template} /> : <FallbackScreen isMissing={template === null} />;
}
