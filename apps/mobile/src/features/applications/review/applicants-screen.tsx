import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../../data/use-records';
import { useRuntime } from '../../../data/use-runtime';
import { FallbackScreen } from '../../../ui/fallback-screen';
import { FilterBar } from '../../../ui/filter-bar';
import { FontScaleLimit } from '../../../ui/font-scale-limit';
import { Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { TextButton } from '../../../ui/text-button';
import { spacing } from '../../../ui/tokens';
import { ApplicantList } from './applicant-list';
import { APPLICANT_FILTERS, queryApplicantIds, type ApplicantFilter, type ApplicantSortField } from './applicant-query';
import { SelectionFooter } from './selection-footer';
import { SortButton } from './sort-button';
import { useApplicantCounts } from './use-applicant-counts';

export function ApplicantsScreen(): ReactNode {
  const { id: listingId, filter: initialFilter } = useLocalSearchParams<{ id: string; filter?: string }>();
  const { t } = useTranslation();
  const { localDatabase } = useRuntime();
  const [filter, setFilter] = useState<ApplicantFilter>(initialFilter === 'closed' ? 'closed' : 'open');
  const [sortField, setSortField] = useState<ApplicantSortField>('submittedAt');
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const listing = useRecord('listings', listingId);
  const counts = useApplicantCounts(listingId);

  if (!listing) {
    return <FallbackScreen isMissing={listing === null} />;
  }

  const options = { listingId, filter, sortField };
  const filterOptions = APPLICANT_FILTERS.map((value) => ({
    value,
    label: t(`applications.list.filters.${value}`, { count: counts[value] }),
  }));
  const canSelect = filter !== 'closed' && counts[filter] > 0;
  const endSelection = (): void => setSelectedIds(null);
  const selectAll = async (): Promise<void> => setSelectedIds(await queryApplicantIds(localDatabase, options));

  function changeFilter(nextFilter: ApplicantFilter): void {
    setFilter(nextFilter);
    endSelection();
  }

  const headerAction = selectedIds ? (
    <TextButton label={t('common.cancel')} onPress={endSelection} />
  ) : (
    canSelect && <TextButton label={t('applications.list.select')} onPress={() => setSelectedIds([])} />
  );

  return (
    <Screen
      title={t('applications.list.title')}
      layout="fixed"
      headerAction={headerAction}
      footer={
        selectedIds && <SelectionFooter listingId={listingId} selectedIds={selectedIds} onDecided={endSelection} />
      }
    >
      <FontScaleLimit>
        <Row justify="space-between" style={{ paddingLeft: spacing.lg, paddingRight: spacing.sm }}>
          {selectedIds ? (
            <>
              <Text variant="strong" numberOfLines={1}>
                {t('applications.list.selected', { count: selectedIds.length })}
              </Text>
              <TextButton label={t('applications.list.selectAll')} onPress={selectAll} />
            </>
          ) : (
            <>
              <Text color="neutral" numberOfLines={1}>
                {listing.title}
              </Text>
              <SortButton value={sortField} onChange={setSortField} />
            </>
          )}
        </Row>
      </FontScaleLimit>
      <FilterBar
        label={t('applications.list.filterLabel')}
        options={filterOptions}
        value={filter}
        onChange={changeFilter}
      />
      {/* Another filter or order starts again from the top of the list. */}
      <ApplicantList
        key={`${filter}:${sortField}`}
        listing={listing}
        options={options}
        selectedIds={selectedIds}
        onSelectionChange={setSelectedIds}
      />
    </Screen>
  );
}
