import type { City } from '@rental/domain/cities';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/use-runtime';
import { ErrorState } from '../../ui/error-state';
import { SearchPicker } from '../../ui/form/search-picker';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

interface CityPickerProps {
  country: string;
  city: City | undefined;
  error?: string;
  onChange(city: City): void;
}

function formatCity({ name, region }: City): string {
  return region && region !== name ? `${name}, ${region}` : name;
}

export function CityPicker({ country, city, error, onChange }: CityPickerProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const [query, setQuery] = useState('');
  const search = useQuery<City[]>({
    queryKey: ['cities', country, query],
    queryFn: () => (query.trim() ? api.cities.search({ country, query }) : []),
    placeholderData: keepPreviousData,
  });
  const options = (search.data ?? []).map((result) => ({ ...result, title: formatCity(result) }));
  const hasSearched = query.trim() !== '' && !search.isFetching;

  return (
    <SearchPicker<City & { title: string }>
      label={t('cities.city')}
      valueText={city && formatCity(city)}
      error={error}
      query={query}
      onQueryChange={setQuery}
      options={options}
      onSelect={onChange}
      emptyState={
        search.error ? (
          <ErrorState error={search.error} onRetry={search.refetch} />
        ) : (
          <Text color="neutral">{t(hasSearched ? 'common.noResults' : 'cities.typeCity')}</Text>
        )
      }
      footer={
        <Text variant="caption" color="neutral" style={{ paddingTop: spacing.lg }}>
          {t('cities.credit')}
        </Text>
      }
    />
  );
}
