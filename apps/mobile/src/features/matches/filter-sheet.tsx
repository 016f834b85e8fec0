import type { PreferenceFields, SearchPreference } from '@rental/domain/matches';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { FormSheet } from '../../ui/form/form-sheet';
import { Column } from '../../ui/layout';
import { Section } from '../../ui/section';
import { BudgetFields, HomeFields, LocationFields } from './preference-fields';
import { usePreferenceForm } from './use-preference-form';

export function FilterSheet({ preference, onClose }: { preference: SearchPreference; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { form, citySelection } = usePreferenceForm(preference, preference.city);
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
      <Column gap="xl">
        <Section title={t('matches.sections.location')}>
          <LocationFields form={form} citySelection={citySelection} />
        </Section>
        <Section title={t('matches.sections.budget')}>
          <BudgetFields control={form.control} />
        </Section>
        <Section title={t('matches.sections.home')}>
          <HomeFields control={form.control} />
        </Section>
      </Column>
    </FormSheet>
  );
}
