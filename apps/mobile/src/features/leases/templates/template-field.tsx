import { formatPlaceholder, MAX_TEMPLATE_COUNT, type OfferFields } from '@rental/domain/leases';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../data/use-records';
import { languageOptions } from '../../../i18n/display-names';
import { Banner } from '../../../ui/banner';
import { ChoiceField } from '../../../ui/form/choice-field';
import { SearchPicker } from '../../../ui/form/search-picker';
import type { FormControl } from '../../../ui/form/use-schema-form';
import { InlineButton } from '../../../ui/inline-button';
import { Column } from '../../../ui/layout';
import { matchesSearch } from '../../../ui/matches-search';

export function TemplateField({ control }: { control: FormControl<OfferFields> }): ReactNode {
  const { t } = useTranslation();
  const { value: templateId, onChange } = useController({ control, name: 'templateId' }).field;
  const isOpenEnded = useWatch({ control, name: 'endDate' }) === null;
  const [query, setQuery] = useState('');
  const templates = useRecords('leaseTemplates', { orderBy: 'name', limit: MAX_TEMPLATE_COUNT });
  const template = templates?.find(({ id }) => id === templateId);
  const defaultOption = { id: 'default', title: t('leases.templates.default') };
  const options = [defaultOption, ...(templates ?? []).map(({ id, name }) => ({ id, title: name }))];

  const isDeleted = templates !== undefined && templateId !== null && !template;
  useEffect(() => {
    if (isDeleted) {
      onChange(null);
    }
  }, [isDeleted, onChange]);

  return (
    <Column gap="md">
      <SearchPicker
        label={t('leases.templates.field')}
        valueText={template?.name ?? defaultOption.title}
        query={query}
        onQueryChange={setQuery}
        options={options.filter(({ title }) => matchesSearch(title, query))}
        onSelect={({ id }) => onChange(id === defaultOption.id ? null : id)}
      />
      {templateId === null && (
        <ChoiceField
          control={control}
          name="defaultTemplateLanguage"
          label={t('leases.templates.language')}
          options={languageOptions}
        />
      )}
      {isOpenEnded && template?.text.includes(formatPlaceholder('endDate')) && (
        <Banner tone="neutral" message={t('leases.templates.hasEndDate')} />
      )}
      <InlineButton
        icon="create-outline"
        text={t('leases.templates.manage')}
        onPress={() => router.navigate('/lease-templates')}
      />
    </Column>
  );
}
