import { PreferenceFields, type SearchPreference } from '@rental/domain/matches';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { SubmitButton } from '../../ui/form/submit-button';
import { useConfirmDiscard } from '../../ui/form/use-leave-guard';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Sheet } from '../../ui/sheet';
import { PreferenceForm } from './preference-form';

export function FilterSheet({ preference, onClose }: { preference: SearchPreference; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(PreferenceFields, preference);
  const confirmDiscard = useConfirmDiscard(form.formState.isDirty);
  const save = useCommand((api, fields: PreferenceFields) => api.matches.savePreference(fields), {
    onSuccess: onClose,
  });
  return (
    <Sheet
      title={t('matches.filters')}
      footer={<SubmitButton label={t('matches.showMatches')} form={form} command={save} />}
      onClose={() => confirmDiscard(onClose)}
    >
      <PreferenceForm form={form} initialCity={preference.city} />
    </Sheet>
  );
}
