import { PreferenceFields, type SearchPreference } from '@rental/domain/matches';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { FormSheet } from '../../ui/form/form-sheet';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { PreferenceForm } from './preference-form';

export function FilterSheet({ preference, onClose }: { preference: SearchPreference; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(PreferenceFields, preference);
  const save = useCommand((api, fields: PreferenceFields) => api.matches.savePreference(fields), {
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={t('matches.filters')}

      submitLabel={t('matches.showMatches')}
      form={form}
      command={save}
      onClose={onClose}
    >
      <PreferenceForm form={form} initialCity={preference.city} />
    </FormSheet>
  );
}
