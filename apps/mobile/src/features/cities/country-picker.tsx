import { COUNTRY_CODES } from '@rental/domain/values';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCountryName } from '../../i18n/display-names';
import { useLanguage } from '../../i18n/use-language';
import { SearchPicker } from '../../ui/form/search-picker';
import { matchesSearch } from '../../ui/search-input';

export function CountryPicker({ country, onChange }: { country: string; onChange(country: string): void }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const options = useMemo(() => {
    const collator = new Intl.Collator(language);
    return COUNTRY_CODES.map((id) => ({ id, title: getCountryName(id, language) }))
      .filter(({ id, title }) => matchesSearch(`${title} ${id}`, query))
      .sort((left, right) => collator.compare(left.title, right.title));
  }, [language, query]);

  return (
    <SearchPicker
      label={t('cities.country')}
      valueText={getCountryName(country, language)}
      query={query}
      onQueryChange={setQuery}
      options={options}
      onSelect={({ id }) => onChange(id)}
    />
  );
}
