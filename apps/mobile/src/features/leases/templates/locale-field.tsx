import type { TemplateFields } from '@rental/domain/leases';
import { useMemo, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/use-language';
import { SearchPicker } from '../../../ui/form/search-picker';
import type { FormControl } from '../../../ui/form/use-schema-form';
import { matchesSearch } from '../../../ui/matches-search';
import { getLocaleName, listTemplateLocales } from './locale-names';

export function LocaleField({ control }: { control: FormControl<TemplateFields> }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field } = useController({ control, name: 'locale' });
  const [query, setQuery] = useState('');
  const locales = useMemo(() => listTemplateLocales(language), [language]);
  return (
    <SearchPicker
      label={t('leases.templates.language')}
      valueText={field.value ? getLocaleName(field.value, language) : undefined}
      query={query}
      onQueryChange={setQuery}
      options={locales.filter(({ title }) => matchesSearch(title, query))}
      onSelect={({ id }) => field.onChange(id)}
    />
  );
}
