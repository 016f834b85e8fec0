import type { City } from '@rental/domain/cities';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/use-runtime';
import { ErrorState } from '../../ui/error-state';
import { SearchPicker } from '../../ui/form/search-picker';
import { Column } from '../../ui/layout';
import { LoadingState } from '../../ui/loading-state';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

interface CityPickerProps {
  country: string;
  city: City | undefined;
  error?: string;
  onChange(city: City): void;
}

/** Leaves out a region that only repeats the name, such as "State of Berlin". */
function formatCity({ name, region }: City): string {
  return region && !region.endsWith(name) ? `${name}, ${region}` : name;
}

export function CityPicker({ country, city, error, onChange }: CityPickerProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const [query, setQuery] = useState('');
  const search = useQuery({
    queryKey: ['cities', country, query],
    queryFn: () => api.cities.search({ country, query }),
    placeholderData: keepPreviousData,
  });
  // The previous results stay while the next ones load, unless they are from another country.
  const cities = search.data?.filter((result) => result.country === country) ?? [];
  const options = cities.map((result) => ({ ...result, title: formatCity(result) }));

  function renderEmptyState(): ReactElement | undefined {
    if (search.error) {
      return <ErrorState error={search.error} onRetry={search.refetch} />;
    }
    return search.isFetching ? <LoadingState /> : undefined;
  }

  return (
    <SearchPicker<City & { title: string }>
      label={t('cities.city')}
      valueText={city && formatCity(city)}
      error={error}
      query={query}
      onQueryChange={setQuery}
      options={options}
      onSelect={onChange}
      emptyState={renderEmptyState()}
      footer={
        <Column gap="sm" style={{ paddingTop: spacing.lg }}>
          <Text variant="caption" color="neutral">
            {t('cities.typeCity')}
          </Text>
          <Text variant="caption" color="neutral">
            {t('cities.credit')}
          </Text>
        </Column>
      }
    />
  );
}
