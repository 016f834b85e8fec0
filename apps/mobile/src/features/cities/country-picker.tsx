import { COUNTRY_CODES } from '@rental/domain/values';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCountryName } from '../../i18n/display-names';
import { useLanguage } from '../../i18n/use-language';
import { SearchPicker } from '../../ui/form/search-picker';
import { useCodeOptions } from './use-code-options';
import { useDeviceCountry } from './use-device-country';

export function CountryPicker({ country, onChange }: { country: string; onChange(country: string): void }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const deviceCountry = useDeviceCountry();
  const [query, setQuery] = useState('');
  const options = useCodeOptions({
    codes: COUNTRY_CODES,
    preferredCodes: [country, deviceCountry],
    getName: getCountryName,
    query,
  });

  return (
    <SearchPicker
      label={t('cities.country')}
      valueText={country ? getCountryName(country, language) : undefined}
      query={query}
      onQueryChange={setQuery}
      options={options}
      onSelect={({ id }) => onChange(id)}
    />
  );
}
