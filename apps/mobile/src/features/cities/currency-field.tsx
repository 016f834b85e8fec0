import { CURRENCY_CODES, getCountryCurrency } from '@rental/domain/values';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getCurrencyName } from '../../i18n/display-names';
import { useLanguage } from '../../i18n/use-language';
import type { FieldProps } from '../../ui/form/field';
import { SearchPicker } from '../../ui/form/search-picker';
import { useCodeOptions } from './use-code-options';
import { useDeviceCountry } from './use-device-country';

export function CurrencyField<Values extends FieldValues>(
  props: Pick<FieldProps<Values>, 'control' | 'name'>,
): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const deviceCurrency = getCountryCurrency(useDeviceCountry());
  const { value: currency, onChange } = useController(props).field;
  const [query, setQuery] = useState('');

  const options = useCodeOptions({
    codes: CURRENCY_CODES,
    preferredCodes: [currency, deviceCurrency],
    getName: getCurrencyName,
    query,
  });

  return (
    <SearchPicker
      label={t('cities.currency')}
      valueText={currency ? getCurrencyName(currency, language) : undefined}
      query={query}
      onQueryChange={setQuery}
      options={options.map((option) => ({ ...option, subtitle: option.id }))}
      onSelect={({ id }) => onChange(id)}
    />
  );
}
