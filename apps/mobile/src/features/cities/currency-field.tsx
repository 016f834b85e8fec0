import { CURRENCY_CODES } from '@rental/domain/values';
import { useMemo, useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getCurrencyName } from '../../i18n/display-names';
import { useLanguage } from '../../i18n/use-language';
import type { FieldProps } from '../../ui/form/field';
import { SearchPicker } from '../../ui/form/search-picker';
import { matchesSearch } from '../../ui/search-input';

export function CurrencyField<Values extends FieldValues>(
  props: Pick<FieldProps<Values>, 'control' | 'name'>,
): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field } = useController(props);
  const [query, setQuery] = useState('');
  const options = useMemo(
    () =>
      CURRENCY_CODES.map((id) => ({ id, title: getCurrencyName(id, language), subtitle: id })).filter(({ id, title }) =>
        matchesSearch(`${title} ${id}`, query),
      ),
    [language, query],
  );

  return (
    <SearchPicker
      label={t('cities.currency')}
      valueText={getCurrencyName(field.value, language)}
      query={query}
      onQueryChange={setQuery}
      options={options}
      onSelect={({ id }) => field.onChange(id)}
    />
  );
}
