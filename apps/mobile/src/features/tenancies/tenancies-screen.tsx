import { TENANCY_STATUSES, type TenancyStatus } from '@rental/domain/tenancies';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedRecords, useRecordCount } from '../../data/use-records';
import { EmptyState } from '../../ui/empty-state';
import { FilterBar } from '../../ui/filter-bar';
import { List } from '../../ui/list';
import { matchesSearch } from '../../ui/matches-search';
import { Screen } from '../../ui/screen';
import { SearchBar } from '../../ui/search-bar';
import { useCurrentTime } from '../../ui/use-current-time';
import { TenancyRow } from './tenancy-row';

const MIN_COUNT_FOR_SEARCH = 8;

export function TenanciesScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const [selectedStatus, setSelectedStatus] = useState<TenancyStatus>('active');
  const [query, setQuery] = useState('');
  const endedCount = useRecordCount('tenancies', { status: 'ended' }) ?? 0;
  const status = endedCount > 0 ? selectedStatus : 'active';
  const statusCount = useRecordCount('tenancies', { status }) ?? 0;
  const isSearching = query !== '';
  const { records, loadMore } = usePagedRecords('tenancies', {
    where: { status },
    orderBy: 'nextDueDate',
    limit: isSearching ? statusCount : undefined,
  });
  const emptyState = isSearching ? (
    <EmptyState icon="search-outline" title={t('common.noResults')} />
  ) : (
    <EmptyState
      icon="key-outline"
      title={t('tenancies.list.emptyTitle')}
      message={t('tenancies.list.emptyMessage')}
      action={{ label: t('tenancies.list.emptyAction'), onPress: () => router.navigate('/listings') }}
    />
  );

  return (
    <Screen title={t('navigation.tabs.tenancies')} layout="fixed">
      {(statusCount >= MIN_COUNT_FOR_SEARCH || isSearching) && (
        <SearchBar label={t('tenancies.list.search')} value={query} onChangeText={setQuery} />
      )}
      {endedCount > 0 && (
        <FilterBar
          label={t('tenancies.list.statusFilter')}
          options={TENANCY_STATUSES.map((value) => ({ value, label: t(`tenancies.list.status.${value}`) }))}
          value={status}
          onChange={setSelectedStatus}
        />
      )}
      <List
        key={status}
        items={records?.filter(({ renterName, address }) => matchesSearch(`${renterName} ${address}`, query))}
        extraData={now}
        estimatedItemSize={96}
        onEndReached={loadMore}
        renderItem={(tenancy) => <TenancyRow tenancy={tenancy} now={now} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
