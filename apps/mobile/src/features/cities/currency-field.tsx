import { CURRENCY_CODES, getCountryCurrency } from '@rental/domain/values';
import { useMemo, useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getCurrencyName } from '../../i18n/display-names';
import { useLanguage } from '../../i18n/use-language';
import type { FieldProps } from '../../ui/form/field';
import { SearchPicker } from '../../ui/form/search-picker';
import { matchesSearch } from '../../ui/search-input';
import { useDeviceCountry } from './use-device-country';

/** The selected currency and that of the device come first, and the others follow by name. */
export function CurrencyField<Values extends FieldValues>(
  props: Pick<FieldProps<Values>, 'control' | 'name'>,
): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const deviceCurrency = getCountryCurrency(useDeviceCountry());
  const { value: currency, onChange } = useController(props).field;
  const [query, setQuery] = useState('');

  const options = useMemo(() => {
    const collator = new Intl.Collator(language);
    const sortedCodes = [...CURRENCY_CODES].sort((left, right) =>
      collator.compare(getCurrencyName(left, language), getCurrencyName(right, language)),
    );
    const codes = new Set<string>([currency, deviceCurrency, ...sortedCodes]);
    return [...codes].map((id) => ({ id, title: getCurrencyName(id, language), subtitle: id }));
  }, [language, currency, deviceCurrency]);

  return (
    <SearchPicker
      label={t('cities.currency')}
      valueText={getCurrencyName(currency, language)}
      query={query}
      onQueryChange={setQuery}
      options={options.filter(({ id, title }) => matchesSearch(`${title} ${id}`, query))}
      onSelect={({ id }) => onChange(id)}
    />
  );
}
